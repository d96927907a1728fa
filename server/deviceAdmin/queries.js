/** The account's player with its admin settings, which are null until they have been made. */
export const findAdministered = (db, ownerId, playerId) =>
  db.row(
    `SELECT p.id AS player_id, p.created_at AS paired_at,
       coalesce(p.storage->'artworkIds', '[]') AS stored_ids,
       d.os_type, d.os_version, d.capabilities,
       a.auto_recovery, a.offline_playlist_id, a.pin_salt, a.pin_hash, a.report, a.reported_at,
       a.offline_exhibition AND a.offline_playlist_id IS NOT NULL AS offline_exhibition
     FROM players p
     JOIN devices d ON d.id = p.device_id
     LEFT JOIN admin_settings a ON a.player_id = p.id
     WHERE p.id = $1 AND p.owner_id = $2`,
    [playerId, ownerId],
  );

export const ensureSettings = (db, playerId) =>
  db.run(
    `INSERT INTO admin_settings (player_id)
     SELECT id FROM players WHERE id = $1 FOR KEY SHARE ON CONFLICT DO NOTHING`,
    [playerId],
  );

export const lockSettings = (tx, playerId) =>
  tx.run("SELECT FROM admin_settings WHERE player_id = $1 FOR UPDATE", [playerId]);

export const storeSettings = (tx, playerId, settings) =>
  tx.run(
    `UPDATE admin_settings SET auto_recovery = $2, offline_exhibition = $3, offline_playlist_id = $4
     WHERE player_id = $1`,
    [playerId, settings.autoRecovery, settings.offlineExhibition, settings.offlinePlaylistId],
  );

export async function findPinHash(db, playerId) {
  const row = await db.row("SELECT pin_hash FROM admin_settings WHERE player_id = $1", [playerId]);
  return row?.pinHash ?? null;
}

export const storePinHash = (db, playerId, pinHash) =>
  db.run("UPDATE admin_settings SET pin_hash = $2 WHERE player_id = $1", [playerId, pinHash]);

/** Answers `{ autoRecovery, changed }`, or null if the player has gone. */
export async function storeReport(db, playerId, report, now) {
  await ensureSettings(db, playerId);
  return db.row(
    `UPDATE admin_settings a SET report = $2, reported_at = $3
     FROM admin_settings earlier WHERE a.player_id = $1 AND earlier.player_id = $1
     RETURNING a.auto_recovery, earlier.report IS DISTINCT FROM a.report AS changed`,
    [playerId, report, new Date(now)],
  );
}

export const findWorkLicences = (db, ids) =>
  db.rows("SELECT id, title, review_status, access_tier FROM artworks WHERE id = ANY($1)", [ids]);
