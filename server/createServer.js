import { once } from "node:events";
import { createServer as createHttpServer } from "node:http";
import { HOUR, SECOND } from "../core/clock.js";
import { AREAS } from "./areas/index.js";
import { createApp } from "./http/app.js";
import { answerErrors } from "./http/errors.js";
import { createRouter } from "./http/route.js";
import { routeUpgrades } from "./http/upgrades.js";
import { createLifecycle } from "./lifecycle.js";

const DRAIN_MS = 5 * SECOND;
const TIMEOUTS = {
  // Longer than a proxy keeps its idle connections, so that it never reuses one that is closing.
  keepAliveTimeout: 125 * SECOND,
  // Long enough for the studio's largest upload on a slow line.
  requestTimeout: 12 * HOUR,
};

/** Builds the server from the parts that it is handed. Closing it leaves them open. */
export async function createServer({ db, mailer, weather, media, clock, settings, log }) {
  const services = { db, mailer, weather, media, clock, settings, log };
  const app = createApp(services);
  const http = createHttpServer(TIMEOUTS, app);
  const { stop, ...lifecycle } = createLifecycle(services);

  const server = {
    ...services,
    ...lifecycle,
    ...createRouter(app, services),
    app,
    http,
    onUpgrade: routeUpgrades(http),

    async listen(port, host) {
      await once(http.listen({ port, host, backlog: 4096 }), "listening");
      lifecycle.inBackground(lifecycle.prune);
      return http.address();
    },

    /** Requests under way get `drainMs` to finish; then their connections are cut. */
    async close({ drainMs = DRAIN_MS } = {}) {
      const closed = new Promise((resolve) => http.close(resolve));
      await stop();
      const cut = setTimeout(() => http.closeAllConnections(), drainMs);
      await closed;
      clearTimeout(cut);
      await lifecycle.settled();
    },
  };

  for (const addArea of AREAS) await addArea(server);
  answerErrors(app, log);
  return server;
}
