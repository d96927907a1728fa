import { hasDeviceAdmin } from "../../core/deviceAdmin.js";
import { announceChange } from "../changes.js";
import { ApiError, found } from "../errors/index.js";
import { requireAdminToken } from "./guard.js";
import { ensureSettings, findAdministered, lockSettings } from "./queries.js";

/** The caller's player that a route names, with its admin settings. */
export async function loadAdministered(db, { account, params }) {
  const player = found(await findAdministered(db, account.id, params.id));
  if (!hasDeviceAdmin(player)) throw new ApiError("capability_missing");
  if (player.pinSalt) return player;

  await ensureSettings(db, params.id);
  return found(await findAdministered(db, account.id, params.id));
}

/** Runs `change(tx, player)` behind the PIN. Changes take turns, so none slips past a new PIN. */
export async function changeBehindPin({ db, clock }, call, change) {
  const { playerId } = await loadAdministered(db, call);
  return db.transaction(async (tx) => {
    await lockSettings(tx, playerId);
    await requireAdminToken({ db: tx, clock }, playerId, call.request.get("X-Admin-Token"));
    const result = await change(tx, await loadAdministered(tx, call));
    await announceChange(tx, { playerId });
    return result;
  });
}
