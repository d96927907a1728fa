// What a screen shows, as a pure function of its state and the server's time. A cue is content
// with the anchor that its timeline runs from.
import { offlineUntil } from "./access.js";
import { MINUTE } from "./clock.js";
import { scheduledCue, scheduledEntry } from "./programmeSchedules.js";
import { nextBoundary } from "./schedule.js";
import { hasWorks, locate, timelineOf } from "./timeline.js";

export { nextScheduleChange } from "./programmeSchedules.js";

const EXHIBITION_DELAY_MS = MINUTE;

export const BLANK_STATE = {
  pairing: null,
  playerId: null,
  name: null,
  fit: "contain",
  rotation: 0,
  sound: false,
  label: true,
  locale: null,
  place: null,
  access: null,
  artworks: {},
  playlists: {},
  schedules: [],
  content: null,
  hold: null,
  scheduleAnchors: [],
  storePlaylistIds: [],
  admin: null,
};

const HOLDING = {
  reason: "holding",
  playlistId: null,
  scheduleId: null,
  artwork: null,
  nextArtwork: null,
  index: 0,
  count: 0,
  paused: false,
  startedAt: 0,
  stayMs: 0,
  positionMs: 0,
  mediaMs: 0,
};

/** What was sent or paused by hand, for as long as the scheduled playlist has stayed the same. */
export function liveHold(state, now) {
  const { hold } = state;
  if (!hold || (hold.until !== null && now >= hold.until)) return null;
  return hold.over === (scheduledEntry(state, now)?.playlistId ?? null) ? hold : null;
}

/** The cue that governs a screen that can reach the server, or null with nothing to play. */
export function cueAt(state, now) {
  const playable = (cue, reason) => (cue && hasWorks(state, cue) ? { ...cue, reason } : null);
  return (
    playable(liveHold(state, now), "hand") ??
    scheduledCue(state, now) ??
    playable(state.content, "lastSent")
  );
}

export function canResumeSchedule(state, now) {
  return cueAt(state, now)?.reason === "hand" && state.hold.over !== null;
}

function exhibitionStart(state, unreachableSince) {
  if (!state.admin?.offlineExhibition || unreachableSince === null) return null;
  const ready = hasWorks(state, { playlistId: state.admin.offlinePlaylistId });
  return ready ? unreachableSince + EXHIBITION_DELAY_MS : null;
}

function exhibitionCue({ admin }, usual) {
  const playlistId = admin.offlinePlaylistId;
  const anchor = usual?.playlistId === playlistId ? usual.anchor : 0;
  return { reason: "exhibition", playlistId, anchor };
}

/** Where a cue is on its timeline: `{ artworks, stays, index, positionMs, startedAt }`. */
export function placeOf(state, cue, now) {
  const timeline = timelineOf(state, cue);
  // A wall whose clock is a little behind a command must not show the end of the work before.
  const at = cue.pausedAt ?? Math.max(now, cue.since ?? 0);
  const { index, positionMs } = locate(timeline.stays, at - cue.anchor);
  return { ...timeline, index, positionMs, startedAt: at - positionMs };
}

function earliestAfter(now, instants) {
  const coming = instants.filter((instant) => instant !== null && instant > now);
  return coming.length > 0 ? Math.min(...coming) : null;
}

/**
 * Why what is on the wall, how far in it is, and when to ask again. `unreachableSince` is when
 * contact with the server was lost, or 0 if there has been none since the start.
 */
export function programmeAt(state, now, { unreachableSince = null } = {}) {
  const accessEnd = state.access ? offlineUntil(state.access) : 0;
  if (now >= accessEnd) return { ...HOLDING, changesAt: null };

  const exhibitionAt = exhibitionStart(state, unreachableSince);
  const changes = [accessEnd, exhibitionAt, nextBoundary(state.schedules, now)];
  const usual = cueAt(state, now);
  const cue = exhibitionAt !== null && now >= exhibitionAt ? exhibitionCue(state, usual) : usual;
  if (!cue) return { ...HOLDING, changesAt: earliestAfter(now, changes) };

  const { artworks, stays, index, positionMs, startedAt } = placeOf(state, cue, now);
  const artwork = artworks[index];
  const paused = Boolean(cue.pausedAt);
  return {
    reason: cue.reason,
    playlistId: cue.playlistId ?? null,
    scheduleId: cue.scheduleId ?? null,
    artwork,
    nextArtwork: artworks[(index + 1) % artworks.length],
    index,
    count: artworks.length,
    paused,
    startedAt,
    stayMs: stays[index],
    positionMs,
    mediaMs: artwork.type === "video" ? positionMs % artwork.durationMs : positionMs,
    changesAt: earliestAfter(now, [...changes, paused ? null : startedAt + stays[index]]),
  };
}
