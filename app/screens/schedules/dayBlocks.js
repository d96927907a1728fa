// A day is a number of days since 1970 on the clocks of the zone in view. A block is a stretch of
// that day, `from` one minute `to` another, in which an entry plays.
import { DAY, MINUTE } from "../../../core/clock.js";
import { MINUTES_PER_DAY, occurrences } from "../../../core/schedule.js";
import { offsetAt } from "../../../core/scheduleZones.js";

export const dateOfDay = (day) => new Date(day * DAY).toISOString().slice(0, 10);
export const dayOfDate = (date) => Date.parse(date) / DAY;
export const weekdayOfDay = (day) => new Date(day * DAY).getUTCDay();

export function weekAround(day, firstWeekday) {
  const first = day - ((weekdayOfDay(day) - firstWeekday + 7) % 7);
  return Array.from({ length: 7 }, (_, index) => first + index);
}

/** Where entries of any zone fall on one day in `tz`, earliest first. */
export function blocksOn(day, tz, entries) {
  const midnight = day * DAY;
  const minuteOf = (at, offset) => (at + offset - midnight) / MINUTE;

  return entries
    .flatMap((entry) =>
      occurrences(entry, midnight - DAY, midnight + 2 * DAY).map(({ start, end }) => ({
        key: `${entry.id}/${start}`,
        entry,
        from: Math.max(0, minuteOf(start, offsetAt(tz, start))),
        to: Math.min(MINUTES_PER_DAY, minuteOf(end, offsetAt(tz, end - 1))),
      })),
    )
    .filter(({ from, to }) => from < to)
    .sort((one, other) => one.from - other.from);
}

/** Up to an hour that starts within `hour` and meets none of `blocks`, or null if it is full. */
export function freeSlotIn(hour, blocks) {
  let from = hour * 60;
  for (const block of blocks) if (block.from <= from && from < block.to) from = block.to;
  if (from >= (hour + 1) * 60) return null;

  const taken = blocks.find((block) => block.from > from)?.from ?? MINUTES_PER_DAY;
  return { from, to: Math.min(from + 60, taken) };
}
