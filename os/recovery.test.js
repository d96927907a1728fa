import assert from "node:assert/strict";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { after, test } from "node:test";
import { until } from "../test/screens/sockets.js";
import { startScriptedBox } from "../test/os/scriptedBox.js";
import { startTestServer } from "../test/server/harness.js";

const t = await startTestServer();
after(() => t.close());
const owner = await t.make.account();

async function startBox(context) {
  const box = await startScriptedBox(t, owner);
  context.after(() => box.stop());
  return box;
}

async function turnRecoveryOff(box) {
  await box.admin.change({ autoRecovery: false });
  box.settings = { autoRecovery: false };
  await box.pass(1);
  await until(() => box.saved().autoRecovery === false);
}

const FAULTS = {
  crashed: (box) => box.browser.crash(),
  frozen: (box) => box.browser.freeze(),
  stalled: (box) => (box.shows = () => box.browsers.length > 1),
};

for (const [kind, cause] of Object.entries(FAULTS)) {
  test(`a ${kind} browser is restarted within 16 s, and the owner is told`, async (context) => {
    const box = await startBox(context);
    await cause(box);
    await box.pass(16);
    assert.equal(box.browsers.length, 2);

    const { faults } = await box.reported((admin) => admin.faults[0]?.endedAt);
    assert.deepEqual(
      faults.map((fault) => [fault.kind, fault.restarts]),
      [[kind, 1]],
    );
  });
}

test("a slow start and a short hiccup are left alone", async (context) => {
  const box = await startBox(context);
  await box.stop();
  box.shows = () => false;
  await box.start();

  for (const secondsDark of [40, 12]) {
    box.shows = () => false;
    await box.pass(secondsDark);
    box.shows = () => true;
    await box.pass(20);
  }
  assert.equal(box.browsers.length, 2);
  assert.deepEqual(box.saved().faults, []);
});

test("restarts in a row come ever further apart, until the picture has held", async (context) => {
  const box = await startBox(context);
  async function secondsToRestart() {
    const [crashed, crashedAt] = [box.browser, box.clock.elapsed()];
    await crashed.crash();
    while (box.browser === crashed) await box.pass(1);
    return (box.browser.openedAt - crashedAt) / 1000;
  }

  const waits = [];
  while (waits.length < 11) waits.push(await secondsToRestart());
  assert.deepEqual(waits, [1, 2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  assert.deepEqual(
    box.saved().faults.map((fault) => fault.restarts),
    [11],
  );

  await box.pass(62);
  assert.equal(await secondsToRestart(), 1);
});

test("with recovery off a fault is reported and left, until it is turned on", async (context) => {
  const box = await startBox(context);
  await turnRecoveryOff(box);
  await box.browser.crash();
  await box.pass(120);

  const { faults } = await box.reported((admin) => admin.faults.length > 0);
  assert.deepEqual([faults[0].kind, faults[0].endedAt, faults[0].restarts], ["crashed", null, 0]);
  assert.equal(box.browsers.length, 1);

  await box.admin.change({ autoRecovery: true });
  await box.reported((admin) => admin.faults[0].endedAt);
  assert.equal(box.browsers.length, 2);
});

test("unpairing enables recovery again", async (context) => {
  const box = await startBox(context);
  await turnRecoveryOff(box);
  await box.browser.crash();
  await owner.api.delete(`/players/${box.player.id}`);

  await until(async () => {
    await box.pass(1);
    return box.browsers.length > 1;
  });
  assert.equal(box.saved().autoRecovery, true);
});

test("a picture that comes back by itself ends its fault with no restart", async (context) => {
  const box = await startBox(context);
  await turnRecoveryOff(box);
  box.shows = () => false;
  await box.reported((admin) => admin.faults.length > 0);
  box.shows = () => true;
  await box.reported((admin) => admin.faults[0].endedAt);

  await box.admin.change({ autoRecovery: true });
  box.settings = { autoRecovery: true };
  await box.reported(() => box.saved().autoRecovery);
  assert.equal(box.browsers.length, 1);
});

test("the pairing is handed to a new browser, but never to another server", async (context) => {
  const box = await startBox(context);
  await box.stop();
  await box.start();
  assert.deepEqual(box.browser.host.identity, box.identity);

  const other = await startTestServer({ beside: t });
  context.after(() => other.close());
  await box.stop();
  await box.start({ serverUrl: other.url });
  assert.equal(box.browser.host.identity, null);
});

test("a damaged state file does not keep the picture off the wall", async (context) => {
  const box = await startBox(context);
  await box.stop();
  await writeFile(join(box.dataDir, "state.json"), '{"format": 1, "insta');
  await box.start();
  assert.equal(box.browsers.length, 2);
  assert.equal(box.saved().identity.token, box.identity.token);
});
