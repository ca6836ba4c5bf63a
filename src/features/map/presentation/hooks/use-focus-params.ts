import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';

import type { Position } from '@/core/geography/position';

/** `z.coerce.number()` would turn a blank parameter into 0. */
const coordinateSchema = z.string().trim().min(1).transform(Number);

const focusParamsSchema = z.object({
  focusId: z.uuid().optional(),
  focusLat: coordinateSchema.pipe(z.number().min(-90).max(90)),
  focusLng: coordinateSchema.pipe(z.number().min(-180).max(180)),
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
