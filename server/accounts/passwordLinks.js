import { DAY, HOUR } from "../../core/clock.js";
import { announceChange } from "../changes.js";
import { ApiError } from "../errors/index.js";
import { translator } from "../i18n.js";
import { sendMail } from "../mail/sendMail.js";
import { hashToken, randomToken } from "../tokens.js";
import { hashPassword } from "./passwords.js";
import { ACCOUNT_COLUMNS, storePasswordHash } from "./queries.js";
import { endAllSessions } from "./sessions.js";

const LINK_LIFE_MS = { invite: 7 * DAY, reset: HOUR };

/** Mails a single-use link that sets the account's password. `purpose` is invite or reset. */
export async function mailPasswordLink({ db, mailer, clock, settings }, account, purpose) {
  const token = randomToken();
  const expiresAt = new Date(clock.now() + LINK_LIFE_MS[purpose]);
  await db.run("INSERT INTO password_links (token_hash, user_id, expires_at) VALUES ($1, $2, $3)", [
    hashToken(token),
    account.id,
    expiresAt,
  ]);

  const t = translator(account.locale);
  await sendMail(mailer, {
    to: account.email,
    locale: account.locale,
    subject: t(`mail.subject.${purpose}`),
    paragraphs: [t("mail.greeting", { name: account.displayName }), t(`mail.body.${purpose}`)],
    action: { label: t("mail.choosePassword"), url: `${settings.publicUrl}/invite?token=${token}` },
    footnote: t(`mail.footnote.${purpose}`),
  });
  return { expiresAt };
}

/** The account of a link that still works, with the link's `purpose`, or null. */
export const findPasswordLink = (db, token, now) =>
  db.row(
    `SELECT ${ACCOUNT_COLUMNS},
       CASE WHEN u.password_hash IS NULL THEN 'invite' ELSE 'reset' END AS purpose
     FROM password_links l JOIN users u ON u.id = l.user_id
     WHERE l.token_hash = $1 AND l.expires_at > $2`,
    [hashToken(token), new Date(now)],
  );

export const cancelPasswordLinks = (db, userId) =>
  db.run("DELETE FROM password_links WHERE user_id = $1", [userId]);

/** Stores a new password hash, and shuts out whoever came in by the old one or holds a link. */
export async function replacePassword(tx, userId, passwordHash, { keepSession } = {}) {
  await storePasswordHash(tx, userId, passwordHash);
  await cancelPasswordLinks(tx, userId);
  await endAllSessions(tx, userId, { except: keepSession });
  await announceChange(tx, { userId });
}

/** Sets the password and returns the account. Of two requests with one link, one is refused. */
export async function redeemPasswordLink(db, { token, password }, now) {
  const account = await findPasswordLink(db, token, now);
  if (!account) throw new ApiError("invite_expired");
  const passwordHash = await hashPassword(password);

  await db.transaction(async (tx) => {
    await tx.run("SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE", [account.id]);
    if (!(await findPasswordLink(tx, token, now))) throw new ApiError("invite_expired");
    await replacePassword(tx, account.id, passwordHash);
  });
  return account;
}

export const prunePasswordLinks = (db, now) =>
  db.run("DELETE FROM password_links WHERE expires_at <= $1", [new Date(now)]);
