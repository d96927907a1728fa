import { getCountrySpecifications, isSEPACountry, isValidBIC, isValidIBAN } from "ibantools";
import { z } from "zod";
import { CURRENCIES } from "../../core/money.js";
import { tidyName } from "../text.js";

export const COUNTRIES = Object.keys(getCountrySpecifications());

const LOOKS_LIKE_IBAN = /^[A-Z]{2}\d{2}/;
const LOCAL_NUMBER = /^(?=.*\d)[A-Z\d]{4,34}$/;

const text = z.string("required").max(140, "tooLong");
const compact = (typed) =>
  typed
    .normalize("NFKC")
    .toUpperCase()
    .replace(/^\s*IBAN:?|[\s.\p{Pd}\p{Cf}]/gu, "");

function accountProblem({ account, country, bank }) {
  if (account === "") return { path: ["account"], message: "required" };
  if (isSEPACountry(country) || LOOKS_LIKE_IBAN.test(account)) {
    return isValidIBAN(account) ? null : { path: ["account"], message: "iban" };
  }
  if (!LOCAL_NUMBER.test(account)) return { path: ["account"], message: "accountNumber" };
  return bank === "" ? { path: ["bank"], message: "required" } : null;
}

/** Each message is a key under `studio.invalid`. */
export const profileInput = z
  .object({
    payeeName: text.overwrite(tidyName).min(1, "required"),
    country: z.enum(COUNTRIES, "required"),
    currency: z.enum(CURRENCIES, "required"),
    account: text.overwrite(compact),
    bic: text
      .overwrite(compact)
      .refine((bic) => bic === "" || isValidBIC(bic), "bic")
      .default(""),
    bank: text.overwrite(tidyName).default(""),
  })
  .superRefine((profile, context) => {
    const problem = accountProblem(profile);
    if (problem) context.addIssue({ code: "custom", ...problem });
  });

/** The last four characters at most, and never more than a third of a short number. */
export const maskAccount = (account) =>
  `•••• ${account.slice(-Math.min(4, Math.floor(account.length / 3)))}`;
