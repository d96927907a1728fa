// The production entry points, as processes, the way docs/server.md has an operator run them.
import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { mkdtemp, readFile, readdir, rm } from "node:fs/promises";
import { isBuiltin } from "node:module";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { promisify } from "node:util";
import { build } from "esbuild";
import { startMailbox } from "../dev/standIns/mailbox.js";
import { startServerProcess } from "../test/screens/serverProcess.js";
import { createTestDatabase } from "../test/server/database.js";
import { testEnvironment } from "../test/server/environment.js";
import { mailedToken } from "../test/server/mail.js";

const ROOT = join(import.meta.dirname, "..");
const node = (args, env) => promisify(execFile)(process.execPath, args, { cwd: ROOT, env });

test("without its settings the server names them and exits", async () => {
  await assert.rejects(node(["server/main.js"], { PUBLIC_URL: "https://art.example.com" }), {
    code: 1,
    stderr: "Missing settings: DATABASE_URL, SIGNING_SECRET, MEDIA_DIR, SMTP_URL, MAIL_FROM.\n",
  });
});

test("a command explains itself without settings, and refuses bad input in one line", async () => {
  const { stdout } = await node(["server/cli/main.js", "invite", "--help"], {});
  assert.match(stdout, /--until.*--json/s);
  await assert.rejects(node(["server/cli/main.js", "invite", "a@example.com", "--acess"], {}), {
    code: 1,
    stderr: "unknown option '--acess' (Did you mean --access?)\n",
  });
});

test("from an empty database, an invitation by SMTP opens an empty catalogue", async (context) => {
  const database = await createTestDatabase({ empty: true });
  const mediaDir = await mkdtemp(join(tmpdir(), "oriel-media-"));
  const mailbox = await startMailbox();
  context.after(() =>
    Promise.all([mailbox.close(), database.drop(), rm(mediaDir, { recursive: true })]),
  );
  const settings = testEnvironment({ databaseUrl: database.url, mediaDir, port: 3000 });
  const environment = { ...process.env, ...settings, SMTP_URL: mailbox.url };

  // Together, so that both find the database unmigrated.
  const inviting = node(
    ["server/cli/main.js", "invite", "first@example.com", "--json"],
    environment,
  );
  const server = await startServerProcess(environment);
  try {
    const invited = JSON.parse((await inviting).stdout);
    const token = mailedToken(mailbox.messages, "first@example.com");
    const { body } = await server.api.post("/auth/invite/accept", {
      token,
      password: "the first one",
    });
    assert.equal(body.user.id, invited.id);
    assert.deepEqual((await server.as(body.token).get("/artworks")).body, {
      items: [],
      next: null,
    });
  } finally {
    await server.stop();
  }
  assert.equal(server.child.exitCode, 0);
});

test("the server and its commands load no development code or package", async () => {
  const commands = (await readdir(join(ROOT, "server/cli/commands")))
    .filter((file) => !file.endsWith(".test.js"))
    .map((file) => `server/cli/commands/${file}`);
  const { metafile } = await build({
    absWorkingDir: ROOT,
    entryPoints: ["server/main.js", "server/cli/main.js", ...commands],
    ...{ bundle: true, packages: "external", platform: "node", format: "esm" },
    ...{ metafile: true, write: false, outdir: "unwritten" },
  });

  const files = Object.keys(metafile.inputs);
  assert.deepEqual(
    files.filter((file) => !/^(server|core|locales)\//.test(file)),
    [],
  );

  const { dependencies } = JSON.parse(await readFile(join(ROOT, "package.json")));
  const packages = Object.values(metafile.inputs)
    .flatMap((input) => input.imports)
    .filter(({ external, path }) => external && !isBuiltin(path))
    .map(({ path }) => /^(@[^/]+\/)?[^/]+/.exec(path)[0]);
  assert.ok(packages.includes("express"));
  assert.deepEqual(
    packages.filter((name) => !(name in dependencies)),
    [],
  );
});
