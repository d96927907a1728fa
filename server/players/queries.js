import { foldText } from "../../core/searchText.js";
import { largestCityIn } from "../cities/cities.js";
import { arrayAt } from "./bulkSql.js";

/** A stored player, selected from `PLAYERS`. `presentPlayers` turns it into the API's Player. */
export const PLAYER_COLUMNS = `
  p.id, p.ordinal, p.owner_id, p.group_id, p.name, p.fit, p.rotation, p.sound, p.label, p.city_id,
  p.created_at, d.model, d.os_type, d.os_version, to_json(d.capabilities) AS capabilities, d.tz,
  d.status, d.last_seen, d.now_playing`;

export const PLAYERS = "players p JOIN devices d ON d.id = p.device_id";

/** The account's player, or null, also when it is another account's. */
export const findPlayer = (db, ownerId, id) =>
  db.row(
    `SELECT ${PLAYER_COLUMNS}, p.device_id, p.storage, d.offline_until,
       (SELECT name FROM screen_groups WHERE id = p.group_id) AS group_name
     FROM ${PLAYERS} WHERE p.id = $1 AND p.owner_id = $2`,
    [id, ownerId],
  );

/** Returns the live works among `ids`, with the fields of a Player's `nowPlayingArtwork`. */
export const findPlayingArtworks = (db, ids) =>
  db.rows(
    `SELECT a.id, a.type, a.title, r.name AS artist_name, a.source_lang, a.duration_ms, a.media_key,
       a.inputs, a.width, a.height, a.placeholder
     FROM artworks a JOIN artists r ON r.id = a.artist_id
     WHERE a.id = ANY(${arrayAt(1, "uuid")}) AND a.review_status = 'live'`,
    [ids],
  );

const listSql = (filters) => `
  SELECT ${PLAYER_COLUMNS} FROM ${PLAYERS} WHERE p.owner_id = $1 AND p.ordinal > $2 ${filters}
  ORDER BY p.ordinal LIMIT $3`;
const LIST_ALL = listSql("");
const LIST_SOME = listSql(`
  AND ($4::uuid IS NULL OR p.group_id = $4) AND ($5::uuid[] IS NULL OR p.id = ANY($5))
  AND strpos(p.search_text, $6) > 0`);

export function listPlayers(db, ownerId, { after = 0, limit, groupId, ids, q = "" }) {
  if (!groupId && !ids && !q) return db.rows(LIST_ALL, [ownerId, after, limit]);
  return db.rows(LIST_SOME, [ownerId, after, limit, groupId, ids, foldText(q)]);
}

/** Makes an account's pairings and its edits of groups and schedules take turns. */
export const lockOwner = (tx, ownerId) =>
  tx.run("SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE", [ownerId]);

export async function listPlayerNames(db, ownerId) {
  const rows = await db.rows("SELECT name FROM players WHERE owner_id = $1", [ownerId]);
  return rows.map((row) => row.name);
}

const firstCityId = (tz) => tz && largestCityIn(tz)?.id;

export const insertPlayer = (db, { deviceId, ownerId, name, tz }, now) =>
  db.row(
    `INSERT INTO players (device_id, owner_id, name, search_text, city_id, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING id`,
    [deviceId, ownerId, name, foldText(name), firstCityId(tz), new Date(now)],
  );

/** For a screen that was paired before it had named its time zone. */
export const giveFirstCity = (db, id, tz) =>
  db.run("UPDATE players SET city_id = $2 WHERE id = $1 AND city_id IS NULL", [
    id,
    firstCityId(tz),
  ]);

export const updatePlayer = (db, id, { name, sound, label, cityId, storePlaylistIds }) =>
  db.run(
    `UPDATE players SET name = coalesce($2, name), search_text = coalesce($3, search_text),
       sound = coalesce($4, sound), label = coalesce($5, label), city_id = coalesce($6, city_id),
       store_playlist_ids = coalesce($7, store_playlist_ids)
     WHERE id = $1`,
    [id, name, name && foldText(name), sound, label, cityId, storePlaylistIds],
  );

export const deletePlayer = (db, id) => db.run("DELETE FROM players WHERE id = $1", [id]);

/** Whether all these playlists are the account's. */
export async function ownsPlaylists(db, ownerId, ids) {
  const owned = await db.run("SELECT FROM playlists WHERE owner_id = $1 AND id = ANY($2)", [
    ownerId,
    ids,
  ]);
  return owned === ids.length;
}
