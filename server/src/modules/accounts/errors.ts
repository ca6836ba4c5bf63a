import { defineErrors } from '../../http/errors.ts';

export const accountErrors = defineErrors({
  handle_taken: 409,
});
