import { useRailroadsQuery } from '@/features/railroads/data/use-railroads';

import { useRailcamsQuery } from '../../data/use-railcams';

/** Caches the railroads and railcams, so that the log form works offline. */
export function CatalogPreloader(): null {
  useRailroadsQuery();
  useRailcamsQuery();
  return null;
}
