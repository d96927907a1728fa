import assert from "node:assert/strict";
import { appendFile } from "node:fs/promises";
import { test } from "node:test";
import { DAY, HOUR } from "../../core/clock.js";
import { describeFile } from "../../server/importing/describeFile.js";
import { addSampleFilm } from "./harness/sampleFilm.js";
import { setScene } from "./harness/scene.js";

const { server, phoneOf } = await setScene();
const film = await addSampleFilm(server, "arcade");
const other = await addSampleFilm(server, "ember");
const PLAYER = `/play?artworkId=${film.id}`;

/** Opens a work or playlist on a new phone and asks for its download. */
async function startDownload(account, path, prepare) {
  const phone = await phoneOf(account, { path, prepare, reducedMotion: "reduce" });
  await phone.tap("Download");
  await phone.tap(/^Download [\d.]+\s[KM]B$/);
  return phone;
}

async function phoneWithFilm(account) {
  const phone = await startDownload(account, `/artworks/${film.id}`);
  await phone.button("Downloaded").waitFor();
  return phone;
}

function framesAdvanceFromFile({ page }) {
  return page.waitForFunction(() =>
    [...document.querySelectorAll("video")].some(
      (video) =>
        video.currentSrc.startsWith("blob:") &&
        !video.paused &&
        video.currentTime > 0.4 &&
        video.getVideoPlaybackQuality().totalVideoFrames > 10,
    ),
  );
}

async function assertRefused(phone, message) {
  await phone.see(message);
  assert.equal(await phone.page.locator("video").count(), 0);
}

async function launchLater(phone, ms, path) {
  await phone.page.clock.setSystemTime(Date.now() + ms);
  await phone.open(path);
}

test("acceptance 10: offline download play", async () => {
  const phone = await phoneWithFilm(await server.make.account());
  await phone.airplaneMode(true);
  await launchLater(phone, DAY, "/");
  await assert.rejects(phone.page.evaluate((url) => fetch(url), `${server.url}/health`));

  await phone.see("You're offline. Downloads still play.");
  await phone.see(other.title);
  const card = phone.button(new RegExp(film.title));
  await card.getByRole("img", { name: "Downloaded" }).waitFor();
  await card
    .locator('img[src^="blob:"]')
    .last()
    .evaluate((picture) => picture.decode());

  await card.click();
  await phone.tap("Play full screen");
  await framesAdvanceFromFile(phone);
});

test("a download whose access was withdrawn is locked, and plays from its file once restored", async () => {
  const account = await server.make.account();
  const phone = await phoneWithFilm(account);
  await server.admin("access", account.email, "--tiers", "none");
  await phone.open("/downloads");
  await phone.see("Not in your viewing access");
  await phone.airplaneMode(true);
  await phone.open(PLAYER);
  await assertRefused(phone, "Not in your viewing access");

  await server.admin("access", account.email, "--tiers", "standard");
  await phone.airplaneMode(false);
  await framesAdvanceFromFile(phone);
});

test("killed at 50%, a download shows as unfinished, does not play, and resumes", async () => {
  const work = await addSampleFilm(server, "lanterns");
  const padding = Buffer.alloc(8 * 2 ** 20 - work.files.wall.bytes);
  padding.writeUInt32BE(padding.length);
  padding.write("free", 4);
  await appendFile(server.media.pathOf("lanterns", "wall.mp4"), padding);
  const files = {
    ...work.files,
    phone: await describeFile(server.media.pathOf("lanterns", ""), "wall.mp4"),
  };
  await server.db.run("UPDATE artworks SET files = $2 WHERE id = $1", [work.id, files]);

  const ranges = [];
  const stallSecondHalf = (route) =>
    ranges.push(route.request().headers().range) !== 2 && route.continue();
  const phone = await startDownload(await server.make.account(), `/artworks/${work.id}`, (page) =>
    page.route("**/wall.mp4*", stallSecondHalf),
  );
  await phone.tap("Downloading");
  await phone.see("Downloading · 50%");

  await phone.airplaneMode(true);
  await phone.open(`/play?artworkId=${work.id}`);
  await assertRefused(phone, "This work isn't downloaded.");
  await phone.open("/downloads");
  await phone.see("Waiting for internet · 50%");

  await phone.airplaneMode(false);
  await phone.tap(/Plays offline until/);
  await phone.tap("Play full screen");
  await framesAdvanceFromFile(phone);
  assert.deepEqual(ranges, ["bytes=0-4194303", "bytes=4194304-8388607", "bytes=4194304-8388607"]);
});

test("a playlist played offline plays what is stored and says what was skipped", async () => {
  const account = await server.make.account();
  const piece = await server.make.artwork({
    type: "realtime",
    mediaKey: "patio",
    inputs: ["time"],
  });
  const locked = await server.make.artwork({ accessTier: "premium" });
  const { id } = await server.make.playlist(account, { works: [locked, film, piece] });
  const phone = await startDownload(account, `/playlists/${id}`);
  await phone.button("Downloaded").waitFor();
  await account.api.post(`/playlists/${id}/items`, { artworkId: other.id });
  await phone.page.reload();
  await phone.tap("Download");

  await phone.airplaneMode(true);
  await phone.see("Internet needed to download");
  assert.equal(await phone.button(/^Download [\d.]+/).isDisabled(), true);
  await phone.page.reload();
  await phone.tap("Play");
  await phone.see(
    new RegExp(`viewing access: ${locked.title}\\sSkipped, not downloaded: ${other.title}`),
  );
  await framesAdvanceFromFile(phone);
  await phone.page.locator("video").evaluate((video) => (video.currentTime = video.duration - 0.1));
  await phone.page.locator("video").waitFor({ state: "detached" });
  await phone.page.locator("h1", { hasText: piece.title }).waitFor({ state: "attached" });
});

// Last, because it moves the server's clock.
test("a download plays on day 30, lapses on day 31 whatever the clock is then set to, and renews", async () => {
  const phone = await phoneWithFilm(await server.make.account());
  await phone.airplaneMode(true);
  // A download must open even when the stored catalogue no longer lists it.
  await phone.page.evaluate(() => {
    for (const key of Object.keys(localStorage))
      if (key.startsWith("oriel.kept")) localStorage.removeItem(key);
  });
  await launchLater(phone, 30 * DAY - HOUR, PLAYER);
  await framesAdvanceFromFile(phone);
  await launchLater(phone, 30 * DAY + HOUR, PLAYER);
  await assertRefused(phone, "Reconnect to renew access");
  await launchLater(phone, DAY, PLAYER);
  await assertRefused(phone, "Reconnect to renew access");

  await server.clock.jump(30 * DAY + HOUR);
  await phone.page.route("**/wall.mp4*", (route) => route.abort());
  await phone.airplaneMode(false);
  await framesAdvanceFromFile(phone);
});

test("signing out warns about downloads and then removes them", async () => {
  const account = await server.make.account({ password: "a quiet window" });
  const phone = await phoneWithFilm(account);
  await phone.open("/settings");
  await phone.tap("Sign out");
  await phone.see("This removes 1 download from this phone.");
  await phone.page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();

  await phone.field("Email").fill(account.email);
  await phone.field("Password").fill("a quiet window");
  await phone.tap("Sign in");
  await phone.tab("Settings");
  await phone.see("No downloads yet");
});
