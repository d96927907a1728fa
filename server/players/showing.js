// Which screens a playlist or a work matters to, as conditions on `players p`.

export const ADMIN_SETTINGS = "LEFT JOIN admin_settings x ON x.player_id = p.id";

const PLAYLIST_IDS = `
  p.store_playlist_ids || (p.playback #>> '{content,playlistId}')::uuid || x.offline_playlist_id
  || ARRAY(SELECT playlist_id FROM schedules WHERE player_id = p.id OR group_id = p.group_id)`;

export const SHOWS_PLAYLIST = `
  p.owner_id = (SELECT owner_id FROM playlists WHERE id = $1) AND $1 = ANY(${PLAYLIST_IDS})`;

export const SHOWS_ARTWORK = `(
  $1 = (p.playback #>> '{content,artworkId}')::uuid
  OR EXISTS (
    SELECT FROM playlist_items WHERE artwork_id = $1 AND playlist_id = ANY(${PLAYLIST_IDS})))`;
