import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { share } from './share';

jest.mock('expo-sharing');

test('shares text as a message', async () => {
  const openSheet = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction', activityType: undefined });

  await share.shareText('NS 8099 eastbound');

  expect(openSheet).toHaveBeenCalledWith({ message: 'NS 8099 eastbound' });
});

test('shares a file that holds the text', async () => {
  await share.shareFile({
    name: 'logbook.csv',
    mimeType: 'text/csv',
    text: 'NS,8099',
  });

  const [uri] = jest.mocked(shareAsync).mock.lastCall!;
  expect(await new File(uri).text()).toBe('NS,8099');
});
