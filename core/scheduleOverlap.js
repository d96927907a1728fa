import { DAY } from "./clock.js";
import { minutesOf, occurrences } from "./schedule.js";

const YEAR = 366 * DAY;

function shareWallClockTime(one, other) {
  return (
    minutesOf(one.start) < minutesOf(other.end) &&
    minutesOf(other.start) < minutesOf(one.end) &&
    one.weekdays.some((weekday) => other.weekdays.includes(weekday))
  );
}

function shareAnInstant(ones, others, from) {
  let i = 0;
  let j = 0;
  while (i < ones.length && j < others.length) {
    const start = Math.max(ones[i].start, others[j].start, from);
    if (start < Math.min(ones[i].end, others[j].end)) return true;
    if (ones[i].end < others[j].end) i += 1;
    else j += 1;
  }
  return false;
}

/**
 * The first of the target's other entries that overlaps this one, or null. Entries in different
 * zones are compared as real instants over the coming year. An entry never overlaps its own id.
 */
export function findOverlap(entry, others, now) {
  let comingYear = null;

  function overlaps(other) {
    if (entry.id && other.id === entry.id) return false;
    if (other.tz === entry.tz) return shareWallClockTime(entry, other);
    comingYear = comingYear ?? occurrences(entry, now, now + YEAR);
    return shareAnInstant(comingYear, occurrences(other, now, now + YEAR), now);
  }

  return others.find(overlaps) ?? null;
}
