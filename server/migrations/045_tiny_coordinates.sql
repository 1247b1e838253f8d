-- Dividing a number this small fails, and the map divides every coordinate.
update events set lat = 0 where lat <> 0 and abs(lat) < 1e-100;
update events set lng = 0 where lng <> 0 and abs(lng) < 1e-100;
