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
} from './search-conditions.ts';
import { getCodeCandidates } from './symbol-codes.ts';

/** Ranks exact matches first, and heritage units first among those. */
export async function searchLocomotives(
  database: Database,
  query: SearchQuery
): Promise<Page<LocomotiveRow>> {
  const interpretations = await interpretQuery(database, query.q);
  const isExactMatch = matchesExactly(locomotives, interpretations);
  return selectRankedPage<LocomotiveRow>(database, query, {
    rankConditions: [
      sql`${locomotives.isHeritage} and ${isExactMatch}`,
      isExactMatch,
      ...(await getPartialConditions(database, locomotives, interpretations)),
    ],
    railroadColumn: locomotives.railroadId,
    keyColumn: locomotives.number,
    getKey: (row) => row.number,
    selectRows: (condition, limit) =>
      database
        .select()
        .from(locomotives)
        .where(condition)
        .orderBy(locomotives.railroadId, locomotives.number)
        .limit(limit),
  });
}

/** Also finds a code that is followed by a section or a date. */
export async function searchTrainSymbols(
  database: Database,
  query: SearchQuery
): Promise<Page<TrainSymbolRow>> {
  const interpretations = await interpretQuery(database, query.q);
  return selectRankedPage<TrainSymbolRow>(database, query, {
    rankConditions: [
      matchesExactly(trainSymbols, interpretations),
      matchesAny(interpretations, (interpretation) =>
        and(
          matchesRailroad(trainSymbols, interpretation),
          inArray(
            trainSymbols.code,
            getCodeCandidates(interpretation.remainingText)
          )
        )
      ),
      ...(await getPartialConditions(database, trainSymbols, interpretations)),
    ],
    railroadColumn: trainSymbols.railroadId,
    keyColumn: trainSymbols.code,
    getKey: (row) => row.code,
    selectRows: (condition, limit) =>
      database
        .select()
        .from(trainSymbols)
        .where(condition)
        .orderBy(trainSymbols.railroadId, trainSymbols.code)
        .limit(limit),
  });
}
