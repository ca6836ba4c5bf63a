import { screen } from '@testing-library/react-native';

import { renderMap } from '@/test/map';
import { RAILROADS } from '@/test/railroads';

test("draws the server's track as a polyline", async () => {
  const line = {
    id: 1,
    railroadId: RAILROADS.NS.id,
    kind: 'major',
    polyline: '_p~iF~ps|U_ulLnnqC',
  };

  await renderMap([], { api: { listTracks: () => ({ lines: [line] }) } });

  expect(screen.getByTestId('map').props.polylines).toMatchObject([
    {
      positions: [
        { lat: 38.5, lng: -120.2 },
        { lat: 40.7, lng: -120.95 },
      ],
    },
  ]);
});
