import { z } from "zod";
import { PAIRING_LOCK, parsePairingCode } from "../../core/pairingCode.js";
import { playerName } from "../../core/players.js";
import { ApiError } from "../errors/index.js";
import { createLockout } from "../limits/lockout.js";
import { describePlayer } from "../players/present.js";
import { playerDetailRecord } from "../players/records.js";
import { pair } from "./pair.js";

const pairingInput = z.object({
  code: z
    .string()
    .max(200)
    .transform(parsePairingCode)
    .pipe(z.string("A code is 8 letters and digits")),
  name: playerName.optional(),
});

export function addPairingRoutes(server) {
  const lockout = createLockout(server, {
    name: "pairing",
    code: "pairing_locked",
    tries: PAIRING_LOCK.tries,
    windowMs: PAIRING_LOCK.withinMs,
    lockMs: PAIRING_LOCK.lockMs,
  });

  server.route(
    {
      method: "POST",
      path: "/pairing",
      summary: "Pair the screen that shows a code",
      response: playerDetailRecord,
      access: "screens",
      body: pairingInput,
      errors: ["code_unknown", "code_expired", "code_taken", "pairing_locked", "screen_limit"],
    },
    async ({ account, body }) => {
      const playerId = await lockout.guard(account.id, (tx) =>
        pair(tx, account, body, server.clock.now()),
      );
      // Thrown outside the guard, since the code was right.
      if (!playerId) throw new ApiError("screen_limit", { limit: account.screenLimit });
      return describePlayer(server, account.id, playerId);
    },
  );
}
