import type { ReactNode } from 'react';

import type { ApiError } from '@/core/api/api-error';
import { getErrorMessage } from '@/core/api/error-message';
import { Banner } from '@/core/components/banner';
import { strings as coreStrings } from '@/core/i18n/strings';

import { strings } from '../../../strings';

interface RequestErrorProps {
  readonly error: ApiError | null;
  /** Offered only when the same request may succeed. */
  readonly onRetry?: () => void;
}

export function RequestError({ error, onRetry }: RequestErrorProps): ReactNode {
  if (!error) return null;
  return (
    <Banner
      message={getErrorMessage(error, strings.errors)}
      action={
        error.isTransient && onRetry
          ? { label: coreStrings.retry, onPress: onRetry }
          : undefined
      }
    />
  );
}
