import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderScreen } from '@/test/render-screen';

import { strings } from '../i18n/strings';
import { QueryFallback } from './query-fallback';

test.each([
  { error: new Error('Failed'), isPaused: false, title: strings.errorTitle },
  { error: null, isPaused: true, title: strings.offlineTitle },
])('announces "$title"', async ({ title, ...state }) => {
  const query = { ...state, isFetching: false, refetch: jest.fn() };

  await renderScreen(() => <QueryFallback query={query} skeleton={null} />);
  await screen.findByRole('heading', { name: title });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    title
  );
});
