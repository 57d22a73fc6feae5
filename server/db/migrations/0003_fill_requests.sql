-- A booking or a refund that is repeated across the upgrade finds its record.
INSERT INTO "requests" ("user_id", "key_hash", "record_id")
SELECT "user_id", encode(sha256(convert_to("request_key", 'UTF8')), 'hex'), "record_id" FROM (
	SELECT p."rider_id" AS "user_id", p."request_key", p."trip_id" AS "record_id"
	FROM "payments" p LEFT JOIN "trips" t ON t."id" = p."trip_id"
	WHERE coalesce(t."ended_at" > now() - interval '30 days', true)
	UNION ALL SELECT "operator_id", "request_key", "id" FROM "refunds"
) "keyed" WHERE "request_key" IS NOT NULL
ON CONFLICT DO NOTHING;
