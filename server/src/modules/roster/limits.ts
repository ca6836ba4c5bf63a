export const ROSTER_LIMITS = {
  maxQueryLength: 100,
  maxNumberLength: 6,
  maxCodeLength: 12,
  maxFieldLength: 80,
  minBuildYear: 1825,
  maxBuildYear: 2100,
  heritageWindowDays: 7,
};
