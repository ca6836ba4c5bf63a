export const WATCHLIST_LIMITS = { maxWatchCount: 200 };
