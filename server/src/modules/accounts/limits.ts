export const ACCOUNT_LIMITS = {
  minHandleLength: 3,
  maxHandleLength: 20,
  handlePattern: '^[A-Za-z0-9_]*$',
  maxBioLength: 160,
  minAlertRadiusMi: 10,
  maxAlertRadiusMi: 100,
  /** The time from a deletion request to the purge. */
  deletionDelayDays: 14,
};
