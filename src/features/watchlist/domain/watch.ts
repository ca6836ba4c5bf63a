import type { Input } from '@/core/api/types';
import { isSameLocomotive } from '@/features/railroads/domain/locomotive-identity';

export type WatchedUnit = Input<'watchLocomotive'>['path'];

export function includesUnit(
  watches: readonly WatchedUnit[],
  unit: WatchedUnit
): boolean {
  return watches.some((watch) => isSameLocomotive(watch, unit));
}
