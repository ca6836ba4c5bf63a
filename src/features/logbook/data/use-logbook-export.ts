import type { UseMutationResult } from '@tanstack/react-query';
import { format } from 'date-fns';

import { useApi } from '@/core/api/api-provider';
import { useAccountMutation } from '@/core/api/use-account-mutation';
import { useServices } from '@/core/services/services-context';
import { useSession } from '@/core/session/session-context';

import { strings } from '../strings';

const BYTE_ORDER_MARK = '\uFEFF';

/** Downloads the viewer's sightings as CSV, and opens the share sheet. */
export function useLogbookExport(
  onError: (error: Error) => void
): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { share } = useServices();
  const { session, getLatestSession } = useSession();
  return useAccountMutation({
    async mutationFn() {
      const csv = await api.call('exportLogbook', {});
      if (getLatestSession() !== session) return;
      await share.shareFile({
        name: strings.exportFileName(format(new Date(), 'yyyy-MM-dd')),
        mimeType: 'text/csv',
        // Decoding a response may drop the mark, which Excel needs for UTF-8.
        text: csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv,
      });
    },
    onError,
  });
}
