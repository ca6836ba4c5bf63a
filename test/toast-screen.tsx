import { Button } from '@/core/components/button';
import { useOverlays } from '@/core/components/overlays/use-overlays';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';

/** A screen whose footer has a Save button that shows a toast. */
export function ToastScreen() {
  const { showToast } = useOverlays();
  return (
    <ScrollScreen
      footer={<Button label="Save" onPress={() => showToast('Saved')} />}
    />
  );
}
