import type { ReactNode } from 'react';

import { locationPicker } from '../../pickers';
import { LocationPicker } from './_location-picker';

export function LocationPickerScreen(): ReactNode {
  const request = locationPicker.useRequest();
  return request && <LocationPicker {...request} />;
}
