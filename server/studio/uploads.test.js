import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, readdir, readFile, utimes, writeFile } from "node:fs/promises";
import { request as httpRequest } from "node:http";
import { delimiter, join } from "node:path";
import { after, afterEach, describe, test } from "node:test";
import express from "express";
import { pino } from "pino";
import { MINUTE } from "../../core/clock.js";
import { PASSWORD, signInToStudio, visitStudio } from "../../test/artists/studio.js";
import { clip } from "../../test/browser/wall/clips.js";
import { createTestClock } from "../../test/clock.js";
import { needsFfmpeg } from "../../test/importing/clips.js";
import { until } from "../../test/screens/sockets.js";
import { startTestServer } from "../../test/server/harness.js";
import { listSubmissions } from "./submissions.js";
import { createUploadFiles, MAX_UPLOAD_BYTES } from "./uploadFiles.js";

// One test shares the database with a real process, so the clock starts at the real time.
const t = await startTestServer({
  clock: createTestClock(Date.now()),
  log: pino({ level: "silent" }),
});
after(() => t.close());

const { PATH } = process.env;
afterEach(() => (process.env.PATH = PATH));

const SHORT = await readFile(clip("white").file);
const PORTRAIT = await readFile(clip("disc").file);
const storedFiles = () => readdir(join(t.media.dir, ".uploads"));
const isConverting = async () =>
  (await readdir(t.media.dir)).some((name) => name.startsWith(".converting"));

async function newArtist() {
  const account = await t.make.account({ access: ["artist"], password: PASSWORD });
  const studio = await signInToStudio(t, account);
  async function submissions() {
    await t.server?.settled();
    return listSubmissions(t.db, account.artistId);
  }
  const standing = async () =>
    (await submissions()).map(({ title, status }) => `${title}: ${status}`);
  return { studio, submissions, standing };
}

/** A PATH on which FFmpeg never finishes, so that a test can be sure to interrupt it. */
async function stallingPath() {
  const folder = await mkdtemp(join(t.media.dir, "tools-"));
  await writeFile(join(folder, "ffmpeg"), "#!/bin/sh\nexec sleep 600\n", { mode: 0o755 });
  return folder + delimiter + PATH;
}

/** Sends the start of an upload that says it is `bytes` long. */
function beginUpload(studio, bytes) {
  const request = httpRequest(`${t.url}/studio/submit`, {
    method: "POST",
    headers: {
      Cookie: studio.cookie,
      Origin: t.url,
      "Content-Type": "multipart/form-data; boundary=part",
      "Content-Length": bytes,
    },
  });
  request.on("error", () => {});
  request.write('--part\r\nContent-Disposition: form-data; name="file"; filename="a.mp4"\r\n\r\n');
  request.write(PORTRAIT);
  return request;
}

test("an upload that is cut short leaves nothing behind", async () => {
  const { studio, standing } = await newArtist();
  const request = beginUpload(studio, 1e9);
  await until(async () => (await storedFiles()).length === 1);
  request.destroy();
  await until(async () => (await storedFiles()).length === 0);
  assert.deepEqual(await standing(), []);
});

test("an upload past the limit is refused before it is sent", async () => {
  const request = beginUpload((await newArtist()).studio, 2 * MAX_UPLOAD_BYTES);
  const [{ statusCode }] = await once(request, "response");
  request.destroy();
  assert.deepEqual([statusCode, await storedFiles()], [413, []]);
});

test("a file that outgrows the limit on its way is refused and removed", async (context) => {
  const files = createUploadFiles(t, 100);
  const server = express()
    .post("/", (request, response) =>
      files
        .receive(request, response, () => response.end())
        .catch(({ status }) => response.sendStatus(status)),
    )
    .listen(0, "127.0.0.1");
  context.after(() => server.close());
  await once(server, "listening");
  const { status } = await visitStudio({ url: `http://127.0.0.1:${server.address().port}` }).upload(
    "/",
    {},
    SHORT,
  );
  assert.deepEqual([status, await storedFiles()], [413, []]);
});

test("files of refused forms and of killed uploads are not kept", async () => {
  const { studio } = await newArtist();
  assert.equal((await studio.upload("/studio/submit", { title: "" }, SHORT)).status, 400);
  const abandoned = join(t.media.dir, ".uploads", "abandoned");
  await writeFile(abandoned, SHORT);
  await utimes(abandoned, 0, 0);
  await t.server.prune();
  assert.deepEqual(await storedFiles(), []);
});

