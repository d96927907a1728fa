import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pino } from "pino";
import { runCommand } from "../../server/cli/program.js";
import { createServer } from "../../server/createServer.js";
import { connect } from "../../server/db/connect.js";
import { createMediaStore } from "../../server/media/store.js";
import { readSettings } from "../../server/settings.js";
import { createTestClock } from "../clock.js";
import { createClient } from "./client.js";
import { createTestDatabase } from "./database.js";
import { reservePort, testEnvironment } from "./environment.js";
import { createFactories } from "./factories.js";

export { outcome } from "./client.js";

/**
 * The real server on a database and media folder of its own, with a clock that stands still and
 * a mailer that keeps what it is given. `beside: other` shares another test server's database,
 * media and clock, as a second process would.
 */
export async function startTestServer(options = {}) {
  const { beside, env, weather = null, poolSize = 5, log = pino({ level: "error" }) } = options;
  const clock = options.clock ?? beside?.clock ?? createTestClock();
  const database = beside?.database ?? (await createTestDatabase());
  const mediaDir = beside?.media.dir ?? (await mkdtemp(join(tmpdir(), "oriel-media-")));
  const { port, release } = await reservePort(options.port);

  const environment = { ...testEnvironment({ databaseUrl: database.url, mediaDir, port }), ...env };
  const settings = readSettings(environment);
  const db = connect(database.url, { log, poolSize });
  const mailbox = [];
  const mailer = options.mailer ?? { send: async (message) => void mailbox.push(message) };
  const services = { db, mailer, weather, clock, settings, log, media: createMediaStore(settings) };
  const url = `http://127.0.0.1:${port}`;

  const harness = {
    ...services,
    services,
    environment,
    database,
    url,
    port,
    mailbox,
    /** What `createServer` returned, or null while stopped. */
    server: null,
    api: createClient(url),
    as: (token) => createClient(url, token),
    make: createFactories(services),
    /** Runs an operator's command in this process: `{ json, text }`, or a rejection. */
    admin: (...argv) => runCommand(argv, () => services),

    async start() {
      harness.server = await createServer(services);
      await release();
      await harness.server.listen(port, "127.0.0.1");
      await harness.server.settled();
    },
    async stop() {
      await harness.server?.close({ drainMs: 0 });
      harness.server = null;
    },
    async restart() {
      await harness.stop();
      await harness.start();
    },
    async close() {
      await harness.stop();
      await db.close();
      if (beside) return;
      await Promise.all([database.drop(), rm(mediaDir, { recursive: true, force: true })]);
    },
  };

  await harness.start().catch(async (error) => {
    await harness.close();
    throw error;
  });
  return harness;
}
