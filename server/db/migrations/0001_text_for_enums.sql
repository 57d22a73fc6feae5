-- Enums become text, and the history of statuses becomes the table of events.
DROP INDEX "offers_one_open_per_trip";--> statement-breakpoint
DROP INDEX "offers_one_open_per_driver";--> statement-breakpoint
DROP INDEX "ledger_hold_ends_once";--> statement-breakpoint
DROP INDEX "trips_one_per_driver";--> statement-breakpoint
DROP INDEX "trips_one_now_per_rider";--> statement-breakpoint
DROP INDEX "trips_open";--> statement-breakpoint
DROP INDEX "trips_open_status";--> statement-breakpoint
DROP INDEX "trips_open_rider";--> statement-breakpoint
DROP INDEX "trips_open_driver";--> statement-breakpoint
ALTER TABLE "trips" DROP CONSTRAINT "trips_driver_known";--> statement-breakpoint
ALTER TABLE "trips" DROP CONSTRAINT "trips_end_dated";--> statement-breakpoint
ALTER TABLE "users"
	ALTER COLUMN "role" DROP DEFAULT,
	ALTER COLUMN "role" TYPE text,
	ALTER COLUMN "role" SET DEFAULT 'rider',
	ALTER COLUMN "driver_status" TYPE text,
	ALTER COLUMN "language" TYPE text;--> statement-breakpoint
ALTER TABLE "vehicles"
	ALTER COLUMN "class" TYPE text;--> statement-breakpoint
ALTER TABLE "trip_offers"
	ALTER COLUMN "response" DROP DEFAULT,
	ALTER COLUMN "response" TYPE text,
	ALTER COLUMN "response" SET DEFAULT 'pending';--> statement-breakpoint
ALTER TABLE "ledger"
	ALTER COLUMN "kind" TYPE text,
	ALTER COLUMN "status" DROP DEFAULT,
	ALTER COLUMN "status" TYPE text,
	ALTER COLUMN "status" SET DEFAULT 'pending';--> statement-breakpoint
ALTER TABLE "road_orders"
	ALTER COLUMN "state" TYPE text;--> statement-breakpoint
ALTER TABLE "support_threads"
	ALTER COLUMN "status" DROP DEFAULT,
	ALTER COLUMN "status" TYPE text,
	ALTER COLUMN "status" SET DEFAULT 'open';--> statement-breakpoint
ALTER TABLE "quotes"
	ALTER COLUMN "purpose" TYPE text;--> statement-breakpoint
ALTER TABLE "trip_history"
	ALTER COLUMN "status" TYPE text,
	ALTER COLUMN "by" TYPE text;--> statement-breakpoint
ALTER TABLE "trips"
	ALTER COLUMN "status" TYPE text,
	ALTER COLUMN "vehicle_class" TYPE text,
	ALTER COLUMN "purpose" TYPE text,
	ALTER COLUMN "cancelled_by" TYPE text;--> statement-breakpoint
DROP TYPE "driver_status", "language", "role", "vehicle_class", "offer_response", "ledger_kind", "ledger_status", "road_state", "thread_status", "actor", "purpose", "trip_status";--> statement-breakpoint
CREATE UNIQUE INDEX "offers_one_open_per_trip" ON "trip_offers" USING btree ("trip_id") WHERE "trip_offers"."response" = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "offers_one_open_per_driver" ON "trip_offers" USING btree ("driver_id") WHERE "trip_offers"."response" = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_hold_ends_once" ON "ledger" USING btree ("parent_id") WHERE "ledger"."kind" in ('capture', 'release') and "ledger"."status" <> 'failed';--> statement-breakpoint
CREATE UNIQUE INDEX "trips_one_per_driver" ON "trips" USING btree ("driver_id") WHERE "trips"."status" in ('accepted', 'driver_en_route', 'arrived', 'in_progress');--> statement-breakpoint
CREATE UNIQUE INDEX "trips_one_now_per_rider" ON "trips" USING btree ("rider_id") WHERE "trips"."scheduled_for" is null and "trips"."status" in ('searching', 'accepted', 'driver_en_route', 'arrived', 'in_progress');--> statement-breakpoint
CREATE INDEX "trips_open" ON "trips" USING btree ("pickup_at","id") WHERE "trips"."status" in ('scheduled', 'searching', 'accepted', 'driver_en_route', 'arrived', 'in_progress');--> statement-breakpoint
CREATE INDEX "trips_open_status" ON "trips" USING btree ("status","pickup_at","id") WHERE "trips"."status" in ('scheduled', 'searching', 'accepted', 'driver_en_route', 'arrived', 'in_progress');--> statement-breakpoint
CREATE INDEX "trips_open_rider" ON "trips" USING btree ("rider_id") WHERE "trips"."status" in ('scheduled', 'searching', 'accepted', 'driver_en_route', 'arrived', 'in_progress');--> statement-breakpoint
CREATE INDEX "trips_open_driver" ON "trips" USING btree ("driver_id") WHERE "trips"."status" in ('scheduled', 'searching', 'accepted', 'driver_en_route', 'arrived', 'in_progress');--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_driver_known" CHECK ("trips"."driver_id" is not null or not "trips"."status" in ('accepted', 'driver_en_route', 'arrived', 'in_progress', 'completed'));--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_end_dated" CHECK (("trips"."ended_at" is not null) = ("trips"."status" in ('completed', 'cancelled', 'no_driver')));--> statement-breakpoint
ALTER TABLE "trip_history" RENAME TO "trip_events";--> statement-breakpoint
ALTER TABLE "trip_events" RENAME COLUMN "status" TO "type";--> statement-breakpoint
ALTER TABLE "trip_events" RENAME CONSTRAINT "trip_history_pkey" TO "trip_events_pkey";--> statement-breakpoint
ALTER TABLE "trip_events" RENAME CONSTRAINT "trip_history_trip_id_trips_id_fk" TO "trip_events_trip_id_trips_id_fk";--> statement-breakpoint
ALTER INDEX "trip_history_trip" RENAME TO "trip_events_trip";--> statement-breakpoint
ALTER SEQUENCE "trip_history_id_seq" RENAME TO "trip_events_id_seq";
