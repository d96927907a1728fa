const COLUMNS = "version, notes, length(bundle) AS bytes, sha256, signature, published_at";
const NEWEST_FIRST = "ORDER BY string_to_array(version, '.')::integer[] DESC";

export const findLatestRelease = (db) =>
  db.row(`SELECT ${COLUMNS} FROM releases WHERE NOT withdrawn ${NEWEST_FIRST} LIMIT 1`);

export const findRelease = (db, version) =>
  db.row(`SELECT ${COLUMNS} FROM releases WHERE version = $1 AND NOT withdrawn`, [version]);

export const findBundle = (db, version) =>
  db.row("SELECT bundle FROM releases WHERE version = $1 AND NOT withdrawn", [version]);

/** Every release, with how many paired boxes run it and on how many it last failed. */
export const listReleases = (db) =>
  db.rows(
    `SELECT ${COLUMNS}, withdrawn,
       (SELECT count(*) FROM admin_settings WHERE report->>'version' = version) AS installed_on,
       (SELECT count(*) FROM admin_settings WHERE report->'update'->>'version' = version
          AND report->'update'->>'phase' = 'failed') AS failed_on
     FROM releases ${NEWEST_FIRST}`,
  );

/** Answers null if that version has been published before. */
export const insertRelease = (db, { version, notes, sha256, signature, bundle }, now) =>
  db.row(
    `INSERT INTO releases (version, notes, sha256, signature, bundle, published_at)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING RETURNING ${COLUMNS}`,
    [version, notes, sha256, signature, bundle, new Date(now)],
  );

export const withdrawRelease = (db, version) =>
  db.row(`UPDATE releases SET withdrawn = true WHERE version = $1 RETURNING ${COLUMNS}`, [version]);
