import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { pino } from "pino";
import { buildDisplay } from "../../display/build.js";
import { inviteAccount } from "../../server/accounts/inviting.js";
import { findCredentials } from "../../server/accounts/queries.js";
import { createServer } from "../../server/createServer.js";
import { openServices } from "../../server/services.js";
import { readSettings } from "../../server/settings.js";
import { startDevPlayers } from "../players/startDevPlayers.js";
import { seedDatabase } from "../seed/seed.js";
import { startMailbox } from "../standIns/mailbox.js";
import { createWeatherStandIn } from "../standIns/weather.js";
import { prepareDatabase } from "./database.js";
import { freePort, lanAddress } from "./network.js";

const GUEST = "guest@oriel.test";

/** Returns the settings, and leaves them in a file with which the operator's commands can run. */
async function writeSettings({ database, port, mailbox }) {
  const environment = {
    DATABASE_URL: database.url,
    PUBLIC_URL: `http://localhost:${port}`,
    SIGNING_SECRET: "a-signing-secret-for-development-only",
    PAYOUT_KEY: "a-payout-key-for-development-use-only",
    MEDIA_DIR: process.env.MEDIA_DIR || join(database.dataDir, "media"),
    SMTP_URL: mailbox.url,
    MAIL_FROM: "Oriel <hello@oriel.test>",
  };
  const file = join(database.dataDir, "settings.env");
  const lines = Object.entries(environment).map(([name, value]) => `${name}='${value}'\n`);
  await writeFile(file, lines.join(""), { mode: 0o600 });
  return { file, settings: readSettings(environment) };
}

/** Keeps an invitation waiting in the mailbox until somebody accepts it. */
async function inviteGuest(services) {
  const accepted = (await findCredentials(services.db, GUEST))?.passwordHash;
  if (!accepted)
    await inviteAccount(services, GUEST, { name: "Guest", access: ["view", "screens"] });
}

/** The real server on real PostgreSQL, with a mailbox, made-up weather and simulated screens. */
export async function startDevServer({ lan, onExit }) {
  const host = lan ? lanAddress() : "localhost";
  const database = await prepareDatabase();
  const mailbox = await startMailbox();
  onExit(mailbox.close);

  const port = await freePort(Number(process.env.PORT || 3000));
  const url = `http://${host}:${port}`;
  const { file: settingsFile, settings } = await writeSettings({ database, port, mailbox });
  // Handed in past the settings' own rule, which allows plain HTTP on loopback alone.
  const reachable = { ...settings, publicUrl: url, studioUrl: `${url}/studio` };
  const real = await openServices(reachable, pino({ level: "warn" }));
  const services = { ...real, weather: createWeatherStandIn(real.clock) };
  onExit(services.db.close);

  await buildDisplay();
  const { dataDir } = database;
  const onStep = (step) => console.log(`Adding sample data: ${step}`);
  const seeded = await seedDatabase(services, { dataDir, onStep });

  const server = await createServer(services);
  onExit(() => server.close({ drainMs: 0 }));
  await server.listen(port, lan ? "0.0.0.0" : "127.0.0.1");

  const running = { url, host, port, mailbox, seeded, settingsFile };
  if (!seeded) return running;

  await inviteGuest(services);
  const serverUrl = `http://127.0.0.1:${port}`;
  const players = await startDevPlayers({ serverUrl, db: services.db, dataDir });
  onExit(players.stop);
  return { ...running, box: players.box };
}
