import { formatMoney } from "./money.js";
import { formatMonth } from "./months.js";

/** How results and statements are written, alike in the app, the studio and mail. */
export function resultFormats(locale, t) {
  const number = (value, options) => new Intl.NumberFormat(locale, options).format(value);

  function timeOnView(seconds) {
    if (seconds > 0 && seconds < 60) return t("artist.seconds", { value: number(seconds) });
    const minutes = Math.round(seconds / 60);
    if (minutes > 0 && minutes < 60) return t("artist.minutes", { value: number(minutes) });
    const hours = seconds / 3600;
    const value = number(hours, { maximumFractionDigits: hours < 100 ? 1 : 0 });
    return t("artist.hours", { value });
  }

  // A share that earned something is never written as 0%.
  const percent = (share, maximumFractionDigits = 1) =>
    number(share, {
      style: "percent",
      ...(share < 0.001 ? { maximumSignificantDigits: 1 } : { maximumFractionDigits }),
    });

  const money = (amountMinor, currency) => formatMoney(amountMinor, currency, locale);

  return {
    number,
    percent,
    timeOnView,
    month: (month, parts) => formatMonth(month, locale, parts),
    money,
    statementFacts: ({ poolMinor, currency, seconds, totalSeconds }) => [
      { label: t("artist.pool"), value: money(poolMinor, currency) },
      { label: t("artist.allTime"), value: timeOnView(totalSeconds) },
      { label: t("artist.ownTime"), value: timeOnView(seconds) },
      { label: t("artist.ownShare"), value: percent(seconds / totalSeconds, 3) },
    ],
    share: ({ seconds, totalSeconds }) =>
      t("artist.shareOfTime", {
        own: timeOnView(seconds),
        all: timeOnView(totalSeconds),
        percent: percent(seconds / totalSeconds),
      }),
  };
}
