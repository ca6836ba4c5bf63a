UPDATE "sightings"
SET "note" = NULL, "symbol" = NULL, "train_symbol_id" = NULL, "railcam_name" = NULL,
  "lat" = 0, "lng" = 0, "locality" = NULL, "subdivision" = NULL, "time_zone" = 'UTC'
WHERE "status" = 'deleted';
