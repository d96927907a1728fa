// What a screen's own and its group's schedules, taken together, put on the wall.
import { DAY } from "./clock.js";
import { entryAt, occurrences } from "./schedule.js";
import { hasWorks } from "./timeline.js";

const WEEK = 7 * DAY;
// Daylight saving can skip a weekly entry once.
const LOOKAHEAD = 2 * WEEK + DAY;

const playableEntries = (state, targetType) =>
  state.schedules.filter((entry) => entry.targetType === targetType && hasWorks(state, entry));

/** The entry that is on: the screen's own before its group's, and none with nothing to play. */
export function scheduledEntry(state, now) {
  return (
    entryAt(playableEntries(state, "player"), now) ?? entryAt(playableEntries(state, "group"), now)
  );
}

// Entries that follow each other are one run, so that nothing restarts at midnight.
function runStart(entries, now) {
  let start = now + 1;
  for (let entry = entryAt(entries, now); entry; entry = entryAt(entries, start - 1)) {
    start = occurrences(entry, start - 1, start)[0].start;
    if (now - start > WEEK) return 0;
  }
  return start > now ? null : start;
}

/** When the schedules began their present run of a playlist. The group's run keeps all in step. */
export function scheduledStart(state, playlistId, now) {
  const startIn = (targetType) =>
    runStart(
      playableEntries(state, targetType).filter((entry) => entry.playlistId === playlistId),
      now,
    );
  return startIn("group") ?? startIn("player");
}

export function scheduledCue(state, now) {
  const entry = scheduledEntry(state, now);
  if (!entry) return null;

  const { playlistId } = entry;
  const start = scheduledStart(state, playlistId, now);
  const override = state.scheduleAnchors.find(
    (item) => item.playlistId === playlistId && item.start === start,
  );
  return {
    reason: entry.targetType === "group" ? "groupSchedule" : "schedule",
    scheduleId: entry.id,
    playlistId,
    anchor: override?.anchor ?? start,
  };
}

/** When the scheduled playlist next becomes another or none: `{ at, entry }`, or null if never. */
export function nextScheduleChange(state, now) {
  const playlistId = scheduledEntry(state, now)?.playlistId;
  const horizon = now + LOOKAHEAD;
  const layers = ["player", "group"].map((targetType) =>
    playableEntries(state, targetType)
      .flatMap((entry) => occurrences(entry, now, horizon).map((span) => ({ ...span, entry })))
      .sort((one, other) => other.start - one.start),
  );

  // Each layer has its earliest span last, and is used up as time moves on.
  function entryIn(spans, at) {
    while (spans.length > 0 && spans[spans.length - 1].end <= at) spans.pop();
    const span = spans[spans.length - 1];
    return span && span.start <= at ? span.entry : null;
  }

  const boundaries = layers.flat().flatMap(({ start, end }) => [start, end]);
  for (const at of boundaries.sort((one, other) => one - other)) {
    if (at <= now || at >= horizon) continue;
    const entry = entryIn(layers[0], at) ?? entryIn(layers[1], at);
    if (entry?.playlistId !== playlistId) return { at, entry };
  }
  return null;
}
