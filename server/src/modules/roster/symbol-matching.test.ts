import { describe, expect, test } from 'vitest';

import { RAILROADS } from '../../../test/railroads.ts';
import { createTrainSymbol } from '../../../test/roster.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { findTrainSymbolId } from './symbol-matching.ts';

const server = useTestServer();

const CODES = {
  BNSF: ['ZWSPLAC', 'ZWSP'],
  UP: ['ZG4LA', 'LSG5', 'LSG54'],
  CSXT: ['M40', 'M403', 'I010'],
  NS: ['21', '021', '21M'],
  CN: ['Z194'],
  AMTK: ['5', '512'],
};

async function findCode(mark, typedSymbol) {
  const symbols = await Promise.all(
    Object.entries(CODES).flatMap(([owner, codes]) =>
      codes.map((code) =>
        createTrainSymbol(server, { railroadId: RAILROADS[owner].id, code })
      )
    )
  );
  const id = await findTrainSymbolId(
    server.database,
    RAILROADS[mark].id,
    typedSymbol
  );
  return symbols.find((symbol) => symbol.id === id)?.code;
}

describe('findTrainSymbolId', () => {
  test.each([
    ['BNSF', 'Z-WSPLAC9-10L', 'ZWSPLAC'],
    ['BNSF', 'z wsplac', 'ZWSPLAC'],
    ['UP', 'ZG4LA-12', 'ZG4LA'],
    ['UP', 'LSG-54', 'LSG54'],
    ['CSXT', 'M403-15', 'M403'],
    ['CSXT', 'i010', 'I010'],
    ['CSXT', 'CSX M403', 'M403'],
    ['NS', '21m', '21M'],
    ['NS', '21 m', '21M'],
    ['NS', '21-M-09', '21M'],
    ['NS', '21 meet', '21'],
    ['NS', '021', '021'],
    ['NS', 'NS 21M-09', '21M'],
    ['CN', 'Z 194 91-12', 'Z194'],
    ['CN', 'Z19491-12', 'Z194'],
    ['AMTK', '5', '5'],
    ['AMTK', '#5', '5'],
    ['AMTK', '05', '5'],
    ['AMTK', '5-12', '5'],
    ['AMTK', 'Amtrak 5(12)', '5'],
  ])('matches %s "%s" to %s', async (mark, typedSymbol, expectedCode) => {
    expect(await findCode(mark, typedSymbol)).toBe(expectedCode);
  });

  test.each([
    ['AMTK', '50'],
    ['CSXT', 'M409'],
    ['NS', '21G'],
    ['NS', 'M403'],
    ['NS', '???'],
    ['NS', null],
  ])('finds no match for %s "%s"', async (mark, typedSymbol) => {
    expect(await findCode(mark, typedSymbol)).toBeUndefined();
  });
});
