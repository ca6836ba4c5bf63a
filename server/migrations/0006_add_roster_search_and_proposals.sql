CREATE TYPE "public"."proposal_status" AS ENUM('open', 'queued', 'approved', 'rejected', 'expired');--> statement-breakpoint
CREATE TYPE "public"."proposal_target" AS ENUM('locomotive', 'symbol');--> statement-breakpoint
CREATE TABLE "proposals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"target_type" "proposal_target" NOT NULL,
	"target_id" integer,
	"railroad_id" integer NOT NULL,
	"entry_key" text NOT NULL,
	"changes" jsonb NOT NULL,
	"previous_values" jsonb NOT NULL,
	"reason" text NOT NULL,
	"proposer_id" uuid,
	"status" "proposal_status" DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "votes" (
	"proposal_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"value" smallint NOT NULL,
	CONSTRAINT "votes_proposal_id_user_id_pk" PRIMARY KEY("proposal_id","user_id"),
	CONSTRAINT "votes_value_check" CHECK ("votes"."value" in (-1, 1))
);
--> statement-breakpoint
ALTER TABLE "locomotives" ADD COLUMN "edited_fields" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "locomotives" ADD COLUMN "search_text" text GENERATED ALWAYS AS (' ' || upper(regexp_replace(normalize(coalesce(number, '') || ' ' || coalesce(model, '') || ' ' || coalesce(builder, '') || ' ' || coalesce(scheme, ''), NFKD), '[^A-Za-z0-9 ]', '', 'g')) || ' ') STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "train_symbols" ADD COLUMN "edited_fields" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "train_symbols" ADD COLUMN "search_text" text GENERATED ALWAYS AS (' ' || upper(regexp_replace(normalize(coalesce(code, '') || ' ' || coalesce(name, '') || ' ' || coalesce(origin, '') || ' ' || coalesce(destination, '') || ' ' || coalesce(train_type, ''), NFKD), '[^A-Za-z0-9 ]', '', 'g')) || ' ') STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "proposals" ADD CONSTRAINT "proposals_railroad_id_railroads_id_fk" FOREIGN KEY ("railroad_id") REFERENCES "public"."railroads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proposals" ADD CONSTRAINT "proposals_proposer_id_users_id_fk" FOREIGN KEY ("proposer_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_proposal_id_proposals_id_fk" FOREIGN KEY ("proposal_id") REFERENCES "public"."proposals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "proposals_status_created_at_id_index" ON "proposals" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "proposals_proposer_id_created_at_id_index" ON "proposals" USING btree ("proposer_id","created_at","id");--> statement-breakpoint
CREATE INDEX "votes_user_id_index" ON "votes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "locomotives_heritage_index" ON "locomotives" USING btree ("railroad_id","number") WHERE "locomotives"."is_heritage";--> statement-breakpoint
CREATE INDEX "locomotives_search_index" ON "locomotives" USING gin ("search_text" gin_trgm_ops) WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "train_symbols_search_index" ON "train_symbols" USING gin ("search_text" gin_trgm_ops) WITH (fastupdate=false);