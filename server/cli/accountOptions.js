import { ACCESS_FLAGS } from "../../core/access.js";
import { MAX_DISPLAY_NAME_LENGTH, displayName, emailAddress } from "../../core/accounts.js";
import { LANGUAGES, matchLanguage } from "../../core/languages.js";
import { findAccountByEmail } from "../accounts/queries.js";
import { tierName } from "../catalogue/tiers.js";
import { tidyName } from "../text.js";
import { parseDay } from "./parseDay.js";

const MAX_SCREEN_LIMIT = 100_000;

function refuse(message) {
  throw new Error(message);
}

export function readEmail(text) {
  const withoutName = /<(.*)>/.exec(text)?.[1] ?? text;
  const address = withoutName.replace(/^\s*mailto:|[,;.\s]+$/gi, "");
  return emailAddress.safeParse(address).data ?? refuse(`"${text}" is not an email address.`);
}

const readName = (text) =>
  displayName.safeParse(tidyName(text)).data ??
  refuse(`A name has 1 to ${MAX_DISPLAY_NAME_LENGTH} characters.`);

const readLocale = (text) =>
  matchLanguage(text) ?? refuse(`"${text}" is not one of ${LANGUAGES.join(", ")}.`);

function readList(text, earlier = []) {
  const words = text.toLowerCase().split(/[\s,;、，]+/);
  return [...new Set([...earlier, ...words.filter((word) => word !== "" && word !== "none")])];
}

function readAccess(text, earlier) {
  const flags = readList(text, earlier);
  const unknown = flags.find((flag) => !ACCESS_FLAGS.includes(flag));
  return unknown ? refuse(`"${unknown}" is not one of ${ACCESS_FLAGS.join(", ")}.`) : flags;
}

const readTiers = (text, earlier) => readList(text, earlier).map(tierName);

const readUntil = (text) => new Date(`${parseDay(text)}T23:59:59.999Z`);

function readScreenLimit(text) {
  const digits = text.trim().replace(/[,. ](?=\d{3}$)/, "");
  const isLimit = /^\d+$/.test(digits) && Number(digits) <= MAX_SCREEN_LIMIT;
  return isLimit ? Number(digits) : refuse(`A screen limit is 0 to ${MAX_SCREEN_LIMIT}.`);
}

/** The argument and options that `invite` and `access` share. */
export const defineTerms = (command) =>
  command
    .argument("<email>", "the account's address", readEmail)
    .option("--name <name>", "how the person is greeted", readName)
    .option("--access <flags>", `any of ${ACCESS_FLAGS.join(",")}, or none`, readAccess)
    .option("--tiers <tiers>", "whose works play in full, such as standard,premium", readTiers)
    .option("--until <YYYY-MM-DD>", "the last day of viewing access, in UTC", readUntil)
    .option("--artist <name or id>", "link the account to this artist, with artist access")
    .option("--locale <language>", LANGUAGES.join(", "), readLocale)
    .option("--screen-limit <number>", "how many screens it may pair", readScreenLimit);

export const requireAccount = async (db, email) =>
  (await findAccountByEmail(db, email)) ?? refuse(`No account has the address ${email}.`);

export const flagsOf = ({ access }) => ACCESS_FLAGS.filter((flag) => access[flag]).join() || "none";
export const tiersOf = ({ tiers }) => tiers.join() || "none";
export const lastDayOf = (account) => account.viewingAccessUntil?.toISOString().slice(0, 10) ?? "-";

export function describeTerms({ account, artist }) {
  const terms = `Access ${flagsOf(account)}, tiers ${tiersOf(account)}, until ${lastDayOf(account)}.`;
  if (!artist) return terms;
  const verb = artist.created ? "Created the new artist" : "Linked to the artist";
  return `${terms}\n${verb} ${artist.name} (${artist.id}).`;
}
