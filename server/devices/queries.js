import { DAY } from "../../core/clock.js";
import { arrayAt, columnsOf, lockedIds, rowsOf } from "../players/bulkSql.js";
import { hashToken } from "../tokens.js";

export const insertDevice = (db, { token, model, osType, osVersion, capabilities }, now) =>
  db.row(
    `INSERT INTO devices (token_hash, model, os_type, os_version, capabilities, last_seen)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING id`,
    [hashToken(token), model, osType, osVersion, capabilities, new Date(now)],
  );

/** A row for each token, in order. `id` is null where no device holds it. */
export const findDevicesByToken = (db, tokens) =>
  db.rows(
    `SELECT d.id, d.tz, d.os_version, d.capabilities,
       p.id AS player_id, p.owner_id, p.city_id, p.created_at AS paired_at
     FROM ${rowsOf("bytea")} WITH ORDINALITY AS asked (token_hash, place)
     LEFT JOIN devices d USING (token_hash) LEFT JOIN players p ON p.device_id = d.id
     ORDER BY place`,
    [tokens.map(hashToken)],
  );

export const storeDescription = (db, { id, tz, osVersion, capabilities }) =>
  db.run("UPDATE devices SET tz = $2, os_version = $3, capabilities = $4 WHERE id = $1", [
    id,
    tz,
    osVersion,
    capabilities,
  ]);

/** Stores what sockets report, and returns the ids of those that are still their device's. */
export async function storePresence(db, nodeId, reports) {
  const keys = ["deviceId", "id", "claims", "status", "nowPlaying", "lastSeen", "offlineUntil"];
  const stored = await db.rows(
    `UPDATE devices d SET
       node_id = CASE WHEN r.status <> 'offline' THEN $8::uuid END,
       connection_id = r.connection_id, status = r.status, now_playing = r.now_playing,
       last_seen = r.last_seen, offline_until = coalesce(r.offline_until, d.offline_until)
     FROM ${rowsOf("uuid", "uuid", "boolean", "text", "uuid", "timestamptz", "timestamptz")}
       AS r (id, connection_id, claims, status, now_playing, last_seen, offline_until)
     WHERE d.id = r.id AND r.id = ANY(${lockedIds("devices", `id = ANY(${arrayAt(1, "uuid")})`)})
       AND (r.claims OR d.connection_id = r.connection_id)
     RETURNING d.connection_id`,
    [...columnsOf(reports, ...keys), nodeId],
  );
  return new Set(stored.map((row) => row.connectionId));
}

export const storeStorage = (db, reports) =>
  db.run(
    `UPDATE players p SET storage = r.storage
     FROM unnest($1::uuid[], $2::jsonb[]) AS r (device_id, storage)
     WHERE p.id = ANY(${lockedIds("players", "device_id = ANY($1)")})
       AND p.device_id = r.device_id AND p.storage IS DISTINCT FROM r.storage`,
    columnsOf(reports, "deviceId", "storage"),
  );

/** Records that a process is alive, and returns whether it had been given up for dead. */
export async function storeBeat(db, nodeId, now) {
  const values = [nodeId, new Date(now)];
  if (await db.run("UPDATE nodes SET beat_at = $2 WHERE id = $1", values)) return false;
  await db.run("INSERT INTO nodes (id, beat_at) VALUES ($1, $2)", values);
  return true;
}

/** Takes the screens of processes that fell silent offline, and returns their owners. */
export async function retireNodes(db, silentSince) {
  const since = new Date(silentSince);
  if (!(await db.run("SELECT FROM nodes WHERE beat_at <= $1", [since]))) return [];

  const orphaned = "node_id NOT IN (SELECT id FROM nodes WHERE beat_at > $1)";
  const owners = await db.rows(
    `WITH gone AS (DELETE FROM nodes WHERE beat_at <= $1),
     dropped AS (
       UPDATE devices SET node_id = NULL, status = 'offline',
         last_seen = greatest(last_seen, (SELECT beat_at FROM nodes WHERE id = node_id))
       WHERE id = ANY(${lockedIds("devices", orphaned)})
       RETURNING id)
     SELECT DISTINCT p.owner_id FROM dropped d JOIN players p ON p.device_id = d.id`,
    [since],
  );
  return owners.map((owner) => owner.ownerId);
}

export const pruneDevices = (db, now) =>
  db.run(
    `DELETE FROM devices d WHERE node_id IS NULL AND last_seen <= $1
       AND NOT EXISTS (SELECT FROM players WHERE device_id = d.id)`,
    [new Date(now - DAY)],
  );
