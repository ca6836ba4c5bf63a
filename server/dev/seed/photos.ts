import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { range } from 'es-toolkit';

import { photos } from '../../src/db/schema/photos.ts';
import type { PhotoStorage } from '../../src/gateways/photo-storage/photo-storage.ts';
import { processImage } from '../../src/modules/photos/image-processing.ts';
import { writePhotoFiles } from '../../src/modules/photos/store.ts';
import { OperatorError } from '../../src/operator-error.ts';
import type { SeedContext } from './context.ts';
import { createRandom } from './random.ts';
import { renderScene } from './scenes/scene.ts';
import type { DemoSighting } from './sightings/index.ts';

const DEFAULT_PAINT_COLOR = '#6B7785';
const MAX_DRAWN_UNITS = 2;

/** Returns a JPEG. The same `seed` gives the same one. */
type PhotoSource = (sighting: DemoSighting, seed: string) => Promise<Buffer>;

function createSceneSource({ getRailroad }: SeedContext): PhotoSource {
  return ({ units, leaderColor, direction, ...sighting }, seed) =>
    renderScene({
      ...sighting,
      seed,
      isHeadingRight: direction === 'E' || direction === 'N',
      locomotiveColors: units
        .filter((unit) => !unit.isDpu)
        .slice(0, MAX_DRAWN_UNITS)
        .map((unit, index) =>
          index === 0 && leaderColor
            ? leaderColor
            : (getRailroad(unit.railroadId).color ?? DEFAULT_PAINT_COLOR)
        ),
    });
}

async function createDirectorySource(directory: string): Promise<PhotoSource> {
  const fileNames = (await readdir(directory))
    .filter((fileName) => /^[^.].*\.jpe?g$/i.test(fileName))
    .toSorted();
  if (fileNames.length === 0) {
    throw new OperatorError(`SEED_PHOTO_DIRECTORY ${directory} holds no JPEG`);
  }
  return (_sighting, seed) =>
    readFile(path.join(directory, createRandom(seed).pickItem(fileNames)));
}

/**
 * The storage keys are the same on every run, so a seed overwrites the files
 * that an interrupted one left.
 */
export async function seedPhotos(
  context: SeedContext,
  demoSightings: readonly DemoSighting[],
  photoStorage: PhotoStorage,
  sourceDirectory: string | undefined
): Promise<void> {
  const loadPhoto = sourceDirectory
    ? await createDirectorySource(sourceDirectory)
    : createSceneSource(context);

  const writePhoto = async (
    sighting: DemoSighting,
    order: number
  ): Promise<typeof photos.$inferInsert> => {
    const id = context.random.createId();
    const image = await processImage(await loadPhoto(sighting, id));
    await writePhotoFiles(photoStorage, id, image);
    return {
      id,
      storageKey: id,
      uploaderId: sighting.userId,
      purpose: 'sighting',
      sightingId: sighting.id,
      order,
      width: image.width,
      height: image.height,
      createdAt: sighting.observedAt,
    };
  };

  const rows = await Promise.all(
    demoSightings.flatMap((sighting) =>
      range(sighting.photoCount).map((order) => writePhoto(sighting, order))
    )
  );
  await context.transaction.insert(photos).values(rows);
}
