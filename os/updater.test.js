import assert from "node:assert/strict";
import { once } from "node:events";
import { mkdir, readFile, readdir, rm } from "node:fs/promises";
import { createServer, request as forward } from "node:http";
import { join } from "node:path";
import { after, test } from "node:test";
import { until } from "../test/screens/sockets.js";
import { createPublisher } from "../test/os/publisher.js";
import { startScriptedBox } from "../test/os/scriptedBox.js";
import { startTestServer } from "../test/server/harness.js";

const t = await startTestServer();
after(() => t.close());
const owner = await t.make.account();
const operator = await createPublisher(t);
await operator.publish("1.1.0");
await (await createPublisher(t)).publish("1.1.5");
await operator.publish("1.2.0");

async function startBox(context, parts) {
  const box = await startScriptedBox(t, owner, { publicKey: operator.publicKey, ...parts });
  context.after(() => box.stop());
  return box;
}

async function outcomeOf(box) {
  const ended = ({ update }) => ["done", "failed"].includes(update?.phase);
  const { update, installedVersion } = await box.reported(ended);
  await box.pass(1);
  assert.equal(box.browser.version, installedVersion);
  return `${update.reason ?? update.phase}, runs ${installedVersion}`;
}

async function beginTrial(box) {
  box.shows = (version) => version === "1.0.0";
  await box.apply();
  await box.reported(() => box.browser.version === "1.2.0");
}

/** A way to the test server on which a bundle's first bytes arrive, and then `trouble` strikes. */
async function startBadLine(context, trouble) {
  const line = createServer((request, response) => {
    const { method, headers, url } = request;
    const onward = forward(t.url + url, { method, headers }, (answer) => {
      response.writeHead(answer.statusCode, answer.headers);
      if (!url.endsWith("/bundle")) return answer.pipe(response);
      answer.once("data", (bytes) =>
        response.write(bytes.subarray(0, 40), () => trouble(response)),
      );
    });
    request.pipe(onward.on("error", () => response.destroy()));
  });
  await once(line.listen(0, "127.0.0.1"), "listening");
  context.after(() => line.close().closeAllConnections());
  return `http://127.0.0.1:${line.address().port}`;
}

test("an update is kept across a restart, and only its files stay", async (context) => {
  const box = await startBox(context);
  assert.deepEqual(await box.apply({ version: "1.1.0" }), { ok: true });
  assert.equal(await outcomeOf(box), "done, runs 1.1.0");
  await box.apply();
  await box.reported((admin) => admin.installedVersion === "1.2.0" && admin.available === null);

  await box.stop();
  await box.start();
  assert.equal(await readFile(join(box.browser.folder, "index.html"), "utf8"), "1.2.0");
  assert.deepEqual(await readdir(join(box.dataDir, "releases")), ["1.2.0"]);
  assert.deepEqual(await box.apply({ version: "1.1.0" }), { ok: false, error: "upToDate" });
});

test("asking twice installs once, and another version has to wait", async (context) => {
  const box = await startBox(context);
  assert.deepEqual(await Promise.all([box.apply(), box.apply()]), [{ ok: true }, { ok: true }]);
  assert.deepEqual(await box.apply({ version: "1.1.0" }), { ok: false, error: "busy" });
  assert.equal(await outcomeOf(box), "done, runs 1.2.0");
  assert.equal(box.browsers.length, 2);
});

test("a release signed with another key is refused", async (context) => {
  const box = await startBox(context);
  await box.apply({ version: "1.1.5" });
  assert.equal(await outcomeOf(box), "signature, runs 1.0.0");
});

test("an old release under a new number is refused", async (context) => {
  await t.db
    .run(`INSERT INTO releases SELECT '1.1.9', notes, sha256, signature, bundle, published_at
                  FROM releases WHERE version = '1.1.0'`);
  const box = await startBox(context);
  await box.apply({ version: "1.1.9" });
  assert.equal(await outcomeOf(box), "signature, runs 1.0.0");
});

test("a box with no key refuses updates, and says why", async (context) => {
  const box = await startBox(context, { publicKey: undefined });
  assert.deepEqual(await box.apply(), { ok: false, error: "noKey" });
  await box.reported((admin) => !admin.hasKey);
});

test("a download cut short leaves the player running", async (context) => {
  const serverUrl = await startBadLine(context, (response) => response.destroy());
  const box = await startBox(context, { serverUrl });
  await box.apply();
  assert.equal(await outcomeOf(box), "download, runs 1.0.0");
  assert.equal(box.browsers.length, 1);
});

test("a download that falls silent shows its progress, and is given up", async (context) => {
  const box = await startBox(context, { serverUrl: await startBadLine(context, () => {}) });
  await box.apply();
  await until(async () => (await box.admin.read()).update?.progress > 0);
  await box.pass(30);
  assert.equal(await outcomeOf(box), "download, runs 1.0.0");
});

test("a release that shows a picture and then crashes is rolled back", async (context) => {
  const box = await startBox(context);
  await beginTrial(box);
  box.shows = () => true;
  await box.pass(2);
  await box.browser.crash();
  assert.equal(await outcomeOf(box), "rolledBack, runs 1.0.0");
  assert.deepEqual(await readdir(join(box.dataDir, "releases")), []);
  assert.deepEqual(box.saved().faults, []);
});

test("a release that draws but cannot reach the server is rolled back", async (context) => {
  const box = await startBox(context);
  box.connects = (version) => version === "1.0.0";
  await beginTrial(box);
  box.shows = () => true;
  await box.pass(60);
  assert.equal(await outcomeOf(box), "rolledBack, runs 1.0.0");
});

test("a release that cannot load any work is rolled back", async (context) => {
  const box = await startBox(context);
  box.getStillMs = (version) => (version === "1.0.0" ? 0 : 3000);
  await beginTrial(box);
  box.shows = () => true;
  await box.pass(60);
  assert.equal(await outcomeOf(box), "rolledBack, runs 1.0.0");
});

test("stopping during the trial comes back on the old version", async (context) => {
  const box = await startBox(context);
  await beginTrial(box);
  await box.stop();
  await box.start();
  assert.equal(await outcomeOf(box), "interrupted, runs 1.0.0");
});

test("a switch that cannot be written goes back to the old version", async (context) => {
  const box = await startBox(context);
  await beginTrial(box);
  await mkdir(join(box.dataDir, "state.json.draft"));
  box.shows = () => true;
  assert.equal(await outcomeOf(box), "install, runs 1.0.0");
});

test("the built-in player runs if it is newer, or the installed one has gone", async (context) => {
  const box = await startBox(context);
  await box.apply();
  await outcomeOf(box);

  await box.stop();
  await box.start({ builtIn: { version: "2.0.0", folder: "built-in" } });
  assert.equal(box.browser.version, "2.0.0");

  await box.stop();
  await rm(join(box.dataDir, "releases"), { recursive: true });
  await box.start();
  assert.equal(box.browser.version, "1.0.0");
});
