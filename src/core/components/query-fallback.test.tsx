import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { throwApiError } from '@/test/fake-api';
import { renderScreen } from '@/test/render-screen';

import { useApiQuery } from '../api/use-api-query';
import { strings } from '../i18n/strings';
import { QueryFallback } from './query-fallback';
import { Screen } from './screen/screen';

test.each([
  { error: new Error('Failed'), isPaused: false, expected: strings.errorTitle },
  { error: null, isPaused: true, expected: strings.offlineMessage },
])('announces "$expected"', async ({ expected, ...state }) => {
  const query = { ...state, isFetching: false, refetch: jest.fn() };

  await renderScreen(() => <QueryFallback query={query} skeleton={null} />);
  await screen.findByText(expected);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expected
  );
});

test('does not repeat the announcement of the offline banner', async () => {
  function RailcamScreen() {
    const query = useApiQuery('listRailcams', {});
    return (
      <Screen>
        <QueryFallback query={query} skeleton={null} />
      </Screen>
    );
  }
  const app = await renderScreen(RailcamScreen, {
    api: { listRailcams: () => throwApiError(null, 'network_error') },
  });

  await screen.findByText(strings.offlineBanner);
  await app.advanceTime(2000);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    [strings.offlineTitle],
    [strings.offlineMessage],
  ]);
});
