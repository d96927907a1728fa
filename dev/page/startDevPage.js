import { once } from "node:events";
import { join } from "node:path";
import { Eta } from "eta";
import express from "express";
import { freePort } from "../run/network.js";
import { TEST_LOGINS, TEST_PASSWORD } from "../seed/logins.js";

const templates = new Eta({ views: import.meta.dirname });

/** Serves the workbench and returns its address. It shows the mail, so it stays on loopback. */
export async function startDevPage({ server, appUrl }, { onExit }) {
  const app = express();
  // Another site that points its own name at this computer gets nothing.
  app.use(({ hostname }, response, next) =>
    ["localhost", "127.0.0.1"].includes(hostname) ? next() : response.sendStatus(403),
  );

  app.get("/", (_request, response) => {
    response.send(
      templates.render("workbench", {
        appUrl,
        serverUrl: server.url,
        logins: server.seeded ? Object.values(TEST_LOGINS) : [],
        password: TEST_PASSWORD,
        hasBox: Boolean(server.box),
      }),
    );
  });
  app.get("/mail", (_request, response) => response.json(server.mailbox.messages));
  for (const fault of ["crash", "freeze"]) {
    app.post(`/box/${fault}`, async (_request, response) => {
      await server.box?.[fault]();
      response.sendStatus(204);
    });
  }
  app.use(express.static(join(import.meta.dirname, "public")));

  const port = await freePort(server.port + 1);
  const http = app.listen(port, "127.0.0.1");
  await once(http, "listening");
  onExit(() => http.close());
  return `http://localhost:${port}`;
}
