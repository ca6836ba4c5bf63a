import { and, eq, isNotNull, sql } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { railroads } from '../../db/schema/railroads.ts';
import { trainSymbols } from '../../db/schema/roster.ts';
import { sightings } from '../../db/schema/sightings.ts';
import {
  createRailroadIndex,
  findRailroadMentions,
  railroadNameColumns,
} from './railroad-names.ts';
import { getCodeCandidates } from './symbol-codes.ts';

type SymbolMatcher = (typedSymbol: string) => number | null;

async function loadSymbolMatcher(
  database: Database,
  railroadId: number
): Promise<SymbolMatcher> {
  const railroadIndex = createRailroadIndex(
    await database
      .select(railroadNameColumns)
      .from(railroads)
      .where(eq(railroads.id, railroadId))
  );
  const symbols = await database
    .select({ id: trainSymbols.id, code: trainSymbols.code })
    .from(trainSymbols)
    .where(eq(trainSymbols.railroadId, railroadId));
  const idsByCode = new Map(symbols.map(({ id, code }) => [code, id]));

  return (typedSymbol) => {
    const mentions = findRailroadMentions(typedSymbol, railroadIndex);
    const ids = [typedSymbol, ...mentions.map((item) => item.remainingText)]
      .flatMap(getCodeCandidates)
      .map((code) => idsByCode.get(code));
    return ids.find((id) => id !== undefined) ?? null;
  };
}

/** Returns the id of the railroad's symbol that `typedSymbol` stands for. */
export async function findTrainSymbolId(
  database: Database,
  railroadId: number,
  typedSymbol: string | null | undefined
): Promise<number | null> {
  if (!typedSymbol) return null;
  const matchSymbol = await loadSymbolMatcher(database, railroadId);
  return matchSymbol(typedSymbol);
}

/** Links the railroad's earlier sightings to the symbols added since. */
export async function linkSightingsToSymbols(
  database: Database,
  railroadId: number,
  now: Date
): Promise<void> {
  const matchSymbol = await loadSymbolMatcher(database, railroadId);
  const isOnRailroad = eq(sightings.railroadId, railroadId);
  const links = await database
    .selectDistinct({ symbol: sightings.symbol, id: sightings.trainSymbolId })
    .from(sightings)
    .where(and(isOnRailroad, isNotNull(sightings.symbol)));
  const newLinks = links.flatMap(({ symbol, id }) => {
    const matchedId = symbol ? matchSymbol(symbol) : null;
    return matchedId === null || matchedId === id
      ? []
      : { symbol, id: matchedId };
  });
  if (newLinks.length === 0) return;

  await database
    .update(sightings)
    .set({
      trainSymbolId: sql`link.id`,
      // The moderators' list of hidden sightings is sorted by `updatedAt`.
      updatedAt: sql`case when ${sightings.status} = 'hidden'
        then ${sightings.updatedAt} else ${now} end`,
    })
    .from(
      sql`jsonb_to_recordset(${JSON.stringify(newLinks)}) as link(symbol text, id integer)`
    )
    .where(and(isOnRailroad, eq(sightings.symbol, sql`link.symbol`)));
}
