import type { Position } from '@/core/geography/position';
import { definePickerRoute } from '@/core/navigation/picker-route';

import type { Draft } from '../domain/draft';

export type LocationPickerInput = Pick<
  Draft,
  'position' | 'direction' | 'source' | 'observedAt'
>;

export const locationPicker = definePickerRoute<LocationPickerInput, Position>(
  '/log/location'
);

/** `position` is null for a railcam outside the catalog. */
export type Railcam = Pick<Draft, 'railcamName' | 'position'>;

export const railcamPicker = definePickerRoute<null, Railcam>('/log/railcam');
