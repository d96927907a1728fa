import { SECOND } from "./clock.js";
import { cueAt, placeOf } from "./programme.js";
import { nextScheduleChange, scheduledCue, scheduledEntry } from "./programmeSchedules.js";
import { contentOf, isSameContent, offsetOf } from "./timeline.js";

export const FITS = ["contain", "cover", "fill"];
export const ROTATIONS = [0, 90, 180, 270];
export const COMMAND_TIMEOUT_MS = 15 * SECOND;

const CAPABILITY_BY_KIND = { setRotation: "rotation", applyUpdate: "admin" };

export const capabilityFor = (kind) => CAPABILITY_BY_KIND[kind] ?? null;

export const isPending = (command) => command.state === "queued" || command.state === "sent";

/** The state with a cue held above the schedules until their playlist changes. */
function withHold(state, cue, now) {
  const { anchor, pausedAt = null } = cue;
  return {
    ...state,
    content: isSameContent(state.content, cue) ? { ...state.content, anchor } : state.content,
    hold: {
      ...contentOf(cue),
      anchor,
      pausedAt,
      since: now,
      over: scheduledEntry(state, now)?.playlistId ?? null,
      until: nextScheduleChange(state, now)?.at ?? null,
    },
  };
}

function setContent(state, payload, now) {
  if (payload.resumeSchedule) return { ...state, hold: null };

  const scheduled = scheduledCue(state, now);
  const groupPlaysIt = scheduled?.reason === "groupSchedule" && isSameContent(scheduled, payload);
  const content = { ...contentOf(payload), anchor: groupPlaysIt ? scheduled.anchor : now };
  return withHold({ ...state, content }, content, now);
}

function skip(state, cue, steps, now) {
  const { stays, index } = placeOf(state, cue, now);
  const anchor = now - offsetOf(stays, (index + steps + stays.length) % stays.length);
  return { anchor, pausedAt: cue.pausedAt ? now : null };
}

const TRANSPORT = {
  play: (state, { anchor, pausedAt }, now) =>
    pausedAt ? { anchor: anchor + now - pausedAt, pausedAt: null } : null,
  pause: (state, { pausedAt }, now) => (pausedAt ? null : { pausedAt: now }),
  next: (state, cue, now) => skip(state, cue, 1, now),
  prev: (state, cue, now) => skip(state, cue, -1, now),
};

export const movesPlayback = (kind) => kind === "setContent" || kind in TRANSPORT;

/** The state that a command leads to. New content must be in its works or playlists already. */
export function stateAfter(state, { kind, payload }, now) {
  if (kind === "setFit") return { ...state, fit: payload.fit };
  if (kind === "setRotation") return { ...state, rotation: payload.rotation };
  if (kind === "setContent") return setContent(state, payload, now);

  const cue = cueAt(state, now);
  const move = cue && TRANSPORT[kind]?.(state, cue, now);
  return move ? withHold(state, { ...cue, ...move }, now) : state;
}
