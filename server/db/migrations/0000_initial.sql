CREATE TYPE "public"."driver_status" AS ENUM('pending', 'approved', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."language" AS ENUM('fr', 'en');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('rider', 'driver', 'operator');--> statement-breakpoint
CREATE TYPE "public"."vehicle_class" AS ENUM('sedan', 'van');--> statement-breakpoint
CREATE TYPE "public"."offer_response" AS ENUM('pending', 'accepted', 'declined', 'expired');--> statement-breakpoint
CREATE TYPE "public"."ledger_kind" AS ENUM('hold', 'capture', 'release', 'refund');--> statement-breakpoint
CREATE TYPE "public"."ledger_status" AS ENUM('pending', 'succeeded', 'failed');--> statement-breakpoint
CREATE TYPE "public"."road_state" AS ENUM('closed', 'open');--> statement-breakpoint
CREATE TYPE "public"."thread_status" AS ENUM('open', 'closed');--> statement-breakpoint
CREATE TYPE "public"."actor" AS ENUM('rider', 'driver', 'operator', 'system');--> statement-breakpoint
CREATE TYPE "public"."purpose" AS ENUM('airport', 'resort', 'short', 'business', 'sightseeing', 'event');--> statement-breakpoint
CREATE TYPE "public"."trip_status" AS ENUM('scheduled', 'searching', 'accepted', 'driver_en_route', 'arrived', 'in_progress', 'completed', 'cancelled', 'no_driver');--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"tries" integer NOT NULL,
	"window_ends_at" timestamp (3) with time zone NOT NULL,
	"sent_in_window" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"name" text DEFAULT '' NOT NULL,
	"phone" text DEFAULT '' NOT NULL,
	"role" "role" DEFAULT 'rider' NOT NULL,
	"driver_status" "driver_status",
	"licence_number" text,
	"language" "language" NOT NULL,
	"push_token" text,
	"payment_customer_id" text,
	"simulated" boolean DEFAULT false NOT NULL,
	"stars_total" integer DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_pushToken_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"driver_id" uuid NOT NULL,
	"make" text NOT NULL,
	"model" text NOT NULL,
	"plate" text NOT NULL,
	"class" "vehicle_class" NOT NULL,
	"seats" integer NOT NULL,
	"winter_equipped" boolean NOT NULL,
	CONSTRAINT "vehicles_driverId_unique" UNIQUE("driver_id")
);
--> statement-breakpoint
CREATE TABLE "trip_offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"trip_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"eta_min" integer NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"response" "offer_response" DEFAULT 'pending' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"kind" text NOT NULL,
	"subject" uuid NOT NULL,
	"run_at" timestamp (3) with time zone NOT NULL,
	"failures" integer DEFAULT 0 NOT NULL,
	"stamp" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "jobs_kind_subject_pk" PRIMARY KEY("kind","subject")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" bigserial NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"trip_id" uuid,
	"thread_id" uuid,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_log" (
	"notification_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"data" jsonb NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cards" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigserial NOT NULL,
	"user_id" uuid NOT NULL,
	"brand" text NOT NULL,
	"last4" text NOT NULL,
	"exp_month" integer NOT NULL,
	"exp_year" integer NOT NULL,
	"token" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledger" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" bigserial NOT NULL,
	"trip_id" uuid NOT NULL,
	"kind" "ledger_kind" NOT NULL,
	"status" "ledger_status" DEFAULT 'pending' NOT NULL,
	"amount" integer NOT NULL,
	"parent_id" uuid,
	"refund_id" uuid,
	"card_id" uuid,
	"card_token" text,
	"gateway_id" text,
	"reason" text,
	"lapses_at" timestamp (3) with time zone,
	"reserved_until" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ledger_amount" CHECK ("ledger"."amount" > 0)
);
--> statement-breakpoint
CREATE TABLE "local_gateway_answers" (
	"key" text PRIMARY KEY NOT NULL,
	"answer" jsonb
);
--> statement-breakpoint
CREATE TABLE "local_gateway_holds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"amount" integer NOT NULL,
	"captured" integer DEFAULT 0 NOT NULL,
	"refunded" integer DEFAULT 0 NOT NULL,
	"open" boolean DEFAULT true NOT NULL,
	"lapses_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"trip_id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"rider_id" uuid NOT NULL,
	"request_key" text,
	"card_id" uuid,
	"hold_id" uuid,
	"due" integer,
	"may_charge" boolean DEFAULT false NOT NULL,
	"held" integer DEFAULT 0 NOT NULL,
	"charged" integer DEFAULT 0 NOT NULL,
	"refunded" integer DEFAULT 0 NOT NULL,
	"owed" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "payments_within_due" CHECK ("payments"."charged" <= coalesce("payments"."due", 0)),
	CONSTRAINT "payments_within_charged" CHECK ("payments"."refunded" <= "payments"."charged")
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"trip_id" uuid NOT NULL,
	"amount" integer NOT NULL,
	"reason" text NOT NULL,
	"operator_id" uuid NOT NULL,
	"request_key" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "places" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"label" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea",
	CONSTRAINT "socket_io_attachments_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "road_orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" bigserial NOT NULL,
	"stretch_id" text NOT NULL,
	"state" "road_state" NOT NULL,
	"from" timestamp (3) with time zone NOT NULL,
	"until" timestamp (3) with time zone NOT NULL,
	"reason" text NOT NULL,
	"operator_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" bigserial NOT NULL,
	"trip_id" uuid,
	"thread_id" uuid,
	"sender_id" uuid NOT NULL,
	"recipient_id" uuid,
	"body" text NOT NULL,
	"quick_reply" text,
	"read" boolean DEFAULT false NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "messages_one_home" CHECK (("messages"."trip_id" is null) <> ("messages"."thread_id" is null))
);
--> statement-breakpoint
CREATE TABLE "support_threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"rider_id" uuid NOT NULL,
	"trip_id" uuid,
	"subject" text NOT NULL,
	"status" "thread_status" DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "driver_presence" (
	"driver_id" uuid PRIMARY KEY NOT NULL,
	"online" boolean NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"heading" double precision,
	"updated_at" timestamp (3) with time zone,
	"heard_at" timestamp (3) with time zone NOT NULL,
	"lat_cell" integer GENERATED ALWAYS AS (floor(lat * 50)::integer) STORED,
	"lng_cell" integer GENERATED ALWAYS AS (floor(lng * 50)::integer) STORED,
	"memory" json,
	"route_polyline" text,
	"version" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "share_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"trip_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trip_fixes" (
	"trip_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"number" bigserial NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"phone_at" timestamp (3) with time zone NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	CONSTRAINT "trip_fixes_trip_id_phone_at_lat_lng_pk" PRIMARY KEY("trip_id","phone_at","lat","lng")
);
--> statement-breakpoint
CREATE TABLE "quotes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"rider_id" uuid NOT NULL,
	"pickup_address" text NOT NULL,
	"pickup_lat" double precision NOT NULL,
	"pickup_lng" double precision NOT NULL,
	"drop_address" text NOT NULL,
	"drop_lat" double precision NOT NULL,
	"drop_lng" double precision NOT NULL,
	"scheduled_for" timestamp (3) with time zone,
	"distance_km" numeric(6, 1) NOT NULL,
	"duration_min" integer NOT NULL,
	"night" boolean NOT NULL,
	"route_polyline" text NOT NULL,
	"stretches" text[] NOT NULL,
	"fares" jsonb NOT NULL,
	"purpose" "purpose" NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"trip_id" uuid PRIMARY KEY NOT NULL,
	"stars" integer NOT NULL,
	"comment" text NOT NULL,
	CONSTRAINT "ratings_stars" CHECK ("ratings"."stars" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "trip_history" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"trip_id" uuid NOT NULL,
	"status" "trip_status" NOT NULL,
	"by" "actor" NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" bigserial NOT NULL,
	"rider_id" uuid NOT NULL,
	"driver_id" uuid,
	"status" "trip_status" NOT NULL,
	"vehicle_class" "vehicle_class" NOT NULL,
	"purpose" "purpose" NOT NULL,
	"pickup_address" text NOT NULL,
	"pickup_lat" double precision NOT NULL,
	"pickup_lng" double precision NOT NULL,
	"drop_address" text NOT NULL,
	"drop_lat" double precision NOT NULL,
	"drop_lng" double precision NOT NULL,
	"scheduled_for" timestamp (3) with time zone,
	"distance_km" numeric(6, 1) NOT NULL,
	"duration_min" integer NOT NULL,
	"night" boolean NOT NULL,
	"route_polyline" text NOT NULL,
	"stretches" text[] NOT NULL,
	"pickup_at" timestamp (3) with time zone NOT NULL,
	"passengers" integer NOT NULL,
	"luggage" integer NOT NULL,
	"skis" boolean NOT NULL,
	"flight_number" text,
	"note" text DEFAULT '' NOT NULL,
	"quoted_fare" integer NOT NULL,
	"final_fare" integer,
	"fare_lines" jsonb NOT NULL,
	"driven_km" numeric(6, 1),
	"driven_min" integer,
	"cancelled_by" "actor",
	"cancel_fee" integer DEFAULT 0 NOT NULL,
	"cancel_fee_reason" text,
	"cancel_reason" text,
	"moved_late" boolean DEFAULT false NOT NULL,
	"needs_card" boolean DEFAULT false NOT NULL,
	"reminded" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"status_at" timestamp (3) with time zone NOT NULL,
	"search_ends_at" timestamp (3) with time zone,
	"accepted_at" timestamp (3) with time zone,
	"en_route_at" timestamp (3) with time zone,
	"arrived_at" timestamp (3) with time zone,
	"started_at" timestamp (3) with time zone,
	"completed_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"tap_after_cancel_at" timestamp (3) with time zone,
	"needs_review" boolean DEFAULT false NOT NULL,
	CONSTRAINT "trips_driver_known" CHECK ("trips"."driver_id" is not null or not "trips"."status" in ('accepted', 'driver_en_route', 'arrived', 'in_progress', 'completed')),
	CONSTRAINT "trips_end_dated" CHECK (("trips"."ended_at" is not null) = ("trips"."status" in ('completed', 'cancelled', 'no_driver')))
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_offers" ADD CONSTRAINT "trip_offers_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_offers" ADD CONSTRAINT "trip_offers_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_log" ADD CONSTRAINT "push_log_notification_id_notifications_id_fk" FOREIGN KEY ("notification_id") REFERENCES "public"."notifications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_log" ADD CONSTRAINT "push_log_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger" ADD CONSTRAINT "ledger_trip_id_payments_trip_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."payments"("trip_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger" ADD CONSTRAINT "ledger_refund_id_refunds_id_fk" FOREIGN KEY ("refund_id") REFERENCES "public"."refunds"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_rider_id_users_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_card_id_cards_id_fk" FOREIGN KEY ("card_id") REFERENCES "public"."cards"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_operator_id_users_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "places" ADD CONSTRAINT "places_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "road_orders" ADD CONSTRAINT "road_orders_operator_id_users_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_id_support_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."support_threads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_recipient_id_users_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_threads" ADD CONSTRAINT "support_threads_rider_id_users_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_threads" ADD CONSTRAINT "support_threads_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "driver_presence" ADD CONSTRAINT "driver_presence_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_links" ADD CONSTRAINT "share_links_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_fixes" ADD CONSTRAINT "trip_fixes_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_fixes" ADD CONSTRAINT "trip_fixes_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotes" ADD CONSTRAINT "quotes_rider_id_users_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_history" ADD CONSTRAINT "trip_history_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_rider_id_users_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_age" ON "sessions" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "users_drivers" ON "users" USING btree ("driver_status","created_at","id") WHERE "users"."driver_status" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "offers_once_per_driver" ON "trip_offers" USING btree ("trip_id","driver_id");--> statement-breakpoint
CREATE UNIQUE INDEX "offers_one_open_per_trip" ON "trip_offers" USING btree ("trip_id") WHERE "trip_offers"."response" = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "offers_one_open_per_driver" ON "trip_offers" USING btree ("driver_id") WHERE "trip_offers"."response" = 'pending';--> statement-breakpoint
CREATE INDEX "jobs_due" ON "jobs" USING btree ("run_at");--> statement-breakpoint
CREATE INDEX "notifications_user" ON "notifications" USING btree ("user_id","number");--> statement-breakpoint
CREATE INDEX "notifications_age" ON "notifications" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "cards_user" ON "cards" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "ledger_trip" ON "ledger" USING btree ("trip_id");--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_hold_ends_once" ON "ledger" USING btree ("parent_id") WHERE "ledger"."kind" in ('capture', 'release') and "ledger"."status" <> 'failed';--> statement-breakpoint
CREATE UNIQUE INDEX "payments_request" ON "payments" USING btree ("rider_id","request_key");--> statement-breakpoint
CREATE INDEX "payments_card" ON "payments" USING btree ("card_id");--> statement-breakpoint
CREATE INDEX "payments_owed" ON "payments" USING btree ("rider_id") WHERE "payments"."owed" > 0;--> statement-breakpoint
CREATE UNIQUE INDEX "refunds_request" ON "refunds" USING btree ("trip_id","request_key");--> statement-breakpoint
CREATE INDEX "places_user" ON "places" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "road_orders_until" ON "road_orders" USING btree ("until");--> statement-breakpoint
CREATE INDEX "messages_trip" ON "messages" USING btree ("trip_id","number");--> statement-breakpoint
CREATE INDEX "messages_thread" ON "messages" USING btree ("thread_id","number");--> statement-breakpoint
CREATE INDEX "messages_sender" ON "messages" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "messages_recipient" ON "messages" USING btree ("recipient_id");--> statement-breakpoint
CREATE INDEX "threads_rider" ON "support_threads" USING btree ("rider_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "threads_oldest" ON "support_threads" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "threads_latest" ON "support_threads" USING btree ("status","updated_at","id");--> statement-breakpoint
CREATE INDEX "presence_cell" ON "driver_presence" USING btree ("lat_cell","lng_cell") WHERE "driver_presence"."online";--> statement-breakpoint
CREATE INDEX "share_links_trip" ON "share_links" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "trip_fixes_age" ON "trip_fixes" USING btree ("at");--> statement-breakpoint
CREATE INDEX "trip_fixes_driver" ON "trip_fixes" USING btree ("driver_id");--> statement-breakpoint
CREATE INDEX "quotes_expiry" ON "quotes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "quotes_rider" ON "quotes" USING btree ("rider_id");--> statement-breakpoint
CREATE INDEX "trip_history_trip" ON "trip_history" USING btree ("trip_id");--> statement-breakpoint
CREATE UNIQUE INDEX "trips_one_per_driver" ON "trips" USING btree ("driver_id") WHERE "trips"."status" in ('accepted', 'driver_en_route', 'arrived', 'in_progress');--> statement-breakpoint
CREATE UNIQUE INDEX "trips_one_now_per_rider" ON "trips" USING btree ("rider_id") WHERE "trips"."scheduled_for" is null and "trips"."status" in ('searching', 'accepted', 'driver_en_route', 'arrived', 'in_progress');--> statement-breakpoint
CREATE INDEX "trips_open" ON "trips" USING btree ("pickup_at","id") WHERE "trips"."status" in ('scheduled', 'searching', 'accepted', 'driver_en_route', 'arrived', 'in_progress');--> statement-breakpoint
CREATE INDEX "trips_open_status" ON "trips" USING btree ("status","pickup_at","id") WHERE "trips"."status" in ('scheduled', 'searching', 'accepted', 'driver_en_route', 'arrived', 'in_progress');--> statement-breakpoint
CREATE INDEX "trips_open_rider" ON "trips" USING btree ("rider_id") WHERE "trips"."status" in ('scheduled', 'searching', 'accepted', 'driver_en_route', 'arrived', 'in_progress');--> statement-breakpoint
CREATE INDEX "trips_open_driver" ON "trips" USING btree ("driver_id") WHERE "trips"."status" in ('scheduled', 'searching', 'accepted', 'driver_en_route', 'arrived', 'in_progress');--> statement-breakpoint
CREATE INDEX "trips_ended" ON "trips" USING btree ("ended_at","id");--> statement-breakpoint
CREATE INDEX "trips_ended_status" ON "trips" USING btree ("status","ended_at","id");--> statement-breakpoint
CREATE INDEX "trips_ended_rider" ON "trips" USING btree ("rider_id","ended_at","id");--> statement-breakpoint
CREATE INDEX "trips_ended_driver" ON "trips" USING btree ("driver_id","ended_at","id");--> statement-breakpoint
CREATE INDEX "trips_booked_rider" ON "trips" USING btree ("rider_id","number");--> statement-breakpoint
CREATE INDEX "trips_to_review" ON "trips" USING btree ("id") WHERE "trips"."needs_review";