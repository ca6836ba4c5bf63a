export const ALERT_LIMITS = {
  /** Summaries count toward it; watchlist and giveaway alerts do not. */
  maxNearbyAlertsPerHour: 6,
  retentionDays: 30,
};
