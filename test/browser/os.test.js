import assert from "node:assert/strict";
import { join } from "node:path";
import { after, test } from "node:test";
import { buildDisplay } from "../../display/build.js";
import { createRunningClock } from "../clock.js";
import { until } from "../screens/sockets.js";
import { createPublisher } from "../os/publisher.js";
import { startRealBox } from "../os/realBox.js";
import { outcome, startTestServer } from "../server/harness.js";
import { clip } from "./wall/clips.js";

const t = await startTestServer({ clock: createRunningClock() });
const owner = await t.make.account();
const operator = await createPublisher(t);
const usual = await t.make.artwork(clip("red"));
const player = join(operator.folder, "player");
await buildDisplay({ outdir: player });

const box = await startRealBox(t, owner, { player, publicKey: operator.publicKey });
after(async () => {
  await box.stop();
  await t.close();
});
await box.wall.command("setContent", { artworkId: usual.id });

async function artIsBack() {
  await box.wall.plays(usual);
  await until(async () => (await box.wall.record()).status === "playing");
}

async function recoveryFrom(cause) {
  await artIsBack();
  let seconds = 0;
  const { faults: earlier } = await box.runUntil(() => (seconds += 1) > 2);
  await cause();
  const { faults } = await box.runUntil(
    (admin) => admin.faults.length > earlier.length && admin.faults[0].endedAt,
  );
  await artIsBack();
  return `${faults[0].kind}, restarts: ${faults[0].restarts}`;
}

async function updateTo(version) {
  await artIsBack();
  await box.wall.command("applyUpdate", { version });
  // The download takes real time, which must not count as the box's.
  await until(async () => {
    const { update } = await box.admin.read();
    return update?.version === version && update.phase !== "downloading";
  });
  const admin = await box.runUntil(({ update }) => ["done", "failed"].includes(update.phase));
  await artIsBack();
  return `${admin.update.reason ?? "done"}, runs ${admin.installedVersion}`;
}

const marked = (mark) => (page) =>
  page.replace("<head>", `<head><meta name="mark" content="${mark}">`);
const markOnWall = () => box.wall.page.locator("meta[name=mark]").getAttribute("content");

test("a killed browser is restarted, and the art comes back", async () => {
  assert.equal(await recoveryFrom(() => box.signal("SIGKILL")), "crashed, restarts: 1");
});

test("a frozen browser is ended and restarted", async () => {
  const { pid } = box.browser;
  assert.equal(await recoveryFrom(() => box.signal("SIGSTOP")), "frozen, restarts: 1");
  assert.throws(() => process.kill(pid, 0), { code: "ESRCH" });
});

test("a page stuck in its own script is restarted", async () => {
  function hang() {
    box.browser.faulty = true;
    box.wall.page.evaluate("for (;;);").catch(() => {});
  }
  assert.equal(await recoveryFrom(hang), "frozen, restarts: 1");
});

test("a good update changes the software on the wall, and keeps the pairing", async () => {
  await operator.publish("1.1.0", { from: player, edit: marked("good") });
  assert.equal(await updateTo("1.1.0"), "done, runs 1.1.0");
  assert.equal(await markOnWall(), "good");
  assert.equal((await box.wall.record()).osVersion, "1.1.0");
});

test("a tampered update is refused without disturbing the picture", async () => {
  await operator.publish("1.2.0", { from: player, edit: marked("tampered") });
  await t.db.run(`UPDATE releases SET bundle = set_byte(bundle, 9, 7),
                    sha256 = encode(sha256(set_byte(bundle, 9, 7)), 'hex') WHERE version = '1.2.0'`);
  const { pid } = box.browser;
  assert.equal(await updateTo("1.2.0"), "signature, runs 1.1.0");
  assert.equal(box.browser.pid, pid);
});

test("a broken update is rolled back", async () => {
  const withoutScript = (page) => page.replace(/main-\w+\.js/g, "missing.js");
  await operator.publish("1.3.0", { from: player, edit: withoutScript });
  box.brokenVersion = "1.3.0";
  assert.equal(await updateTo("1.3.0"), "rolledBack, runs 1.1.0");
  assert.equal(await markOnWall(), "good");
});

test("a cold start with no server plays the exhibition, until the server is back", async () => {
  const exhibit = await t.make.artwork(clip("blue"));
  const { id } = await t.make.playlist(owner, { works: [exhibit] });
  await owner.api.patch(`/players/${box.wall.player.id}`, { storePlaylistIds: [id] });
  const choose = () => box.admin.change({ offlineExhibition: true, offlinePlaylistId: id });
  await until(async () => outcome(await choose()) === "200");
  await box.wall.page.waitForFunction(() => globalThis.orielHost.read().admin.offlineExhibition);
  await box.wall.plays(usual);

  await box.stop();
  await t.stop();
  await box.start();
  await box.wall.plays(exhibit);

  await t.start();
  await artIsBack();
});