describe("converting", needsFfmpeg, () => {
  test("a file that is no video says so and keeps the text for the next file", async () => {
    const { studio, submissions, standing } = await newArtist();
    await studio.upload(
      "/studio/submit",
      { title: "Notes", description: "Kept words" },
      "plain text",
    );
    const path = `/studio/works/${(await submissions())[0].id}`;
    assert.match((await studio.get(path)).html, /물결\.mov[^]*a video we can read[^]*Kept words/);
    assert.match(
      (await studio.upload(`${path}/resubmit`, { title: "Notes" })).html,
      /Choose a video/,
    );

    await studio.upload(`${path}/resubmit`, { title: "Snow" }, SHORT);
    assert.deepEqual([await standing(), await storedFiles()], [["Snow: pending"], []]);
  });

  test("a rejected work is resubmitted with a new video, which replaces the old", async () => {
    const { studio, submissions } = await newArtist();
    await studio.upload("/studio/submit", { title: "First cut" }, SHORT);
    const [{ work: first }] = await submissions();
    await t.admin("review", "reject", first.id, "--reason", "Too short");
    await studio.upload(`/studio/works/${first.id}/resubmit`, { title: "Second cut" }, PORTRAIT);

    const [{ work }, ...others] = await submissions();
    assert.deepEqual(
      [work.id, work.title, work.reviewStatus, work.reviewReason, work.height, others],
      [first.id, "Second cut", "pending", null, 320, []],
    );
    assert.ok(!(await readdir(t.media.dir)).includes(first.mediaKey));
  });

  test("withdrawing during conversion leaves no work and no file", async () => {
    const { studio, standing } = await newArtist();
    process.env.PATH = await stallingPath();
    const before = await readdir(t.media.dir);
    const { html } = await studio.upload("/studio/submit", { title: "Doubt" }, PORTRAIT);
    await until(isConverting);
    await studio.post(`${/\/studio\/works\/[\w-]+/.exec(html)[0]}/withdraw`);
    t.clock.jump(MINUTE);
    assert.deepEqual(
      [await standing(), await storedFiles(), await readdir(t.media.dir)],
      [[], [], before],
    );
  });

  test("a restart during conversion loses nothing", async () => {
    const { studio, standing } = await newArtist();
    process.env.PATH = await stallingPath();
    await studio.upload("/studio/submit", { title: "Tide" }, SHORT);
    await until(isConverting);
    await t.stop();
    process.env.PATH = PATH;
    assert.deepEqual(await standing(), ["Tide: converting"]);
    await t.start();
    assert.deepEqual(await standing(), ["Tide: pending"]);
  });

  test("a process killed during conversion loses nothing", async () => {
    const { studio, standing } = await newArtist();
    await t.stop();
    const child = spawn(process.execPath, [join(import.meta.dirname, "../main.js")], {
      env: { ...process.env, ...t.environment, PATH: await stallingPath() },
      stdio: "ignore",
      detached: true,
    });
    try {
      await until(() => studio.get("/health").catch(() => false));
      await studio.upload("/studio/submit", { title: "Ember" }, SHORT);
      await until(isConverting);
    } finally {
      // With its FFmpeg, as in a power cut.
      process.kill(-child.pid, "SIGKILL");
      await once(child, "exit");
      await t.start();
    }
    assert.deepEqual(await standing(), ["Ember: converting"]);
    t.clock.jump(10 * MINUTE);
    assert.deepEqual([await standing(), await isConverting()], [["Ember: pending"], false]);
  });

  test("a fault on our side is tried again, then shown, and the file is kept", async () => {
    const { studio, submissions, standing } = await newArtist();
    process.env.PATH = t.media.dir;
    await studio.upload("/studio/submit", { title: "Patience" }, SHORT);
    for (let attempt = 0; attempt < 5; attempt += 1) {
      assert.deepEqual(await standing(), ["Patience: converting"]);
      t.clock.jump(MINUTE);
    }
    const path = `/studio/works/${(await submissions())[0].id}`;
    assert.match((await studio.get(path)).html, /failed on our side/);

    process.env.PATH = PATH;
    await studio.upload(`${path}/resubmit`, { title: "Patience" });
    assert.deepEqual(await standing(), ["Patience: pending"]);
  });
});
