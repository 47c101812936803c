-- The map's counts reach one zoom further in. A cell there is 2^14 steps of the grid wide.
INSERT INTO "listing_counts" ("zoom", "half_stars", "y", "x", "traits", "count", "lat_sum", "lon_sum", "number_sum")
SELECT 10, "half_stars", "y" >> 14, "x" >> 14, "traits" & 255, count(*), sum("lat"), sum("lon"), sum("number")
FROM "listings", generate_series(0, ("rank" >> 24) / 5) AS "half_stars"
WHERE "half_stars" <> 1
GROUP BY 2, 3, 4, 5 ORDER BY 2, 3, 4, 5;
