import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { hash } from "node:crypto";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, test } from "node:test";
import { promisify } from "node:util";
import { createEmptyDatabase, onServer } from "../dev/postgres.js";
import {
  command,
  connectWall,
  makeProgramme,
  pairWall,
  playerWhere,
} from "../test/screens/walls.js";
import { startTestServer } from "../test/server/harness.js";

const t = await startTestServer();
const folder = await mkdtemp(join(tmpdir(), "oriel-backup-"));
after(() => Promise.all([t.close(), rm(folder, { recursive: true })]));

async function documentedScripts() {
  const doc = await readFile(join(import.meta.dirname, "../docs/server.md"), "utf8");
  const section = doc.split(/^## /m).find((text) => text.startsWith("Backup and restore"));
  return [...section.matchAll(/```sh\n(.*?)```/gs)].map(([, script]) => script);
}

const shell = (script) =>
  promisify(execFile)("sh", ["-ec", script], {
    cwd: folder,
    env: { ...process.env, ...t.environment },
  });

test("the documented backup restores into an empty database and folder, and screens carry on", async () => {
  const owner = await t.make.account();
  const playlist = await makeProgramme(t, owner);
  const wall = await pairWall(t, owner, { name: "Hall" });
  await command(owner, wall, "setContent", { playlistId: playlist.id });
  await command(owner, wall, "setRotation", { rotation: 90 });
  await playerWhere(owner, wall, ({ rotation }) => rotation === 90);
  const { state } = wall;
  const [backUp, restore] = await documentedScripts();

  await shell(backUp);
  await t.stop();
  await Promise.all([t.database.drop(), rm(t.media.dir, { recursive: true })]);
  await onServer((client) => createEmptyDatabase(client, t.database.name));
  await shell(restore);
  await t.start();

  const returned = await connectWall(t, wall.device);
  assert.equal(returned.state.rotation, 90);
  assert.deepEqual(returned.state, state);

  const [work] = playlist.works;
  const { body: link } = await t.as(wall.device.token).get(`/artworks/${work.id}/media`);
  const film = Buffer.from(await (await fetch(link.url)).arrayBuffer());
  assert.equal(hash("sha256", film), work.files.wall.sha256);

  await command(owner, returned, "pause");
  assert.equal((await returned.take("command")).kind, "pause");
});
