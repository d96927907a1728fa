import { MINUTE } from "./clock.js";

const PIECE_STAY_MS = 5 * MINUTE;

/** How long a work stays up: the playlist's minutes, or else once through. */
export function stayOf(artwork, stayMinutes) {
  if (stayMinutes) return stayMinutes * MINUTE;
  return artwork.type === "realtime" ? PIECE_STAY_MS : artwork.durationMs;
}

/** How far into a round of `stays` the one at `index` begins. */
export function offsetOf(stays, index) {
  return stays.slice(0, index).reduce((sum, stay) => sum + stay, 0);
}

/** Where an endless loop of `stays` is, `elapsed` ms after (or before) its anchor. */
export function locate(stays, elapsed) {
  const round = offsetOf(stays, stays.length);
  let positionMs = ((elapsed % round) + round) % round;
  let index = 0;
  while (index < stays.length - 1 && positionMs >= stays[index]) {
    positionMs -= stays[index];
    index += 1;
  }
  return { index, positionMs };
}

/** The works that `{ artworkId }` or `{ playlistId }` puts on a screen, and each one's stay. */
export function timelineOf(state, { artworkId, playlistId }) {
  const playlist = state.playlists[playlistId];
  const ids = playlist ? playlist.artworkIds : [artworkId];
  const artworks = ids.map((id) => state.artworks[id]).filter(Boolean);
  return { artworks, stays: artworks.map((artwork) => stayOf(artwork, playlist?.stayMinutes)) };
}

export function hasWorks(state, { artworkId, playlistId }) {
  if (!playlistId) return artworkId in state.artworks;
  return state.playlists[playlistId]?.artworkIds.length > 0;
}

export const contentOf = ({ artworkId, playlistId }) =>
  playlistId ? { playlistId } : { artworkId };

export function isSameContent(one, other) {
  if (!one || !other) return false;
  return one.playlistId === other.playlistId && one.artworkId === other.artworkId;
}
