CREATE TYPE "public"."track_kind" AS ENUM('major', 'minor', 'industrial');--> statement-breakpoint
CREATE TABLE "towns" (
	"id" integer PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"state" text NOT NULL,
	"search_name" text NOT NULL,
	"population" integer NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "track_lines" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "track_lines_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"min_zoom" smallint NOT NULL,
	"railroad_id" integer,
	"kind" "track_kind" NOT NULL,
	"priority" double precision NOT NULL,
	"polyline" text NOT NULL,
	"west" double precision NOT NULL,
	"south" double precision NOT NULL,
	"east" double precision NOT NULL,
	"north" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "track_segments" (
	"id" integer PRIMARY KEY NOT NULL,
	"owner_mark" text NOT NULL,
	"railroad_id" integer,
	"subdivision" text,
	"is_main" boolean NOT NULL,
	"length_mi" double precision NOT NULL,
	"start_key" text NOT NULL,
	"end_key" text NOT NULL,
	"polyline" text NOT NULL,
	"west" double precision NOT NULL,
	"south" double precision NOT NULL,
	"east" double precision NOT NULL,
	"north" double precision NOT NULL
);
--> statement-breakpoint
ALTER TABLE "track_lines" ADD CONSTRAINT "track_lines_railroad_id_railroads_id_fk" FOREIGN KEY ("railroad_id") REFERENCES "public"."railroads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "track_segments" ADD CONSTRAINT "track_segments_railroad_id_railroads_id_fk" FOREIGN KEY ("railroad_id") REFERENCES "public"."railroads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "towns_position_index" ON "towns" USING gist (point("lng", "lat"));--> statement-breakpoint
CREATE INDEX "towns_search_name_index" ON "towns" USING gin ("search_name" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "track_lines_box_index" ON "track_lines" USING gist (box(point("west", "south"), point("east", "north")));--> statement-breakpoint
CREATE INDEX "track_lines_min_zoom_priority_index" ON "track_lines" USING btree ("min_zoom","priority");--> statement-breakpoint
CREATE INDEX "track_segments_box_index" ON "track_segments" USING gist (box(point("west", "south"), point("east", "north")));--> statement-breakpoint
CREATE INDEX "track_segments_owner_mark_is_main_id_index" ON "track_segments" USING btree ("owner_mark","is_main","id");