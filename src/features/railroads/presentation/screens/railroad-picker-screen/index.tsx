import type { ReactNode } from 'react';

import { railroadPicker } from '../../railroad-picker';
import { RailroadPicker } from './_railroad-picker';

export function RailroadPickerScreen(): ReactNode {
  const request = railroadPicker.useRequest();
  return request && <RailroadPicker {...request} />;
}
