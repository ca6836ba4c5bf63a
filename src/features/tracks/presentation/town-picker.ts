import type { Position } from '@/core/geography/position';
import { definePickerRoute } from '@/core/navigation/picker-route';

export const townPicker = definePickerRoute<null, Position>('/towns');
