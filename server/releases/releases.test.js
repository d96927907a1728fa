import assert from "node:assert/strict";
import { readFile, stat, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { after, test } from "node:test";
import { createPublisher } from "../../test/os/publisher.js";
import { pairVendorPlayer } from "../../test/os/vendorPlayer.js";
import { outcome, startTestServer } from "../../test/server/harness.js";

const t = await startTestServer();
after(() => t.close());
const operator = await createPublisher(t);
const { admin, device } = await pairVendorPlayer(t, await t.make.account());

test("the highest release is offered with its notes, until it is withdrawn", async () => {
  assert.equal((await admin.read()).available, null);
  await operator.publish("1.9.0");
  await operator.publish("v1.10.0", { notes: "Softer fades." });
  const { version, notes } = (await admin.read()).available;
  assert.deepEqual([version, notes], ["1.10.0", "Softer fades."]);

  await t.admin("release-withdraw", "1.10.0");
  assert.equal((await admin.read()).available.version, "1.9.0");
  assert.equal(outcome(await device.get("/releases/1.10.0/bundle")), "404 not_found");

  await device.post("/devices/report", {
    version: "1.9.0",
    hasKey: true,
    update: null,
    faults: [],
  });
  assert.equal((await admin.read()).available, null);
  assert.match((await t.admin("releases")).text, /1\.10\.0 +withdrawn +0.*\n1\.9\.0 +\S+ +1 +0/);
});

test("a version is published once, and never below the latest", async () => {
  const file = await operator.build("2.0.0");
  await t.admin("release-publish", file);
  await assert.rejects(t.admin("release-publish", file), /published before/);
  await assert.rejects(operator.publish("1.9.5"), /2\.0\.0 is newer/);
});

test("a damaged release file is not published", async () => {
  const file = await operator.build("3.0.0");
  const text = await readFile(file, "utf8");
  for (const damaged of [text.slice(0, -30), text.replace('"bundle": "H', '"bundle": "A')]) {
    await writeFile(file, damaged);
    await assert.rejects(t.admin("release-publish", file), /not a whole release/);
  }
  assert.equal(outcome(await device.get("/releases/3.0.0")), "404 not_found");
});

test("the signing key is private to its owner, and never overwritten", async () => {
  const { privateKey } = operator.keys;
  const before = await readFile(privateKey, "utf8");
  await assert.rejects(t.admin("release-keygen", operator.folder), /already holds a key/);
  assert.equal(await readFile(privateKey, "utf8"), before);
  assert.equal((await stat(privateKey)).mode & 0o777, 0o600);
});

test("building names what is wrong with its arguments", async () => {
  const { privateKey, publicKey } = operator.keys;
  const rest = [
    "--notes",
    "New.",
    "--player",
    operator.folder,
    "--out",
    join(operator.folder, "x"),
  ];
  const build = (version, key) => t.admin("release-build", version, "--key", key, ...rest);
  await assert.rejects(build("1.4", privateKey), /three numbers/);
  await assert.rejects(build("1.4.0", publicKey), /must be the private key/);
  await assert.rejects(build("1.4.0", privateKey), /no player in/);
});
