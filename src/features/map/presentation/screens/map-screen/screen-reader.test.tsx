import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderMap } from '@/test/map';
import { pressButton } from '@/test/press';

import { SHEET_INDEXES } from './_use-map-layout';

async function expandSheet() {
  await fireEvent(
    await screen.findByText('In this area'),
    'change',
    SHEET_INDEXES.expanded
  );
}

test('the escape gesture closes the search', async () => {
  await renderMap([]);
  await pressButton('Town or locomotive');
  const [dialog] = screen.container.queryAll(
    ({ props }) => props.role === 'dialog'
  );

  await fireEvent(dialog, 'accessibilityEscape');

  expect(screen.queryByRole('searchbox')).toBeNull();
});

test('announces the filter sheet when it opens', async () => {
  await renderMap([]);

  await pressButton(/^Time filter/);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Filters'
  );
});

test('the header of an expanded sheet has the expanded state', async () => {
  await renderMap([]);

  await expandSheet();

  expect(screen.getByRole('button', { name: /In this area/ })).toBeExpanded();
});

test('hides the locate button that an expanded sheet covers', async () => {
  await renderMap([]);
  const button = screen.getByRole('button', { name: 'Go to my location' });

  await expandSheet();

  expect(button).not.toBeVisible();
});
