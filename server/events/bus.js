// How server processes tell each other, and themselves, what happened: PostgreSQL's NOTIFY.
import { EventEmitter } from "node:events";
import pg from "pg";
import { SECOND } from "../../core/clock.js";
import { CHANGES_CHANNEL } from "../changes.js";

const SCREENS_CHANNEL = "oriel_screens";
const RELISTEN_MS = SECOND;
const PATIENCE_MS = 10 * SECOND;

/** A notification holds under 8,000 bytes. */
export const IDS_PER_MESSAGE = 100;

/** Sends `{ type, … }` messages to every process. In a transaction, they leave when it commits. */
export const publish = (db, messages) =>
  db.run("SELECT pg_notify($1, message) FROM unnest($2::text[]) AS message", [
    SCREENS_CHANNEL,
    messages.map((message) => JSON.stringify(message)),
  ]);

/** Has these devices sent their state again, and the owner's apps told. Null means any player. */
export function announceScreens(db, { ownerId, deviceIds, playerIds = null }) {
  const messages = [{ type: "screensChanged", ownerId, playerIds }];
  for (let from = 0; from < deviceIds.length; from += IDS_PER_MESSAGE) {
    messages.push({ type: "resend", deviceIds: deviceIds.slice(from, from + IDS_PER_MESSAGE) });
  }
  return publish(db, messages);
}

/**
 * Emits each published message under its type, and each `announceChange` as "change". After a
 * lost connection it emits "resumed", since whatever was said meanwhile is gone.
 */
export async function listenToBus({ db, clock, log, inBackground, onStop }) {
  const bus = new EventEmitter();
  let client = null;
  let cancelRetry = null;
  let stopped = false;

  function hear({ channel, payload }) {
    const message = JSON.parse(payload);
    bus.emit(channel === CHANGES_CHANNEL ? "change" : message.type, message);
  }

  async function listen() {
    const fresh = new pg.Client({
      connectionString: db.url,
      connectionTimeoutMillis: PATIENCE_MS,
      query_timeout: PATIENCE_MS,
    });
    fresh.on("error", () => replace(fresh));
    fresh.on("notification", (notification) => inBackground(() => hear(notification)));
    try {
      await fresh.connect();
      await fresh.query(`LISTEN ${CHANGES_CHANNEL}; LISTEN ${SCREENS_CHANNEL}`);
      if (!stopped) client = fresh;
    } finally {
      if (client !== fresh) fresh.end();
    }
  }

  async function resume() {
    try {
      await listen();
      if (!stopped) bus.emit("resumed");
    } catch (error) {
      log.warn(`Cannot listen to the database: ${error.message}`);
      if (!stopped) cancelRetry = clock.after(RELISTEN_MS, () => inBackground(resume));
    }
  }

  function replace(lost) {
    if (client !== lost) return;
    client = null;
    lost.end();
    inBackground(resume);
  }

  /** A connection that only listens would never notice that it was cut without a word. */
  bus.check = async () => {
    const checked = client;
    await checked?.query("SELECT").catch(() => replace(checked));
  };

  await listen();
  onStop(() => {
    const last = client;
    stopped = true;
    client = null;
    cancelRetry?.();
    return last?.end();
  });
  return bus;
}
