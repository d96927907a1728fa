import { formatMoney } from "./money.js";
import { monthStart } from "./months.js";

const formatters = new Map();

// Making an Intl formatter costs far more than using one.
function formatter(Format, locale, options) {
  const key = JSON.stringify([Format.name, locale, options]);
  if (!formatters.has(key)) formatters.set(key, new Format(locale, options));
  return formatters.get(key);
}

/** How results and statements are written, alike in the app, the studio and mail. */
export function resultFormats(locale, t) {
  const number = (value, options) => formatter(Intl.NumberFormat, locale, options).format(value);
  const money = (amountMinor, currency) => formatMoney(amountMinor, currency, locale);
  const plays = (count) => t("artist.plays", { count });
  const screens = (count) => t("artist.screens", { count });

  const month = (period, parts = { month: "long", year: "numeric" }) =>
    formatter(Intl.DateTimeFormat, locale, { ...parts, timeZone: "UTC" }).format(
      monthStart(period),
    );

  function timeOnView(seconds) {
    if (seconds > 0 && seconds < 60) return t("artist.seconds", { value: number(seconds) });
    const minutes = Math.round(seconds / 60);
    if (minutes > 0 && minutes < 60) return t("artist.minutes", { value: number(minutes) });
    const hours = seconds / 3600;
    const value = number(hours, { maximumFractionDigits: hours < 100 ? 1 : 0 });
    return t("artist.hours", { value });
  }

  // Statements give time to the second, so that their lines add up.
  const exactTime = (seconds) =>
    t("artist.exactTime", {
      hours: number(Math.floor(seconds / 3600)),
      minutes: number(Math.floor(seconds / 60) % 60),
      seconds: number(seconds % 60),
    });

  // A small share gets more decimals, so that it is not written as 0%.
  const percent = (share, decimals = 1) =>
    number(share, { style: "percent", maximumFractionDigits: share < 0.001 ? 5 : decimals });

  return {
    number,
    money,
    month,
    percent,
    timeOnView,
    exactTime,
    playsAndScreens: (result) => `${plays(result.plays)} · ${screens(result.screens)}`,
    playsAndTime: (result) => `${plays(result.plays)} · ${timeOnView(result.seconds)}`,
    spokenMonth: (result) =>
      t("artist.monthSpoken", {
        month: month(result.month),
        plays: plays(result.plays),
        screens: screens(result.screens),
        time: timeOnView(result.seconds),
      }),
    share: ({ seconds, totalSeconds }) =>
      t("artist.shareOfTime", {
        own: timeOnView(seconds),
        all: timeOnView(totalSeconds),
        percent: percent(seconds / totalSeconds),
      }),
    statementFacts: ({ poolMinor, currency, seconds, totalSeconds }) => [
      { label: t("artist.pool"), value: money(poolMinor, currency) },
      { label: t("artist.allTime"), value: exactTime(totalSeconds) },
      { label: t("artist.ownTime"), value: exactTime(seconds) },
      { label: t("artist.ownShare"), value: percent(seconds / totalSeconds, 2) },
    ],
  };
}
