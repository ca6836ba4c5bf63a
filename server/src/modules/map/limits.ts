export const MAP_LIMITS = {
  maxPinCount: 25_000,
};
