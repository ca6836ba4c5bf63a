import * as Sentry from '@sentry/react-native';
import { omit } from 'es-toolkit';

const PRIVATE_TEXT_PATTERNS = [
  /Bearer \S+/g,
  /[^\s@"'<>]+@[^\s@"'<>]+\.[a-z]{2,}/gi,
  // A query string, which can hold a viewport or a search.
  /\?\S+=\S*/g,
  // A coordinate.
  /-?\b\d{1,3}\.\d{3,}/g,
];

function redactText(text: string | undefined): string | undefined {
  return (
    text &&
    PRIVATE_TEXT_PATTERNS.reduce(
      (result, pattern) => result.replace(pattern, '[redacted]'),
      text
    )
  );
}

function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    ...omit(event, ['user', 'request', 'extra', 'breadcrumbs']),
    message: redactText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map((exception) => ({
        ...exception,
        value: redactText(exception.value),
      })),
    },
  };
}

/**
 * Starts Sentry, which stays off without a `dsn` and never reports a failed
 * delivery to the app.
 *
 * @returns A function that reports a handled error.
 */
export function startCrashReporter(
  dsn: string | undefined
): (error: unknown) => void {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Breadcrumbs hold request URLs. Native crashes bypass beforeSend, so
      // none are recorded at all.
      maxBreadcrumbs: 0,
      enableCaptureFailedRequests: false,
      beforeSend: redactEvent,
    });
  }
  return (error) => void Sentry.captureException(error);
}
