-- The first release kept only that a driver had tapped after a cancellation, and when.
INSERT INTO "trip_events" ("trip_id", "type", "by", "actor_id", "data", "at")
SELECT "id", 'tap_after_end', 'driver', "driver_id", '{"status": "in_progress"}',
  least("tap_after_cancel_at", greatest("pickup_at", "ended_at"))
FROM "trips" WHERE "tap_after_cancel_at" IS NOT NULL AND "driver_id" IS NOT NULL;
