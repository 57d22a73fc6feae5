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
SELECT 'thread', "id", "waiting_since" FROM "support_threads" WHERE "waiting_since" IS NOT NULL;
