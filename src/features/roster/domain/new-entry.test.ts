import { RAILROADS } from '@/test/railroads';

import { createNewEntryTarget } from './new-entry';

const { BNSF, NS, UP } = RAILROADS;

test.each([
  ['locomotive', '7016', undefined, '7016'],
  ['locomotive', 'up4014', UP.id, '4014'],
  ['locomotive', 'union pacific 951b', UP.id, '951B'],
  ['locomotive', 'es44', undefined, undefined],
  ['locomotive', 'ns es44', NS.id, undefined],
  ['locomotive', '4-8-8-4', undefined, undefined],
  ['locomotive', 'virginian', undefined, undefined],
  ['locomotive', 'ns', NS.id, undefined],
  ['symbol', 'ns 21m', NS.id, '21M'],
  ['symbol', 'm403', undefined, 'M403'],
  ['symbol', 'bnsf z-wsplac', BNSF.id, 'Z-WSPLAC'],
  ['symbol', 'chicago', undefined, undefined],
  ['symbol', 'bnsf los angeles', BNSF.id, undefined],
] as const)(
  'a %s search for %j prefills railroadId %s and entryKey %s',
  (targetType, searchText, railroadId, entryKey) => {
    expect(
      createNewEntryTarget(
        targetType,
        { searchText, hasResults: true },
        Object.values(RAILROADS)
      )
    ).toEqual({ targetType, railroadId, entryKey });
  }
);

test.each([
  ['zlackck', 'ZLACKCK'],
  ['bnsf zlackck', 'ZLACKCK'],
  ['los angeles', undefined],
  ['bnsf', undefined],
])(
  'a symbol search for %j without results prefills entryKey %s',
  (searchText, expectedKey) => {
    const target = createNewEntryTarget(
      'symbol',
      { searchText, hasResults: false },
      Object.values(RAILROADS)
    );

    expect(target.entryKey).toBe(expectedKey);
  }
);
