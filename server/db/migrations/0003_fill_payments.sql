UPDATE "payments" SET "hold_problem" = 'declined'
FROM "trips" WHERE "trips"."id" = "payments"."trip_id" AND "trips"."needs_card" AND "trips"."ended_at" IS NULL;
--> statement-breakpoint
-- A hold's renewal has a job of its own.
INSERT INTO "jobs" ("kind", "subject", "run_at")
SELECT 'hold', "id", "pickup_at" - interval '48 hours' FROM "trips" WHERE "status" = 'scheduled'
ON CONFLICT DO NOTHING;
