-- Moves what format version 1 stored to where it now belongs, then drops where it was.

-- Which session a token came from is not known, so all keep it until the phone registers it again.
UPDATE "sessions" s SET "push_token" = u."push_token" FROM "users" u
WHERE u."id" = s."user_id" AND u."push_token" IS NOT NULL;--> statement-breakpoint
INSERT INTO "code_letters" ("email", "source", "code_hash", "misses", "sent_at", "expires_at")
SELECT "email", '', "code_hash",
	to_jsonb(array_fill(jsonb_build_object('source', '', 'at', now()), ARRAY["tries"])),
	"expires_at" - interval '10 minutes', "expires_at"
FROM "sign_in_codes" WHERE "code_hash" IS NOT NULL;--> statement-breakpoint

-- The flags of the first release become alerts. The rank is a place in URGENCIES.
INSERT INTO "alerts" ("kind", "subject", "trip_id", "data", "rank", "due_at", "raised_at")
SELECT "kind", "id" || '/', "id", "data", "rank", "due_at", least("due_at", now()) FROM (
	SELECT 'unrecorded_ride' AS "kind", "id", '{}'::jsonb AS "data", 1 AS "rank", coalesce("tap_after_cancel_at", "status_at") AS "due_at"
	FROM "trips" WHERE "needs_review"
	UNION ALL SELECT 'needs_card', "id", '{}', 1, "pickup_at" FROM "trips" WHERE "needs_card" AND "ended_at" IS NULL
	UNION ALL SELECT 'owed', t."id", jsonb_build_object('amount', p."owed"), 2, t."status_at"
	FROM "payments" p JOIN "trips" t ON t."id" = p."trip_id" WHERE p."owed" > 0
) "flagged"
ON CONFLICT DO NOTHING;--> statement-breakpoint

-- Invoices need the company's settings and the region, so a job issues them once the server runs.
INSERT INTO "uninvoiced" ("ledger_number", "trip_id", "kind", "amount", "paid_at")
SELECT min("number"), "trip_id", CASE "kind" WHEN 'capture' THEN 'invoice' ELSE 'credit_note' END, sum("amount"), max("created_at")
FROM "ledger" WHERE "kind" IN ('capture', 'refund') AND "status" = 'succeeded'
GROUP BY "trip_id", "kind", "refund_id";
--> statement-breakpoint
INSERT INTO "jobs" ("kind", "subject", "run_at")
SELECT 'invoice_backlog', gen_random_uuid(), min("paid_at") FROM "uninvoiced" HAVING count(*) > 0;--> statement-breakpoint

UPDATE "payments" SET "hold_problem" = 'declined'
FROM "trips" WHERE "trips"."id" = "payments"."trip_id" AND "trips"."needs_card" AND "trips"."ended_at" IS NULL;
--> statement-breakpoint
-- A hold's renewal has a job of its own.
INSERT INTO "jobs" ("kind", "subject", "run_at")
SELECT 'hold', "id", "pickup_at" - interval '48 hours' FROM "trips" WHERE "status" = 'scheduled'
ON CONFLICT DO NOTHING;--> statement-breakpoint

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
FROM "trips" WHERE "ended_at" IS NULL GROUP BY 2;--> statement-breakpoint

-- The first release kept a car's state as "memory", and its active route as "course".
UPDATE "driver_presence"
SET "car_state" = (
  ("memory"::jsonb - 'course') || jsonb_build_object('activeRoute', "memory" -> 'course')
)::json
WHERE json_typeof("memory") = 'object';--> statement-breakpoint

-- A booking or a refund that is repeated across the upgrade finds its record.
INSERT INTO "requests" ("user_id", "key_hash", "record_id")
SELECT "user_id", encode(sha256(convert_to("request_key", 'UTF8')), 'hex'), "record_id" FROM (
	SELECT p."rider_id" AS "user_id", p."request_key", p."trip_id" AS "record_id"
	FROM "payments" p LEFT JOIN "trips" t ON t."id" = p."trip_id"
	WHERE coalesce(t."ended_at" > now() - interval '30 days', true)
	UNION ALL SELECT "operator_id", "request_key", "id" FROM "refunds"
) "keyed" WHERE "request_key" IS NOT NULL
ON CONFLICT DO NOTHING;--> statement-breakpoint

