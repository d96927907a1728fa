// An order is a command, with the work or playlist that it sends when it sends one.
import { stateAfter } from "../../../core/commands.js";

export const showArtwork = (artwork) => ({
  command: { kind: "setContent", payload: { artworkId: artwork.id } },
  artworks: [artwork],
});

export const showPlaylist = (playlist) => ({
  command: { kind: "setContent", payload: { playlistId: playlist.id } },
  artworks: playlist.covers.filter(({ licensed }) => licensed),
  playlist,
});

export const order = (kind, payload = {}) => ({ command: { kind, payload } });

/** What a screen's state should become. Of a playlist, only its first works are known this early. */
export function stateExpected(state, { command, artworks = [], playlist }, now) {
  const known = {
    ...state,
    artworks: { ...Object.fromEntries(artworks.map((work) => [work.id, work])), ...state.artworks },
    playlists: {
      ...(playlist && { [playlist.id]: { ...playlist, artworkIds: artworks.map(({ id }) => id) } }),
      ...state.playlists,
    },
  };
  return stateAfter(known, command, now);
}
