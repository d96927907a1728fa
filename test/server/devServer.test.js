import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { rm } from "node:fs/promises";
import { join } from "node:path";
import { test } from "node:test";
import { databaseUrl } from "../../dev/postgres.js";
import { TEST_LOGINS, TEST_PASSWORD } from "../../dev/seed/logins.js";
import { seedDatabase } from "../../dev/seed/seed.js";
import { until } from "../screens/sockets.js";
import { createClient } from "./client.js";
import { createTestDatabase } from "./database.js";
import { startTestServer } from "./harness.js";

const ROOT = join(import.meta.dirname, "../..");

/** Resolves with what dev/server.js has printed by the time it is ready, or has ended. */
async function runDevServer(url) {
  const env = { ...process.env, DATABASE_URL: url, PORT: "0" };
  const child = spawn(process.execPath, ["dev/server.js"], { cwd: ROOT, env });
  const ended = once(child, "close").then(([exitCode]) => exitCode);
  let output = "";
  const ready = new Promise((resolve) => {
    const read = (text) => (output += text).includes("Ctrl-C") && resolve();
    child.stdout.on("data", read);
    child.stderr.on("data", read);
  });
  await Promise.race([ready, ended]);
  return { child, ended, output };
}

test("an empty database gets test logins, works and live screens, and Ctrl-C ends it", async () => {
  const database = await createTestDatabase();
  const { child, ended, output } = await runDevServer(database.url);
  try {
    assert.match(output, /Oriel is ready/);
    const url = /API +(\S+)/.exec(output)[1];
    const apis = {};
    for (const [role, { email, access }] of Object.entries(TEST_LOGINS)) {
      assert.ok(output.includes(email));
      const { body } = await createClient(url).post("/auth/login", {
        email,
        password: TEST_PASSWORD,
      });
      assert.deepEqual(body.user.access, access);
      apis[role] = createClient(url, body.token);
    }

    const list = async (api, path) => (await api.get(path)).body.items;
    const works = await list(apis.viewer, "/artworks?type=video");
    assert.ok(works.length >= 18 && works.some((work) => !work.licensed));
    assert.ok((await list(apis.artist, "/artist/settlements")).length > 0);
    await until(async () => (await list(apis.all, "/players")).some((p) => p.status === "playing"));

    const mailbox = createClient(/Mailbox +(\S+)/.exec(output)[1]);
    assert.equal((await mailbox.get("/mail")).body[0].subject, "Your invitation to Oriel");
  } finally {
    child.kill("SIGINT");
    await ended;
    await database.drop();
    const dataDir = /--env-file=(\S+)\/settings\.env/.exec(output)?.[1];
    if (dataDir) await rm(join(ROOT, dataDir), { recursive: true });
  }
  assert.equal(await ended, 0);
});

test("a database with records of its own gets no test logins", async (context) => {
  const t = await startTestServer();
  context.after(() => t.close());
  const { email } = await t.make.account();

  assert.equal(
    await seedDatabase(t.services, { dataDir: t.media.dir, onStep: assert.fail }),
    false,
  );
  assert.deepEqual(await t.db.rows("SELECT email FROM users"), [{ email }]);
});

test("a missing database gets one helpful line", async () => {
  const { ended, output } = await runDevServer(databaseUrl("oriel_test_missing"));
  assert.equal(await ended, 1);
  assert.match(output, /^Cannot use PostgreSQL .*oriel_test_missing.*DATABASE_URL.*\n$/);
});
