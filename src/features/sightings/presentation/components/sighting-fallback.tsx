import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ComponentProps, ReactNode } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { QueryFallback } from '@/core/components/query-fallback';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';

import type { SightingResult } from '../../data/use-sighting';
import { strings } from '../../strings';

interface SightingFallbackProps
  extends
    SightingResult,
    Pick<ComponentProps<typeof ScrollScreen>, 'kind' | 'title'> {
  readonly skeleton: ReactNode;
}

/** The screen for a sighting that is loading, unreachable, missing or hidden. */
export function SightingFallback({
  query,
  unavailability,
  skeleton,
  ...screenProps
}: SightingFallbackProps): ReactNode {
  return (
    <ScrollScreen {...screenProps} offlineMessage={null}>
      {unavailability && unavailability !== 'unknown' ? (
        <EmptyState
          isAnnounced
          {...strings.unavailable[unavailability]}
          icon={unavailability === 'hidden' ? EyeOff : undefined}
          action={{
            label: strings.unavailable.openMap,
            onPress: () => router.dismissTo('/'),
          }}
        />
      ) : (
        <QueryFallback query={query} skeleton={skeleton} />
      )}
    </ScrollScreen>
  );
}
