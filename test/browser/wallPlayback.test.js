import assert from "node:assert/strict";
import { setTimeout as pause } from "node:timers/promises";
import { SECOND } from "../../core/clock.js";
import { programmeAt } from "../../core/programme.js";
import { describeWall } from "./wall/describeWall.js";
import { eventually } from "./wall/eventually.js";
import { brightnessOf, brightnessWhile } from "./wall/pixels.js";

const property = (video, name) => video.evaluate((element, key) => element[key], name);

describeWall("a wall's playback", (it) => {
  it("obeys next, previous, pause and play, and resumes in place after a reload", async (venue) => {
    const [red, green] = await venue.works("red", "green");
    const wall = await venue.pairedWall();
    await wall.send(await venue.playlist([red, green]));
    await wall.command("next");
    await wall.reports("playing", green);
    await wall.command("prev");
    await wall.reports("playing", red);

    await venue.server.clock.jump(20 * SECOND);
    await wall.command("pause");
    await wall.reports("paused", red);
    await wall.page.reload();
    await wall.shows(red);
    const { mediaMs } = programmeAt((await wall.record()).state, venue.server.clock.now());
    const seconds = await property(wall.video(red), "currentTime");
    assert.ok(seconds > 20 && Math.abs(seconds - mediaMs / SECOND) < 0.1, `at ${seconds} s`);
    assert.equal(await property(wall.video(red), "paused"), true);

    await wall.command("play");
    await wall.plays(red);
  });

  it("follows edits to its playlist, skips locked works and never shows an error", async (venue) => {
    const [red, green] = await venue.works("red", "green");
    const locked = await venue.work("blue", { accessTier: "collector" });
    const playlist = await venue.playlist([red]);
    const edit = (...works) =>
      venue.owner.api.patch(`/playlists/${playlist.id}`, { artworkIds: works.map(({ id }) => id) });
    const wall = await venue.pairedWall();
    await wall.send(playlist);
    await wall.reports("playing", red);

    await edit(locked, green);
    await wall.reports("playing", green);
    await edit(locked);
    await wall.showsHoldingPicture();
    await wall.reports("online");
    assert.equal(await wall.page.locator("main").innerText(), "");
  });

  it("has no dark frame between two white clips in a loop", async (venue) => {
    const [white, snow] = await venue.works("white", "snow");
    const wall = await venue.pairedWall();
    await venue.owner.api.patch(`/players/${wall.player.id}`, { label: false });
    await wall.send(await venue.playlist([white, snow]));
    await wall.shows(white);

    const frames = await brightnessWhile(wall.page, async () => {
      for (const work of [snow, white]) await wall.shows(work);
    });
    assert.ok(frames.length > 2);
    assert.ok(Math.min(...frames) > 235, `the darkest frame was ${Math.min(...frames)} of 255`);
  });

  it("ends five changes 0.7 s apart on the last, with one video playing", async (venue) => {
    const [red, green, blue] = await venue.works("red", "green", "blue");
    const wall = await venue.pairedWall();
    for (const work of [red, green, red, green, blue]) {
      await Promise.all([wall.send(work), pause(700)]);
    }
    await wall.plays(blue);
    await eventually(async () => assert.equal(await wall.page.locator("video").count(), 1));
  });

  it("keeps a portrait clip at 90° with cover centred, filled and undistorted", async (venue) => {
    const disc = await venue.work("disc");
    const wall = await venue.pairedWall();
    await venue.owner.api.patch(`/players/${wall.player.id}`, { label: false });
    await wall.send(disc);
    await wall.command("setFit", { fit: "cover" });
    await wall.command("setRotation", { rotation: 90 });

    async function assertDiscIsRight() {
      await wall.shows(disc);
      const rows = await brightnessOf(await wall.page.screenshot());
      const column = rows.map((row) => row[row.length / 2]);
      assert.ok(
        rows.flat().every((pixel) => pixel > 100),
        "part of the screen is empty",
      );
      // Turned, the clip's 320 pixels span the screen's 480, which makes its 80-pixel disc 120.
      for (const line of [rows[rows.length / 2], column]) {
        const start = line.findIndex((pixel) => pixel > 190);
        const length = line.filter((pixel) => pixel > 190).length;
        assert.ok(Math.abs(length - 120) <= 2, `the disc is ${length} across`);
        assert.ok(Math.abs(start + length / 2 - line.length / 2) <= 2, "the disc is off centre");
      }
    }
    await assertDiscIsRight();
    await wall.page.reload();
    await assertDiscIsRight();
  });

  it("streams where it cannot store, with a new link for one that has expired", async (venue) => {
    const red = await venue.work("red");
    const wall = await venue.pairedWall({
      async prepare(page) {
        await page.addInitScript(() => delete window.FileSystemWritableFileStream);
        let expired;
        await page.route("**/media/*/*", (route) => {
          expired ??= route.request().url();
          const isExpired = route.request().url() === expired;
          return isExpired ? route.fulfill({ status: 410 }) : route.continue();
        });
      },
    });
    assert.deepEqual(wall.player.capabilities, ["groups", "schedules", "rotation"]);
    await wall.send(red);
    await wall.reports("playing", red);
  });

  it("reports an error when the picture stalls for 10 s, then recovers", async (venue) => {
    const red = await venue.work("red");
    const wall = await venue.pairedWall({ prepare: (page) => page.clock.install() });
    await wall.send(red);
    await wall.reports("playing", red);

    // Every video that is asked to play now hangs for good, as on a wedged decoder.
    const mend = await wall.page.evaluateHandle(() => {
      const hang = () => new Promise(() => {});
      HTMLVideoElement.prototype.play = function play() {
        this.play = hang;
        return hang();
      };
      document.querySelectorAll("video").forEach((video) => video.pause());
      return () => delete HTMLVideoElement.prototype.play;
    });
    await eventually(async () => {
      await wall.skip(5 * SECOND, venue.server.clock);
      assert.equal((await wall.record()).status, "error");
    });
    await mend.evaluate((run) => run());
    await eventually(async () => {
      await wall.skip(SECOND / 2, venue.server.clock);
      assert.equal((await wall.record()).status, "playing");
    });
    await wall.plays(red);
  });
});

describeWall(
  "a wall whose browser forbids autoplay with sound",
  (it) => {
    it("plays muted", async (venue) => {
      const tone = await venue.work("tone");
      // Any question to the page counts as a person's gesture, so the page speaks up by itself.
      const heard = [];
      const wall = await venue.newWall({
        async prepare(page) {
          page.on("console", (line) => heard.push(line.text()));
          await page.addInitScript(() => {
            const tell = ({ target }) => console.log(`muted: ${target.muted}`);
            document.addEventListener("playing", tell, true);
          });
        },
      });
      const { code } = await eventually(async () => {
        const row = await venue.server.db.row("SELECT code FROM pairing_codes");
        return row ?? assert.fail("no code yet");
      });
      const { body: player } = await venue.owner.api.post("/pairing", { code });
      Object.assign(wall, { owner: venue.owner, player });
      await wall.reports("online");
      await venue.owner.api.patch(`/players/${player.id}`, { sound: true });
      await wall.send(tone);
      await wall.reports("playing", tone);
      assert.deepEqual([...new Set(heard)], ["muted: true"]);

      await wall.page.mouse.click(10, 10);
      await eventually(async () => assert.equal(await property(wall.video(tone), "muted"), false));
    });
  },
  { args: ["--autoplay-policy=document-user-activation-required"] },
);
