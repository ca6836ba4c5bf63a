import { defineErrors, type HttpError } from '../../http/errors.ts';

export const sightingErrors = defineErrors({
  observed_in_future: 400,
  observed_too_long_ago: 400,
  outside_service_area: 400,
  sighting_hidden: 404,
  home_required: 409,
  sighting_id_taken: 409,
});

export function createHiddenError(id: string): HttpError {
  return sightingErrors.create(
    'sighting_hidden',
    `A moderator hid sighting ${id}`
  );
}
