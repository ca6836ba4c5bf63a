import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { withTemporaryFile } from '../../../../dev/temporary-file.ts';
import { createSighting, createUser } from '../../../../test/factories.ts';
import { createApprovedProposal } from '../../../../test/proposals.ts';
import { RAILROADS } from '../../../../test/railroads.ts';
import { createLocomotive } from '../../../../test/roster.ts';
import { useTestServer } from '../../../../test/test-server.ts';
import { railroads } from '../../../db/schema/railroads.ts';
import { locomotives, trainSymbols } from '../../../db/schema/roster.ts';
import { sightings } from '../../../db/schema/sightings.ts';
import { importCatalog } from '../import-catalog.ts';
import { importCsvFile } from './import-file.ts';

const server = useTestServer();
const HEADER = 'reporting_mark,number,model,scheme';

function importLines(kind, ...lines) {
  return withTemporaryFile(lines.join('\n'), (filePath) =>
    importCsvFile(server.database, kind, filePath)
  );
}

function selectLocomotives() {
  return server.database.select().from(locomotives).orderBy(locomotives.number);
}

describe('the roster importer', () => {
  test('overrides a range with a later row', async () => {
    await importLines(
      'roster',
      HEADER,
      'NS,1068-1069,SD70ACe,Black',
      'NS,1069,SD70ACe,Virginian'
    );

    expect(await selectLocomotives()).toMatchObject([
      { number: '1068', scheme: 'Black' },
      { number: '1069', scheme: 'Virginian' },
    ]);
  });

  test('accepts an alias for a reporting mark', async () => {
    await importLines('roster', HEADER, 'csx,1776');

    expect(await selectLocomotives()).toMatchObject([
      { railroadId: RAILROADS.CSXT.id },
    ]);
  });

  test('updates an entry in place on a second run', async () => {
    const { id } = await createLocomotive(server, { model: 'C40-9' });

    await importLines('roster', HEADER, 'NS,8099,ES44AC');

    expect(await selectLocomotives()).toMatchObject([{ id, model: 'ES44AC' }]);
  });

  test('keeps what the file leaves empty or has no column for', async () => {
    await createLocomotive(server, { scheme: 'Southern', isHeritage: true });

    await importLines('roster', HEADER, 'NS,8099,ES44AC,');

    expect(await selectLocomotives()).toMatchObject([
      { scheme: 'Southern', isHeritage: true },
    ]);
  });

  test('skips only the fields that an approved proposal set', async () => {
    await createApprovedProposal(server, await createUser(server));

    await importLines('roster', HEADER, 'NS,4000,C40-9,Blue mane');

    expect(await selectLocomotives()).toMatchObject([
      { model: 'AC44C6M', scheme: 'Blue mane' },
    ]);
  });

  test('names the line of an unknown railroad', async () => {
    await expect(
      importLines('roster', HEADER, 'NS,1', 'ZZZZ,2')
    ).rejects.toThrow('Line 3, column reporting_mark: "ZZZZ"');
  });
});

describe('the railroad importer', () => {
  const header = 'reporting_mark,name,parent_mark';

  test('links a subsidiary to a parent that follows it', async () => {
    await importLines('railroads', header, 'AA,Branch,BB', 'BB,Trunk,');

    const rows = await server.database.select().from(railroads);
    const findRailroad = (mark) =>
      rows.find((row) => row.reportingMark === mark);
    expect(findRailroad('AA').parentId).toBe(findRailroad('BB').id);
  });

  test('keeps the file order of rows whose empty cells differ', async () => {
    await importLines(
      'railroads',
      'reporting_mark,name,color',
      'AA,First,#112233',
      'BB,Second,',
      'CC,Third,#445566'
    );

    const { body } = await server.guest.get('/railroads');

    const importedMarks = body.items
      .map((railroad) => railroad.reportingMark)
      .filter((mark) => !(mark in RAILROADS));
    expect(importedMarks).toEqual(['AA', 'BB', 'CC']);
  });

  test('changes nothing when a parent is unknown', async () => {
    await expect(
      importLines('railroads', header, 'AA,Branch,ZZ')
    ).rejects.toThrow('Line 2, column parent_mark');

    expect(
      await server.database.$count(railroads, eq(railroads.reportingMark, 'AA'))
    ).toBe(0);
  });
});

test('the symbol importer links earlier sightings to a new symbol', async () => {
  await createSighting(server, await createUser(server), { symbol: '21m-09' });

  await importLines('symbols', 'reporting_mark,code', 'NS,21M');

  const [symbol] = await server.database.select().from(trainSymbols);
  expect(await server.database.select().from(sightings)).toMatchObject([
    { trainSymbolId: symbol?.id },
  ]);
});

test('the starter catalog loads', { timeout: 120_000 }, async () => {
  await importCatalog(server.database);

  const { body } = await server.guest.get('/roster/locomotives?q=virginian');
  expect(body.items).toMatchObject([{ number: '1069', isHeritage: true }]);
});
