import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { DAY, MINUTE } from "../../core/clock.js";
import { dateLocaleFor } from "./dateLocales";

const A_SUNDAY = Date.UTC(2023, 0, 1);
const BYTE_UNITS = [
  ["gb", 1e9],
  ["mb", 1e6],
  ["kb", 1e3],
];
const built = new Map();

const twoDigits = (number) => String(number).padStart(2, "0");

function resolveLocale(language, region) {
  const requested = region ? `${language === "pt-BR" ? "pt" : language}-${region}` : language;
  // On Android, Hermes's default matcher maps a tag such as "ko-US" to the system's locale.
  return new Intl.DateTimeFormat(requested, { localeMatcher: "lookup" }).resolvedOptions().locale;
}

function build(language, { region, fahrenheit }, t) {
  const tag = resolveLocale(language, region);
  const dateLocale = dateLocaleFor(language, region);

  // Making an Intl formatter costs far more than using one.
  const formatters = new Map();
  function formatter(Format, options) {
    const key = Format.name + JSON.stringify(options);
    if (!formatters.has(key)) formatters.set(key, new Format(tag, options));
    return formatters.get(key);
  }
  const dated = (date, options) => formatter(Intl.DateTimeFormat, options).format(new Date(date));
  const number = (value, options) => formatter(Intl.NumberFormat, options).format(value);
  const rough = (value) => number(value, { maximumFractionDigits: value < 10 ? 1 : 0 });
  const time = (date, timeZone) => dated(date, { timeStyle: "short", timeZone });

  return {
    tag,
    number,
    time,
    dated,
    percent: (share, maximumFractionDigits = 0) =>
      number(share, { style: "percent", maximumFractionDigits }),
    date: (date, timeZone) =>
      dated(date, { day: "numeric", month: "long", year: "numeric", timeZone }),
    dayAndMonth: (date, month = "long") => dated(date, { day: "numeric", month }),
    /** 0 is Sunday. */
    weekday: (day, weekday = "short") => dated(A_SUNDAY + day * DAY, { weekday, timeZone: "UTC" }),
    weekdayOrder: [0, 1, 2, 3, 4, 5, 6].map((day) => (day + dateLocale.options.weekStartsOn) % 7),
    span: (from, to) => formatDistanceStrict(from, to, { locale: dateLocale }),
    ago(date, now) {
      if (now - new Date(date) < MINUTE) return t("common.justNow");
      return formatDistanceStrict(date, now, { addSuffix: true, locale: dateLocale });
    },
    /** A length such as 0:24 or 1:02:05. */
    duration(seconds) {
      const whole = Math.floor(seconds);
      const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
      return `${hours ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(whole % 60)}`;
    },
    bytes(bytes) {
      const [unit, size] = BYTE_UNITS.find(([, least]) => bytes >= least) ?? BYTE_UNITS.at(-1);
      return t(`common.size.${unit}`, { value: rough(bytes / size) });
    },
    temperature(tempC) {
      // Adding zero turns -0 into 0.
      return `${number(Math.round(fahrenheit ? tempC * 1.8 + 32 : tempC) + 0)}°${fahrenheit ? "F" : "C"}`;
    },
  };
}

export function formatsFor(language, locale, t) {
  const key = `${language}/${locale.region}/${locale.fahrenheit}`;
  if (!built.has(key)) built.set(key, build(language, locale, t));
  return built.get(key);
}
