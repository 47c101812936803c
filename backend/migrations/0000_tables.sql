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
	"folded_name" text,
	"language" text NOT NULL,
	"home_country" text,
	"chat_colour" text,
	"role" text DEFAULT 'user' NOT NULL,
	"terms_accepted_at" timestamp (3) with time zone,
	"suspended_at" timestamp (3) with time zone,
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
CREATE TABLE "answers" (
	"campsite_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"fact" text NOT NULL,
	"value" jsonb,
	"judged_values" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"answered_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "answers_campsite_id_user_id_fact_pk" PRIMARY KEY("campsite_id","user_id","fact")
);
--> statement-breakpoint
CREATE TABLE "settled_answers" (
	"campsite_id" uuid PRIMARY KEY NOT NULL,
	"answered" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "campsite_owners" (
	"campsite_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "campsite_owners_campsite_id_user_id_pk" PRIMARY KEY("campsite_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "campsite_ratings" (
	"campsite_id" uuid PRIMARY KEY NOT NULL,
	"sum" integer NOT NULL,
	"count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "campsites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" integer GENERATED ALWAYS AS IDENTITY (sequence name "campsites_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"osm_id" text,
	"imported" jsonb NOT NULL,
	"imported_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"edited" jsonb NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"status" text NOT NULL,
	"country" text,
	"time_zone" text NOT NULL,
	"near_town" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mentions" (
	"message_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"ordinal" smallint NOT NULL,
	CONSTRAINT "mentions_message_id_user_id_pk" PRIMARY KEY("message_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"hidden_as" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"country" text NOT NULL,
	"position" bigint NOT NULL,
	"text" text NOT NULL,
	"language" text NOT NULL,
	"colour" text,
	"reply_to_id" uuid,
	CONSTRAINT "messages_in_order" UNIQUE("country","position")
);
--> statement-breakpoint
CREATE TABLE "revised_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"country" text NOT NULL,
	"position" bigint NOT NULL,
	"revision" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "room_writers" (
	"user_id" uuid NOT NULL,
	"country" text NOT NULL,
	"wrote_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "room_writers_user_id_country_pk" PRIMARY KEY("user_id","country")
);
--> statement-breakpoint
CREATE TABLE "rooms" (
	"country" text PRIMARY KEY NOT NULL,
	"revision" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "collections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saved_campsites" (
	"collection_id" uuid NOT NULL,
	"campsite_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "saved_campsites_collection_id_campsite_id_pk" PRIMARY KEY("collection_id","campsite_id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"actor_id" uuid,
	"campsite_id" uuid,
	"post_type" text,
	"post_id" uuid,
	"details" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"read_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listing_counts" (
	"lat_sum" double precision NOT NULL,
	"lon_sum" double precision NOT NULL,
	"number_sum" bigint NOT NULL,
	"count" integer NOT NULL,
	"zoom" smallint NOT NULL,
	"half_stars" smallint NOT NULL,
	"y" smallint NOT NULL,
	"x" smallint NOT NULL,
	"traits" smallint NOT NULL,
	CONSTRAINT "listing_counts_cell" PRIMARY KEY("zoom","half_stars","y","x","traits")
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"number" integer PRIMARY KEY NOT NULL,
	"x" integer NOT NULL,
	"y" integer NOT NULL,
	"strip" integer NOT NULL,
	"traits" integer NOT NULL,
	"rank" integer NOT NULL,
	"season_start" smallint,
	"season_end" smallint,
	"time_zone" text,
	"name" text
);
--> statement-breakpoint
CREATE TABLE "stale_listings" (
	"campsite_id" uuid NOT NULL,
	"transaction_id" bigint NOT NULL,
	"geohash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"actor_id" uuid,
	"action" text NOT NULL,
	"user_id" uuid,
	"campsite_id" uuid,
	"details" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"undone_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"note" text,
	"status" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notification_prefs" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"replies" boolean NOT NULL,
	"mentions" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_devices" (
	"token" text PRIMARY KEY NOT NULL,
	"platform" text NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"registered_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "push_devices_session" UNIQUE("session_id")
);
--> statement-breakpoint
CREATE TABLE "campsite_outlines" (
	"campsite_id" uuid PRIMARY KEY NOT NULL,
	"outline" jsonb NOT NULL,
	"facilities_inside" text[] NOT NULL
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
	"wording" text NOT NULL,
	"shown_in" text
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
CREATE TABLE "loose_files" (
	"storage_key" text PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"hidden_as" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"campsite_id" uuid,
	"storage_key" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "replies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"hidden_as" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"campsite_id" uuid NOT NULL,
	"text" text NOT NULL,
	"language" text NOT NULL,
	"edited_at" timestamp (3) with time zone,
	"review_id" uuid NOT NULL,
	CONSTRAINT "replies_one_each" UNIQUE("review_id")
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"hidden_as" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"campsite_id" uuid NOT NULL,
	"text" text NOT NULL,
	"language" text NOT NULL,
	"edited_at" timestamp (3) with time zone,
	"rating" smallint NOT NULL,
	CONSTRAINT "reviews_one_each" UNIQUE("user_id","campsite_id")
);
--> statement-breakpoint
CREATE TABLE "withdrawn_posts" (
	"user_id" uuid NOT NULL,
	"parent_id" uuid NOT NULL,
	CONSTRAINT "withdrawn_posts_user_id_parent_id_pk" PRIMARY KEY("user_id","parent_id")
);
--> statement-breakpoint
CREATE TABLE "claims" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"campsite_id" uuid NOT NULL,
	"role" text NOT NULL,
	"evidence_note" text NOT NULL,
	"evidence_photo_id" uuid NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"decision_note" text,
	"decided_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "corrections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"campsite_id" uuid NOT NULL,
	"change" jsonb,
	"note" text,
	"campers" integer,
	"status" text DEFAULT 'pending' NOT NULL,
	"decision_note" text,
	"decided_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "suggestions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"name" text NOT NULL,
	"tents" boolean,
	"caravans" boolean,
	"motorhomes" boolean,
	"facilities" text[] NOT NULL,
	"missing_facilities" text[] NOT NULL,
	"note" text,
	"campsite_id" uuid,
	"status" text DEFAULT 'pending' NOT NULL,
	"decision_note" text,
	"decided_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "route_courses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"polyline" text NOT NULL,
	"steps" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "routes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"campsite_id" uuid,
	"from_name" text,
	"to_name" text,
	"mode" text NOT NULL,
	"vehicle" jsonb,
	"distance_m" integer NOT NULL,
	"duration_s" integer,
	"point_count" integer NOT NULL,
	"sketch" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answers" ADD CONSTRAINT "answers_campsite_id_campsites_id_fk" FOREIGN KEY ("campsite_id") REFERENCES "public"."campsites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answers" ADD CONSTRAINT "answers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settled_answers" ADD CONSTRAINT "settled_answers_campsite_id_campsites_id_fk" FOREIGN KEY ("campsite_id") REFERENCES "public"."campsites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "campsite_owners" ADD CONSTRAINT "campsite_owners_campsite_id_campsites_id_fk" FOREIGN KEY ("campsite_id") REFERENCES "public"."campsites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "campsite_owners" ADD CONSTRAINT "campsite_owners_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "campsite_ratings" ADD CONSTRAINT "campsite_ratings_campsite_id_campsites_id_fk" FOREIGN KEY ("campsite_id") REFERENCES "public"."campsites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mentions" ADD CONSTRAINT "mentions_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mentions" ADD CONSTRAINT "mentions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_writers" ADD CONSTRAINT "room_writers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collections" ADD CONSTRAINT "collections_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_campsites" ADD CONSTRAINT "saved_campsites_collection_id_collections_id_fk" FOREIGN KEY ("collection_id") REFERENCES "public"."collections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_campsites" ADD CONSTRAINT "saved_campsites_campsite_id_campsites_id_fk" FOREIGN KEY ("campsite_id") REFERENCES "public"."campsites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_campsite_id_campsites_id_fk" FOREIGN KEY ("campsite_id") REFERENCES "public"."campsites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_campsite_id_campsites_id_fk" FOREIGN KEY ("campsite_id") REFERENCES "public"."campsites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_prefs" ADD CONSTRAINT "notification_prefs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "campsite_outlines" ADD CONSTRAINT "campsite_outlines_campsite_id_campsites_id_fk" FOREIGN KEY ("campsite_id") REFERENCES "public"."campsites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_campsite_id_campsites_id_fk" FOREIGN KEY ("campsite_id") REFERENCES "public"."campsites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "replies" ADD CONSTRAINT "replies_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "replies" ADD CONSTRAINT "replies_campsite_id_campsites_id_fk" FOREIGN KEY ("campsite_id") REFERENCES "public"."campsites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "replies" ADD CONSTRAINT "replies_review_id_reviews_id_fk" FOREIGN KEY ("review_id") REFERENCES "public"."reviews"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_campsite_id_campsites_id_fk" FOREIGN KEY ("campsite_id") REFERENCES "public"."campsites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "withdrawn_posts" ADD CONSTRAINT "withdrawn_posts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_campsite_id_campsites_id_fk" FOREIGN KEY ("campsite_id") REFERENCES "public"."campsites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_evidence_photo_id_photos_id_fk" FOREIGN KEY ("evidence_photo_id") REFERENCES "public"."photos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "corrections" ADD CONSTRAINT "corrections_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "corrections" ADD CONSTRAINT "corrections_campsite_id_campsites_id_fk" FOREIGN KEY ("campsite_id") REFERENCES "public"."campsites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suggestions" ADD CONSTRAINT "suggestions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suggestions" ADD CONSTRAINT "suggestions_campsite_id_campsites_id_fk" FOREIGN KEY ("campsite_id") REFERENCES "public"."campsites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "route_courses" ADD CONSTRAINT "route_courses_id_routes_id_fk" FOREIGN KEY ("id") REFERENCES "public"."routes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routes" ADD CONSTRAINT "routes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routes" ADD CONSTRAINT "routes_campsite_id_campsites_id_fk" FOREIGN KEY ("campsite_id") REFERENCES "public"."campsites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "answers_user" ON "answers" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "campsite_owners_user" ON "campsite_owners" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "campsites_osm_id" ON "campsites" USING btree ("osm_id") WHERE "campsites"."osm_id" is not null;--> statement-breakpoint
CREATE INDEX "mentions_user" ON "mentions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "messages_user" ON "messages" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "revised_messages_in_order" ON "revised_messages" USING btree ("country","revision");--> statement-breakpoint
CREATE INDEX "room_writers_latest" ON "room_writers" USING btree ("country","wrote_at");--> statement-breakpoint
CREATE INDEX "collections_user" ON "collections" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "saved_campsites_campsite" ON "saved_campsites" USING btree ("campsite_id");--> statement-breakpoint
CREATE INDEX "notifications_user" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_actor" ON "notifications" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "notifications_post" ON "notifications" USING btree ("post_id");--> statement-breakpoint
CREATE INDEX "listings_all" ON "listings" USING btree ("strip","x","y","rank","number","traits","lat","lon","season_start","season_end","time_zone");--> statement-breakpoint
CREATE INDEX "listings_rated" ON "listings" USING btree ("strip","x","y","rank","number","traits","lat","lon","season_start","season_end","time_zone") WHERE rank >= 16777216;--> statement-breakpoint
CREATE INDEX "listings_priced" ON "listings" USING btree ("strip","x","y","rank","number","traits","lat","lon","season_start","season_end","time_zone") WHERE traits & 3840 <> 0;--> statement-breakpoint
CREATE INDEX "listings_water" ON "listings" USING btree ("strip","x","y","rank","number","traits","lat","lon","season_start","season_end","time_zone") WHERE traits & 4096 <> 0;--> statement-breakpoint
CREATE INDEX "listings_toilets" ON "listings" USING btree ("strip","x","y","rank","number","traits","lat","lon","season_start","season_end","time_zone") WHERE traits & 8192 <> 0;--> statement-breakpoint
CREATE INDEX "listings_showers" ON "listings" USING btree ("strip","x","y","rank","number","traits","lat","lon","season_start","season_end","time_zone") WHERE traits & 16384 <> 0;--> statement-breakpoint
CREATE INDEX "listings_electricity" ON "listings" USING btree ("strip","x","y","rank","number","traits","lat","lon","season_start","season_end","time_zone") WHERE traits & 32768 <> 0;--> statement-breakpoint
CREATE INDEX "listings_wifi" ON "listings" USING btree ("strip","x","y","rank","number","traits","lat","lon","season_start","season_end","time_zone") WHERE traits & 65536 <> 0;--> statement-breakpoint
CREATE INDEX "listings_dogs" ON "listings" USING btree ("strip","x","y","rank","number","traits","lat","lon","season_start","season_end","time_zone") WHERE traits & 131072 <> 0;--> statement-breakpoint
CREATE INDEX "listings_shop" ON "listings" USING btree ("strip","x","y","rank","number","traits","lat","lon","season_start","season_end","time_zone") WHERE traits & 262144 <> 0;--> statement-breakpoint
CREATE INDEX "listings_laundry" ON "listings" USING btree ("strip","x","y","rank","number","traits","lat","lon","season_start","season_end","time_zone") WHERE traits & 524288 <> 0;--> statement-breakpoint
CREATE INDEX "listings_disposal" ON "listings" USING btree ("strip","x","y","rank","number","traits","lat","lon","season_start","season_end","time_zone") WHERE traits & 1048576 <> 0;--> statement-breakpoint
CREATE INDEX "listings_by_rank" ON "listings" USING btree ("rank","number","x","y","traits","lat","lon","season_start","season_end","time_zone");--> statement-breakpoint
CREATE INDEX "stale_listings_order" ON "stale_listings" USING btree ("transaction_id","geohash");--> statement-breakpoint
CREATE INDEX "audit_time" ON "audit_entries" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "audit_campsite" ON "audit_entries" USING btree ("campsite_id","created_at","id");--> statement-breakpoint
CREATE INDEX "audit_actor" ON "audit_entries" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "audit_user" ON "audit_entries" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "reports_queue" ON "reports" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "reports_target" ON "reports" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "reports_reporter" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_author" ON "reports" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "push_devices_user" ON "push_devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "place_terms_anywhere" ON "place_terms" USING btree ("term","cell","tier","place_id","lat","lon","weight","country","wording","shown_in");--> statement-breakpoint
CREATE INDEX "place_terms_large" ON "place_terms" USING btree ("tier","term","place_id","lat","lon","weight","country","wording","shown_in") WHERE tier > 0;--> statement-breakpoint
CREATE INDEX "place_terms_small" ON "place_terms" USING btree ("cell","term","place_id","lat","lon","weight","country","wording","shown_in") WHERE tier = 0;--> statement-breakpoint
CREATE INDEX "place_terms_place" ON "place_terms" USING btree ("place_id");--> statement-breakpoint
CREATE INDEX "places_towns" ON "places" USING spgist (point("lon", degrees(asinh(tan(radians("lat")))))) WHERE kind in ('city', 'town');--> statement-breakpoint
CREATE INDEX "places_villages" ON "places" USING spgist (point("lon", degrees(asinh(tan(radians("lat")))))) WHERE kind in ('city', 'town', 'village');--> statement-breakpoint
CREATE INDEX "photos_campsite" ON "photos" USING btree ("campsite_id","created_at","id");--> statement-breakpoint
CREATE INDEX "photos_user" ON "photos" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "replies_user" ON "replies" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "reviews_campsite" ON "reviews" USING btree ("campsite_id","created_at","id");--> statement-breakpoint
CREATE INDEX "claims_queue" ON "claims" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "claims_user" ON "claims" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "claims_evidence" ON "claims" USING btree ("evidence_photo_id");--> statement-breakpoint
CREATE UNIQUE INDEX "claims_one_pending" ON "claims" USING btree ("user_id","campsite_id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "corrections_queue" ON "corrections" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "corrections_user" ON "corrections" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "corrections_one_dispute" ON "corrections" USING btree ("campsite_id",(change ->> 'field')) WHERE user_id is null and status = 'pending';--> statement-breakpoint
CREATE INDEX "suggestions_queue" ON "suggestions" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "suggestions_user" ON "suggestions" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "routes_user" ON "routes" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "subscriptions_user" ON "subscriptions" USING btree ("user_id");