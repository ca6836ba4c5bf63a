import { defineErrors } from '../../http/errors.ts';

export const proposalErrors = defineErrors({
  no_changes: 400,
  own_proposal: 403,
  entry_exists: 409,
  duplicate_proposal: 409,
  voting_closed: 409,
  proposal_not_queued: 409,
});
