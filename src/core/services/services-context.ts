import { createContext } from 'react';

import { useRequiredContext } from '../required-context';
import type { AppServices } from './app-services';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext);
}
