import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { hash } from "node:crypto";
import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, test } from "node:test";
import { promisify } from "node:util";
import { ffmpeg, needsFfmpeg, twoColours } from "../../../test/importing/clips.js";
import { startTestServer } from "../../../test/server/harness.js";
import { findArtist } from "../../catalogue/artists.js";

const t = await startTestServer();
const scratch = await mkdtemp(join(tmpdir(), "oriel-import-"));
after(() => Promise.all([t.close(), rm(scratch, { recursive: true })]));

const NO_VIDEO = import.meta.filename;
const importNoVideo = (env) =>
  promisify(execFile)(
    process.execPath,
    [
      join(import.meta.dirname, "../main.js"),
      "import",
      NO_VIDEO,
      "--title",
      "T",
      "--artist",
      "Nobody",
    ],
    { env: { ...process.env, ...t.environment, ...env } },
  );

test("an imported work waits for review, or with --live plays at once", needsFfmpeg, async () => {
  const file = join(scratch, "silk.mov");
  await ffmpeg(twoColours(), file);
  const words = ["--title", " 비단  물결 ", "--artist", "Studio Mul", "--lang", "ko_kr"];
  const pending = await t.admin("import", file, ...words);
  const live = await t.admin("import", file, ...words, "--tier", "Premium", "--live");
  assert.match(pending.notice, /^Created the new artist Studio Mul/);
  assert.match(pending.text, /waiting for review/);
  assert.equal(live.notice, undefined);

  const ann = await t.make.account({ tiers: ["premium"] });
  const { items } = (await ann.api.get("/artworks")).body;
  assert.deepEqual(
    items.map(({ id, title, sourceLang, durationSec }) => [id, title, sourceLang, durationSec]),
    [[live.json.id, "비단 물결", "ko-KR", 1]],
  );
  const link = (await ann.api.get(`/artworks/${live.json.id}/media?kind=full`)).body;
  const video = Buffer.from(await (await fetch(link.url)).arrayBuffer());
  assert.equal(hash("sha256", video), link.sha256);
  assert.equal((await fetch(live.json.thumbUrl)).headers.get("content-type"), "image/jpeg");
});

test("a file that is no video gets one line and leaves nothing behind", needsFfmpeg, async () => {
  const before = await readdir(t.media.dir);
  const stderr = `${NO_VIDEO}: The file is not a video, or its format is not supported.\n`;
  await assert.rejects(importNoVideo(), { code: 1, stdout: "", stderr });
  assert.deepEqual(await readdir(t.media.dir), before);
  assert.equal(await findArtist(t.db, "Nobody"), null);
});

test("without FFmpeg, the command says that it needs it", async () => {
  await assert.rejects(importNoVideo({ PATH: scratch }), {
    code: 1,
    stderr: /Importing needs FFmpeg/,
  });
});

test("bad options are refused before the file is read", async () => {
  const refusals = [
    [["--title", "  "], /A title has 1 to 200/],
    [["--lang", "jp"], /"jp" is not a language code/],
    [["--tier", "gold plus"], /cannot name a tier/],
    [["--artist", "00000000-0000-4000-8000-000000000000"], /No artist has the id/],
  ];
  for (const [options, message] of refusals) {
    await assert.rejects(
      t.admin("import", "absent.mp4", "--title", "T", "--artist", "A", ...options),
      { message },
    );
  }
});
