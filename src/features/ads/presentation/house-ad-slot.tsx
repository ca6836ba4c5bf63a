import { router } from 'expo-router';
import Gift from 'lucide-react-native/icons/gift';
import Vote from 'lucide-react-native/icons/vote';
import type { ReactNode } from 'react';

import { useNow } from '@/core/hooks/use-now';
import { useOpenGiveaways } from '@/features/giveaways/data/use-open-giveaways';
import { formatEndDay } from '@/features/giveaways/presentation/format-end-day';

import { strings } from '../strings';
import { AdBanner } from './ad-banner';

/** The production `AdSlot`: the giveaway that ends next, else community edits. */
export function HouseAdSlot(): ReactNode {
  const now = useNow();
  const [giveaway] = useOpenGiveaways();

  if (!giveaway) {
    return (
      <AdBanner
        icon={Vote}
        title={strings.editsTitle}
        subtitle={strings.editsSubtitle}
        onPress={() => router.push('/edits')}
      />
    );
  }
  return (
    <AdBanner
      icon={Gift}
      title={giveaway.title}
      subtitle={strings.giveawayEnds(formatEndDay(giveaway.endsAt, now))}
      onPress={() => router.push('/giveaways')}
    />
  );
}
