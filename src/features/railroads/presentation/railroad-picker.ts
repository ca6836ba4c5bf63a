import { definePickerRoute } from '@/core/navigation/picker-route';

export interface RailroadPickerInput {
  readonly selectedIds: readonly number[];
  /** A filter, which may be empty. Otherwise the result holds exactly one id. */
  readonly isMultiple: boolean;
}

export const railroadPicker = definePickerRoute<
  RailroadPickerInput,
  readonly number[]
>('/railroads');
