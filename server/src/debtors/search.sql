-- $1 carrier id, or NULL for staff; $2 MC number; $3 USDOT number; $4 normalized name;
-- $5 distinctive name, or NULL to skip the trigram tiers.
-- Each trigram tier runs only when the cheaper tiers before it found too little.
-- (SELECT $n) hides a value from PostgreSQL, which would otherwise plan the query anew for each call.
WITH visible AS NOT MATERIALIZED (
    SELECT * FROM debtors
    WHERE merged_into_id IS NULL
      AND (private_carrier_id IS NULL OR private_carrier_id = $1 OR $1 IS NULL)
),
number_matches AS (
    SELECT id FROM visible WHERE mc_number = (SELECT $2::text) OR dot_number = (SELECT $3::text)
),
prefix_matches AS (
    SELECT id FROM visible
    WHERE normalized_name >= (SELECT $4::text) AND normalized_name < (SELECT $4 || '~')
    ORDER BY normalized_name, id
    LIMIT 20
),
-- MATERIALIZED hides the LIMIT below from the planner, which would otherwise scan the table.
word_matches AS MATERIALIZED (
    SELECT id, distinctive_name <-> $5 AS distance FROM visible
    WHERE (SELECT $5::text) <% distinctive_name AND (SELECT count(*) FROM prefix_matches) < 20
),
similar_matches AS MATERIALIZED (
    SELECT id, distinctive_name <-> $5 AS distance FROM visible
    WHERE distinctive_name % (SELECT $5::text)
      AND NOT EXISTS (SELECT FROM prefix_matches) AND NOT EXISTS (SELECT FROM word_matches)
),
best_matches AS (
    SELECT id, min(distance) AS distance
    FROM (
        SELECT id, -2 AS distance FROM number_matches
        UNION ALL SELECT id, -1 FROM prefix_matches
        UNION ALL (SELECT id, distance FROM word_matches LIMIT 500)
        UNION ALL (SELECT id, distance FROM similar_matches LIMIT 500)
    ) AS matches
    GROUP BY id
    ORDER BY distance, id
    LIMIT 20
)
SELECT debtors.* FROM best_matches JOIN debtors USING (id)
ORDER BY distance, normalized_name, id
