import { backlog } from "../devices/batched.js";
import { nextMoment } from "../devices/Connection.js";
import { findScreensIn } from "../players/stateQueries.js";
import { changesByOwner } from "./tellApps.js";

/** Passes what any process announces on to the displays and apps that this one holds. */
export function followChanges(server, { bus, presence, states, apps }) {
  const { connections } = presence;
  let contentChangedAt = 0;

  function resend(deviceIds) {
    for (const id of deviceIds) if (connections.has(id)) states.resend(connections.get(id));
  }

  const unfollowed = backlog(server, async (scopes) => {
    for (const scope of scopes) {
      const screens = await findScreensIn(server.db, scope);
      resend(screens.map((screen) => screen.deviceId));
      changesByOwner(screens).forEach(apps.tell);
    }
  });

  bus.on("resend", ({ deviceIds }) => resend(deviceIds));
  bus.on("screensChanged", apps.tell);

  bus.on("change", (subject) => {
    const { userId, playlistId, artworkId } = subject;
    unfollowed.add(subject);
    if (playlistId || artworkId) contentChangedAt = nextMoment();
    if (!userId) return;
    // A deleted account's screens can no longer be looked up.
    for (const connection of connections.values()) {
      if (connection.ownerId === userId) states.resend(connection);
    }
  });

  bus.on("resumed", () => {
    presence.retry();
    resend(connections.keys());
    apps.tellAll();
  });

  return {
    retry: unfollowed.retry,
    /** Content that a command is still carrying belongs to no screen yet, so no lookup finds it. */
    contentChangedAt: () => contentChangedAt,
  };
}
