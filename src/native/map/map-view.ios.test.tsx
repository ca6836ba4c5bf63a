import { renderNativeMap, setScreenFocus } from '@/test/native-map';

test('keeps the map mounted while its screen is unfocused', async () => {
  const map = await renderNativeMap();

  await setScreenFocus(false);

  expect(map).toBeOnTheScreen();
});
