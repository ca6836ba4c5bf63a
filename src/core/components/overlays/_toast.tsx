import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useEffect } from 'react';

import { useStoreApi, useStoreState } from '../../stores/use-store';
import { IconCircle } from '../icon';
import { Row } from '../layout';
import { Text } from '../text';
import { Snackbar } from './snackbar';
import { overlayStore } from './use-overlays';

const TOAST_DURATION_MS = 4000;

export function Toast(): ReactNode {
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
    <Snackbar>
      <Row gap="md" padding="md">
        <IconCircle
          icon={toast.isError ? CircleAlert : Check}
          tone={toast.isError ? 'error' : 'primary'}
        />
        <Text role="status" variant="calloutStrong" isFlexible>
          {toast.message}
        </Text>
      </Row>
    </Snackbar>
  );
}
