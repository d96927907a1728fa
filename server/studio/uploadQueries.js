const UPLOAD_COLUMNS = `id, artist_id, artwork_id, title, description, source_lang, file_name,
  progress, failure, created_at`;

export const listUploads = (db, artistId) =>
  db.rows(`SELECT ${UPLOAD_COLUMNS} FROM uploads WHERE artist_id = $1 ORDER BY created_at DESC`, [
    artistId,
  ]);

/** The upload with this id, or the one that replaces the video of the work with this id. */
export const findUpload = (db, artistId, id) =>
  db.row(`SELECT ${UPLOAD_COLUMNS} FROM uploads WHERE artist_id = $1 AND $2 IN (id, artwork_id)`, [
    artistId,
    id,
  ]);

export const workMadeFrom = (db, artistId, uploadId) =>
  db.row("SELECT id FROM artworks WHERE artist_id = $1 AND media_key = $2", [artistId, uploadId]);

export const uploadExists = async (db, id) =>
  (await db.run("SELECT FROM uploads WHERE id::text = $1", [id])) > 0;

/** An artist's changes in the studio and the ends of their conversions take turns. */
export const lockArtist = (tx, artistId) =>
  tx.run("SELECT FROM artists WHERE id = $1 FOR NO KEY UPDATE", [artistId]);

export const insertUpload = (tx, { artistId, artworkId, file, text }, now) =>
  tx.run(
    `INSERT INTO uploads
       (id, file_name, artist_id, artwork_id, title, description, source_lang, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [
      file.id,
      file.name,
      artistId,
      artworkId,
      text.title,
      text.description,
      text.sourceLang,
      new Date(now),
    ],
  );

export const updateUploadText = (tx, id, { title, description, sourceLang }) =>
  tx.run("UPDATE uploads SET title = $2, description = $3, source_lang = $4 WHERE id = $1", [
    id,
    title,
    description,
    sourceLang,
  ]);

export const deleteUpload = (tx, id) => tx.run("DELETE FROM uploads WHERE id = $1", [id]);

export const clearFailure = (tx, id) =>
  tx.run("UPDATE uploads SET failure = NULL WHERE id = $1", [id]);

// A claim is `{ uploadId, jobId, attempt }`. A try that has lost its claim changes nothing.
const CLAIMED = "id = $1 AND job_id = $2 AND attempt = $3";
const valuesOf = ({ uploadId, jobId, attempt }) => [uploadId, jobId, attempt];

export const claimUpload = (tx, claim, now) =>
  tx.row(
    `UPDATE uploads SET job_id = $2, attempt = $3, heartbeat_at = $4
     WHERE id = $1 AND failure IS NULL RETURNING artist_id`,
    [...valuesOf(claim), new Date(now)],
  );

export const renewClaim = (db, claim, progress, now) =>
  db.run(`UPDATE uploads SET progress = $4, heartbeat_at = $5 WHERE ${CLAIMED}`, [
    ...valuesOf(claim),
    progress,
    new Date(now),
  ]);

export const releaseClaim = (db, claim, failure = null) =>
  db.run(
    `UPDATE uploads SET failure = $4, job_id = NULL, heartbeat_at = NULL, progress = 0
     WHERE ${CLAIMED}`,
    [...valuesOf(claim), failure],
  );

export const takeClaimed = (tx, claim) =>
  tx.row(`DELETE FROM uploads WHERE ${CLAIMED} RETURNING ${UPLOAD_COLUMNS}`, valuesOf(claim));

export const silentClaims = (db, since) =>
  db.rows("SELECT id AS upload_id, job_id, attempt FROM uploads WHERE heartbeat_at < $1", [
    new Date(since),
  ]);

export const replaceVideo = (tx, artworkId, video) =>
  tx.run(
    `UPDATE artworks SET media_key = $2, duration_ms = $3, width = $4, height = $5, has_audio = $6,
       placeholder = $7, files = $8 WHERE id = $1`,
    [
      artworkId,
      video.mediaKey,
      video.durationMs,
      video.width,
      video.height,
      video.hasAudio,
      video.placeholder,
      video.files,
    ],
  );
