import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareService } from '@/core/services/app-services';

export const share: ShareService = {
  shareText: async (text) => {
    await Share.share({ message: text });
  },
  shareFile: async ({ name, mimeType, text }) => {
    const file = new File(Paths.cache, name);
    await file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
