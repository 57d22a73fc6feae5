CREATE TABLE "code_letters" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"source" text NOT NULL,
	"code_hash" text,
	"backup_hash" text,
	"misses" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"spent" boolean DEFAULT false NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"subject" text NOT NULL,
	"trip_id" uuid,
	"driver_id" uuid,
	"thread_id" uuid,
	"key" text,
	"data" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"rank" smallint NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"raised_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	"closed_by" uuid,
	"note" text,
	"cause_gone_at" timestamp (3) with time zone,
	CONSTRAINT "alerts_closed_once_gone" CHECK ("alerts"."cause_gone_at" is null or "alerts"."closed_at" is not null)
);
--> statement-breakpoint
CREATE TABLE "confirmations" (
	"trip_id" uuid NOT NULL,
	"email" text NOT NULL,
	"digest" text NOT NULL,
	"called_off" boolean NOT NULL,
	"letters" integer NOT NULL,
	"link_hashes" text[] NOT NULL,
	CONSTRAINT "confirmations_trip_id_email_pk" PRIMARY KEY("trip_id","email")
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"user_id" uuid NOT NULL,
	"key_hash" text NOT NULL,
	"fingerprint" text,
	"record_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"running_until" timestamp (3) with time zone,
	"sealed_answer" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "requests_user_id_key_hash_pk" PRIMARY KEY("user_id","key_hash")
);
--> statement-breakpoint
CREATE TABLE "billing_profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"company" text NOT NULL,
	"address" text NOT NULL,
	"vat_number" text,
	"siren" text
);
--> statement-breakpoint
CREATE TABLE "invoice_counters" (
	"kind" text PRIMARY KEY NOT NULL,
	"serial" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"serial" integer NOT NULL,
	"trip_id" uuid NOT NULL,
	"amount" integer NOT NULL,
	"vat" integer NOT NULL,
	"content" jsonb NOT NULL,
	"buyer" jsonb,
	"issued_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invoices_kind" CHECK ("invoices"."kind" in ('invoice', 'credit_note')),
	CONSTRAINT "invoices_amount" CHECK ("invoices"."amount" > 0)
);
--> statement-breakpoint
CREATE TABLE "uninvoiced" (
	"ledger_number" bigint PRIMARY KEY NOT NULL,
	"trip_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"amount" integer NOT NULL,
	"paid_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "card_pages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"gateway_id" text,
	"action_url" text NOT NULL,
	CONSTRAINT "card_pages_userId_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "days_off" (
	"driver_id" uuid NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "days_off_driver_id_date_pk" PRIMARY KEY("driver_id","date")
);
--> statement-breakpoint
CREATE TABLE "diary_revisions" (
	"driver_id" uuid PRIMARY KEY NOT NULL,
	"revision" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "fleet_pace" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"pace" double precision NOT NULL,
	"measured_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reservations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"trip_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"status" text NOT NULL,
	"exemption" text,
	"given_at" timestamp (3) with time zone NOT NULL,
	"answer_by" timestamp (3) with time zone,
	"driver_woken" boolean DEFAULT false NOT NULL,
	"ended_at" timestamp (3) with time zone,
	CONSTRAINT "reservations_status" CHECK ("reservations"."status" in ('planned', 'proposed', 'confirmed', 'declined', 'given_up', 'removed', 'lapsed', 'absent', 'kept', 'moved', 'unfit', 'changed', 'cancelled')),
	CONSTRAINT "reservations_end_dated" CHECK (("reservations"."ended_at" is null) = ("reservations"."status" in ('planned', 'proposed', 'confirmed'))),
	CONSTRAINT "reservations_exemption" CHECK ("reservations"."exemption" in ('chosen', 'rescue'))
);
--> statement-breakpoint
CREATE TABLE "shifts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"driver_id" uuid NOT NULL,
	"from" timestamp (3) with time zone NOT NULL,
	"to" timestamp (3) with time zone NOT NULL,
	"base" jsonb NOT NULL,
	"usual" boolean DEFAULT false NOT NULL,
	CONSTRAINT "shifts_length" CHECK ("shifts"."to" > "shifts"."from" and "shifts"."to" - "shifts"."from" <= interval '24 hours')
);
--> statement-breakpoint
CREATE TABLE "car_sightings" (
	"trip_id" uuid PRIMARY KEY NOT NULL,
	"sighting" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "usual_weeks" (
	"driver_id" uuid PRIMARY KEY NOT NULL,
	"base" jsonb NOT NULL,
	"days" jsonb NOT NULL
);
--> statement-breakpoint
DROP INDEX "payments_request";--> statement-breakpoint
DROP INDEX "refunds_request";--> statement-breakpoint
DROP INDEX "trips_to_review";--> statement-breakpoint
DROP INDEX "trips_one_now_per_rider";--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "push_token" text;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "push_platform" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "papers" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "trip_offers" ADD COLUMN "early" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "failing_since" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "seen" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "urgent" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "mailed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "cards" ADD COLUMN "declined" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "ledger" ADD COLUMN "rider_present" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "ledger" ADD COLUMN "deferred" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "ledger" ADD COLUMN "action_url" text;--> statement-breakpoint
ALTER TABLE "ledger" ADD COLUMN "unreported" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "local_gateway_answers" ADD COLUMN "operation" text;--> statement-breakpoint
ALTER TABLE "local_gateway_answers" ADD COLUMN "request" jsonb;--> statement-breakpoint
ALTER TABLE "local_gateway_answers" ADD COLUMN "decides_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "local_gateway_answers" ADD COLUMN "refusal" text;--> statement-breakpoint
ALTER TABLE "local_gateway_answers" ADD COLUMN "forgotten_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "hold_problem" text;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "written_off" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "charging" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "releasing" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "refunding" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "refunds" ADD COLUMN "awaited" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "from_support" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "copy_to_id" uuid;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "copy_read" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "support_threads" ADD COLUMN "waiting_since" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "driver_presence" ADD COLUMN "car_state" json;--> statement-breakpoint
ALTER TABLE "quotes" ADD COLUMN "stops" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "quotes" ADD COLUMN "stay_min" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "trip_events" ADD COLUMN "actor_id" uuid;--> statement-breakpoint
ALTER TABLE "trip_events" ADD COLUMN "data" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "stops" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "stay_min" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "child_seats" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "passenger" jsonb;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "paired_trip_id" uuid;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "lands_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "tariff" jsonb;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "driver_name" text;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "vehicle" jsonb;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "vat_percent" double precision;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "company" jsonb;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "kept_fee" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "kept_free_until" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "cut_off" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "closure" jsonb;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "delayed_from" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "away_at_arrival" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "reached_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "away_at_start" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "no_show" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "expected_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "promised_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "arrival_told_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_closed_by_users_id_fk" FOREIGN KEY ("closed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "confirmations" ADD CONSTRAINT "confirmations_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "billing_profiles" ADD CONSTRAINT "billing_profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uninvoiced" ADD CONSTRAINT "uninvoiced_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_pages" ADD CONSTRAINT "card_pages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "days_off" ADD CONSTRAINT "days_off_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diary_revisions" ADD CONSTRAINT "diary_revisions_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "car_sightings" ADD CONSTRAINT "car_sightings_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "usual_weeks" ADD CONSTRAINT "usual_weeks_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "code_letters_email" ON "code_letters" USING btree ("email");--> statement-breakpoint
CREATE UNIQUE INDEX "alerts_one_per_cause" ON "alerts" USING btree ("kind","subject") WHERE "alerts"."cause_gone_at" is null;--> statement-breakpoint
CREATE INDEX "alerts_open" ON "alerts" USING btree ("rank","due_at","id") WHERE "alerts"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "alerts_closed" ON "alerts" USING btree ("closed_at","id");--> statement-breakpoint
CREATE INDEX "alerts_trip" ON "alerts" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "alerts_driver" ON "alerts" USING btree ("driver_id");--> statement-breakpoint
CREATE INDEX "requests_age" ON "requests" USING btree ("created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_serial" ON "invoices" USING btree ("kind","serial");--> statement-breakpoint
CREATE INDEX "invoices_trip" ON "invoices" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "invoices_issued" ON "invoices" USING btree ("issued_at");--> statement-breakpoint
CREATE INDEX "uninvoiced_trip" ON "uninvoiced" USING btree ("trip_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reservations_one_per_trip" ON "reservations" USING btree ("trip_id") WHERE "reservations"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "reservations_trip" ON "reservations" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "reservations_driver" ON "reservations" USING btree ("driver_id","ended_at");--> statement-breakpoint
CREATE INDEX "shifts_start" ON "shifts" USING btree ("from");--> statement-breakpoint
CREATE INDEX "shifts_driver" ON "shifts" USING btree ("driver_id","from");--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_copy_to_id_users_id_fk" FOREIGN KEY ("copy_to_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_push_token" ON "sessions" USING btree ("push_token");--> statement-breakpoint
CREATE INDEX "users_operators" ON "users" USING btree ("id") WHERE "users"."role" = 'operator';--> statement-breakpoint
CREATE INDEX "users_words" ON "users" USING gin (to_tsvector('simple', regexp_replace(replace(replace(replace(replace(replace(regexp_replace(lower(normalize(coalesce("name", ''), nfkd)), '[\u0300-\u036f]', '', 'g'), 'œ', 'oe'), 'æ', 'ae'), 'ß', 'ss'), 'ø', 'o'), 'ł', 'l'), '[^a-z0-9\u00c0-\u1fff\u3040-\ud7ff]+', ' ', 'g')));--> statement-breakpoint
CREATE INDEX "notifications_unseen" ON "notifications" USING btree ("trip_id") WHERE not "notifications"."seen";--> statement-breakpoint
CREATE INDEX "ledger_deferred" ON "ledger" USING btree ("card_id") WHERE "ledger"."deferred";--> statement-breakpoint
CREATE INDEX "payments_rider" ON "payments" USING btree ("rider_id");--> statement-breakpoint
CREATE INDEX "refunds_trip" ON "refunds" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "threads_waiting" ON "support_threads" USING btree ("waiting_since","id") WHERE "support_threads"."waiting_since" is not null;--> statement-breakpoint
CREATE INDEX "trip_events_removals" ON "trip_events" USING btree ("at") WHERE "trip_events"."type" = 'driver_removed';--> statement-breakpoint
CREATE INDEX "trips_pickup" ON "trips" USING btree ("pickup_at","id");--> statement-breakpoint
CREATE INDEX "trips_words" ON "trips" USING gin (to_tsvector('simple', regexp_replace(replace(replace(replace(replace(replace(regexp_replace(lower(normalize(coalesce("pickup_address", '') || ' ' || coalesce("drop_address", '') || ' ' || coalesce("flight_number", '') || ' ' || coalesce(substr("flight_number", 3), '') || ' ' || coalesce("passenger" ->> 'name', '') || ' ' || coalesce("passenger" ->> 'email', '') || ' ' || coalesce(reverse("passenger" ->> 'phone'), ''), nfkd)), '[\u0300-\u036f]', '', 'g'), 'œ', 'oe'), 'æ', 'ae'), 'ß', 'ss'), 'ø', 'o'), 'ł', 'l'), '[^a-z0-9\u00c0-\u1fff\u3040-\ud7ff]+', ' ', 'g')));--> statement-breakpoint
CREATE INDEX "trips_without_company" ON "trips" USING btree ("id") WHERE "trips"."ended_at" is not null and "trips"."company" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "trips_one_now_per_rider" ON "trips" USING btree ("rider_id") WHERE "trips"."scheduled_for" is null and "trips"."passenger" is null and "trips"."paired_trip_id" is null and "trips"."status" in ('searching', 'accepted', 'driver_en_route', 'arrived', 'in_progress');--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_role" CHECK ("users"."role" in ('rider', 'driver', 'operator'));--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_driver_status" CHECK ("users"."driver_status" in ('pending', 'approved', 'rejected', 'suspended'));--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_language" CHECK ("users"."language" in ('fr', 'en'));--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_class" CHECK ("vehicles"."class" in ('sedan', 'van'));--> statement-breakpoint
ALTER TABLE "trip_offers" ADD CONSTRAINT "offers_response" CHECK ("trip_offers"."response" in ('pending', 'accepted', 'declined', 'expired'));--> statement-breakpoint
ALTER TABLE "ledger" ADD CONSTRAINT "ledger_kind" CHECK ("ledger"."kind" in ('hold', 'capture', 'release', 'refund'));--> statement-breakpoint
ALTER TABLE "ledger" ADD CONSTRAINT "ledger_status" CHECK ("ledger"."status" in ('pending', 'succeeded', 'failed'));--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_hold_problem" CHECK ("payments"."hold_problem" in ('declined', 'challenged', 'unanswered'));--> statement-breakpoint
ALTER TABLE "road_orders" ADD CONSTRAINT "road_orders_state" CHECK ("road_orders"."state" in ('closed', 'open'));--> statement-breakpoint
ALTER TABLE "support_threads" ADD CONSTRAINT "threads_status" CHECK ("support_threads"."status" in ('open', 'closed'));--> statement-breakpoint
ALTER TABLE "trip_events" ADD CONSTRAINT "trip_events_by" CHECK ("trip_events"."by" in ('rider', 'driver', 'operator', 'system'));--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_status" CHECK ("trips"."status" in ('scheduled', 'searching', 'accepted', 'driver_en_route', 'arrived', 'in_progress', 'completed', 'cancelled', 'no_driver'));--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_class" CHECK ("trips"."vehicle_class" in ('sedan', 'van'));--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_purpose" CHECK ("trips"."purpose" in ('airport', 'resort', 'short', 'business', 'sightseeing', 'event'));--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_cancelled_by" CHECK ("trips"."cancelled_by" in ('rider', 'driver', 'operator', 'system'));