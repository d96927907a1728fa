import { SECOND } from "../../core/clock.js";
import { ApiError } from "../errors/index.js";

const describeLock = (lockedUntil, now) => ({
  lockedUntil: lockedUntil.toISOString(),
  retryAfter: Math.ceil((lockedUntil - now) / SECOND),
});

/** `tries` refusals within any `windowMs` lock a key for `lockMs`, for all processes together. */
export function createLockout({ db, clock }, options) {
  const { name, tries, windowMs, lockMs, code = "rate_limited", resetOnSuccess = false } = options;

  const clear = (key, tx = db) =>
    tx.run("DELETE FROM lockouts WHERE name = $1 AND key = $2", [name, key]);

  // The row's lock makes parallel tries on one key take turns.
  const takeTurn = (tx, key) =>
    tx.row(
      `INSERT INTO lockouts (name, key, expires_at) VALUES ($1, $2, $3)
       ON CONFLICT (name, key) DO UPDATE SET expires_at = $3
       RETURNING failures, locked_until`,
      [name, key, new Date(clock.now() + windowMs + lockMs)],
    );

  async function countFailure(tx, key, earlier, now) {
    const failures = [...earlier.filter((at) => now - at < windowMs), new Date(now)];
    const triesLeft = tries - failures.length;
    const lockedUntil = triesLeft > 0 ? null : new Date(now + lockMs);
    await tx.run(
      "UPDATE lockouts SET failures = $3, locked_until = $4 WHERE name = $1 AND key = $2",
      [name, key, lockedUntil ? [] : failures, lockedUntil],
    );
    return { triesLeft, ...(lockedUntil && describeLock(lockedUntil, now)) };
  }

  return {
    /**
     * Runs `attempt(tx)` unless the key is locked. An ApiError from it undoes its writes, counts
     * as a failure and gains `triesLeft`. The attempt must query through `tx` alone.
     */
    async guard(key, attempt) {
      const { result, refusal } = await db.transaction(async (tx) => {
        const { failures, lockedUntil } = await takeTurn(tx, key);
        const now = clock.now();
        if (lockedUntil > now) throw new ApiError(code, describeLock(lockedUntil, now));

        await tx.query("SAVEPOINT attempt");
        try {
          const value = await attempt(tx);
          if (resetOnSuccess) await clear(key, tx);
          return { result: value };
        } catch (error) {
          if (!(error instanceof ApiError)) throw error;
          await tx.query("ROLLBACK TO attempt");
          Object.assign(error.details, await countFailure(tx, key, failures, now));
          return { refusal: error };
        }
      });
      if (refusal) throw refusal;
      return result;
    },

    /** When the key's lock ends, or null if it is open. */
    async lockedUntil(key) {
      const lock = await db.row(
        "SELECT locked_until FROM lockouts WHERE name = $1 AND key = $2 AND locked_until > $3",
        [name, key, new Date(clock.now())],
      );
      return lock?.lockedUntil ?? null;
    },

    clear,
  };
}

export const pruneLockouts = (db, now) =>
  db.run("DELETE FROM lockouts WHERE expires_at <= $1", [new Date(now)]);
