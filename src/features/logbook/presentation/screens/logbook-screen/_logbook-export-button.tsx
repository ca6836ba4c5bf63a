import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { ApiError } from '@/core/api/api-error';
import { Button } from '@/core/components/button';
import { useOverlays } from '@/core/components/overlays/use-overlays';

import { useLogbookExport } from '../../../data/use-logbook-export';
import { strings } from '../../../strings';

export function LogbookExportButton(): ReactNode {
  const { showApiError, showErrorToast } = useOverlays();
  const { mutate, isPending } = useLogbookExport((error) =>
    error instanceof ApiError
      ? showApiError(error)
      : showErrorToast(strings.shareFailed)
  );
  return (
    <Button
      label={strings.export}
      accessibilityLabel={strings.exportLabel}
      icon={Share}
      variant="tinted"
      isCompact
      isLoading={isPending}
      requiresNetwork
      onPress={mutate}
    />
  );
}
