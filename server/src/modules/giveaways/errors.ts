import { defineErrors } from '../../http/errors.ts';

export const giveawayErrors = defineErrors({
  too_few_sightings: 403,
  giveaway_not_open: 409,
  giveaway_already_entered: 409,
  giveaway_not_draft: 409,
  giveaway_end_passed: 409,
  giveaway_not_ended: 409,
  giveaway_already_drawn: 409,
});
