import { ACCESS_FLAGS } from "../../core/access.js";
import { findOrCreateArtist, isArtistId } from "../catalogue/artists.js";
import { DEFAULT_TIER } from "../catalogue/queries.js";
import { cancelPasswordLinks, mailPasswordLink } from "./passwordLinks.js";
import { findAccountByEmail, findCredentials, insertAccount, updateAccount } from "./queries.js";

const accessFrom = (flags) =>
  Object.fromEntries(ACCESS_FLAGS.map((flag) => [flag, flags.includes(flag)]));

function newAccount(email, { tiers = [DEFAULT_TIER] }, now) {
  const viewingAccessUntil = new Date(now);
  viewingAccessUntil.setUTCFullYear(viewingAccessUntil.getUTCFullYear() + 1);
  return {
    email,
    displayName: email.split("@")[0],
    access: accessFrom(["view"]),
    tiers,
    viewingAccessUntil,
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
export function changeAccess(db, current, terms) {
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
      (await insertAccount(tx, newAccount(email, terms, now), now));
    const { account, artist } = await changeAccess(tx, invited, terms);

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
    return changeAccess(tx, account, { access: [], until });
  });
}
