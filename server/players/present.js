import { cityById } from "../cities/cities.js";
import { found } from "../errors/index.js";
import { findPlayer, findPlayingArtworks } from "./queries.js";
import { loadScreens, withPictures } from "./states.js";

function presentPlayer(row, artwork, currentTime) {
  return {
    id: row.id,
    ownerId: row.ownerId,
    name: row.name,
    model: row.model,
    osType: row.osType,
    osVersion: row.osVersion,
    capabilities: row.capabilities,
    status: row.status,
    nowPlaying: artwork?.id ?? null,
    nowPlayingArtwork: artwork ?? null,
    fit: row.fit,
    rotation: row.rotation,
    sound: row.sound,
    label: row.label,
    city: row.cityId && cityById(row.cityId),
    tz: row.tz,
    // The stored time is exact only from the moment a socket ends.
    lastSeen: row.status === "offline" ? row.lastSeen.toISOString() : currentTime,
    groupId: row.groupId,
    createdAt: row.createdAt.toISOString(),
  };
}

/** Converts stored players to the API's Players. A work is read once however many show it. */
export async function presentPlayers({ db, media, clock }, rows) {
  const artworkIds = new Set(rows.map((row) => row.nowPlaying));
  const artworks = await findPlayingArtworks(db, [...artworkIds]);
  const artworksById = new Map(
    artworks.map((artwork) => [artwork.id, withPictures(artwork, media)]),
  );
  const currentTime = new Date(clock.now()).toISOString();
  return rows.map((row) => presentPlayer(row, artworksById.get(row.nowPlaying), currentTime));
}

/** The Player with all that it takes to mirror its wall, or a 404. */
export async function describePlayer(server, ownerId, playerId) {
  const row = found(await findPlayer(server.db, ownerId, playerId));
  const { state } = found((await loadScreens(server, { playerId }))[0]).setup;
  const [player] = await presentPlayers(server, [row]);
  return {
    ...player,
    groupName: row.groupName,
    storePlaylistIds: state.storePlaylistIds,
    storage: row.storage,
    offlineUntil: row.offlineUntil,
    state: { playerId, name: row.name, ...state },
  };
}
