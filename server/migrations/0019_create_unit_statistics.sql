-- A number and a railroad are not independent: without this, the planner expects
-- 10 rows for a heritage unit that has thousands.
CREATE STATISTICS "sighting_locomotives_unit_statistics" (mcv)
ON "number", "railroad_id" FROM "sighting_locomotives";
