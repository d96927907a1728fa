import { randomUUID } from "node:crypto";
import { insertDevice } from "../../server/devices/queries.js";
import { insertPlayer } from "../../server/players/queries.js";

const TELEVISION = { model: "Sample", osType: "generic", osVersion: "1", capabilities: [] };

/** A screen that was paired at some earlier time, with the counter under which it reports. */
export async function addPastScreen(db, accountId, pairedAt) {
  const device = await insertDevice(db, { ...TELEVISION, token: randomUUID() }, pairedAt);
  const { id } = await insertPlayer(
    db,
    { deviceId: device.id, ownerId: accountId, name: "Sample" },
    pairedAt,
  );
  return { accountId, playerId: id, counterId: randomUUID() };
}

export const retireScreens = (db, screens) =>
  db.run(
    `WITH retired AS (DELETE FROM players WHERE id = ANY($1) RETURNING device_id)
     DELETE FROM devices USING retired WHERE id = device_id`,
    [screens.map((screen) => screen.playerId)],
  );
