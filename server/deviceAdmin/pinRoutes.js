import { z } from "zod";
import { passwordInput } from "../../core/accounts.js";
import { pinDigestSchema } from "../../core/pin.js";
import { confirmPassword } from "../accounts/credentials.js";
import { hashPassword, verifyPassword } from "../accounts/passwords.js";
import { announceChange } from "../changes.js";
import { ApiError } from "../errors/index.js";
import { changeBehindPin, loadAdministered } from "./administered.js";
import { issueAdminToken } from "./guard.js";
import { findPinHash, storePinHash } from "./queries.js";

const pass = z.object({ adminToken: z.string(), expiresAt: z.iso.datetime() });

export function addPinRoutes(server, pinLock) {
  const { db, clock, route } = server;

  route(
    {
      method: "POST",
      path: "/players/:id/admin/unlock",
      summary: "Trade the PIN for a five-minute X-Admin-Token",
      access: "screens",
      body: pinDigestSchema,
      response: pass,
      errors: ["capability_missing", "wrong_pin", "pin_locked", "pin_not_set"],
    },
    async (call) => {
      const player = await loadAdministered(db, call);
      const { playerId } = player;
      if (!player.pinHash) throw new ApiError("pin_not_set");
      return pinLock.guard(playerId, async (tx) => {
        const pinHash = await findPinHash(tx, playerId);
        if (!(await verifyPassword(pinHash, call.body.pinDigest))) throw new ApiError("wrong_pin");
        return issueAdminToken({ playerId, pinHash }, clock.now());
      });
    },
  );

  route(
    {
      method: "PUT",
      path: "/players/:id/admin/pin",
      summary: "Set or change the PIN",
      access: "screens",
      body: pinDigestSchema,
      response: pass,
      errors: ["capability_missing", "pin_required"],
    },
    (call) =>
      changeBehindPin(server, call, async (tx, { playerId }) => {
        const pinHash = await hashPassword(call.body.pinDigest);
        await replacePin(tx, playerId, pinHash);
        return issueAdminToken({ playerId, pinHash }, clock.now());
      }),
  );

  route(
    {
      method: "DELETE",
      path: "/players/:id/admin/pin",
      summary: "Remove the PIN",
      access: "screens",
      status: 204,
      errors: ["capability_missing", "pin_required"],
    },
    (call) => changeBehindPin(server, call, (tx, { playerId }) => replacePin(tx, playerId, null)),
  );

  route(
    {
      method: "POST",
      path: "/players/:id/admin/pin/reset",
      summary: "Remove a forgotten PIN with the account's password",
      access: "screens",
      body: passwordInput,
      status: 204,
      errors: ["capability_missing", "wrong_password", "rate_limited"],
    },
    async (call) => {
      const { playerId } = await loadAdministered(db, call);
      await confirmPassword(server, call.account, call.body.password);
      await db.transaction(async (tx) => {
        await replacePin(tx, playerId, null);
        await announceChange(tx, { playerId });
      });
    },
  );

  async function replacePin(tx, playerId, pinHash) {
    await storePinHash(tx, playerId, pinHash);
    await pinLock.clear(playerId, tx);
  }
}
