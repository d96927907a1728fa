const COLUMNS = `p.id, p.ordinal, p.owner_id, p.name, p.stay_minutes, p.updated_at,
  ARRAY(SELECT artwork_id FROM playlist_items WHERE playlist_id = p.id ORDER BY position)
    AS artwork_ids`;

/** The account's playlist with its `artworkIds`, or null, also when it is another account's. */
export const findPlaylist = (db, ownerId, id) =>
  db.row(`SELECT ${COLUMNS} FROM playlists p WHERE id = $1 AND owner_id = $2`, [id, ownerId]);

/** As `findPlaylist`, after waiting for any other edit of it to finish. */
export async function lockPlaylist(tx, ownerId, id) {
  await tx.run("SELECT FROM playlists WHERE id = $1 AND owner_id = $2 FOR UPDATE", [id, ownerId]);
  return findPlaylist(tx, ownerId, id);
}

export const listPlaylists = (db, ownerId, { before = Number.MAX_SAFE_INTEGER, limit }) =>
  db.rows(
    `SELECT ${COLUMNS} FROM playlists p WHERE owner_id = $1 AND ordinal < $2
     ORDER BY ordinal DESC LIMIT $3`,
    [ownerId, before, limit],
  );

/** Holds the account until the transaction ends, so that the count stays true. */
export async function lockAndCountPlaylists(tx, ownerId) {
  await tx.run("SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE", [ownerId]);
  const { count } = await tx.row("SELECT count(*) FROM playlists WHERE owner_id = $1", [ownerId]);
  return count;
}

async function storeItems(tx, id, artworkIds) {
  await tx.run("DELETE FROM playlist_items WHERE playlist_id = $1", [id]);
  await tx.run(
    `INSERT INTO playlist_items (playlist_id, position, artwork_id)
     SELECT $1, place - 1, id FROM unnest($2::uuid[]) WITH ORDINALITY AS item (id, place)`,
    [id, artworkIds],
  );
}

export function insertPlaylist(db, { ownerId, name, artworkIds = [], stayMinutes = null }, now) {
  return db.transaction(async (tx) => {
    const { id } = await tx.row(
      `INSERT INTO playlists (owner_id, name, stay_minutes, updated_at) VALUES ($1, $2, $3, $4)
       RETURNING id`,
      [ownerId, name, stayMinutes, new Date(now)],
    );
    await storeItems(tx, id, artworkIds);
    return findPlaylist(tx, ownerId, id);
  });
}

export async function storePlaylist(tx, { id, ownerId, name, stayMinutes, artworkIds }, now) {
  await tx.run("UPDATE playlists SET name = $2, stay_minutes = $3, updated_at = $4 WHERE id = $1", [
    id,
    name,
    stayMinutes,
    new Date(now),
  ]);
  await storeItems(tx, id, artworkIds);
  return findPlaylist(tx, ownerId, id);
}

export const deletePlaylist = (tx, id) => tx.run("DELETE FROM playlists WHERE id = $1", [id]);
