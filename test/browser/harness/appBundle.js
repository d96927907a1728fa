import { execFile } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { promisify } from "node:util";
import express from "express";

const ROOT = path.resolve(import.meta.dirname, "../../..");
const EXPORT_DIR = path.join(ROOT, "dev/dist");

/** Exports the app's production bundle for the browser and serves it. */
export async function exportAndServeApp() {
  await promisify(execFile)(
    path.join(ROOT, "node_modules/.bin/expo"),
    ["export", "--platform", "web"],
    {
      cwd: path.join(ROOT, "dev"),
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_UNSTABLE_HEADLESS: "1",
      },
    },
  );
  const server = express()
    .use(express.static(EXPORT_DIR))
    .use((_request, response) => response.sendFile("index.html", { root: EXPORT_DIR }))
    .listen(0, "127.0.0.1")
    .on("connection", (socket) => socket.unref());
  await once(server, "listening");
  server.unref();
  return `http://127.0.0.1:${server.address().port}`;
}

let served;

/** Where the app is served. `npm test` exports once and names it; a file run alone exports its own. */
export async function appUrl() {
  return process.env.ORIEL_APP_URL ?? (served ??= exportAndServeApp());
}
