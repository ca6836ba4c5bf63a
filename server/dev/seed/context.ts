import type { Database } from '../../src/db/client.ts';
import type { RailroadRow } from '../../src/db/schema/railroads.ts';
import type { UserRow } from '../../src/db/schema/users.ts';
import type { Random } from './random.ts';

/** What each file of demo data receives. */
export interface SeedContext {
  readonly transaction: Database;
  readonly now: Date;
  readonly random: Random;
  readonly railfan: UserRow;
  readonly moderator: UserRow;
  /** The other demo users. */
  readonly members: readonly UserRow[];
  readonly getRailroad: (id: number) => RailroadRow;
  readonly getRailroadId: (reportingMark: string) => number;
  readonly getUser: (handle: string) => UserRow;
}