-- The first release kept only that a driver had tapped after a cancellation, and when.
INSERT INTO "trip_events" ("trip_id", "type", "by", "actor_id", "data", "at")
SELECT "id", 'tap_after_end', 'driver', "driver_id", '{"status": "in_progress"}',
  least("tap_after_cancel_at", greatest("pickup_at", "ended_at"))
FROM "trips" WHERE "tap_after_cancel_at" IS NOT NULL AND "driver_id" IS NOT NULL;--> statement-breakpoint

UPDATE "messages" m SET "from_support" = true
FROM "support_threads" t WHERE t."id" = m."thread_id" AND m."sender_id" <> t."rider_id";
--> statement-breakpoint
-- An open thread has waited since the first message after support's last one.
UPDATE "support_threads" t SET "waiting_since" = (
	SELECT min(m."sent_at") FROM "messages" m
	WHERE m."thread_id" = t."id"
		AND m."number" > ALL (SELECT "number" FROM "messages" WHERE "thread_id" = t."id" AND "from_support")
) WHERE t."status" = 'open';
--> statement-breakpoint
INSERT INTO "jobs" ("kind", "subject", "run_at")
SELECT 'thread', "id", "waiting_since" FROM "support_threads" WHERE "waiting_since" IS NOT NULL;--> statement-breakpoint

-- The first release had one tariff and one VAT rate.
UPDATE "trips" SET
	"tariff" = CASE "vehicle_class"
		WHEN 'sedan' THEN '{"base":800,"perKm":220,"perMin":40,"minimum":3000}'::jsonb
		ELSE '{"base":1200,"perKm":300,"perMin":50,"minimum":4500}'::jsonb END,
	"vat_percent" = CASE WHEN "ended_at" IS NOT NULL THEN 10 END,
	"kept_fee" = CASE WHEN "moved_late" THEN round("quoted_fare" / 2.0) ELSE 0 END;
--> statement-breakpoint
-- It kept no history of cars, so the driver's present one is the nearest that can be known.
UPDATE "trips" t SET "driver_name" = u."name", "vehicle" = (
	SELECT jsonb_build_object('make', v."make", 'model', v."model", 'plate', v."plate",
		'class', v."class", 'seats', v."seats", 'winterEquipped', v."winter_equipped")
	FROM "vehicles" v WHERE v."driver_id" = u."id" AND v."class" = t."vehicle_class"
)
FROM "users" u WHERE u."id" = t."driver_id" AND t."ended_at" IS NOT NULL;
--> statement-breakpoint
-- Where that car is gone, or is of another class than the trip, only the class is known.
UPDATE "trips" SET "vehicle" = jsonb_build_object('make', '', 'model', '', 'plate', '',
	'class', "vehicle_class", 'seats', "passengers", 'winterEquipped', false)
WHERE "driver_name" IS NOT NULL AND "vehicle" IS NULL;--> statement-breakpoint

ALTER TABLE "sign_in_codes" DISABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP TABLE "sign_in_codes" CASCADE;--> statement-breakpoint
ALTER TABLE "users" DROP CONSTRAINT "users_pushToken_unique";--> statement-breakpoint
ALTER TABLE "users" DROP COLUMN "push_token";--> statement-breakpoint
ALTER TABLE "payments" DROP COLUMN "request_key";--> statement-breakpoint
ALTER TABLE "refunds" DROP COLUMN "request_key";--> statement-breakpoint
ALTER TABLE "driver_presence" DROP COLUMN "memory";--> statement-breakpoint
ALTER TABLE "trips" DROP COLUMN "moved_late";--> statement-breakpoint
ALTER TABLE "trips" DROP COLUMN "needs_review";
