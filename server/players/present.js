import { cityById } from "../cities/cities.js";
import { found } from "../errors/index.js";
import { findPlayer } from "./queries.js";
import { loadScreens, withPictures } from "./states.js";

export function presentPlayer(row, { media, clock }) {
  return {
    id: row.id,
    ownerId: row.ownerId,
    name: row.name,
    model: row.model,
    osType: row.osType,
    osVersion: row.osVersion,
    capabilities: row.capabilities,
    status: row.status,
    nowPlaying: row.work && row.work.id,
    nowPlayingArtwork: row.work && withPictures(row.work, media),
    fit: row.fit,
    rotation: row.rotation,
    sound: row.sound,
    label: row.label,
    city: row.cityId && cityById(row.cityId),
    tz: row.tz,
    // The stored time is exact only from the moment a socket ends.
    lastSeen: row.status === "offline" ? row.lastSeen : new Date(clock.now()),
    groupId: row.groupId,
    createdAt: row.createdAt,
  };
}

/** The Player with all that it takes to mirror its wall, or a 404. */
export async function describePlayer(server, ownerId, playerId) {
  const row = found(await findPlayer(server.db, ownerId, playerId));
  const { state } = found((await loadScreens(server, { playerId }))[0]).setup;
  return {
    ...presentPlayer(row, server),
    groupName: row.groupName,
    storePlaylistIds: state.storePlaylistIds,
    storage: row.storage,
    offlineUntil: row.offlineUntil,
    state: { playerId, name: row.name, ...state },
  };
}
