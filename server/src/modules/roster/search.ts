import { and, inArray, sql } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import {
  type LocomotiveRow,
  locomotives,
  type TrainSymbolRow,
  trainSymbols,
} from '../../db/schema/roster.ts';
import type { Page } from '../../http/pagination.ts';
import { selectRankedPage } from './ranked-page.ts';
import type { SearchQuery } from './schemas.ts';
import {
  getPartialConditions,
  interpretQuery,
  matchesAny,
  matchesExactly,
  matchesRailroad,
  type SearchColumns,
} from './search-conditions.ts';
import { getCodeCandidates } from './symbol-codes.ts';

const LOCOMOTIVE_COLUMNS: SearchColumns = {
  id: locomotives.id,
  railroadId: locomotives.railroadId,
  key: locomotives.number,
  searchText: locomotives.searchText,
};

const SYMBOL_COLUMNS: SearchColumns = {
  id: trainSymbols.id,
  railroadId: trainSymbols.railroadId,
  key: trainSymbols.code,
  searchText: trainSymbols.searchText,
};

/** Ranks exact matches first, and heritage units first among those. */
export async function searchLocomotives(
  database: Database,
  query: SearchQuery
): Promise<Page<LocomotiveRow>> {
  const columns = LOCOMOTIVE_COLUMNS;
  const interpretations = await interpretQuery(database, query.q);
  const isExactMatch = matchesExactly(columns, interpretations);
  return selectRankedPage<LocomotiveRow>(database, query, {
    columns,
    rankConditions: [
      sql`${locomotives.isHeritage} and ${isExactMatch}`,
      isExactMatch,
      ...(await getPartialConditions(database, columns, interpretations)),
    ],
    selectEntries: (ids) =>
      database.select().from(locomotives).where(inArray(locomotives.id, ids)),
  });
}

/** Also finds a code that is followed by a section or a date. */
export async function searchTrainSymbols(
  database: Database,
  query: SearchQuery
): Promise<Page<TrainSymbolRow>> {
  const columns = SYMBOL_COLUMNS;
  const interpretations = await interpretQuery(database, query.q);
  return selectRankedPage<TrainSymbolRow>(database, query, {
    columns,
    rankConditions: [
      matchesExactly(columns, interpretations),
      matchesAny(interpretations, (interpretation) =>
        and(
          matchesRailroad(columns, interpretation),
          inArray(
            trainSymbols.code,
            getCodeCandidates(interpretation.remainingText)
          )
        )
      ),
      ...(await getPartialConditions(database, columns, interpretations)),
    ],
    selectEntries: (ids) =>
      database.select().from(trainSymbols).where(inArray(trainSymbols.id, ids)),
  });
}
