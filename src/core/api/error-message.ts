import { strings } from '../i18n/strings';
import { ApiError, type ErrorCode } from './api-error';

export type ErrorMessages = Readonly<Partial<Record<ErrorCode, string>>>;

/** @param messages - The feature's wording, which overrides the common one. */
export function getCodeMessage(
  code: ErrorCode,
  messages: ErrorMessages = {}
): string {
  const commonMessages: ErrorMessages = strings.errors;
  return (
    messages[code] ?? commonMessages[code] ?? strings.errors.internal_error
  );
}

export function getErrorMessage(
  error: unknown,
  messages?: ErrorMessages
): string {
  return getCodeMessage(
    error instanceof ApiError ? error.code : 'internal_error',
    messages
  );
}
