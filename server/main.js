import { pino } from "pino";
import { createServer } from "./createServer.js";
import { openServices } from "./services.js";
import { readSettings } from "./settings.js";

try {
  const settings = readSettings(process.env);
  const services = await openServices(settings, pino());
  const server = await createServer(services);
  const { port } = await server.listen(settings.port, settings.host);
  services.log.info(`Oriel is listening on ${settings.host}:${port} as ${settings.publicUrl}`);

  let stopping;
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => {
      stopping ??= server.close().then(services.db.close);
    });
  }
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
