// The rules of a schedule entry, for the app's editor and the server alike.
import { z } from "zod";
import { MINUTES_PER_DAY, minutesOf, timeOf } from "./schedule.js";
import { isTimeZone } from "./scheduleZones.js";

export const MAX_ENTRIES_PER_TARGET = 200;

const TYPED_TIME = /^(\D*)(\d{1,2})[:.,h時时点시]?(?:([0-5]\d)(?::00|[分분])?)?(\D*)$/;

// The words that the 12 hour clocks of Oriel's languages put before or after a time.
const MORNING = /^(am?|오전|午前|上午|凌晨|清晨|早上)$/;
const AFTERNOON = /^(pm?|오후|午後|下午|中午|晚上)$/;

/** A time as people type it ("9", "9.30", "0930", "21h30", "9:30 pm") as "HH:mm", or null. */
export function readTime(text) {
  const match = TYPED_TIME.exec(text.normalize("NFKC").replace(/\s/g, "").toLowerCase());
  if (!match) return null;

  const [, before, typedHour, typedMinute = "0", after] = match;
  const half = before + after.replace(/\./g, "");
  let hour = Number(typedHour);
  if (half) {
    if (hour > 12 || !(MORNING.test(half) || AFTERNOON.test(half))) return null;
    hour = (hour % 12) + (AFTERNOON.test(half) ? 12 : 0);
  }
  const minutes = hour * 60 + Number(typedMinute);
  return minutes <= MINUTES_PER_DAY ? timeOf(minutes) : null;
}

const time = (pattern, message) =>
  z
    .string()
    .max(16, { abort: true })
    .overwrite((text) => readTime(text) ?? text)
    .regex(pattern, { message, abort: true });

const editable = {
  playlistId: z.uuid(),
  weekdays: z
    .array(z.int().min(0).max(6))
    .min(1, "Choose at least one weekday, from 0 (Sunday) to 6")
    .max(14)
    .overwrite((weekdays) => [...new Set(weekdays)].sort()),
  start: time(/^([01]\d|2[0-3]):[0-5]\d$/, "Give a time from 00:00 to 23:59"),
  end: time(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, "Give a time from 00:01 to 24:00"),
  tz: z.string().trim().refine(isTimeZone, "Give an IANA time zone, such as Europe/London"),
};

/** An entry whose end may still be before its start, as the editor holds it. */
export const scheduleDraft = z.object({
  targetType: z.enum(["player", "group"]),
  targetId: z.uuid(),
  ...editable,
});

export const scheduleInput = scheduleDraft.refine(
  ({ start, end }) => minutesOf(end) > minutesOf(start),
  {
    path: ["end"],
    message: "The end must be later than the start; use two entries to cross midnight",
  },
);

/** A change to an entry. Check the changed entry as a whole with `scheduleInput`. */
export const scheduleChanges = z.object(editable).partial();

/** The entries that say the same as one whose end is on the next day. */
export function splitAtMidnight(entry) {
  const evening = { ...entry, end: "24:00" };
  if (entry.end === "00:00") return [evening];

  const { id, ...morning } = entry;
  const weekdays = entry.weekdays.map((weekday) => (weekday + 1) % 7).sort();
  return [evening, { ...morning, weekdays, start: "00:00" }];
}
