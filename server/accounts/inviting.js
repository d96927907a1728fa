import { ACCESS_FLAGS, OFFLINE_GRACE_MS, hasViewingAccess } from "../../core/access.js";
import { findOrCreateArtist, isArtistId } from "../catalogue/artists.js";
import { DEFAULT_TIER } from "../catalogue/queries.js";
import { cancelPasswordLinks, mailPasswordLink } from "./passwordLinks.js";
import {
  capHeldAccess,
  findAccountByEmail,
  findCredentials,
  insertAccount,
  updateAccount,
} from "./queries.js";

const accessFrom = (flags) =>
  Object.fromEntries(ACCESS_FLAGS.map((flag) => [flag, flags.includes(flag)]));

function applyDefaultTerms(terms, now) {
  const defaultUntil = new Date(now);
  defaultUntil.setUTCFullYear(defaultUntil.getUTCFullYear() + 1);
  return { ...terms, access: terms.access ?? ["view"], until: terms.until ?? defaultUntil };
}

// No flags at insert: the held_*_until columns would record access that was never granted.
function buildAccountWithoutAccess(email, { tiers = [DEFAULT_TIER] }) {
  return {
    email,
    displayName: email.split("@")[0],
    access: accessFrom([]),
    tiers,
    viewingAccessUntil: null,
  };
}

/** An artist's account sees their money, so a name that merely matches must never link one. */
async function artistToLink(db, account, { artist: nameOrId, access, name }) {
  const needsOne = access?.includes("artist") && !account.artistId;
  if (nameOrId === undefined && !needsOne) return null;

  const artist = await findOrCreateArtist(db, nameOrId ?? name ?? account.displayName);
  if (artist.created || artist.id === account.artistId) return artist;
  if (nameOrId !== undefined && (isArtistId(nameOrId) || !artist.hasAccount)) return artist;
  const obstacle = artist.hasAccount ? "already has an account" : "exists already";
  throw new Error(
    `The artist ${artist.name} ${obstacle}. To link them, give --artist ${artist.id}`,
  );
}

/** Applies what the operator named: `{ name, access, tiers, until, artist, locale, screenLimit }`. */
export function changeAccess(db, current, terms, now) {
  return db.transaction(async (tx) => {
    const artist = await artistToLink(tx, current, terms);
    const access = terms.access ? accessFrom(terms.access) : current.access;
    const account = await updateAccount(tx, current.id, {
      displayName: terms.name,
      locale: terms.locale,
      access: { ...access, artist: access.artist || artist !== null },
      tiers: terms.tiers,
      viewingAccessUntil: terms.until,
      artistId: artist?.id,
      screenLimit: terms.screenLimit,
    });
    await capHeldAccess(tx, account.id, now + OFFLINE_GRACE_MS);
    return { account, artist };
  });
}

/** Makes the account, or renews its unused invitation. If the mail fails, nothing is kept. */
export function inviteAccount(services, email, terms) {
  return services.db.transaction(async (tx) => {
    if ((await findCredentials(tx, email))?.passwordHash) {
      throw new Error(`${email} already has an account. Change it with the access command.`);
    }
    const now = services.clock.now();
    const invited =
      (await findAccountByEmail(tx, email)) ??
      (await insertAccount(tx, buildAccountWithoutAccess(email, terms), now));
    // A new or revoked account gets the defaults. A renewed invitation keeps its current terms.
    const effectiveTerms = hasViewingAccess(invited, now) ? terms : applyDefaultTerms(terms, now);
    const { account, artist } = await changeAccess(tx, invited, effectiveTerms, now);

    await cancelPasswordLinks(tx, account.id);
    const mailing = mailPasswordLink({ ...services, db: tx }, account, "invite");
    const { expiresAt } = await mailing.catch((cause) => {
      throw new Error(`Nobody was invited, since the mail failed: ${cause.message}`, { cause });
    });
    return { account, artist, expiresAt };
  });
}

/** Leaves an account that can browse and preview, and keeps its playlists and screens for later. */
export function revokeAccess(db, account, now) {
  return db.transaction(async (tx) => {
    await cancelPasswordLinks(tx, account.id);
    const until = new Date(Math.min(now, account.viewingAccessUntil ?? now));
    return changeAccess(tx, account, { access: [], until }, now);
  });
}
