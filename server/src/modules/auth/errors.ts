import { defineErrors } from '../../http/errors.ts';

/** None is a 401, which tells the app that its session has ended. */
export const authErrors = defineErrors({
  code_incorrect: 400,
  code_expired: 400,
  code_attempts_exceeded: 400,
  credential_rejected: 400,
  mail_unavailable: 503,
});
