import { beforeEach, describe, expect, test } from 'vitest';

import { listAllItems } from '../../../test/pages.ts';
import { RAILROADS } from '../../../test/railroads.ts';
import { createLocomotive, createTrainSymbol } from '../../../test/roster.ts';
import { useTestServer } from '../../../test/test-server.ts';

const server = useTestServer();

function formatEntry(entry) {
  const railroad = Object.values(RAILROADS).find(
    ({ id }) => id === entry.railroadId
  );
  return `${railroad?.reportingMark} ${entry.number ?? entry.code}`;
}

async function searchRoster(path, query) {
  const response = await server.guest.get(path).query(query).expect(200);
  return response.body.items.map(formatEntry);
}

describe('GET /roster/locomotives', () => {
  const path = '/roster/locomotives';

  beforeEach(async () => {
    for (const [mark, values] of Object.entries({
      BNSF: [{ number: '10690', model: 'SD70ACe-T4' }],
      UP: [
        { number: '4014', model: '4-8-8-4 Big Boy' },
        { number: '15', model: 'MP15' },
      ],
      CSXT: [
        { number: '1776', model: 'ES44AH' },
        { number: '4014', model: 'C44-9W' },
      ],
      NS: [
        { number: '1000', model: 'SD70ACe' },
        {
          number: '1069',
          model: 'SD70ACe',
          scheme: 'Virginian',
          isHeritage: true,
        },
      ],
      KCS: [{ number: '4175', scheme: 'México' }],
    })) {
      for (const unit of values) {
        await createLocomotive(server, {
          railroadId: RAILROADS[mark].id,
          ...unit,
        });
      }
    }
  });

  test.each([
    ['4014', ['UP 4014', 'CSXT 4014']],
    ['up4014', ['UP 4014']],
    ['UP-4014', ['UP 4014']],
    ['ns #1069', ['NS 1069']],
    ['4014 up', ['UP 4014']],
    ['csx 1776', ['CSXT 1776']],
    ['cpkc 4175', ['KCS 4175']],
    ['csxt', ['CSXT 1776', 'CSXT 4014']],
    ['virginian', ['NS 1069']],
    ['big boy', ['UP 4014']],
    ['c449w', ['CSXT 4014']],
    ['mp15', ['UP 15']],
    ['mexico', ['KCS 4175']],
    ['%', []],
  ])('finds "%s"', async (q, expected) => {
    expect(await searchRoster(path, { q })).toEqual(expected);
  });

  test('lists an exact number before a longer one', async () => {
    expect(await searchRoster(path, { q: '1069' })).toEqual([
      'NS 1069',
      'BNSF 10690',
    ]);
  });

  test('lists heritage units, then the exact model, then its variants', async () => {
    expect(await searchRoster(path, { q: 'sd70ace' })).toEqual([
      'NS 1069',
      'NS 1000',
      'BNSF 10690',
    ]);
  });

  test('lists a wheel arrangement before the road number with its digits', async () => {
    await createLocomotive(server, {
      railroadId: RAILROADS.BNSF.id,
      number: '4884',
    });

    expect(await searchRoster(path, { q: '4-8-8-4' })).toEqual([
      'UP 4014',
      'BNSF 4884',
    ]);
  });

  test('filters by railroadId', async () => {
    const query = { q: '4014', railroadId: RAILROADS.CSXT.id };
    expect(await searchRoster(path, query)).toEqual(['CSXT 4014']);
  });

  test.each(['sd70ace', ''])(
    'pages through each match of "%s" once',
    async (q) => {
      const items = await listAllItems(server.guest, path, { q, limit: 1 });

      expect(items.map(formatEntry)).toEqual(await searchRoster(path, { q }));
    }
  );

  test('refuses a malformed cursor', async () => {
    const response = await server.guest.get(path).query({ cursor: '1_x_%' });
    expect(response.body.code).toBe('invalid_input');
  });
});

describe('GET /roster/symbols', () => {
  beforeEach(async () => {
    const railroadId = RAILROADS.AMTK.id;
    await createTrainSymbol(server, {
      railroadId: RAILROADS.BNSF.id,
      code: 'ZWSPLAC',
      origin: 'Willow Springs, IL',
    });
    await createTrainSymbol(server, {
      railroadId,
      code: '3',
      name: 'Southwest Chief',
    });
    await createTrainSymbol(server, {
      railroadId,
      code: '302',
      name: 'Lincoln Service',
    });
  });

  test.each([
    ['z-wsplac9-10l', ['BNSF ZWSPLAC']],
    ['bnsf z wsplac', ['BNSF ZWSPLAC']],
    ['zwsp', ['BNSF ZWSPLAC']],
    ['willow springs', ['BNSF ZWSPLAC']],
    ['chief', ['AMTK 3']],
    ['amtrak 3', ['AMTK 3', 'AMTK 302']],
    ['amtrak 03', ['AMTK 3']],
    ['30', ['AMTK 302']],
    ['3-02', ['AMTK 3', 'AMTK 302']],
  ])('finds "%s"', async (q, expected) => {
    expect(await searchRoster('/roster/symbols', { q })).toEqual(expected);
  });
});
