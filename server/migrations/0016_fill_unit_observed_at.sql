UPDATE "sighting_locomotives" SET "observed_at" = "sightings"."observed_at"
FROM "sightings" WHERE "sightings"."id" = "sighting_locomotives"."sighting_id";
