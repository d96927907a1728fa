import { arrayAt, columnsOf, lockedIds } from "./bulkSql.js";
import { ADMIN_SETTINGS, SHOWS_ARTWORK, SHOWS_PLAYLIST } from "./showing.js";

/** A scope is an object with one of these keys. */
const SCOPES = {
  userId: "p.owner_id = $1",
  groupId: "p.group_id = $1",
  playerId: "p.id = $1",
  playerIds: "p.id = ANY($1)",
  deviceIds: `p.device_id = ANY(${arrayAt(1, "uuid")})`,
  playerAndGroupOf: `p.id = ANY($1::uuid || ARRAY(
    SELECT id FROM players WHERE group_id = (SELECT group_id FROM players WHERE id = $1)))`,
  playlistId: SHOWS_PLAYLIST,
  artworkId: SHOWS_ARTWORK,
};

function conditionOf(scope) {
  const key = Object.keys(SCOPES).find((name) => scope[name]);
  return [SCOPES[key], scope[key]];
}

export function findScreensIn(db, scope) {
  const [condition, value] = conditionOf(scope);
  return db.rows(
    `SELECT p.id AS player_id, p.device_id, p.owner_id FROM players p ${ADMIN_SETTINGS}
     WHERE ${condition}`,
    [value],
  );
}

// Screens that differ only in id and name share a setup, whose state is built and written once.
const stateSql = (condition) => `
  WITH setups AS (
    SELECT p.owner_id AS "ownerId", p.fit, p.rotation, p.sound, p.label, p.city_id AS "cityId",
      p.playback, p.store_playlist_ids AS "storePlaylistIds",
      d.os_type AS "osType", x.auto_recovery AS "autoRecovery",
      x.offline_exhibition AS "offlineExhibition", x.offline_playlist_id AS "offlinePlaylistId",
      CASE WHEN 'schedules' = ANY(d.capabilities) THEN p.group_id END AS "scheduledGroupId",
      CASE WHEN EXISTS (SELECT FROM schedules WHERE player_id = p.id) THEN p.id END
        AS "scheduledPlayerId",
      json_agg(ARRAY[p.id::text, p.device_id::text, p.name]) AS screens
    FROM players p JOIN devices d ON d.id = p.device_id ${ADMIN_SETTINGS}
    WHERE ${condition}
    GROUP BY 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14 ORDER BY min(p.ordinal)
  ), owners AS (
    SELECT id, locale, tiers, viewing_access_until AS "viewingAccessUntil",
      json_build_object('screens', can_screens) AS access
    FROM users WHERE id = ANY(ARRAY(SELECT "ownerId" FROM setups))
  ), entries AS (
    SELECT id, coalesce(player_id, group_id) AS "targetId",
      CASE WHEN group_id IS NULL THEN 'player' ELSE 'group' END AS "targetType",
      playlist_id AS "playlistId", weekdays, start_time AS start, end_time AS "end", tz
    FROM schedules
    WHERE player_id = ANY(ARRAY(SELECT "scheduledPlayerId" FROM setups))
      OR group_id = ANY(ARRAY(SELECT "scheduledGroupId" FROM setups))
    ORDER BY ordinal
  ), lists AS (
    SELECT id, name, stay_minutes AS "stayMinutes",
      ARRAY(SELECT artwork_id FROM playlist_items WHERE playlist_id = l.id ORDER BY position)
        AS "artworkIds"
    FROM playlists l
    WHERE id = ANY($2::uuid || ARRAY(
      SELECT "playlistId" FROM entries UNION ALL
      SELECT unnest("storePlaylistIds" || "offlinePlaylistId"
        || (playback #>> '{content,playlistId}')::uuid) FROM setups))
  ), works AS (
    SELECT a.id, a.type, a.title, (SELECT name FROM artists WHERE id = a.artist_id) AS "artistName",
      a.source_lang AS "sourceLang", a.duration_ms AS "durationMs", a.media_key AS "mediaKey",
      a.inputs, a.width, a.height, a.has_audio AS "hasAudio", a.placeholder,
      a.files #> '{wall,bytes}' AS bytes, a.files #> '{wall,sha256}' AS sha256,
      a.review_status AS "reviewStatus", a.access_tier AS "accessTier"
    FROM artworks a
    WHERE a.id = ANY($3::uuid || ARRAY(
      SELECT unnest("artworkIds") FROM lists UNION ALL
      SELECT (playback #>> '{content,artworkId}')::uuid FROM setups))
  )
  SELECT ${["setups", "owners", "entries", "lists", "works"]
    .map((part) => `(SELECT coalesce(json_agg(${part}), '[]') FROM ${part}) AS ${part}`)
    .join(", ")}`;

const STATE_SQL = new Map(Object.values(SCOPES).map((scope) => [scope, stateSql(scope)]));

/** All that the states of some screens are made of, from one snapshot, with `content` beside it. */
export function findStateParts(db, scope, content = {}) {
  const [condition, value] = conditionOf(scope);
  return db.row(STATE_SQL.get(condition), [value, content.playlistId, content.artworkId]);
}

/** A playback that a command has moved since it was read is left as the command made it. */
export const replacePlaybacks = (db, changes) =>
  db.run(
    `UPDATE players p SET playback = c.after
     FROM unnest($1::uuid[], $2::jsonb[], $3::jsonb[]) AS c (id, before, after)
     WHERE p.id = ANY(${lockedIds("players", "id = ANY($1)")})
       AND p.id = c.id AND p.playback = c.before`,
    columnsOf(changes, "playerId", "before", "after"),
  );
