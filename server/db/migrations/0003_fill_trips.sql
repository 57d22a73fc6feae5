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
WHERE "driver_name" IS NOT NULL AND "vehicle" IS NULL;
