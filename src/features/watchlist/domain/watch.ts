import type { Input } from '@/core/api/types';

export type WatchedUnit = Input<'watchLocomotive'>['path'];

export function includesUnit(
  watches: readonly WatchedUnit[],
  { railroadId, number }: WatchedUnit
): boolean {
  return watches.some(
    (watch) => watch.railroadId === railroadId && watch.number === number
  );
}
