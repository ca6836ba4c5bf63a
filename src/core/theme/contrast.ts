/** Above this luminance, black text has more WCAG contrast than white. */
const BLACK_TEXT_MIN_LUMINANCE = 0.179;

function getLinearChannel(hexColor: string, index: number): number {
  const value = parseInt(hexColor.slice(index, index + 2), 16) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** WCAG relative luminance of `#RRGGBB`, from 0 to 1. */
export function getLuminance(hexColor: string): number {
  return (
    0.2126 * getLinearChannel(hexColor, 1) +
    0.7152 * getLinearChannel(hexColor, 3) +
    0.0722 * getLinearChannel(hexColor, 5)
  );
}

export function getReadableTextColor(
  backgroundColor: string
): 'black' | 'white' {
  return getLuminance(backgroundColor) > BLACK_TEXT_MIN_LUMINANCE
    ? 'black'
    : 'white';
}
