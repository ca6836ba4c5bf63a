import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useEffect } from 'react';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStoreApi, useStoreState } from '../../stores/use-store';
import { SIZES, SPACING } from '../../theme/tokens';
import { FloatingSurface } from '../floating-surface';
import { IconCircle } from '../icon';
import { Row } from '../layout';
import { Text } from '../text';
import { overlayStore } from './use-overlays';

const TOAST_DURATION_MS = 4000;

export function Toast(): ReactNode {
  const insets = useSafeAreaInsets();
  const store = useStoreApi(overlayStore);
  const toast = useStoreState(overlayStore, (state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => store.setState({ toast: null }),
      TOAST_DURATION_MS
    );
    return () => clearTimeout(timer);
  }, [toast, store]);

  if (!toast) return null;
  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOut}
      style={{
        position: 'absolute',
        top: insets.top + SIZES.topBar,
        left: SPACING.lg,
        right: SPACING.lg,
        pointerEvents: 'none',
      }}
    >
      <FloatingSurface radius="card">
        <Row gap="md" padding="md">
          <IconCircle
            icon={toast.isError ? CircleAlert : Check}
            tone={toast.isError ? 'error' : 'primary'}
          />
          <Text role="status" variant="calloutStrong" isFlexible>
            {toast.message}
          </Text>
        </Row>
      </FloatingSurface>
    </Animated.View>
  );
}
