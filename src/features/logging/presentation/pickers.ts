import type { Position } from '@/core/geography/position';
import { definePickerRoute } from '@/core/navigation/picker-route';

import type { Draft } from '../domain/draft';

export type LocationPickerInput = Pick<
  Draft,
  'position' | 'direction' | 'source'
>;

export const locationPicker = definePickerRoute<LocationPickerInput, Position>(
  '/log/location'
);

export const railcamPicker = definePickerRoute<
  null,
  Pick<Draft, 'railcamName' | 'position'>
>('/log/railcam');
