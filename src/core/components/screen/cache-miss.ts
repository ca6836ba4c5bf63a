import {
  createContext,
  type Dispatch,
  type SetStateAction,
  use,
  useLayoutEffect,
} from 'react';

/** Sets the number of a screen's queries that are offline without cached data. */
export const CacheMissContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);

/** While `isCacheMiss`, the screen's offline banner mentions no saved results. */
export function useReportCacheMiss(isCacheMiss: boolean): void {
  const setCacheMissCount = use(CacheMissContext);
  useLayoutEffect(() => {
    if (!isCacheMiss || !setCacheMissCount) return;
    setCacheMissCount((count) => count + 1);
    return () => setCacheMissCount((count) => count - 1);
  }, [isCacheMiss, setCacheMissCount]);
}
