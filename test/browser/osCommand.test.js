import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { readlink } from "node:fs/promises";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { after, test } from "node:test";
import { CAPABILITIES } from "../../core/players.js";
import { buildDisplay } from "../../display/build.js";
import { createRunningClock } from "../clock.js";
import { until } from "../screens/sockets.js";
import { createPublisher } from "../os/publisher.js";
import { adminOf } from "../os/vendorPlayer.js";
import { startTestServer } from "../server/harness.js";
import { chromiumPath } from "./harness/chromium.js";
import { clip } from "./wall/clips.js";

const MAIN = join(import.meta.dirname, "../../os/main.js");
const ON_LINUX = { skip: process.platform !== "linux" && "Oriel OS runs on Linux" };

const t = await startTestServer({ clock: createRunningClock() });
after(() => t.close());
const operator = await createPublisher(t);
const [data, built] = ["box", "player"].map((name) => join(operator.folder, name));
await buildDisplay({ outdir: built });

function runOs(...options) {
  const box = ["--data", data, "--player", built, "--key", operator.keys.publicKey];
  const browser = ["--chromium", chromiumPath(), "--headless", "--no-sandbox"];
  const child = spawn(process.execPath, [MAIN, "--server", t.url, ...box, ...browser, ...options], {
    stdio: ["ignore", "ignore", "pipe"],
  });
  const ended = Promise.all([once(child, "exit"), text(child.stderr)]).then(([[code], said]) =>
    `${code} ${said}`.trim(),
  );
  return {
    ended,
    end(signal) {
      child.kill(signal);
      return ended;
    },
  };
}

test("bad options get one line each", ON_LINUX, async () => {
  assert.match(await runOs("--server", "oriel").ended, /^1 .*must start with https.*$/);
  assert.match(await runOs("--key", operator.keys.privateKey).ended, /^1 .*the public key.*$/);
});

test(
  "the command runs a vendorOS player that survives a kill during an update",
  ON_LINUX,
  async (context) => {
    const owner = await t.make.account();
    const work = await t.make.artwork(clip("green"));
    await operator.publish("99.0.0");
    let os = runOs();
    context.after(() => os.end("SIGTERM"));

    const { code } = await until(() => t.db.row("SELECT code FROM pairing_codes"));
    const { body: player } = await owner.api.post("/pairing", { code });
    assert.equal(player.osType, "vendorOS");
    assert.deepEqual(new Set(player.capabilities), new Set(CAPABILITIES));
    assert.match(await runOs().ended, /^1 error: another supervisor is using .*$/);

    const admin = adminOf(owner, player);
    const command = (kind, payload) =>
      owner.api.post(`/players/${player.id}/commands`, { kind, payload });
    const becomes = (status) =>
      until(async () => (await owner.api.get(`/players/${player.id}`)).body.status === status);
    // Chromium's lock on its profile names the process that holds it.
    const browser = () => readlink(join(data, "profile/SingletonLock")).catch(() => null);

    await becomes("online");
    await command("setContent", { artworkId: work.id });
    await becomes("playing");
    const oldBrowser = await browser();
    await command("applyUpdate");
    await until(async () => ![oldBrowser, null].includes(await browser()));
    await becomes("offline");
    await os.end("SIGKILL");

    os = runOs();
    await becomes("playing");
    await until(async () => (await admin.read()).update.reason === "interrupted");
    assert.equal((await admin.read()).installedVersion, player.osVersion);
    assert.equal(await os.end("SIGTERM"), "0");
  },
);
