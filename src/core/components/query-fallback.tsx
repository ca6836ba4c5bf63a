import type { QueryObserverResult } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentType, ReactNode } from 'react';

import { getErrorMessage } from '../api/error-message';
import { useAnnouncement } from '../hooks/use-announcement';
import { strings } from '../i18n/strings';
import { EmptyState, type EmptyStateProps } from './empty-state';
import { useReportCacheMiss } from './screen/cache-miss';

export interface QueryFallbackProps {
  readonly query: Pick<
    QueryObserverResult,
    'error' | 'isPaused' | 'isFetching'
  > & {
    readonly refetch: () => unknown;
  };
  readonly skeleton: ReactNode;
  /** Renders the offline and error states. Defaults to `EmptyState`. */
  readonly Message?: ComponentType<
    EmptyStateProps & { readonly icon: LucideIcon }
  >;
}

/** What a query without data shows: offline, an error with retry, or `skeleton`. */
export function QueryFallback({
  query,
  skeleton,
  Message = EmptyState,
}: QueryFallbackProps): ReactNode {
  useReportCacheMiss(query.isPaused);
  // `OfflineBanner` may just have spoken the title.
  useAnnouncement(query.isPaused ? strings.offlineMessage : undefined);
  if (query.isPaused) {
    return (
      <Message
        icon={WifiOff}
        title={strings.offlineTitle}
        message={strings.offlineMessage}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <Message
        icon={CircleAlert}
        isAnnounced
        title={strings.errorTitle}
        message={getErrorMessage(query.error)}
        action={{ label: strings.retry, onPress: () => void query.refetch() }}
      />
    );
  }
  return skeleton;
}
