import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { strings } from '../../i18n/strings';
import { goBack } from '../../navigation/go-back';
import {
  ChromeFontScale,
  useBarFontScaleLimit,
} from '../../theme/font-scale-limit';
import { useTheme } from '../../theme/theme';
import { SIZES } from '../../theme/tokens';
import { OfflineBanner } from '../banner';
import { IconButton } from '../icon-button';
import { Column, Divider, Row } from '../layout';
import { useBottomBarLayout } from '../overlays/snackbar-layout';
import { Text } from '../text';
import { CacheMissContext } from './cache-miss';

const TITLE_VARIANTS = {
  tab: 'largeTitle',
  modal: 'headline',
  pushed: 'button',
} as const;

export interface ScreenProps {
  readonly title?: string;
  /** `pushed` has a back button, `modal` a close button, `tab` neither. */
  readonly kind?: keyof typeof TITLE_VARIANTS;
  /** Controls at the end of the top bar. */
  readonly actions?: ReactNode;
  /** Fixed below the top bar, such as a search field or filters. */
  readonly toolbar?: ReactNode;
  /** Fixed at the bottom, and above the keyboard. */
  readonly footer?: ReactNode;
  /** Replaces the offline banner's text. Null hides the banner. */
  readonly offlineMessage?: string | null;
  readonly onClose?: () => void;
}

function Footer({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const handleLayout = useBottomBarLayout({ isKeyboardSticky: true });
  return (
    <KeyboardStickyView
      testID="footer"
      offset={{ opened: insets.bottom }}
      onLayout={handleLayout}
      style={{ paddingBottom: insets.bottom, backgroundColor: colors.surface }}
    >
      <Divider />
      <Column gap="sm" paddingX="lg" paddingY="md">
        <ChromeFontScale>{children}</ChromeFontScale>
      </Column>
    </KeyboardStickyView>
  );
}

/** The frame of a screen: safe areas, top bar, offline banner and footer. */
export function Screen({
  title,
  kind = 'pushed',
  actions,
  toolbar,
  footer,
  offlineMessage,
  onClose = goBack,
  children,
}: PropsWithChildren<ScreenProps>): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const fontScaleLimit = useBarFontScaleLimit();
  const [cacheMissCount, setCacheMissCount] = useState(0);
  const defaultOfflineMessage =
    cacheMissCount > 0 ? strings.uncachedOfflineBanner : strings.offlineBanner;
  const hasTopBar = kind !== 'tab' || title !== undefined;
  return (
    <Column
      isFlexible
      style={{ paddingTop: insets.top, backgroundColor: colors.background }}
    >
      <Column gap="sm" paddingX="lg" paddingY={hasTopBar ? 'sm' : 'xs'}>
        <Row gap="md" style={hasTopBar && { minHeight: SIZES.touchTarget }}>
          {kind === 'pushed' && (
            <IconButton
              icon={ChevronLeft}
              accessibilityLabel={strings.back}
              onPress={onClose}
            />
          )}
          <Column isFlexible>
            {title !== undefined && (
              <Text
                role="heading"
                variant={TITLE_VARIANTS[kind]}
                numberOfLines={2}
                maxFontSizeMultiplier={fontScaleLimit}
              >
                {title}
              </Text>
            )}
          </Column>
          <ChromeFontScale limit={fontScaleLimit}>{actions}</ChromeFontScale>
          {kind === 'modal' && (
            <IconButton
              icon={X}
              background="field"
              accessibilityLabel={strings.close}
              onPress={onClose}
            />
          )}
        </Row>
        {offlineMessage !== null && (
          <OfflineBanner message={offlineMessage ?? defaultOfflineMessage} />
        )}
        <ChromeFontScale>{toolbar}</ChromeFontScale>
      </Column>
      <CacheMissContext value={setCacheMissCount}>{children}</CacheMissContext>
      {footer && <Footer>{footer}</Footer>}
    </Column>
  );
}
