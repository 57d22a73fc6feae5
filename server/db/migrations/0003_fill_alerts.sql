-- The flags of the first release become alerts. The rank is a place in URGENCIES.
INSERT INTO "alerts" ("kind", "subject", "trip_id", "data", "rank", "due_at", "raised_at")
SELECT "kind", "id" || '/', "id", "data", "rank", "due_at", least("due_at", now()) FROM (
	SELECT 'unrecorded_ride' AS "kind", "id", '{}'::jsonb AS "data", 1 AS "rank", coalesce("tap_after_cancel_at", "status_at") AS "due_at"
	FROM "trips" WHERE "needs_review"
	UNION ALL SELECT 'needs_card', "id", '{}', 1, "pickup_at" FROM "trips" WHERE "needs_card" AND "ended_at" IS NULL
	UNION ALL SELECT 'owed', t."id", jsonb_build_object('amount', p."owed"), 2, t."status_at"
	FROM "payments" p JOIN "trips" t ON t."id" = p."trip_id" WHERE p."owed" > 0
) "flagged"
ON CONFLICT DO NOTHING;
