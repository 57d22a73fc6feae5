-- Which session a token came from is not known, so all keep it until the phone registers it again.
UPDATE "sessions" s SET "push_token" = u."push_token" FROM "users" u
WHERE u."id" = s."user_id" AND u."push_token" IS NOT NULL;--> statement-breakpoint
INSERT INTO "code_letters" ("email", "source", "code_hash", "misses", "sent_at", "expires_at")
SELECT "email", '', "code_hash",
	to_jsonb(array_fill(jsonb_build_object('source', '', 'at', now()), ARRAY["tries"])),
	"expires_at" - interval '10 minutes', "expires_at"
FROM "sign_in_codes" WHERE "code_hash" IS NOT NULL;
