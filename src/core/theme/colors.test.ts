import { AVATAR_COLORS, DARK_COLORS, LIGHT_COLORS, TONES } from './colors';
import { getLuminance } from './contrast';

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'primary', 'error'].flatMap((foreground) =>
    ['background', 'surface', 'field'].map((background) => [
      foreground,
      background,
    ])
  ),
  ...Object.values(TONES).map(({ foreground, background }) => [
    foreground,
    background,
  ]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'error'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s palette', (_name, colors) => {
  test.each(TEXT_PAIRS)(
    'has a contrast of 4.5 for %s on %s',
    (foreground, background) => {
      expect(
        getContrast(colors[foreground], colors[background])
      ).toBeGreaterThanOrEqual(4.5);
    }
  );
});

test.each(AVATAR_COLORS)(
  'white initials have a contrast of 4.5 on %s',
  (color) => {
    expect(getContrast('#FFFFFF', color)).toBeGreaterThanOrEqual(4.5);
  }
);
