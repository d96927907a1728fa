import { DAY } from "../../core/clock.js";
import { capabilityFor, COMMAND_TIMEOUT_MS } from "../../core/commands.js";
import { arrayAt, columnsOf, lockedIds, rowsOf } from "../players/bulkSql.js";

const PENDING = "c.state IN ('queued', 'sent')";
const COLUMNS = "c.id, c.player_id, c.kind, c.payload, c.state, c.error, c.created_at";

// A command that this process can send at once is stored as sent, which spares a second write.
const insertSql = (targets) => `
  INSERT INTO commands (batch_id, audience, kind, payload, created_at, player_id, group_id,
    device_id, node_id, error, state)
  SELECT $1, $2, $3, $4, $5, p.id, p.group_id, d.id, d.node_id, refusal,
    CASE WHEN refusal IS NOT NULL THEN 'failed'
      WHEN d.node_id = $6 AND d.id <> ALL($7) THEN 'sent' ELSE 'queued' END
  FROM players p JOIN devices d ON d.id = p.device_id, LATERAL (
    SELECT CASE WHEN $8::text IS NOT NULL AND $8 <> ALL(d.capabilities) THEN 'capability_missing'
      WHEN d.node_id IS NULL THEN 'player_offline' END AS refusal) checked
  WHERE p.owner_id = $9 AND ${targets}
  RETURNING id, player_id, device_id, node_id = $6 AS here, state, error AS refusal`;

const INSERTS = {
  screen: insertSql("p.id = $10"),
  group: insertSql("p.group_id = $10"),
  retry: insertSql("p.group_id = $10 AND p.id = ANY($11)"),
};

/** Stores one command for each of the account's screens that the order names. */
export function insertCommands(db, order, { nodeId, busyDeviceIds }) {
  const { batchId, audience, kind, payload, createdAt, ownerId } = order;
  const targets = [order.playerId ?? order.groupId, order.playerIds].filter(Boolean);
  return db.rows(INSERTS[audience], [
    ...[batchId, audience, kind, payload, createdAt, nodeId, busyDeviceIds],
    ...[capabilityFor(kind), ownerId, ...targets],
  ]);
}

export const findCommand = (db, ownerId, id) =>
  db.row(
    `SELECT ${COLUMNS} FROM commands c JOIN players p ON p.id = c.player_id
     WHERE c.id = $1 AND p.owner_id = $2`,
    [id, ownerId],
  );

export const listBatch = (db, batchId) =>
  db.rows(
    `SELECT ${COLUMNS}, c.group_id, p.name AS player_name
     FROM commands c JOIN players p ON p.id = c.player_id WHERE c.batch_id = $1 ORDER BY p.ordinal`,
    [batchId],
  );

/** The commands that wait for this process: those of one batch, or else all. */
export const listQueued = (db, nodeId, batchId) =>
  db.rows(
    `SELECT ${COLUMNS}, c.batch_id, c.audience, c.group_id, c.device_id FROM commands c
     WHERE c.node_id = $1 AND c.state = 'queued' AND c.batch_id = coalesce($2, c.batch_id)
     ORDER BY c.ordinal`,
    [nodeId, batchId],
  );

/** Whether each command was still queued, and so is the caller's to send. */
export async function claimQueued(db, ids) {
  const rows = await db.rows(
    "UPDATE commands SET state = 'sent' WHERE id = ANY($1) AND state = 'queued' RETURNING id",
    [ids],
  );
  const claimed = new Set(rows.map((row) => row.id));
  return ids.map((id) => claimed.has(id));
}

/**
 * Stores how commands ended together with what the acked ones changed, and returns whether each
 * was stored. None is that has ended already, nor an ack from a socket that was since replaced.
 */
export async function storeOutcomes(db, outcomes) {
  const keys = ["id", "playerId", "connectionId", "state", "error", "fit", "rotation", "playback"];
  const rows = await db.rows(
    `WITH ended AS (
       UPDATE commands c SET state = o.state, error = o.error
       FROM ${rowsOf("uuid", "uuid", "uuid", "text", "text", "text", "integer", "jsonb")}
         AS o (id, player_id, connection_id, state, error, fit, rotation, playback)
       WHERE c.id = o.id AND c.state NOT IN ('acked', 'failed', 'expired')
         AND o.player_id = ANY(${lockedIds("players", `id = ANY(${arrayAt(2, "uuid")})`)})
         AND (o.state <> 'acked'
           OR o.connection_id = (SELECT connection_id FROM devices WHERE id = c.device_id))
       RETURNING o.*
     ), obeyed AS (
       UPDATE players p SET fit = coalesce(e.fit, p.fit),
         rotation = coalesce(e.rotation, p.rotation), playback = coalesce(e.playback, p.playback)
       FROM ended e WHERE p.id = e.player_id AND e.state = 'acked'
     )
     SELECT id FROM ended`,
    columnsOf(outcomes, ...keys),
  );
  const stored = new Set(rows.map((row) => row.id));
  return outcomes.map(({ id }) => stored.has(id));
}

/** Ends the commands that a lost process or database connection left pending. */
export const endOverdue = (db, now) =>
  db.run(
    `UPDATE commands c SET
       state = CASE state WHEN 'sent' THEN 'failed' ELSE 'expired' END,
       error = CASE state WHEN 'sent' THEN 'no_ack' ELSE 'not_delivered' END
     WHERE ${PENDING} AND created_at < $1`,
    [new Date(now - COMMAND_TIMEOUT_MS)],
  );

export const pruneCommands = (db, now) =>
  db.run("DELETE FROM commands WHERE created_at <= $1", [new Date(now - DAY)]);
