import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR, SECOND } from "../../core/clock.js";
import { addSampleFilm } from "./harness/sampleFilm.js";
import { setScene } from "./harness/scene.js";
import { playsPast } from "./harness/video.js";
import { clip } from "./wall/clips.js";

const { server, phoneOf } = await setScene();
const account = await server.make.account();
const NOT_IN_ACCESS = "Not in your viewing access";

const fullScreenVideo = (phone) => phone.page.locator("video").last();

test("acceptance 2: locked work", async () => {
  const film = await addSampleFilm(server, "silk", { accessTier: "premium" });
  const phone = await phoneOf(account, { path: `/artworks/${film.id}`, reducedMotion: "reduce" });
  const fetched = [];
  phone.page.on(
    "request",
    (request) => request.resourceType() === "media" && fetched.push(request.url()),
  );

  await phone.tap("Play full screen");
  await playsPast(phone.page, 0.2);
  assert.equal(await phone.text(NOT_IN_ACCESS).count(), 0);
  assert.equal(Math.round(await fullScreenVideo(phone).evaluate((video) => video.duration)), 15);

  await fullScreenVideo(phone).evaluate((video) => (video.currentTime = 14.7));
  await phone.see(NOT_IN_ACCESS);
  assert.deepEqual(
    [...new Set(fetched.map((url) => new URL(url).pathname.split("/").at(-1)))],
    ["preview.mp4"],
  );

  await phone.tap("Watch the preview again");
  await playsPast(phone.page, 0.2);
});

test("a locked real-time piece stops after 15 seconds", async () => {
  const piece = await server.make.artwork({
    type: "realtime",
    mediaKey: "patio",
    inputs: ["time"],
    accessTier: "premium",
  });
  const phone = await phoneOf(account, {
    path: `/play?artworkId=${piece.id}`,
    prepare: (page) => page.clock.install(),
  });
  await phone.see("15-second preview");
  await phone.tap("Pause");
  await phone.page.clock.pauseAt(Date.now() + HOUR);
  await phone.tap("Play");

  let seconds = 0;
  for (; seconds < 20 && !(await phone.text(NOT_IN_ACCESS).count()); seconds += 1)
    await phone.page.clock.fastForward(SECOND);
  assert.ok(seconds > 5 && seconds <= 16, `It stopped after ${seconds} more seconds.`);
});

test("a video paused until its link expires plays on from where it is sought", async () => {
  const work = await server.make.artwork(clip("red"));
  const phone = await phoneOf(account, { path: `/play?artworkId=${work.id}` });
  await playsPast(phone.page, 0.2);
  await phone.tap("Pause");
  const expired = await fullScreenVideo(phone).getAttribute("src");
  await server.clock.jump(3 * HOUR);
  assert.equal((await fetch(expired)).status, 410);

  await phone.page.getByRole("slider").click();
  await phone.page.getByText(/^0:(29|30|31)$/).waitFor();
  // This clip is small enough to be held whole, so make the browser go back to the server for it.
  await phone.page.route(expired, (route) => route.continue());
  await fullScreenVideo(phone).evaluate((video) => video.load());
  await phone.page.locator(`video:not([src="${expired}"])`).waitFor();
  await phone.tap("Play");
  await playsPast(phone.page, 0.2);
  assert.ok((await fullScreenVideo(phone).evaluate((video) => video.currentTime)) > 28);
});

test("fit and rotation change the picture, and leaving mid-play is silent", async () => {
  const work = await server.make.artwork(clip("tone"));
  const phone = await phoneOf(account, { path: `/artworks/${work.id}`, reducedMotion: "reduce" });
  await phone.tap("Play full screen");
  await phone.tap("Fit: Contain");
  await phone.tap("Rotation: 0°");
  await playsPast(phone.page, 0.2);
  const video = await fullScreenVideo(phone).elementHandle();
  const look = await video.evaluate(({ style, offsetWidth, offsetHeight, muted }) => [
    style.objectFit,
    offsetWidth,
    offsetHeight,
    muted,
  ]);
  assert.deepEqual(look, ["cover", 844, 390, false]);
  assert.deepEqual(await video.boundingBox(), { x: 0, y: 0, width: 390, height: 844 });

  await phone.page.goBack();
  await phone.button("Play full screen").waitFor();
  assert.equal(await video.evaluate(({ paused }) => paused), true);
});

test("a playlist plays its works in turn and says which it skipped", async () => {
  const works = [
    await server.make.artwork({ title: "Snow", ...clip("snow") }),
    await server.make.artwork({ title: "Gold", accessTier: "premium" }),
    await server.make.artwork({ title: "Blue", ...clip("blue") }),
  ];
  const playlist = await server.make.playlist(account, { name: "Lobby", works });
  const phone = await phoneOf(account, { path: `/playlists/${playlist.id}` });
  await phone.tap("Play");
  await phone.see("Skipped, not in your viewing access: Gold");
  await phone.page.locator(`video[src*="${works[2].mediaKey}"]`).waitFor();
  await playsPast(phone.page, 0.2);
});

test("a playlist resumes at the same work after a lost connection", async () => {
  const works = [
    await server.make.artwork({ ...clip("red"), title: "First" }),
    await server.make.artwork({ ...clip("green"), title: "Second" }),
  ];
  const playlist = await server.make.playlist(account, { name: "Pair", works });
  const phone = await phoneOf(account, { path: `/play?playlistId=${playlist.id}` });
  await phone.tap("Pause");
  await phone.tap("Next");
  await phone.see("Second");

  await phone.airplaneMode(true);
  await phone.text("Second").waitFor({ state: "detached" });
  await phone.airplaneMode(false);
  await phone.see("Second");
});

test("the player shows Play after the system pauses the video", async () => {
  const work = await server.make.artwork(clip("red"));
  const phone = await phoneOf(account, { path: `/play?artworkId=${work.id}` });
  await playsPast(phone.page, 0.2);

  await fullScreenVideo(phone).evaluate((video) => video.pause());
  await phone.button("Play").waitFor();
});
