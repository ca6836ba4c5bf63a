import { RAILROADS } from '@/test/railroads';
import { createSighting } from '@/test/sightings';

import { matchesListQuery } from './list-query';

const sighting = createSighting({ id: 'a', userId: 'ann', trainSymbolId: 7 });

test.each([
  [{ userId: 'ann' }, true],
  [{ userId: 'bob' }, false],
  [{ trainSymbolId: 7 }, true],
  [{ trainSymbolId: 8 }, false],
  [{ locomotiveNumber: '8099', locomotiveRailroadId: RAILROADS.NS.id }, true],
  [{ locomotiveNumber: '8099', locomotiveRailroadId: RAILROADS.UP.id }, false],
])('whether NS 8099 by ann matches %j is %s', (query, isMatch) => {
  expect(matchesListQuery(sighting, query)).toBe(isMatch);
});
