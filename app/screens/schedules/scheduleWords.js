import { HOUR, MINUTE } from "../../../core/clock.js";
import { entryAt, minutesOf } from "../../../core/schedule.js";
import { wallClockAt } from "../../../core/scheduleZones.js";
import { dotted } from "../screens/playerStatus";

// Browsers still report these zones by names that their cities have given up.
const RENAMED = { Calcutta: "Kolkata", Kiev: "Kyiv", Saigon: "Ho Chi Minh", Rangoon: "Yangon" };

export const phoneZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** "America/New_York" is "New York". */
export function zoneCity(tz) {
  const city = tz.split("/").pop().replace(/_/g, " ");
  return RENAMED[city] ?? city;
}

function runsOf(weekdays, order) {
  const runs = [];
  order.forEach((day, index) => {
    if (!weekdays.includes(day)) return;
    if (weekdays.includes(order[index - 1])) runs[runs.length - 1].push(day);
    else runs.push([day]);
  });
  return runs;
}

/** Schedules as the language writes them: its order of weekdays and its 12 or 24 hour clock. */
export function scheduleWords(t, format) {
  const has24Hours = format.time(13 * HOUR, "UTC").includes("13");

  function time(hhmm) {
    const written = format.time(minutesOf(hhmm) * MINUTE, "UTC");
    return hhmm === "24:00" && has24Hours ? written.replace(/\d+/, "24") : written;
  }

  function days(weekdays) {
    if (weekdays.length === 7) return t("schedules.presets.everyDay");
    return runsOf(weekdays, format.weekdayOrder)
      .map((run) => run.map((day) => format.weekday(day)))
      .flatMap((names) => (names.length > 2 ? `${names[0]}–${names[names.length - 1]}` : names))
      .join(t("common.listSeparator"));
  }

  const hours = ({ start, end }) => `${time(start)}–${time(end)}`;

  // Hermes has no localized zone cities, so the common ones are translated and the rest stay English.
  function formatZone(tz) {
    const englishName = zoneCity(tz);
    if (englishName === "UTC") return englishName;
    const city = t(`schedules.cities.${englishName.replaceAll(" ", "")}`, englishName);
    return t("schedules.zoneTime", { city });
  }

  return {
    time,
    days,
    hours,
    zone: formatZone,
    /** The label of an hour on a grid. */
    hour: (hour) =>
      has24Hours
        ? String(hour).padStart(2, "0")
        : format.dated(hour * HOUR, { hour: "numeric", timeZone: "UTC" }),
    /** "Mon–Fri · 08:00–12:00", with the entry's zone unless it is `usualZone`. */
    when: (entry, usualZone) =>
      dotted(days(entry.weekdays), hours(entry), entry.tz !== usualZone && formatZone(entry.tz)),
    /** An instant on the clocks of `tz`, with its weekday unless it is today. */
    moment(at, tz, now) {
      if (wallClockAt(tz, at).day === wallClockAt(tz, now).day) return format.time(at, tz);
      const hour = has24Hours ? "2-digit" : "numeric";
      return format.dated(at, { weekday: "short", hour, minute: "2-digit", timeZone: tz });
    },
    onNow(entries, now) {
      const entry = entryAt(entries, now);
      return entry && t("schedules.until", { playlist: entry.playlistName, time: time(entry.end) });
    },
  };
}
