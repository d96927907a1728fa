import { nextScheduleChange, programmeAt } from "../../core/programme.js";

/** Every work that the wall should hold, the soonest needed first. */
export function storingOrder(state, now) {
  const idsIn = (playlistId) => state.playlists[playlistId]?.artworkIds ?? [];
  const { artwork, playlistId } = programmeAt(state, now);
  const ids = new Set([
    // The exhibition is what the wall falls back on, so nothing may push it out.
    ...(state.admin?.offlineExhibition ? idsIn(state.admin.offlinePlaylistId) : []),
    ...idsIn(playlistId),
    ...(artwork ? [artwork.id] : []),
    ...idsIn(nextScheduleChange(state, now)?.entry?.playlistId),
    ...state.schedules.flatMap((entry) => idsIn(entry.playlistId)),
    ...Object.keys(state.artworks),
  ]);
  return [...ids].map((id) => state.artworks[id]);
}
