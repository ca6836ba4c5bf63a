import type { UseQueryResult } from '@tanstack/react-query';

import type { Output } from '@/core/api/types';
import { useApiQuery } from '@/core/api/use-api-query';
import { CATALOG_QUERY_OPTIONS } from '@/features/railroads/data/use-railroads';

export function useRailcamsQuery(): UseQueryResult<Output<'listRailcams'>> {
  return useApiQuery('listRailcams', {}, CATALOG_QUERY_OPTIONS);
}
