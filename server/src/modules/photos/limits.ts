export const PHOTO_LIMITS = {
  /** A stored photo is scaled and compressed to fit these three values. */
  maxLongSidePx: 2048,
  maxBytes: 1_500_000,
  jpegQualityPercent: 80,
  thumbnailShortSidePx: 400,
  /** An upload past either of these two values is refused. */
  maxUploadBytes: 5_000_000,
  maxUploadPixelCount: 25_000_000,
  unattachedRetentionHours: 24,
};
