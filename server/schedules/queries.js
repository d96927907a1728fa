const SCHEDULES = `
  SELECT s.id, s.ordinal,
    CASE WHEN s.group_id IS NULL THEN 'player' ELSE 'group' END AS target_type,
    coalesce(s.player_id, s.group_id) AS target_id, coalesce(p.name, g.name) AS target_name,
    s.playlist_id, l.name AS playlist_name,
    s.weekdays, s.start_time AS start, s.end_time AS "end", s.tz
  FROM schedules s JOIN playlists l ON l.id = s.playlist_id
    LEFT JOIN players p ON p.id = s.player_id LEFT JOIN screen_groups g ON g.id = s.group_id`;

export const presentSchedule = ({ ordinal, ...schedule }) => schedule;

/** The account's Schedule, or null, also when it is another account's. */
export async function findSchedule(db, ownerId, id) {
  const row = await db.row(`${SCHEDULES} WHERE s.id = $1 AND s.owner_id = $2`, [id, ownerId]);
  return row && presentSchedule(row);
}

export const listSchedules = (
  db,
  ownerId,
  { after = 0, limit, targetType, targetId, playlistId },
) =>
  db.rows(
    `${SCHEDULES} WHERE s.owner_id = $1 AND s.ordinal > $2
       AND ($4::text IS NULL OR ($4 = 'player') = (s.group_id IS NULL))
       AND ($5::uuid IS NULL OR s.player_id = $5 OR s.group_id = $5)
       AND ($6::uuid IS NULL OR s.playlist_id = $6)
     ORDER BY s.ordinal LIMIT $3`,
    [ownerId, after, limit, targetType, targetId, playlistId],
  );

export async function listSchedulesUsing(db, playlistId) {
  const rows = await db.rows(`${SCHEDULES} WHERE s.playlist_id = $1 ORDER BY s.ordinal`, [
    playlistId,
  ]);
  return rows.map(presentSchedule);
}

/** Whether the playlist is the account's. It then stays until the transaction ends. */
export async function holdPlaylist(tx, ownerId, id) {
  const sql = "SELECT FROM playlists WHERE id = $1 AND owner_id = $2 FOR KEY SHARE";
  return (await tx.run(sql, [id, ownerId])) > 0;
}

/** Adds an entry, or replaces the one with its id. */
export function storeSchedule(db, ownerId, entry) {
  const { id, targetType, targetId, playlistId, weekdays, start, end, tz } = entry;
  const [playerId, groupId] = targetType === "player" ? [targetId, null] : [null, targetId];
  return db.row(
    `INSERT INTO schedules (id, owner_id, player_id, group_id, playlist_id, weekdays, start_time,
       end_time, tz)
     VALUES (coalesce($1, gen_random_uuid()), $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (id) DO UPDATE SET
       playlist_id = $5, weekdays = $6, start_time = $7, end_time = $8, tz = $9
     RETURNING id`,
    [id, ownerId, playerId, groupId, playlistId, weekdays, start, end, tz],
  );
}

export const deleteSchedule = (db, id) => db.run("DELETE FROM schedules WHERE id = $1", [id]);
