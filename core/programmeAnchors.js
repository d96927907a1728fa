// Anchors move for two reasons besides commands: to keep a group in step, and to keep a wall on
// its work while the playlist or the schedules change under it.
import { movesPlayback, stateAfter } from "./commands.js";
import { cueAt, liveHold, placeOf } from "./programme.js";
import { nextScheduleChange, scheduledCue, scheduledStart } from "./programmeSchedules.js";
import { hasWorks, isSameContent, offsetOf, timelineOf } from "./timeline.js";

const heldSince = (state) => state.hold?.since ?? 0;

/** Returns `state.scheduleAnchors` with the current run of `playlistId` set to `anchor`. */
function setScheduleAnchor(state, playlistId, anchor, now) {
  const start = scheduledStart(state, playlistId, now);
  const otherAnchors = state.scheduleAnchors.filter((item) => item.playlistId !== playlistId);
  return anchor === start ? otherAnchors : [...otherAnchors, { playlistId, start, anchor }];
}

function omitPlayerSchedules(state) {
  return { ...state, schedules: state.schedules.filter((entry) => entry.targetType === "group") };
}

function showingKey(state, now) {
  const cue = cueAt(state, now);
  return cue && `${cue.playlistId ?? cue.artworkId} ${cue.pausedAt ? "paused" : "playing"}`;
}

/**
 * Returns `leaderFor(state)`: of the members that show the same content, paused or not alike,
 * the one that was commanded last.
 */
export function leadersAmong(members, now) {
  const leaders = new Map();
  for (const member of members) {
    const key = showingKey(member, now);
    const leader = leaders.get(key);
    if (key && (!leader || heldSince(member) > heldSince(leader))) leaders.set(key, member);
  }
  return (state) => leaders.get(showingKey(state, now));
}

/** The state moved to the leader's place in the content that both show. */
export function inStepWith(state, leader, now) {
  if (!leader) return state;
  const cue = cueAt(state, now);
  const { anchor, pausedAt = null } = cueAt(leader, now);
  if (cue.scheduleId) {
    return { ...state, scheduleAnchors: setScheduleAnchor(state, cue.playlistId, anchor, now) };
  }
  return {
    ...state,
    content: isSameContent(state.content, cue) ? { ...state.content, anchor } : state.content,
    hold: cue.reason === "hand" ? { ...state.hold, anchor, pausedAt } : state.hold,
  };
}

/** Copies the group schedule's anchor from `members`, even if no screen shows that schedule now. */
export function copyGroupAnchor(state, members, now) {
  const getGroupCue = (screenState) => scheduledCue(omitPlayerSchedules(screenState), now);
  if (!getGroupCue(state)) return state;
  const scheduledMember = members.find(getGroupCue);
  if (!scheduledMember) return state;

  const groupCue = getGroupCue(scheduledMember);
  return {
    ...state,
    scheduleAnchors: setScheduleAnchor(state, groupCue.playlistId, groupCue.anchor, now),
  };
}

/** Whether a member that is given this command by itself joins the rest of its group. */
export const joinsGroup = ({ kind, payload }) =>
  kind === "play" || (kind === "setContent" && !payload.resumeSchedule);

/**
 * The state that a command leads a group's member to. Its `audience` is one `screen`, the whole
 * `group`, or a `retry` for those that missed it, who catch up with those that did not.
 */
export function stateAfterInGroup(state, command, leaderFor, now) {
  const after = stateAfter(state, command, now);
  if (!movesPlayback(command.kind) || command.payload?.resumeSchedule) return after;

  const ahead = leaderFor(after);
  if (ahead && joinsGroup(command)) return inStepWith(after, ahead, now);
  if (command.audience === "screen") return after;

  const aheadSince = ahead ? heldSince(ahead) : 0;
  const obeyedAlready =
    aheadSince > heldSince(state) && (command.audience === "retry" || aheadSince >= now);
  if (obeyedAlready) return inStepWith(after, ahead, now);
  return stateAfter(inStepWith(state, leaderFor(state), now), command, now);
}

function anchorKeepingPlace(before, after, cue, now) {
  if (!hasWorks(before, cue) || !hasWorks(after, cue)) return cue.anchor;

  const old = placeOf(before, cue, now);
  const { artworks, stays } = timelineOf(after, cue);
  const ids = artworks.map(({ id }) => id);
  const oldIds = old.artworks.map(({ id }) => id);
  if (String([ids, stays]) === String([oldIds, old.stays])) return cue.anchor;

  const remaining = new Set(ids);
  const upcoming = [...oldIds.slice(old.index), ...oldIds.slice(0, old.index)];
  const index = Math.max(0, ids.indexOf(upcoming.find((id) => remaining.has(id))));
  const positionMs = ids[index] === upcoming[0] ? Math.min(old.positionMs, stays[index]) : 0;
  return (cue.pausedAt ?? now) - offsetOf(stays, index) - positionMs;
}

/** The group's playlist keeps an anchor too while the screen's own schedule overrides it. */
function carryScheduleAnchors(before, after, now) {
  const cuePairs = [
    [scheduledCue(omitPlayerSchedules(before), now), scheduledCue(omitPlayerSchedules(after), now)],
    [scheduledCue(before, now), scheduledCue(after, now)],
  ];
  let scheduleAnchors = [];
  for (const [oldCue, newCue] of cuePairs) {
    if (!isSameContent(oldCue, newCue)) continue;
    const anchor = anchorKeepingPlace(before, after, oldCue, now);
    scheduleAnchors = setScheduleAnchor(
      { ...after, scheduleAnchors },
      oldCue.playlistId,
      anchor,
      now,
    );
  }
  return scheduleAnchors;
}

/**
 * The state after an edit to playlists, schedules or groups, anchored so that the work on the
 * wall plays on. What was held by hand ends if the edit changed the scheduled playlist.
 */
export function carriedOver(before, after, now) {
  const inPlace = (cue) => ({ ...cue, anchor: anchorKeepingPlace(before, after, cue, now) });
  const hold = liveHold(before, now) && liveHold(after, now);
  return {
    ...after,
    content: after.content && inPlace(after.content),
    hold: hold && { ...inPlace(hold), until: nextScheduleChange(after, now)?.at ?? null },
    scheduleAnchors: carryScheduleAnchors(before, after, now),
  };
}
