import { getOnlyRow } from '../src/db/results.ts';
import { locomotives, trainSymbols } from '../src/db/schema/roster.ts';
import { RAILROADS } from './railroads.ts';
import type { TestServer } from './test-server.ts';

export async function createLocomotive(
  server: TestServer,
  values: Partial<typeof locomotives.$inferInsert> = {}
) {
  return getOnlyRow(
    await server.database
      .insert(locomotives)
      .values({ railroadId: RAILROADS.NS.id, number: '8099', ...values })
      .returning()
  );
}

export async function createTrainSymbol(
  server: TestServer,
  values: Partial<typeof trainSymbols.$inferInsert> = {}
) {
  return getOnlyRow(
    await server.database
      .insert(trainSymbols)
      .values({ railroadId: RAILROADS.NS.id, code: '21M', ...values })
      .returning()
  );
}
