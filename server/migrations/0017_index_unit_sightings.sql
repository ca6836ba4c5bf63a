ALTER TABLE "sighting_locomotives" DROP CONSTRAINT "sighting_locomotives_sighting_id_sightings_id_fk";
--> statement-breakpoint
DROP INDEX "sighting_locomotives_number_railroad_id_index";--> statement-breakpoint
ALTER TABLE "sighting_locomotives" ALTER COLUMN "observed_at" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "sighting_locomotives" ADD CONSTRAINT "sighting_locomotives_sighting_fk" FOREIGN KEY ("observed_at","sighting_id") REFERENCES "public"."sightings"("observed_at","id") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
CREATE INDEX "sighting_locomotives_unit_index" ON "sighting_locomotives" USING btree ("number","railroad_id","observed_at","sighting_id");