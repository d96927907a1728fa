import { SECOND } from "../../core/clock.js";
import { ApiError } from "../errors/index.js";

/** At most `max` uses per key and window, counted in PostgreSQL for all processes together. */
export function createRateLimit({ db, clock }, { name, max, windowMs }) {
  return {
    /** Counts one use, or refuses with 429. */
    async take(key) {
      const now = clock.now();
      const { used, expiresAt } = await db.row(
        `INSERT INTO rate_limits AS r (name, key, used, expires_at) VALUES ($1, $2, 1, $4)
         ON CONFLICT (name, key) DO UPDATE SET
           used = CASE WHEN r.expires_at > $3 THEN least(r.used, $5) + 1 ELSE 1 END,
           expires_at = CASE WHEN r.expires_at > $3 THEN r.expires_at ELSE $4 END
         RETURNING used, expires_at`,
        [name, key, new Date(now), new Date(now + windowMs), max],
      );
      if (used > max) {
        throw new ApiError("rate_limited", { retryAfter: Math.ceil((expiresAt - now) / SECOND) });
      }
    },

    /** Returns a use that turned out to be honest. */
    async giveBack(key) {
      await db.run(
        "UPDATE rate_limits SET used = used - 1 WHERE name = $1 AND key = $2 AND used > 0",
        [name, key],
      );
    },

    async clear(key) {
      await db.run("DELETE FROM rate_limits WHERE name = $1 AND key = $2", [name, key]);
    },
  };
}

export const pruneRateLimits = (db, now) =>
  db.run("DELETE FROM rate_limits WHERE expires_at <= $1", [new Date(now)]);
