CREATE TABLE "entitlements" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"plan" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"last_verified_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sessions_token" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"language" text NOT NULL,
	"tries" smallint DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text,
	"display_name_key" text,
	"language" text NOT NULL,
	"home_country" text,
	"role" text DEFAULT 'user' NOT NULL,
	"terms_accepted_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email" UNIQUE("email"),
	CONSTRAINT "users_display_name" UNIQUE("display_name_key")
);
--> statement-breakpoint
CREATE TABLE "allowances" (
	"key" text PRIMARY KEY NOT NULL,
	"refilled_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "place_terms" (
	"place_id" uuid NOT NULL,
	"lat" real NOT NULL,
	"lon" real NOT NULL,
	"weight" real NOT NULL,
	"cell" integer NOT NULL,
	"tier" smallint NOT NULL,
	"country" text,
	"term" text collate "C" NOT NULL,
	"wording" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "places" (
	"id" uuid PRIMARY KEY NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"names" jsonb,
	"country" text,
	"near_town" text,
	"fingerprint" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "place_terms_anywhere" ON "place_terms" USING btree ("term","cell","tier","place_id","lat","lon","weight","country","wording");--> statement-breakpoint
CREATE INDEX "place_terms_large" ON "place_terms" USING btree ("tier","term","place_id","lat","lon","weight","country","wording") WHERE tier > 0;--> statement-breakpoint
CREATE INDEX "place_terms_small" ON "place_terms" USING btree ("cell","term","place_id","lat","lon","weight","country","wording") WHERE tier = 0;--> statement-breakpoint
CREATE INDEX "place_terms_place" ON "place_terms" USING btree ("place_id");--> statement-breakpoint
CREATE INDEX "places_towns" ON "places" USING gist (point("lon", degrees(asinh(tan(radians("lat")))))) WHERE kind in ('city', 'town');--> statement-breakpoint
CREATE INDEX "places_villages" ON "places" USING gist (point("lon", degrees(asinh(tan(radians("lat")))))) WHERE kind in ('city', 'town', 'village');