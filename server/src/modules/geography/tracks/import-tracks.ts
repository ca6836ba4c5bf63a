import { and, eq, gt, sql } from 'drizzle-orm';
import { noop } from 'es-toolkit';

import type { Database } from '../../../db/client.ts';
import {
  type NewTrackLine,
  trackLines,
  type TrackSegmentRow,
  trackSegments,
} from '../../../db/schema/geography.ts';
import { railroads } from '../../../db/schema/railroads.ts';
import { OperatorError } from '../../../operator-error.ts';
import { loadRailroadIndex } from '../../roster/railroad-names.ts';
import { buildLines } from './build-lines.ts';
import { chainSegments } from './chain-segments.ts';
import { parseFeature } from './parse-feature.ts';
import { readFeatures } from './read-features.ts';

const INSERT_BATCH_SIZE = 500;
/** Bounds memory use. A larger network of one owner is chained in parts. */
const CHAIN_BATCH_SIZE = 30_000;
const MAJOR_CATEGORIES = ['class_1', 'passenger'];

type ProgressListener = (fraction: number) => void;

async function insertRowsInBatches<Row>(
  rows: AsyncIterable<Row>,
  insertBatch: (batch: Row[]) => Promise<unknown>
): Promise<number> {
  const batch: Row[] = [];
  let rowCount = 0;
  for await (const row of rows) {
    rowCount += 1;
    batch.push(row);
    if (batch.length === INSERT_BATCH_SIZE) await insertBatch(batch.splice(0));
  }
  if (batch.length > 0) await insertBatch(batch);
  return rowCount;
}

async function* generateSegments(
  database: Database,
  features: AsyncIterable<unknown>
): AsyncGenerator<TrackSegmentRow> {
  const railroadIndex = await loadRailroadIndex(database);
  let featureCount = 0;
  let segmentCount = 0;
  for await (const feature of features) {
    for (const segment of parseFeature(feature, ++featureCount)) {
      const railroadId = railroadIndex.get(segment.ownerMark) ?? null;
      yield { ...segment, id: ++segmentCount, railroadId };
    }
  }
}

async function* generateLines(
  database: Database,
  onSegmentsChained: (segmentCount: number) => void
): AsyncGenerator<NewTrackLine> {
  const { id, ownerMark, isMain, railroadId } = trackSegments;
  const networks = await database
    .selectDistinct({
      ownerMark,
      isMain,
      railroadId,
      category: railroads.category,
    })
    .from(trackSegments)
    .leftJoin(railroads, eq(railroads.id, railroadId));

  for (const network of networks) {
    const isMajor = MAJOR_CATEGORIES.includes(network.category ?? '');
    const mainKind = isMajor ? 'major' : 'minor';
    const kind = network.isMain ? mainKind : 'industrial';
    let lastId: number | undefined = 0;
    while (lastId !== undefined) {
      const segments: TrackSegmentRow[] = await database
        .select()
        .from(trackSegments)
        .where(
          and(
            eq(ownerMark, network.ownerMark),
            eq(isMain, network.isMain),
            gt(id, lastId)
          )
        )
        .orderBy(id)
        .limit(CHAIN_BATCH_SIZE);
      for (const chain of chainSegments(segments)) {
        yield* buildLines(chain, { railroadId: network.railroadId, kind });
        onSegmentsChained(chain.length);
      }
      lastId = segments.at(CHAIN_BATCH_SIZE - 1)?.id;
    }
  }
}

/**
 * Replaces all track with the US main and industrial track of a rail network
 * file. Readers see the old track until the transaction commits.
 *
 * @throws OperatorError for a bad file, and then changes nothing.
 */
export function importTracks(
  database: Database,
  filePath: string,
  onProgress: ProgressListener = noop
): Promise<{ readonly segmentCount: number }> {
  return database.transaction(async (transaction) => {
    // Makes a second import wait. It does not block reads.
    await transaction.execute(sql`lock ${trackSegments} in exclusive mode`);
    await transaction.delete(trackSegments);
    await transaction.delete(trackLines);

    const features = readFeatures(filePath, (fraction) =>
      onProgress(fraction / 2)
    );
    const segmentCount = await insertRowsInBatches(
      generateSegments(transaction, features),
      (batch) => transaction.insert(trackSegments).values(batch)
    );
    if (segmentCount === 0) {
      throw new OperatorError(
        `${filePath} has no features with COUNTRY "US" and NET "M" or "I".`
      );
    }
    await transaction.execute(sql`analyze ${trackSegments}`);

    let chainedCount = 0;
    const lines = generateLines(transaction, (chainLength) => {
      chainedCount += chainLength;
      onProgress((1 + chainedCount / segmentCount) / 2);
    });
    await insertRowsInBatches(lines, (batch) =>
      transaction.insert(trackLines).values(batch)
    );
    await transaction.execute(sql`analyze ${trackLines}`);
    return { segmentCount };
  });
}
