import { definePickerRoute } from '@/core/navigation/picker-route';
import type { LocalImage } from '@/core/services/photos';

export const cameraPicker = definePickerRoute<null, LocalImage>('/camera');
