CREATE INDEX "locomotives_number_railroad_id_index" ON "locomotives" USING btree ("number","railroad_id");--> statement-breakpoint
CREATE INDEX "sightings_viewport_index" ON "sightings" USING btree ((("observed_at" at time zone 'UTC')::date),"lng","lat","observed_at") WHERE "sightings"."status" = 'published';--> statement-breakpoint
CREATE INDEX "sightings_user_index" ON "sightings" USING btree ("user_id","observed_at","id","status","visibility","railroad_id");--> statement-breakpoint
CREATE INDEX "users_handle_prefix_index" ON "users" USING btree (lower("handle") collate "C");
