import type { Input, PagedOperationId, PageItem } from './types';
import { type ApiList, useApiList } from './use-api-list';
import { usePreviousData } from './use-previous-data';

interface SearchList<Item> {
  readonly query: ApiList<Item>;
  /** Render these, not `query.data`. */
  readonly items: readonly Item[] | undefined;
}

/** Keeps the previous results while those for the search text `q` load. */
export function useSearchList<Id extends PagedOperationId>(
  operationId: Id,
  input: Input<Id> & { readonly query: { readonly q: string } }
): SearchList<PageItem<Id>> {
  const query = useApiList<Id>(operationId, input, {
    placeholderData: usePreviousData(),
    meta: { isMemoryOnly: input.query.q !== '' },
  });
  // Offline, the previous results would stay on screen under the new text.
  const items =
    query.isPaused && query.isPlaceholderData ? undefined : query.data;
  return { query, items };
}
