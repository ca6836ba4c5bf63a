import type { ShareService } from '@/core/services/app-services';

import { showBanner } from './system-banner';

export const share: ShareService = {
  shareText: async (text) =>
    showBanner({
      title: 'Tap to copy',
      body: text,
      onPress: () => void navigator.clipboard.writeText(text),
    }),
  shareFile: async ({ name, mimeType, text }) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
  },
};
