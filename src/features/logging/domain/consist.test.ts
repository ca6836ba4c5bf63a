import { makeLeader, removeUnit, toggleDpu } from './consist';

const leader = { railroadId: null, number: '8099', isDpu: false };
const dpu = { railroadId: 2, number: '5432', isDpu: true };

test('a DPU that becomes the leader is no longer a DPU', () => {
  expect(makeLeader([leader, dpu], dpu)).toEqual([
    { ...dpu, isDpu: false },
    leader,
  ]);
});

test('removing the leader promotes the next unit', () => {
  expect(removeUnit([leader, dpu], leader)).toEqual([{ ...dpu, isDpu: false }]);
});

test('toggling DPU changes only that unit', () => {
  expect(toggleDpu([leader, dpu], dpu)).toEqual([
    leader,
    { ...dpu, isDpu: false },
  ]);
});
