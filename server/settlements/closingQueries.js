/** Reports share this advisory lock, and closing a month holds it alone. */
export const BOOKS_LOCK = "settlements";

export const lockBooks = (tx) => tx.run("SELECT pg_advisory_xact_lock(hashtext($1))", [BOOKS_LOCK]);

/** Before the first settlement this is the empty text, which sorts before every month. */
export async function lastClosedPeriod(db) {
  const { period } = await db.row("SELECT coalesce(max(period), '') AS period FROM closed_periods");
  return period;
}

export const unsettledLines = (db, period) =>
  db.rows(
    `SELECT a.artist_id, r.name AS artist_name, a.id AS artwork_id, a.title, u.month,
       sum(u.seconds)::bigint AS seconds
     FROM unsettled_seconds u
     JOIN artworks a ON a.id = u.artwork_id JOIN artists r ON r.id = a.artist_id
     WHERE u.month <= $1 GROUP BY a.id, r.id, u.month HAVING sum(u.seconds) > 0
     ORDER BY u.month`,
    [period],
  );

/** The accounts behind most of a period's seconds, each with the artist that gains most by it. */
export const topReporters = (db, period, limit) =>
  db.rows(
    `WITH by_artist AS (
       SELECT u.account_id, a.artist_id, sum(u.seconds)::bigint AS artist_seconds,
         (sum(sum(u.seconds)) OVER (PARTITION BY u.account_id))::bigint AS seconds,
         row_number() OVER (PARTITION BY u.account_id ORDER BY sum(u.seconds) DESC) AS rank
       FROM unsettled_seconds u JOIN artworks a ON a.id = u.artwork_id
       WHERE u.month <= $1 GROUP BY u.account_id, a.artist_id
     )
     SELECT users.email, b.seconds, r.name AS artist_name, b.artist_seconds
     FROM by_artist b JOIN artists r ON r.id = b.artist_id
     LEFT JOIN users ON users.id = b.account_id
     WHERE b.rank = 1 AND b.seconds > 0 ORDER BY b.seconds DESC, b.account_id LIMIT $2`,
    [period, limit],
  );

export async function closePeriod(tx, { period, poolMinor, currency, totalSeconds }) {
  await tx.run(
    `INSERT INTO closed_periods (period, pool_minor, currency, total_seconds)
     VALUES ($1, $2, $3, $4)`,
    [period, poolMinor, currency, totalSeconds],
  );
  await tx.run("DELETE FROM unsettled_seconds WHERE month <= $1", [period]);
}

export async function insertStatement(tx, period, { artistId, seconds, amountMinor, lines }, now) {
  const { id } = await tx.row(
    `WITH statement AS (
       INSERT INTO settlements (period, artist_id, seconds, amount_minor) VALUES ($1, $2, $3, $4)
       RETURNING id, status
     ), lines AS (
       INSERT INTO settlement_lines (settlement_id, artwork_id, month, title, seconds, amount_minor)
       SELECT statement.id, l.* FROM statement, json_to_recordset($5)
         AS l("artworkId" uuid, month text, title text, seconds bigint, "amountMinor" bigint)
     )
     INSERT INTO settlement_history (settlement_id, status, at) SELECT id, status, $6 FROM statement
     RETURNING settlement_id AS id`,
    [period, artistId, seconds, amountMinor, JSON.stringify(lines), new Date(now)],
  );
  return id;
}
