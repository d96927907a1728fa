import assert from "node:assert/strict";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { chromium } from "playwright-core";
import { DAY, MINUTE, SECOND } from "../../core/clock.js";
import { TEST_START } from "../clock.js";
import { chromiumPath } from "./harness/chromium.js";
import { describeWall } from "./wall/describeWall.js";
import { openLine } from "./wall/line.js";
import { ensureDisplayBuilt, wallOn } from "./wall/openWall.js";

const prepare = (page) => page.clock.install({ time: TEST_START });

describeWall("a wall without its server", (it) => {
  it("plays stored art, with its fit and rotation, after a reload and a restart", async (venue) => {
    await ensureDisplayBuilt();
    const red = await venue.work("red");
    const profile = await mkdtemp(join(tmpdir(), "oriel-wall-"));

    async function inBrowser(visit) {
      const options = { executablePath: chromiumPath(), viewport: { width: 480, height: 270 } };
      const context = await chromium.launchPersistentContext(profile, options);
      try {
        const [page] = context.pages();
        await page.goto(`${venue.server.url}/display`);
        await visit(wallOn(page));
      } finally {
        await context.close();
      }
    }

    async function assertPlaysAsHung(wall) {
      await wall.plays(red);
      const hung = (video) => [getComputedStyle(video).objectFit, video.clientWidth];
      assert.deepEqual(await wall.video(red).evaluate(hung), ["cover", 270]);
    }

    try {
      await inBrowser(async (wall) => {
        await wall.pair(venue.owner);
        await wall.command("setFit", { fit: "cover" });
        await wall.command("setRotation", { rotation: 270 });
        await wall.send(red);
        await wall.holds([red]);
        await venue.server.stop();
        await wall.page.reload();
        await assertPlaysAsHung(wall);
      });
      await inBrowser(assertPlaysAsHung);
    } finally {
      await rm(profile, { recursive: true, force: true, maxRetries: 3 });
    }
  });

  it("stops after 30 days, even with its clock set back, and plays again renewed", async (venue) => {
    const red = await venue.work("red");
    const wall = await venue.pairedWall({ prepare });
    await wall.send(red);
    await wall.holds([red]);
    await venue.server.stop();

    await venue.server.clock.jump(30 * DAY - 5 * MINUTE);
    await wall.page.clock.setSystemTime(venue.server.clock.now());
    await wall.plays(red);
    await wall.skip(10 * MINUTE, venue.server.clock);
    await wall.showsHoldingPicture();
    await wall.page.clock.setSystemTime(TEST_START);
    await wall.page.reload();
    await wall.showsHoldingPicture();
    assert.equal(await wall.page.locator(".slot").count(), 0);

    await rm(venue.server.media.pathOf(red.mediaKey, "wall.mp4"));
    await venue.server.start();
    await wall.plays(red);
  });

  it("plays through five minutes of dropped traffic, and is back within 30 s", async (venue, test) => {
    const line = await openLine(venue.server.port);
    test.after(line.close);
    const red = await venue.work("red");
    const wall = await venue.pairedWall({ url: line.url, prepare });
    const skip = (ms) => wall.skip(ms, venue.server.clock);
    await wall.send(red);
    await wall.holds([red]);

    line.drop();
    for (let step = 0; step < 9; step += 1) await skip(5 * SECOND);
    await wall.reports("offline");
    for (let step = 0; step < 17; step += 1) await skip(15 * SECOND);
    await wall.plays(red);

    line.mend();
    const attempts = await wall.page.evaluateHandle(() => {
      const sockets = [];
      window.WebSocket = new Proxy(WebSocket, {
        construct: (Socket, args) => (sockets[sockets.length] = new Socket(...args)),
      });
      return sockets;
    });
    for (let seconds = 0; !(await attempts.evaluate(({ length }) => length)); seconds += 1) {
      assert.ok(seconds < 30, "the wall did not try again in time");
      await skip(SECOND);
    }
    await wall.reports("playing", red);
  });
});
