import { CLOSE, SILENCE_MS } from "../../core/protocol.js";
import { backlog } from "./batched.js";
import { storePresence, storeStorage } from "./queries.js";

const REST_MS = 20;
const SHORTEST_WATCH_MS = 100;

/**
 * The sockets that this process holds, by device, and their image in the database. Only a change
 * is written, so the status that every screen repeats each 15 seconds costs no query.
 */
export function createPresence(server, { tellApps }) {
  const { db, clock, nodeId } = server;
  const connections = new Map();

  const reportOf = (connection) => ({
    id: connection.id,
    deviceId: connection.deviceId,
    claims: !connection.claimed,
    status: connection.closed ? "offline" : connection.status,
    nowPlaying: connection.nowPlaying,
    storage: connection.storage,
    lastSeen: new Date(clock.now() - (clock.elapsed() - connection.heardAt)),
    offlineUntil: connection.offlineUntil === null ? null : new Date(connection.offlineUntil),
  });

  async function store(changed) {
    const latest = new Map();
    for (const connection of changed) {
      latest.set(connection.deviceId, connections.get(connection.deviceId) ?? connection);
    }
    const reports = [...latest.values()].map(reportOf);
    const current = await storePresence(db, nodeId, reports);
    const holdings = reports.filter((report) => report.storage && current.has(report.id));
    if (holdings.length > 0) await storeStorage(db, holdings);

    for (const report of reports) {
      const connection = latest.get(report.deviceId);
      connection.claimed = true;
      if (connection.storage === report.storage) connection.storage = null;
      if (current.has(report.id)) tellApps(connection);
      else end(connection, CLOSE.replaced);
    }
  }

  const unstored = backlog(server, store, { restMs: REST_MS });

  function end(connection, code) {
    if (connection.closed) return;
    connection.closed = true;
    connection.cancelHelloTimeout?.();
    connection.awaited?.answer({ ok: false, error: "disconnected" });
    if (code) connection.socket.close(code);
    else connection.socket.terminate();

    if (connections.get(connection.deviceId) !== connection) return;
    connections.delete(connection.deviceId);
    unstored.add(connection);
  }

  // One timer for all, set for whoever has been silent the longest.
  let cancelWatch;
  function watchSilence() {
    const now = clock.elapsed();
    let oldest = now;
    for (const connection of connections.values()) {
      if (now - connection.heardAt >= SILENCE_MS) end(connection);
      else oldest = Math.min(oldest, connection.heardAt);
    }
    cancelWatch = clock.after(Math.max(SHORTEST_WATCH_MS, oldest + SILENCE_MS - now), watchSilence);
  }
  watchSilence();
  server.onStop(() => cancelWatch());

  return {
    connections,
    end,
    changed: unstored.add,
    retry: unstored.retry,

    /** Makes this its device's one socket, and resolves once the screen shows as online. */
    add(connection) {
      const earlier = connections.get(connection.deviceId);
      connections.set(connection.deviceId, connection);
      if (earlier) end(earlier, CLOSE.replaced);
      return unstored.add(connection);
    },
  };
}
