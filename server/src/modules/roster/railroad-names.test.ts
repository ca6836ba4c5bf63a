import { expect, test } from 'vitest';

import { createRailroadIndex, findRailroadMentions } from './railroad-names.ts';

test('an exact alias takes precedence over a mark with the same letters', () => {
  const railroadIndex = createRailroadIndex([
    { id: 1, reportingMark: 'LI', name: 'Long Island', aliases: [] },
    { id: 2, reportingMark: 'LIRC', name: 'Louisville', aliases: ['L&I'] },
  ]);

  expect(findRailroadMentions('l&i 2001', railroadIndex)).toEqual([
    { railroadId: 2, remainingText: '2001' },
  ]);
});
