export const PROFILE_LIMITS = { maxSearchLength: 100 };
