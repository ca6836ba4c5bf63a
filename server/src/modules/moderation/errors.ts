import { defineErrors } from '../../http/errors.ts';

export const moderationErrors = defineErrors({
  self_report: 403,
  moderator_not_suspendable: 403,
});
