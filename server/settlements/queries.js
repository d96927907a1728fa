const SETTLEMENTS = `
  SELECT s.id, s.period, s.amount_minor, p.currency, s.status, s.hold_reason, s.seconds,
    p.total_seconds, p.pool_minor, s.artist_id, r.name AS artist_name
  FROM settlements s JOIN closed_periods p USING (period) JOIN artists r ON r.id = s.artist_id`;

/** Newest first. Without a limit, all of them. */
export const listSettlements = (db, artistId, { before, limit } = {}) =>
  db.rows(
    `${SETTLEMENTS} WHERE s.artist_id = $1 AND ($2::text IS NULL OR s.period < $2)
     ORDER BY s.period DESC LIMIT $3`,
    [artistId, before, limit],
  );

export const listPeriod = (db, period) =>
  db.rows(`${SETTLEMENTS} WHERE s.period = $1 ORDER BY r.name_key`, [period]);

export const totalsByCurrency = (db, artistId) =>
  db.rows(
    `SELECT p.currency, sum(s.amount_minor)::bigint AS amount_minor,
       coalesce(sum(s.amount_minor) FILTER (WHERE s.status = 'paid'), 0)::bigint AS paid_minor
     FROM settlements s JOIN closed_periods p USING (period)
     WHERE s.artist_id = $1 GROUP BY p.currency ORDER BY max(s.period) DESC`,
    [artistId],
  );

/** One of an artist's settlements with its lines and the dates of each status, or null. */
export async function findStatement(db, artistId, id) {
  const settlement = await db.row(`${SETTLEMENTS} WHERE s.artist_id = $1 AND s.id = $2`, [
    artistId,
    id,
  ]);
  if (!settlement) return null;
  const lines = await db.rows(
    `SELECT artwork_id, title, month, month < $2 AS late, seconds, amount_minor
     FROM settlement_lines WHERE settlement_id = $1 ORDER BY month DESC, seconds DESC, artwork_id`,
    [id, settlement.period],
  );
  const history = await db.rows(
    "SELECT status, reason, at FROM settlement_history WHERE settlement_id = $1 ORDER BY step",
    [id],
  );
  return { ...settlement, lines, history };
}

export const lockSettlement = (tx, id) =>
  tx.row(`${SETTLEMENTS} WHERE s.id = $1 FOR UPDATE OF s`, [id]);

export const storeStatus = (tx, id, { status, reason }, now) =>
  tx.run(
    `WITH moved AS (UPDATE settlements SET status = $2, hold_reason = $3 WHERE id = $1)
     INSERT INTO settlement_history (settlement_id, status, reason, at) VALUES ($1, $2, $3, $4)`,
    [id, status, reason, new Date(now)],
  );
