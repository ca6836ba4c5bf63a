import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/test/fake-services';
import { renderScreen } from '@/test/render-screen';

import { LegalScreen } from './legal-screen';

function renderPage(page, services) {
  return renderScreen(LegalScreen, {
    route: 'legal/[page]',
    url: `/legal/${page}`,
    services,
  });
}

test.each([
  /GeoNames, filtered/,
  /Federal Railroad Administration/,
  /model-compiled/,
])('the credits mention %s', async (source) => {
  await renderPage('credits');
  expect(await screen.findByText(source)).toBeOnTheScreen();
});

test("the contact page shows the build's support address", async () => {
  await renderPage(
    'contact',
    createFakeServices({ supportEmail: 'help@example.com' })
  );
  expect(
    await screen.findByRole('link', { name: 'help@example.com' })
  ).toBeOnTheScreen();
});
