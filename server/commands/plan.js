import { movesPlayback, stateAfter } from "../../core/commands.js";
import { joinsGroup, leadersAmong, stateAfterInGroup } from "../../core/programmeAnchors.js";
import { nextMoment } from "../devices/Connection.js";
import {
  distinctStates,
  loadScreens,
  perSetup,
  playbackJson,
  stateJson,
} from "../players/states.js";

function scopeOf(order) {
  if (order.audience !== "screen") return { groupId: order.groupId };
  return joinsGroup(order) ? { playerAndGroupOf: order.playerId } : { playerId: order.playerId };
}

function changesOf({ kind, payload }, state) {
  if (movesPlayback(kind)) return { playback: playbackJson(state) };
  return { fit: payload.fit, rotation: payload.rotation };
}

/**
 * Reads the screens that an order concerns. `stepFor(command)` then gives the message that
 * carries a screen's next state and the changes to store on its ack, or null if it has gone.
 */
export async function planOrder(server, order) {
  const { kind, payload } = order;
  const givenAt = order.createdAt.getTime();
  const readAt = nextMoment();
  const screens = await loadScreens(server, scopeOf(order), payload);
  const byPlayer = new Map(screens.map((screen) => [screen.playerId, screen]));
  const leaderFor = screens.length > 1 && leadersAmong(distinctStates(screens), givenAt);
  const shared = `"kind":"${kind}","payload":${JSON.stringify(payload)}`;

  const resultFor = perSetup(({ state, furnish }) => {
    const after = leaderFor
      ? stateAfterInGroup(state, order, leaderFor, givenAt)
      : stateAfter(state, order, givenAt);
    return {
      state: kind === "setContent" ? furnish(after) : after,
      changes: changesOf(order, after),
    };
  });

  function stepFor({ id, playerId }) {
    const screen = byPlayer.get(playerId);
    if (!screen) return null;
    const { state, changes } = resultFor(screen.setup);
    const message = `{"type":"command","id":"${id}",${shared},"state":${stateJson(screen, state)}}`;
    return { message, changes };
  }

  return { readAt, stepFor };
}
