/** What is known of whoever reports: a screen, or without `playerId` the account's phones. */
export const findReporter = (db, { accountId, playerId }) =>
  db.row(
    `SELECT coalesce(p.id, u.id) AS id, p.id IS NOT NULL AS on_wall, u.artist_id, u.held_tiers,
       coalesce(p.created_at, u.created_at) AS created_at,
       CASE WHEN p.id IS NULL THEN u.held_phones_until ELSE u.held_walls_until END AS held_until
     FROM users u LEFT JOIN players p ON p.id = $2 AND p.owner_id = u.id
     WHERE u.id = $1 AND p.id IS NOT DISTINCT FROM $2`,
    [accountId, playerId],
  );

/** Takes the counter for this account if it is new, and says whether it is the account's. */
export async function holdsCounter(db, accountId, counterId) {
  const counter = await db.row(
    `WITH taken AS (
       INSERT INTO play_counters VALUES ($1, $2) ON CONFLICT DO NOTHING RETURNING account_id)
     SELECT account_id FROM taken UNION ALL SELECT account_id FROM play_counters WHERE id = $1`,
    [counterId, accountId],
  );
  return counter?.accountId === accountId;
}

export async function findCountableWorks(db, { heldTiers, artistId }, artworkIds) {
  const works = await db.rows(
    `SELECT id, type, duration_ms FROM artworks
     WHERE id = ANY($1) AND first_live_at IS NOT NULL AND (past_tiers || access_tier) && $2
       AND artist_id IS DISTINCT FROM $3`,
    [artworkIds, heldTiers, artistId],
  );
  return new Map(works.map((work) => [work.id, work]));
}

/**
 * Every total that shares one of these days' 24 hours with this counter's. A screen that was
 * paired again may have kept its counter, whose earlier totals stay with the earlier screen.
 */
export const totalsAround = (db, { reporterId, counterId, days, limit }) =>
  db.rows(
    `SELECT counter_id, day, artwork_id, reporter_id, on_wall, plays, seconds FROM play_totals
     WHERE day = ANY($3) AND reporter_id = ANY($1::uuid || ARRAY(
       SELECT DISTINCT reporter_id FROM play_totals WHERE counter_id = $2 AND day = ANY($3)))
     LIMIT $4`,
    [reporterId, counterId, days, limit],
  );

export const storeTotals = (db, totals) =>
  db.run(
    `INSERT INTO play_totals (counter_id, day, artwork_id, reporter_id, on_wall, plays, seconds)
     SELECT * FROM json_to_recordset($1) AS t("counterId" uuid, day date, "artworkId" uuid,
       "reporterId" uuid, "onWall" boolean, plays integer, seconds integer)
     ON CONFLICT (counter_id, day, artwork_id)
     DO UPDATE SET plays = excluded.plays, seconds = excluded.seconds`,
    [JSON.stringify(totals)],
  );

/** Adds credit to each work's and artist's month, and to what the next settlement pays for. */
export const addCredit = (db, accountId, changes) =>
  db.run(
    `WITH changes AS (
       SELECT c.month, c."reporterId" AS reporter_id, c."onWall" AS on_wall, a.id AS artwork_id,
         a.artist_id, bool_or(shown) AS shown, sum(plays) AS plays, sum(seconds) AS seconds
       FROM json_to_recordset($2) AS c(month text, "artworkId" uuid, "reporterId" uuid,
         "onWall" boolean, shown boolean, plays bigint, seconds bigint)
       JOIN artworks a ON a.id = c."artworkId"
       GROUP BY 1, 2, 3, 4
     ), owed AS (
       INSERT INTO unsettled_seconds AS u (month, account_id, artwork_id, seconds)
       SELECT month, $1, artwork_id, sum(seconds) FROM changes GROUP BY month, artwork_id
       ON CONFLICT (month, account_id, artwork_id)
       DO UPDATE SET seconds = u.seconds + excluded.seconds
     ), by_subject AS (
       SELECT * FROM changes, unnest(ARRAY[artwork_id, artist_id]) AS subject_id
     ), new_screens AS (
       INSERT INTO monthly_screens (subject_id, month, reporter_id)
       SELECT subject_id, month, reporter_id FROM by_subject WHERE on_wall AND shown
       ON CONFLICT DO NOTHING RETURNING subject_id, month
     ), gains AS (
       SELECT subject_id, month, on_wall::int AS wall, plays, seconds, 0 AS screens FROM by_subject
       UNION ALL SELECT subject_id, month, 1, 0, 0, 1 FROM new_screens
     )
     INSERT INTO monthly_results AS r
       (subject_id, month, wall_plays, wall_seconds, phone_plays, phone_seconds, screens)
     SELECT subject_id, month, sum(wall * plays), sum(wall * seconds),
       sum((1 - wall) * plays), sum((1 - wall) * seconds), sum(screens)
     FROM gains GROUP BY subject_id, month
     -- Every report locks these shared rows in one order, so two never deadlock.
     ORDER BY subject_id, month
     ON CONFLICT (subject_id, month) DO UPDATE SET
       wall_plays = r.wall_plays + excluded.wall_plays,
       wall_seconds = r.wall_seconds + excluded.wall_seconds,
       phone_plays = r.phone_plays + excluded.phone_plays,
       phone_seconds = r.phone_seconds + excluded.phone_seconds,
       screens = r.screens + excluded.screens`,
    [accountId, JSON.stringify(changes)],
  );
