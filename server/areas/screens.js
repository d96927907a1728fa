import { randomUUID } from "node:crypto";
import { createDelivery } from "../commands/delivery.js";
import { createDispatch } from "../commands/dispatch.js";
import { endOverdue, pruneCommands } from "../commands/queries.js";
import { addCommandRoutes } from "../commands/routes.js";
import { backlog } from "../devices/batched.js";
import { beat, BEAT_MS } from "../devices/heartbeat.js";
import { createPresence } from "../devices/presence.js";
import { pruneDevices } from "../devices/queries.js";
import { addDeviceRoutes } from "../devices/routes.js";
import { addDeviceSocket } from "../devices/socket.js";
import { createStateSender } from "../devices/stateSender.js";
import { listenToBus } from "../events/bus.js";
import { followChanges } from "../events/followChanges.js";
import { addEventsSocket } from "../events/socket.js";
import { createTellApps } from "../events/tellApps.js";
import { addGroupRoutes } from "../groups/routes.js";
import { pruneCodes } from "../pairing/queries.js";
import { addPairingRoutes } from "../pairing/routes.js";
import { addPlayerRoutes } from "../players/routes.js";
import { addScheduleRoutes } from "../schedules/routes.js";

export async function addScreens(parts) {
  const server = { ...parts, nodeId: randomUUID() };
  const { db, clock } = server;

  const bus = await listenToBus(server);
  const apps = addEventsSocket(server);
  const tellApps = createTellApps(server);
  const presence = createPresence(server, { tellApps });
  const states = createStateSender(server, { presence });
  const changes = followChanges(server, { bus, presence, states, apps });
  const delivery = createDelivery(server, { presence, states, changes, tellApps });

  addDeviceSocket(server, { presence, states });
  addDeviceRoutes(server);
  addPairingRoutes(server);
  addPlayerRoutes(server);
  addCommandRoutes(server, createDispatch(server, { bus, delivery }));
  addGroupRoutes(server);
  addScheduleRoutes(server);

  // A backlog, so that beats never pile up behind a slow database.
  const upkeep = backlog(server, async () => {
    await beat(server, presence);
    presence.retry();
    changes.retry();
    states.renew();
    await endOverdue(db, clock.now());
    server.inBackground(bus.check);
  });
  await beat(server, presence);
  server.every(BEAT_MS, () => upkeep.add("beat"));

  for (const prune of [pruneCommands, pruneCodes, pruneDevices]) {
    server.onPrune((now) => prune(db, now));
  }
}
