import { ADMIN_SETTINGS, SHOWS_ARTWORK } from "../players/showing.js";
import { findDevicesByToken } from "./queries.js";

/** The paired device that holds this token, or null. */
export async function findScreenByToken(db, token) {
  const [{ id, playerId, ownerId, cityId, pairedAt }] = await findDevicesByToken(db, [token]);
  return playerId && { deviceId: id, playerId, ownerId, cityId, pairedAt };
}

/**
 * Whether a work is part of what this device has been given to show or store. A wall asks for
 * new content before its ack is stored, so a command on its way counts too.
 */
export async function screenShows(db, playerId, artworkId) {
  const { given } = await db.row(
    `SELECT EXISTS (SELECT FROM players p ${ADMIN_SETTINGS} WHERE p.id = $2 AND ${SHOWS_ARTWORK})
       OR EXISTS (
         SELECT FROM commands WHERE player_id = $2 AND state = 'sent' AND kind = 'setContent'
           AND ($1 = (payload ->> 'artworkId')::uuid OR EXISTS (
             SELECT FROM playlist_items
             WHERE artwork_id = $1 AND playlist_id = (payload ->> 'playlistId')::uuid))
       ) AS given`,
    [artworkId, playerId],
  );
  return given;
}
