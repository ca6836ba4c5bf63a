import { useOverlays } from '@/core/components/overlays/use-overlays';
import { useServices } from '@/core/services/services-context';

import { strings } from '../../strings';

/** Returns a function that reports a failed storage write, and shows a toast. */
export function useSaveErrorHandler(): (error: unknown) => void {
  const { reportError } = useServices();
  const { showErrorToast } = useOverlays();

  return (error) => {
    reportError(error);
    showErrorToast(strings.form.saveFailed);
  };
}
