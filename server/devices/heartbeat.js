import { SECOND } from "../../core/clock.js";
import { publish } from "../events/bus.js";
import { retireNodes, storeBeat } from "./queries.js";

export const BEAT_MS = 5 * SECOND;
export const NODE_SILENCE_MS = 20 * SECOND;

/** Shows that this process is alive, and takes the screens of those that are not offline. */
export async function beat({ db, clock, nodeId }, presence) {
  const now = clock.now();
  const wasGivenUp = await storeBeat(db, nodeId, now);
  if (wasGivenUp)
    for (const connection of presence.connections.values()) presence.changed(connection);

  const owners = await retireNodes(db, now - NODE_SILENCE_MS);
  if (owners.length === 0) return;
  await publish(
    db,
    owners.map((ownerId) => ({ type: "screensChanged", ownerId, playerIds: null })),
  );
}
