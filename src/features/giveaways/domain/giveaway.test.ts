import { createGiveaway } from '@/test/giveaways';

import { advancePhases } from './giveaway';

test.each([
  ['upcoming', '2027-01-09T23:59:59Z', 'upcoming'],
  ['upcoming', '2027-01-10T00:00:00Z', 'open'],
  ['upcoming', '2027-01-20T00:00:00Z', 'ended'],
  ['open', '2027-01-09T23:59:59Z', 'open'],
  ['open', '2027-01-20T00:00:00Z', 'ended'],
  ['draft', '2027-01-20T00:00:00Z', 'draft'],
  ['closed', '2027-01-20T00:00:00Z', 'closed'],
])('a giveaway fetched as %s is, at %s, %s', (phase, now, expectedPhase) => {
  const giveaway = createGiveaway({
    phase,
    startsAt: '2027-01-10T00:00:00.000Z',
    endsAt: '2027-01-20T00:00:00.000Z',
  });

  expect(advancePhases([giveaway], new Date(now))).toMatchObject([
    { phase: expectedPhase },
  ]);
});
