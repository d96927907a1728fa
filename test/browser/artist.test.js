import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY } from "../../core/clock.js";
import { utcMonth } from "../../core/months.js";
import { makeArtist, pairScreen, report, totalOf } from "../artists/plays.js";
import { until } from "../screens/sockets.js";
import { setScene } from "./harness/scene.js";
import { playsPast } from "./harness/video.js";
import { clip } from "./wall/clips.js";
import { openWall } from "./wall/openWall.js";

const { server, browser, phoneOf } = await setScene();
const year = new Date(server.clock.now()).getUTCFullYear() + 1;
await server.clock.jump(Date.parse(`${year}-03-10T10:00:00Z`) - server.clock.now());
const venue = await server.make.account();

const row = (phone, name) => phone.page.getByRole("button", { name });
const settle = (period, pool) =>
  server.admin("settle", period, "--pool", pool, "--currency", "EUR");
const thisMonth = async (artist, work) =>
  (await artist.api.get(`/artist/works/${work.id}`)).body.months.at(-1);

test("acceptance 12: artist view", async () => {
  const artist = await makeArtist(server, ["Long Evening"]);
  const [work] = artist.works;
  const screen = await pairScreen(server, venue);
  await report(screen, [totalOf(work, 7200, server.clock.now())]);
  await server.clock.jump(30 * DAY);
  await report(screen, [totalOf(work, 36_000, server.clock.now())]);
  await report(venue, [totalOf(work, 1800, server.clock.now())]);
  const { json } = await settle(`${year}-03`, "629.03");
  await server.admin("statement", json.statements[0].id, "held", "--reason", "No bank details");

  const phone = await phoneOf(artist);
  const payoutControls = phone.page.getByRole("button", { name: /pay|withdraw|transfer/i });
  await phone.tab("Artist");
  for (const text of [`April ${year}, so far`, "1,260", "Mar: 240", "10.5 h", "Total in EUR"])
    await phone.see(text);
  await phone.radio(`March ${year}: 240 plays, 1 screen, 2 h on view`).click();
  await phone.see("Feb: 0 h");
  assert.equal(await payoutControls.count(), 0);

  await row(phone, /Long Evening Live/).click();
  for (const text of ["1,200 plays · 10 h", "60 plays · 30 min", "0 plays · 0 screens"])
    await phone.see(text);
  await phone.tap("Back");

  await row(phone, `March ${year} €629.03`).click();
  for (const text of ["Reason: No bank details", "100%", "2 h 0 min 0 s", `9 April ${year}`])
    await phone.see(text);
  assert.equal(await payoutControls.count(), 0);
  await phone.tap("Back");

  const [studio] = await Promise.all([
    phone.context.waitForEvent("page"),
    phone.tap("Open web studio"),
  ]);
  await studio.waitForURL(`${server.url}/studio/sign-in`);
  await studio.close();

  await phone.airplaneMode(true);
  await phone.see("Results and settlements need an internet connection.");
  await phone.airplaneMode(false);
  await phone.see("Total in EUR");
});

test("an artist with no viewing access previews their rejected work", async () => {
  const artist = await makeArtist(server, [], { tiers: [] });
  const { artistId } = artist;
  const work = await server.make.artwork({
    title: "Brasa",
    artistId,
    reviewStatus: "pending",
    ...clip("red"),
  });
  await server.admin("review", "reject", work.id, "--reason", "The loop jumps");

  const phone = await phoneOf(artist, { path: "/artist" });
  await row(phone, "Brasa Rejected The loop jumps").click();
  await phone.see("Reason: The loop jumps");
  await phone.tap("Preview");
  await playsPast(phone.page, 0.2);
  assert.match(
    await phone.page
      .locator("video")
      .last()
      .evaluate((video) => video.currentSrc),
    /wall\.mp4/,
  );
});

/** Resolves once a looping video has really played for this long. */
function playsFor(video, seconds) {
  return video.evaluate(async (element, wanted) => {
    for (let played = 0; played < wanted;) {
      const before = element.currentTime;
      await new Promise((resolve) =>
        element.addEventListener("timeupdate", resolve, { once: true }),
      );
      played += Math.min(0.3, Math.max(0, element.currentTime - before));
    }
  }, seconds);
}

test("what a real wall and a real phone play reaches the artist's results and statement", async () => {
  const artist = await makeArtist(server, []);
  const work = await server.make.artwork({
    title: "Snow",
    artistId: artist.artistId,
    ...clip("snow"),
  });

  const wall = await openWall(browser, server.url);
  await wall.pair(venue, "Hall");
  await wall.send(work);
  await wall.plays(work);
  const viewer = await phoneOf(venue, { path: `/play?artworkId=${work.id}` });
  await playsPast(viewer.page, 0.1);
  await Promise.all([
    playsFor(wall.video(work), 4),
    playsFor(viewer.page.locator("video").last(), 4),
  ]);

  // Both keep their totals through a reload, and report them as they start.
  await Promise.all([wall.page.reload(), viewer.open("/")]);
  await until(async () => {
    const result = await thisMonth(artist, work);
    return result.wall.plays > 0 && result.phone.plays > 0;
  });
  await wall.close();
  const { plays, seconds, screens } = await thisMonth(artist, work);
  assert.equal(screens, 1);
  assert.ok(plays <= seconds && seconds <= 4 * plays, `${plays} plays in ${seconds} seconds`);

  const period = utcMonth(server.clock.now());
  await server.clock.jump(30 * DAY);
  const { json } = await settle(period, "900.00");
  const { amountMinor } = json.statements.find(({ artistId }) => artistId === artist.artistId);
  assert.ok(Math.abs(amountMinor - (90_000 * seconds) / json.totalSeconds) < 1);

  const phone = await phoneOf(artist, { path: "/artist" });
  await row(phone, `€${(amountMinor / 100).toFixed(2)}`).click();
  await phone.see("Snow");
  await phone.see(`0 h ${Math.floor(seconds / 60)} min ${seconds % 60} s`);
});
