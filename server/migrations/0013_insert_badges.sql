INSERT INTO "badges" ("code", "name", "criteria", "threshold") VALUES
	('first_sighting', 'First Sighting', 'Log your first sighting.', 1),
	('century', 'Century', 'Log 100 sightings.', 100),
	('ten_railroads', 'Ten Railroads', 'Log trains of 10 different railroads.', 10),
	('editor', 'Editor', 'Have 5 roster edits approved.', 5);
