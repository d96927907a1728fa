// An entry is { weekdays, start, end, tz }: Sunday is 0, the start is included and the end is not.
// Its times are wall-clock times, so minutes that daylight saving skips never play and minutes
// that it repeats play twice. Instants are milliseconds since the epoch.
import { DAY, MINUTE } from "./clock.js";
import { firstShift, offsetAt, wallClockAt } from "./scheduleZones.js";

export const MINUTES_PER_DAY = 24 * 60;

// Two whole days join into one occurrence when the clocks shift at midnight.
const LONGEST_OCCURRENCE = 3 * DAY;

/** "09:30" is 570. */
export function minutesOf(time) {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** 570 is "09:30". */
export function timeOf(minutes) {
  const twoDigits = (value) => String(value).padStart(2, "0");
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

function covers(entry, at) {
  const { weekday, minute } = wallClockAt(entry.tz, at);
  return (
    entry.weekdays.includes(weekday) &&
    minute >= minutesOf(entry.start) &&
    minute < minutesOf(entry.end)
  );
}

function nextEdgeWithoutShift(entry, at) {
  const today = wallClockAt(entry.tz, at);
  const midnight = today.day * DAY - offsetAt(entry.tz, at);

  for (let daysAhead = 0; daysAhead <= 7; daysAhead += 1) {
    if (!entry.weekdays.includes((today.weekday + daysAhead) % 7)) continue;
    for (const time of [entry.start, entry.end]) {
      const edge = midnight + daysAhead * DAY + minutesOf(time) * MINUTE;
      if (edge > at) return edge;
    }
  }
  return Infinity;
}

function nextEdge(entry, at) {
  const edge = nextEdgeWithoutShift(entry, at);
  const shift = edge === Infinity ? null : firstShift(entry.tz, at, edge);
  if (shift === null) return edge;
  return covers(entry, shift - 1) === covers(entry, shift) ? nextEdge(entry, shift) : shift;
}

/** The first entry that is on at this instant, or null. */
export function entryAt(entries, at) {
  return entries.find((entry) => covers(entry, at)) ?? null;
}

/** The first instant after `at` when an entry starts or ends, or null without entries. */
export function nextBoundary(entries, at) {
  const boundary = entries.reduce((first, entry) => Math.min(first, nextEdge(entry, at)), Infinity);
  return boundary === Infinity ? null : boundary;
}

/** The entry's whole occurrences, `{ start, end }`, that reach into [from, to), in order. */
export function occurrences(entry, from, to) {
  const found = [];
  let start = from - LONGEST_OCCURRENCE;
  while (start < to) {
    const end = nextEdge(entry, start);
    if (end > from && covers(entry, start)) found.push({ start, end });
    start = end;
  }
  return found;
}
