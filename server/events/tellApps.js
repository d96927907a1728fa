import { batched } from "../devices/batched.js";
import { IDS_PER_MESSAGE, publish } from "./bus.js";

const REST_MS = 200;

/** One `{ ownerId, playerIds }` per owner of these screens. Null stands for too many to name. */
export function changesByOwner(screens) {
  const owners = new Map();
  for (const { ownerId, playerId } of screens) {
    if (!owners.has(ownerId)) owners.set(ownerId, new Set());
    owners.get(ownerId).add(playerId);
  }
  return [...owners].map(([ownerId, ids]) => ({
    type: "screensChanged",
    ownerId,
    playerIds: ids.size > IDS_PER_MESSAGE ? null : [...ids],
  }));
}

/** Returns `tellApps(screen)`, which reaches its owner's open apps on every process. */
export function createTellApps(server) {
  const tell = batched(server, (screens) => publish(server.db, changesByOwner(screens)), {
    restMs: REST_MS,
    size: Infinity,
  });
  return ({ ownerId, playerId }) => {
    // When the database comes back, every app is told to look again.
    if (playerId) tell({ ownerId, playerId }).catch(() => {});
  };
}
