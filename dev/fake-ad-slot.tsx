import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';

import { useOverlays } from '@/core/components/overlays/use-overlays';
import { AdBanner } from '@/features/ads/presentation/ad-banner';

/** A placeholder of the real banner's size that makes no request. */
export function FakeAdSlot(): ReactNode {
  const { showToast } = useOverlays();
  return (
    <AdBanner
      icon={Megaphone}
      title="Reach railfans trackside"
      subtitle="Your hobby shop here"
      onPress={() => showToast('This is a sample ad.')}
    />
  );
}
