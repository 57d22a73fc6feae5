-- Invoices need the company's settings and the region, so a job issues them once the server runs.
INSERT INTO "uninvoiced" ("ledger_number", "trip_id", "kind", "amount", "paid_at")
SELECT min("number"), "trip_id", CASE "kind" WHEN 'capture' THEN 'invoice' ELSE 'credit_note' END, sum("amount"), max("created_at")
FROM "ledger" WHERE "kind" IN ('capture', 'refund') AND "status" = 'succeeded'
GROUP BY "trip_id", "kind", "refund_id";
--> statement-breakpoint
INSERT INTO "jobs" ("kind", "subject", "run_at")
SELECT 'invoice_backlog', gen_random_uuid(), min("paid_at") FROM "uninvoiced" HAVING count(*) > 0;
