import { defineErrors } from '../../http/errors.ts';

export const photoErrors = defineErrors({
  photo_invalid: 400,
  photo_in_use: 409,
  photo_missing: 409,
  photo_too_large: 413,
});
