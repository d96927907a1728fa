import { DAY } from "../../core/clock.js";
import { hashToken, randomToken } from "../tokens.js";
import { ACCOUNT_COLUMNS } from "./queries.js";

const SESSION_IDLE_MS = 180 * DAY;

export async function startSession(db, userId, now) {
  const token = randomToken();
  await db.run("INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)", [
    hashToken(token),
    userId,
    new Date(now + SESSION_IDLE_MS),
  ]);
  return token;
}

/** The account that holds this token, or null. Use keeps a session alive, at one write a day. */
export async function findSessionAccount(db, token, now) {
  const tokenHash = hashToken(token);
  const session = await db.row(
    `SELECT s.expires_at, ${ACCOUNT_COLUMNS} FROM sessions s JOIN users u ON u.id = s.user_id
     WHERE s.token_hash = $1`,
    [tokenHash],
  );
  if (!session || session.expiresAt <= now) return null;

  const { expiresAt, ...account } = session;
  if (expiresAt - now < SESSION_IDLE_MS - DAY) {
    await db.run("UPDATE sessions SET expires_at = $2 WHERE token_hash = $1", [
      tokenHash,
      new Date(now + SESSION_IDLE_MS),
    ]);
  }
  return account;
}

export const endSession = (db, token) =>
  db.run("DELETE FROM sessions WHERE token_hash = $1", [hashToken(token)]);

export const endAllSessions = (db, userId, { except = "" } = {}) =>
  db.run("DELETE FROM sessions WHERE user_id = $1 AND token_hash <> $2", [
    userId,
    hashToken(except),
  ]);

export const pruneSessions = (db, now) =>
  db.run("DELETE FROM sessions WHERE expires_at <= $1", [new Date(now)]);
