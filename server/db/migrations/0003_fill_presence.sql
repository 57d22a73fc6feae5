-- The first release kept a car's state as "memory", and its active route as "course".
UPDATE "driver_presence"
SET "car_state" = (
  ("memory"::jsonb - 'course') || jsonb_build_object('activeRoute', "memory" -> 'course')
)::json
WHERE json_typeof("memory") = 'object';
