import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { useTestDatabase } from '../../../test/test-database.ts';
import { createDatabase, createPool } from '../../db/client.ts';
import { railcams } from '../../db/schema/railroads.ts';
import { createLogger } from '../../logger.ts';
import { importTowns } from './import-towns.ts';
import { searchTowns } from './town-search.ts';

const pool = createPool(useTestDatabase(), createLogger('error'));
const database = createDatabase(pool);

beforeAll(async () => {
  await database.insert(railcams).values({
    name: 'Skykomish',
    town: 'Skykomish',
    state: 'WA',
    lat: 47.71,
    lng: -121.36,
  });
  await importTowns(database);
}, 60_000);
afterAll(() => pool.end());

describe('searchTowns', () => {
  test.each([
    ['fostoria', 'Fostoria, OH'],
    ['Fostoria, OH', 'Fostoria, OH'],
    ['  FOSTORIA ohio ', 'Fostoria, OH'],
    ['fostor', 'Fostoria, OH'],
    ['st louis', 'St. Louis, MO'],
    ['Saint Louis', 'St. Louis, MO'],
    ['ft wayne', 'Fort Wayne, IN'],
    ['Ft. Worth TX', 'Fort Worth, TX'],
    ['n platte', 'North Platte, NE'],
    ['lagrange ky', 'La Grange, KY'],
    ['kansas city', 'Kansas City, MO'],
    ['kansas city kansas', 'Kansas City, KS'],
    ['portland, me', 'Portland, ME'],
    ['portland, mai', 'Portland, ME'],
    ['canon city', 'Cañon City, CO'],
    ['Coeur d’Alene', "Coeur d'Alene, ID"],
    ['skykomish', 'Skykomish, WA'],
    ['belen new mexico', 'Belen, NM'],
    ['Benton, AR', 'Benton, AR'],
    ['punta gorda florida', 'Punta Gorda, FL'],
  ])('lists the best match for "%s" first', async (text, expected) => {
    const [town] = await searchTowns(database, text);

    expect(`${town.name}, ${town.state}`).toBe(expected);
  });

  test.each(['', '%', '🚂', 'fostoria tx'])(
    'finds nothing for "%s"',
    async (text) => {
      expect(await searchTowns(database, text)).toEqual([]);
    }
  );
});
