export const PROPOSAL_LIMITS = {
  minReasonLength: 10,
  maxReasonLength: 300,
  queueScore: 5,
  rejectScore: -3,
  lifetimeDays: 14,
};
