import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';

import type { Position } from '@/core/geography/position';

const focusParamsSchema = z.object({
  focusId: z.uuid().optional(),
  focusLat: z.coerce.number().min(-90).max(90),
  focusLng: z.coerce.number().min(-180).max(180),
});

export interface FocusTarget extends Position {
  readonly id?: string;
}

/** Reports the route's focus, then clears it so that the same one can repeat. */
export function useFocusParams(onFocus: (target: FocusTarget) => void): void {
  const navigation = useNavigation<{ setParams: (params: object) => void }>();
  const { focusId, focusLat, focusLng } = useLocalSearchParams();
  const handleFocus = useEffectEvent(onFocus);

  useEffect(() => {
    const { data } = focusParamsSchema.safeParse({
      focusId,
      focusLat,
      focusLng,
    });
    if (!data) return;
    handleFocus({ id: data.focusId, lat: data.focusLat, lng: data.focusLng });
    navigation.setParams({
      focusId: undefined,
      focusLat: undefined,
      focusLng: undefined,
    });
  }, [focusId, focusLat, focusLng, navigation]);
}
