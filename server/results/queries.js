import { WORK_COLUMNS, WORKS } from "../catalogue/queries.js";

const OWN_WORK_COLUMNS = `${WORK_COLUMNS}, coalesce(a.resubmitted_at, a.created_at) AS submitted_at`;
const FIGURES = "wall_plays, wall_seconds, phone_plays, phone_seconds, screens";

export const findOwnWork = (db, artistId, id) =>
  db.row(`SELECT ${OWN_WORK_COLUMNS} FROM ${WORKS} WHERE a.artist_id = $1 AND a.id = $2`, [
    artistId,
    id,
  ]);

export const listOwnWorks = (db, artistId) =>
  db.rows(
    `SELECT ${OWN_WORK_COLUMNS} FROM ${WORKS} WHERE a.artist_id = $1 ORDER BY a.ordinal DESC`,
    [artistId],
  );

export const listWaitingWorks = (db) =>
  db.rows(
    `SELECT ${OWN_WORK_COLUMNS} FROM ${WORKS} WHERE a.review_status IN ('pending', 'approved')
     ORDER BY submitted_at, a.ordinal`,
  );

/** The months in which a work or an artist was on view, oldest first. */
export const listMonths = (db, subjectId, since = "") =>
  db.rows(
    `SELECT month, ${FIGURES} FROM monthly_results WHERE subject_id = $1 AND month >= $2
     ORDER BY month`,
    [subjectId, since],
  );

/**
 * A row for each work in the month `latest`, and unless `latestOnly` for each earlier month in
 * which it was on view. Newest month first, then newest work.
 */
export const listWorkMonths = (db, artistId, { latest, latestOnly, cursor = [], limit }) =>
  db.rows(
    `SELECT ${OWN_WORK_COLUMNS}, listed.month, ${FIGURES}
     FROM ${WORKS}
     CROSS JOIN LATERAL (
       SELECT $2::text AS month UNION ALL
       SELECT month FROM monthly_results WHERE subject_id = a.id AND month < $2 AND NOT $3
     ) listed
     LEFT JOIN monthly_results m ON m.subject_id = a.id AND m.month = listed.month
     WHERE a.artist_id = $1 AND ($4::text IS NULL OR (listed.month, a.ordinal) < ($4, $5))
     ORDER BY listed.month DESC, a.ordinal DESC LIMIT $6`,
    [artistId, latest, latestOnly, cursor[0], cursor[1], limit + 1],
  );
