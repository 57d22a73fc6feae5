-- An exclusion constraint on a uuid needs an extension, so the driver is compared as a range of its hash.
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_never_overlap" EXCLUDE USING gist (
  numrange(uuid_hash_extended("driver_id", 0), uuid_hash_extended("driver_id", 0), '[]') WITH &&,
  tstzrange("from", "to") WITH &&
);
--> statement-breakpoint
-- A trip that an operator assigned ahead is a confirmed reservation.
INSERT INTO "reservations" ("trip_id", "driver_id", "status", "exemption", "given_at")
SELECT "id", "driver_id", 'confirmed', 'chosen', "status_at" FROM "trips"
WHERE "status" = 'scheduled' AND "driver_id" IS NOT NULL;
--> statement-breakpoint
INSERT INTO "jobs" ("kind", "subject", "run_at")
SELECT 'dispatch', "id", "pickup_at" - interval '15 minutes' FROM "trips" WHERE "status" = 'scheduled'
ON CONFLICT DO NOTHING;
--> statement-breakpoint
INSERT INTO "jobs" ("kind", "subject", "run_at")
SELECT 'plan', ('00000000-0000-0000-0000-0000' || to_char("pickup_at" AT TIME ZONE 'Europe/Paris', 'YYYYMMDD'))::uuid, min("status_at")
FROM "trips" WHERE "ended_at" IS NULL GROUP BY 2;
