import { lockedIds } from "../players/bulkSql.js";
import { PLAYER_COLUMNS, PLAYERS } from "../players/queries.js";

const PREVIEWS = 4;

const GROUPS = `
  SELECT g.id, g.ordinal, g.owner_id, g.name, m.player_ids, m.online_count,
    (SELECT count(*) FROM schedules WHERE group_id = g.id) AS schedule_count
  FROM screen_groups g, LATERAL (
    SELECT coalesce(json_agg(p.id ORDER BY p.ordinal), '[]') AS player_ids,
      count(d.node_id) AS online_count
    FROM ${PLAYERS} WHERE p.group_id = g.id) m`;

/** The account's group, or null, also when it is another account's. */
export const findGroup = (db, ownerId, id) =>
  db.row(`${GROUPS} WHERE g.id = $1 AND g.owner_id = $2`, [id, ownerId]);

export const ownsGroup = async (db, ownerId, id) =>
  (await db.run("SELECT FROM screen_groups WHERE id = $1 AND owner_id = $2", [id, ownerId])) > 0;

export const listGroups = (db, ownerId, { after = 0, limit }) =>
  db.rows(`${GROUPS} WHERE g.owner_id = $1 AND g.ordinal > $2 ORDER BY g.ordinal LIMIT $3`, [
    ownerId,
    after,
    limit,
  ]);

export const countGroups = (db, ownerId) =>
  db.run("SELECT FROM screen_groups WHERE owner_id = $1", [ownerId]);

/** The first few members of each group, as stored players. */
export const listPreviews = (db, groups) =>
  db.rows(`SELECT ${PLAYER_COLUMNS} FROM ${PLAYERS} WHERE p.id = ANY($1) ORDER BY p.ordinal`, [
    groups.flatMap((group) => group.playerIds.slice(0, PREVIEWS)),
  ]);

export const findCandidates = (db, ownerId, playerIds) =>
  db.rows(
    `SELECT p.id, p.name, d.capabilities FROM ${PLAYERS} WHERE p.owner_id = $1 AND p.id = ANY($2)`,
    [ownerId, playerIds],
  );

export const insertGroup = (db, ownerId, name) =>
  db.row("INSERT INTO screen_groups (owner_id, name) VALUES ($1, $2) RETURNING id", [
    ownerId,
    name,
  ]);

export const renameGroup = (db, id, name) =>
  db.run("UPDATE screen_groups SET name = $2 WHERE id = $1", [id, name]);

export const storeMembers = (db, id, playerIds) =>
  db.run(
    `UPDATE players SET group_id = CASE WHEN id = ANY($2) THEN $1::uuid END
     WHERE id = ANY(${lockedIds("players", "group_id = $1 OR id = ANY($2)")})`,
    [id, playerIds],
  );

export const deleteGroup = (db, id) => db.run("DELETE FROM screen_groups WHERE id = $1", [id]);
