export const MODERATION_LIMITS = { maxReasonLength: 500 };
