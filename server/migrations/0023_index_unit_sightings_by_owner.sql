CREATE INDEX "sighting_locomotives_owner_index" ON "sighting_locomotives" USING btree ("number","railroad_id","observed_at","sighting_id");--> statement-breakpoint
-- Replaced by sightings_user_index. It is dropped last, because that blocks reads
-- of the table until the commit.
DROP INDEX "sightings_user_id_observed_at_id_index";
