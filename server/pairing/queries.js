import { DAY } from "../../core/clock.js";

export const findCodesLastingUntil = (db, deviceIds, until) =>
  db.rows(
    `SELECT device_id, code, expires_at FROM pairing_codes
     WHERE device_id = ANY($1) AND expires_at > $2 AND NOT used ORDER BY expires_at`,
    [deviceIds, new Date(until)],
  );

export const insertCodes = (db, deviceIds, codes, expiresAt) =>
  db.rows(
    `INSERT INTO pairing_codes (device_id, code, expires_at)
     SELECT *, $3::timestamptz FROM unnest($1::uuid[], $2::text[]) ON CONFLICT DO NOTHING
     RETURNING device_id, code, expires_at`,
    [deviceIds, codes, new Date(expiresAt)],
  );

/** The code, read after any other pairing of its device has finished, or null. */
export async function lockCode(tx, code) {
  await tx.run(
    `SELECT FROM devices WHERE id = (SELECT device_id FROM pairing_codes WHERE code = $1)
     FOR NO KEY UPDATE`,
    [code],
  );
  return tx.row(
    `SELECT c.device_id, c.player_id, c.used, c.expires_at, p.owner_id, d.tz
     FROM pairing_codes c JOIN devices d ON d.id = c.device_id
       LEFT JOIN players p ON p.id = c.player_id
     WHERE c.code = $1`,
    [code],
  );
}

/** Uses up every code of the device that is still valid. */
export const markCodesUsed = (tx, { deviceId, playerId }, now) =>
  tx.run(
    `UPDATE pairing_codes SET used = true, player_id = $2
     WHERE device_id = $1 AND expires_at > $3 AND NOT used`,
    [deviceId, playerId, new Date(now)],
  );

export const pruneCodes = (db, now) =>
  db.run("DELETE FROM pairing_codes WHERE expires_at <= $1", [new Date(now - DAY)]);
