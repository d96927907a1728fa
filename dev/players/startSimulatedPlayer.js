import { WebSocket } from "ws";
import { clockOf } from "../../core/clock.js";
import { openMemory } from "../../display/player/memory.js";
import { startPlayer } from "../../display/player/startPlayer.js";
import {
  createSimulatedFiles,
  createSimulatedStage,
  createSimulatedStore,
} from "./simulatedParts.js";

const SIMULATED_DEVICE = {
  model: "Simulated display",
  osType: "generic",
  osVersion: "1.0",
  capabilities: ["groups", "schedules", "offline", "rotation"],
  tz: "UTC",
};

/**
 * The display's own logic, in Node. `identity` makes it a device that the server already knows;
 * any part of the player (`clock`, `store`, `files`, `stage`, `host`) can be handed in.
 */
export async function startSimulatedPlayer({ device, identity, ...parts }) {
  const watchers = new Set();
  const description = { ...SIMULATED_DEVICE, ...device };
  const store = parts.store ?? createSimulatedStore();
  if (identity) await (await openMemory(store)).set("identity", identity);

  const player = await startPlayer({
    WebSocket,
    clock: clockOf(globalThis),
    files: description.capabilities.includes("offline") ? createSimulatedFiles() : null,
    stage: createSimulatedStage(),
    ...parts,
    store,
    device: description,
    onView(view) {
      player.view = view;
      watchers.forEach((watcher) => watcher());
    },
  });

  /** Resolves with the first `{ state, connected }` that passes the test. */
  player.until = (test) =>
    new Promise((resolve) => {
      function watcher() {
        if (!player.view || !test(player.view)) return;
        watchers.delete(watcher);
        resolve(player.view);
      }
      watchers.add(watcher);
      watcher();
    });

  player.code = async () => {
    const { state } = await player.until((view) => view.connected && view.state.pairing);
    return state.pairing.code;
  };

  return player;
}
