export const GIVEAWAY_LIMITS = {
  maxTitleLength: 60,
  maxDescriptionLength: 500,
  maxRulesLength: 4000,
  maxRequiredSightings: 1000,
};
