import { createSighting } from '@/test/sightings';

import { mergePinChanges, toPin } from './pins';

const older = createSighting({ id: 'a', observedAt: '2027-01-10T10:00:00Z' });
const newer = createSighting({ id: 'b', observedAt: '2027-01-10T11:00:00Z' });

function getIds(pins) {
  return pins.map(({ id }) => id);
}

describe('mergePinChanges', () => {
  test('inserts a pin by its observed time', () => {
    expect(getIds(mergePinChanges([toPin(newer)], [older]))).toEqual([
      'b',
      'a',
    ]);
  });

  test('inserts the newest pin first', () => {
    expect(getIds(mergePinChanges([toPin(older)], [newer]))).toEqual([
      'b',
      'a',
    ]);
  });

  test('applies only the last change of a pin', () => {
    expect(mergePinChanges([], [older, { id: 'a', status: 'hidden' }])).toEqual(
      []
    );
  });

  test('keeps one pin for a change that arrives twice', () => {
    expect(getIds(mergePinChanges([toPin(older)], [older, older]))).toEqual([
      'a',
    ]);
  });

  test('moves an edited pin', () => {
    expect(
      mergePinChanges([toPin(older)], [{ ...older, lat: 40 }])
    ).toMatchObject([{ id: 'a', lat: 40 }]);
  });

  test.each(['deleted', 'hidden'] as const)('removes a %s pin', (status) => {
    expect(mergePinChanges([toPin(older)], [{ id: 'a', status }])).toEqual([]);
  });
});
