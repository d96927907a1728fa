import { DEFAULT_LANGUAGE } from "../../core/languages.js";
import { announceChange } from "../changes.js";

const DEFAULT_SCREEN_LIMIT = 100;

/** Selects an account from `users u`, in the shape that core/access.js takes. */
export const ACCOUNT_COLUMNS = `
  u.id, u.email, u.display_name, u.locale,
  json_build_object('view', u.can_view, 'screens', u.can_screens, 'artist', u.can_artist) AS access,
  u.tiers, u.viewing_access_until, u.artist_id, u.screen_limit`;

export const findAccount = (db, id) =>
  db.row(`SELECT ${ACCOUNT_COLUMNS} FROM users u WHERE id = $1`, [id]);

export const findAccountByEmail = (db, email) =>
  db.row(`SELECT ${ACCOUNT_COLUMNS} FROM users u WHERE email = $1`, [email]);

export const findArtistAccounts = (db, artistId) =>
  db.rows(`SELECT ${ACCOUNT_COLUMNS} FROM users u WHERE artist_id = $1 AND can_artist`, [artistId]);

export const listAccounts = (db) =>
  db.rows(
    `SELECT ${ACCOUNT_COLUMNS}, r.name AS artist_name, u.password_hash IS NOT NULL AS accepted
     FROM users u LEFT JOIN artists r ON r.id = u.artist_id ORDER BY u.email`,
  );

export function insertAccount(db, account, now) {
  const { access, locale = DEFAULT_LANGUAGE, screenLimit = DEFAULT_SCREEN_LIMIT } = account;
  return db.row(
    `INSERT INTO users AS u (email, display_name, locale, can_view, can_screens, can_artist, tiers,
       held_tiers, viewing_access_until, artist_id, screen_limit, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $7, $8, $9, $10, $11)
     RETURNING ${ACCOUNT_COLUMNS}`,
    [
      account.email,
      account.displayName,
      locale,
      access.view,
      access.screens,
      access.artist,
      account.tiers,
      account.viewingAccessUntil,
      account.artistId,
      screenLimit,
      new Date(now),
    ],
  );
}

/** Changes the fields that are given, and lets the account's screens know. */
export function updateAccount(db, id, changes) {
  return db.transaction(async (tx) => {
    const account = await tx.row(
      `UPDATE users u SET
         display_name = coalesce($2, display_name),
         locale = coalesce($3, locale),
         can_view = coalesce($4, can_view),
         can_screens = coalesce($5, can_screens),
         can_artist = coalesce($6, can_artist),
         tiers = coalesce($7, tiers),
         held_tiers = ARRAY(SELECT DISTINCT unnest(held_tiers || $7::text[])),
         viewing_access_until = coalesce($8, viewing_access_until),
         artist_id = coalesce($9, artist_id),
         screen_limit = coalesce($10, screen_limit)
       WHERE id = $1 RETURNING ${ACCOUNT_COLUMNS}`,
      [
        id,
        changes.displayName,
        changes.locale,
        changes.access?.view,
        changes.access?.screens,
        changes.access?.artist,
        changes.tiers,
        changes.viewingAccessUntil,
        changes.artistId,
        changes.screenLimit,
      ],
    );
    await announceChange(tx, { userId: id });
    return account;
  });
}

/**
 * Lowers held_phones_until and held_walls_until to `maxUntil`, so that withdrawn access stops
 * earning plays. The remember_held_access trigger raises them again for access that remains.
 */
export const capHeldAccess = (db, id, maxUntil) =>
  db.run(
    `UPDATE users SET
       held_phones_until = CASE WHEN held_phones_until > $2 THEN $2 ELSE held_phones_until END,
       held_walls_until = CASE WHEN held_walls_until > $2 THEN $2 ELSE held_walls_until END
     WHERE id = $1`,
    [id, new Date(maxUntil)],
  );

export function deleteAccount(db, id) {
  return db.transaction(async (tx) => {
    await tx.run("DELETE FROM users WHERE id = $1", [id]);
    await announceChange(tx, { userId: id });
  });
}

export const findCredentials = (db, email) =>
  db.row("SELECT id, password_hash FROM users WHERE email = $1", [email]);

/** Whether this is still the account's password. If so, it stays so until the transaction ends. */
export async function holdPassword(tx, id, passwordHash) {
  const sql = "SELECT FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE";
  return (await tx.run(sql, [id, passwordHash])) === 1;
}

export const storePasswordHash = (db, id, passwordHash) =>
  db.run("UPDATE users SET password_hash = $2 WHERE id = $1", [id, passwordHash]);
