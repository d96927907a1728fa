import currencies from "currency-codes";

// Below this, a division by the minor unit is exact to the last printed digit.
export const MAX_AMOUNT_MINOR = 10 ** 14;

// ISO 4217 also lists metals, units of account and test codes, which have no minor unit.
const NOT_MONEY = /^X(AG|AU|B[A-D]|DR|PD|PT|SU|TS|UA|XX)$/;

// ISO decides the minor unit. Intl disagrees with it for IDR, HUF, COP and others.
const DIGITS = new Map(
  currencies.data.filter(({ code }) => !NOT_MONEY.test(code)).map((c) => [c.code, c.digits]),
);

export const CURRENCIES = [...DIGITS.keys()];

export const minorDigits = (currency) => DIGITS.get(currency);

/** The amount as a plain decimal, such as `5000.00`, for files that programs read. */
export function decimalAmount(amountMinor, currency) {
  const digits = minorDigits(currency);
  return (amountMinor / 10 ** digits).toFixed(digits);
}

export function formatMoney(amountMinor, currency, locale) {
  const digits = minorDigits(currency);
  return new Intl.NumberFormat(locale, {
    style: "currency",
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  }).format(amountMinor / 10 ** digits);
}
