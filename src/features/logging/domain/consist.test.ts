import { makeLeader, readConsist, removeUnit, toggleDpu } from './consist';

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

test.each([
  { locomotiveText: '1069', expectedNumbers: ['8099', '5432', '1069'] },
  { locomotiveText: '1069 (L)', expectedNumbers: ['1069', '8099', '5432'] },
])(
  'typing $locomotiveText after two chips gives $expectedNumbers',
  ({ locomotiveText, expectedNumbers }) => {
    const draft = { railroadId: 1, locomotives: [leader, dpu], locomotiveText };

    const consist = readConsist(draft, []).unwrapOr([]);

    expect(consist.map(({ number }) => number)).toEqual(expectedNumbers);
  }
);
