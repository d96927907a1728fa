import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { setTimeout as pause } from "node:timers/promises";
import { freePort } from "./network.js";

const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

async function fetchOnceUp(url) {
  for (;;) {
    const response = await fetch(url).catch(() => null);
    if (response) return response;
    await pause(300);
  }
}

/** Builds the browser's bundle now, so that the first visit doesn't wait for it. */
async function warm(url) {
  const page = await (await fetchOnceUp(url)).text();
  const script = /<script src="([^"]+)"/.exec(page)?.[1].replaceAll("&amp;", "&");
  const bundle = script && (await fetchOnceUp(new URL(script, url)));
  await bundle?.arrayBuffer();
  if (!bundle?.ok) console.error("The app did not bundle. Fix the error above, then reload it.");
}

/** Starts Expo on the dev entry. `ready` settles once the app can be opened. */
export async function startExpo({ apiUrl, host }, { lan, onExit, fail }) {
  const port = await freePort(8081, "localhost");
  const args = [EXPO_CLI, "start", "--web", "--port", port, lan ? "--lan" : "--localhost"];
  const expo = spawn(process.execPath, args, {
    cwd: join(import.meta.dirname, ".."),
    // A process group of its own, so that its workers can be ended with it.
    detached: true,
    stdio: ["ignore", "pipe", "pipe"],
    env: {
      ...process.env,
      BROWSER: "none",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      EXPO_PUBLIC_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  });
  for (const input of [expo.stdout, expo.stderr]) {
    createInterface({ input }).on("line", (line) => line.trim() && console.log(`[app] ${line}`));
  }

  expo.on("exit", () => fail(new Error("Expo has stopped.")));
  onExit(async () => {
    if (expo.exitCode !== null || expo.signalCode !== null) return;
    process.kill(-expo.pid, "SIGTERM");
    await once(expo, "exit");
  });

  const url = `http://localhost:${port}`;
  return { url, port, ready: warm(url) };
}
