import { ApiError } from "../errors/index.js";
import { announceScreens } from "../events/bus.js";
import { translator } from "../i18n.js";
import { insertPlayer, listPlayerNames, lockOwner } from "../players/queries.js";
import { lockCode, markCodesUsed } from "./queries.js";

function suggestName(account, names) {
  const t = translator(account.locale);
  const taken = new Set(names);
  for (let number = names.length + 1; ; number += 1) {
    const name = t("pairing.screenName", { number });
    if (!taken.has(name)) return name;
  }
}

/** The id of the account's player for a code, or null if the account has no room for another. */
export async function pair(tx, account, { code, name }, now) {
  const ownerId = account.id;
  await lockOwner(tx, ownerId);
  const entered = await lockCode(tx, code);
  if (!entered) throw new ApiError("code_unknown");
  if (entered.ownerId === ownerId) return entered.playerId;
  if (entered.ownerId) throw new ApiError("code_taken");
  if (entered.used || entered.expiresAt <= now) throw new ApiError("code_expired");

  const names = await listPlayerNames(tx, ownerId);
  if (names.length >= account.screenLimit) return null;

  const { deviceId, tz } = entered;
  const player = { deviceId, ownerId, tz, name: name ?? suggestName(account, names) };
  const { id: playerId } = await insertPlayer(tx, player, now);
  await markCodesUsed(tx, { deviceId, playerId }, now);
  await announceScreens(tx, { ownerId, deviceIds: [deviceId] });
  return playerId;
}
