import { isSteamModel } from './locomotive-model';

test.each(['4-8-8-4 Big Boy', '2-10-0', '0-6-0T'])('%s is steam', (model) => {
  expect(isSteamModel(model)).toBe(true);
});

test.each(['SD40-2', 'Dash 8-32BWH', '2GS12B', '44-ton', null])(
  '%s is not steam',
  (model) => {
    expect(isSteamModel(model)).toBe(false);
  }
);
