import { DAY, MINUTE } from "./clock.js";

const WEEK = 7 * DAY;

// Older TV browsers know these zones only by their previous names, which every engine accepts.
const ZONE_ALIASES = new Map([
  ["europe/kyiv", "Europe/Kiev"],
  ["america/nuuk", "America/Godthab"],
]);

const zones = new Map();

function zoneNamed(tz) {
  const key = tz.toLowerCase();
  if (!zones.has(key)) {
    const formatter = new Intl.DateTimeFormat("en-US", {
      timeZone: ZONE_ALIASES.get(key) ?? tz,
      hour12: false,
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
    });
    zones.set(key, { formatter, weeks: new Map() });
  }
  return zones.get(key);
}

function measureOffset(formatter, wholeMinute) {
  const [month, day, year, hour, minute] = formatter.format(wholeMinute).match(/\d+/g).map(Number);
  // Some engines call the first hour of the day 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute) - wholeMinute;
}

function measureWeek(formatter, start) {
  let low = start;
  let high = start + WEEK;
  const before = measureOffset(formatter, low);
  const after = measureOffset(formatter, high);
  if (before === after) return { before, after, shiftAt: Infinity };

  while (high - low > MINUTE) {
    const middle = low + Math.floor((high - low) / MINUTE / 2) * MINUTE;
    if (measureOffset(formatter, middle) === before) low = middle;
    else high = middle;
  }
  return { before, after, shiftAt: high };
}

// Intl is slow and a zone's clocks shift at most once a week, so each week is measured once.
function weekOf(tz, index) {
  const { formatter, weeks } = zoneNamed(tz);
  if (!weeks.has(index)) weeks.set(index, measureWeek(formatter, index * WEEK));
  return weeks.get(index);
}

/** How far the zone's clocks are ahead of UTC at an instant, in milliseconds. */
export function offsetAt(tz, at) {
  const week = weekOf(tz, Math.floor(at / WEEK));
  return at < week.shiftAt ? week.before : week.after;
}

/** The first instant after `from`, up to and including `to`, when the zone's clocks shift. */
export function firstShift(tz, from, to) {
  for (let index = Math.floor(from / WEEK); index * WEEK < to; index += 1) {
    const { shiftAt } = weekOf(tz, index);
    if (shiftAt > from && shiftAt <= to) return shiftAt;
  }
  return null;
}

/** What a clock on the wall shows: the day since 1970, its weekday (Sunday is 0) and the minute. */
export function wallClockAt(tz, at) {
  const wall = at + offsetAt(tz, at);
  const day = Math.floor(wall / DAY);
  return {
    day,
    weekday: (((day + 4) % 7) + 7) % 7,
    minute: Math.floor((wall - day * DAY) / MINUTE),
  };
}

/** Whether this is an IANA zone. Bare offsets are not: only some engines take them. */
export function isTimeZone(tz) {
  if (typeof tz !== "string" || !/^[a-z][\w+/-]{0,63}$/i.test(tz)) return false;
  try {
    zoneNamed(tz);
    return true;
  } catch {
    return false;
  }
}
