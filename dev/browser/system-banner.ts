import { DARK_COLORS } from '@/core/theme/colors';
import { FONTS, RADII, SHADOWS, SPACING } from '@/core/theme/tokens';

const DISPLAY_DURATION_MS = 8000;

interface Banner {
  readonly title: string;
  readonly body: string;
  readonly onPress?: () => void;
}

function createLine(text: string, fontFamily: string): HTMLElement {
  const line = document.createElement('div');
  line.textContent = text;
  line.style.font = `15px/20px ${fontFamily}, sans-serif`;
  return line;
}

/** Stands in for UI that a phone draws above the app. */
export function showBanner({ title, body, onPress }: Banner): void {
  const banner = document.createElement('button');
  banner.dataset.testid = 'system-banner';
  banner.append(
    createLine(title, FONTS.semibold),
    createLine(body, FONTS.regular)
  );
  banner.style.cssText = `
    position: fixed;
    z-index: 10000;
    top: calc(env(safe-area-inset-top) + ${SPACING.sm}px);
    left: ${SPACING.sm}px;
    right: ${SPACING.sm}px;
    padding: ${SPACING.md}px ${SPACING.lg}px;
    border: 0;
    border-radius: ${RADII.card}px;
    box-shadow: ${SHADOWS.floating};
    background: ${DARK_COLORS.surfaceRaised};
    color: ${DARK_COLORS.text};
    text-align: left;
    cursor: pointer;
  `;
  banner.onclick = () => {
    banner.remove();
    onPress?.();
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
}
