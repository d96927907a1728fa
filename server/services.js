import { mkdir } from "node:fs/promises";
import { clockOf } from "../core/clock.js";
import { connect } from "./db/connect.js";
import { migrate } from "./db/migrate.js";
import { createSmtpMailer } from "./mail/smtp.js";
import { createMediaStore } from "./media/store.js";
import { createWeatherSource } from "./weather/source.js";

/** Migrates the database and builds the real parts that the server and the commands are handed. */
export async function openServices(settings, log) {
  await migrate(settings.databaseUrl).catch((cause) => {
    const reason = cause.message || cause.code;
    throw new Error(`The database at DATABASE_URL cannot be used: ${reason}`, { cause });
  });
  await mkdir(settings.mediaDir, { recursive: true });
  return {
    settings,
    log,
    clock: clockOf(globalThis),
    db: connect(settings.databaseUrl, { log }),
    mailer: createSmtpMailer(settings),
    media: createMediaStore(settings),
    weather: settings.weatherUrl && createWeatherSource(settings),
  };
}
