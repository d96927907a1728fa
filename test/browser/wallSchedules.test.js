import assert from "node:assert/strict";
import { MINUTE, SECOND } from "../../core/clock.js";
import { TEST_START } from "../clock.js";
import { describeWall } from "./wall/describeWall.js";
import { eventually } from "./wall/eventually.js";

const withClock = (time) => (page) => page.clock.install({ time });

describeWall("a wall's schedules and groups", (it) => {
  it("switches at a boundary by itself, in another time zone than the server", async (venue) => {
    const [red, green] = await venue.works("red", "green");
    const wall = await venue.pairedWall({
      timezoneId: "America/Los_Angeles",
      prepare: withClock(TEST_START),
    });
    await venue.schedule(wall, [red], { from: 0, to: 30, tz: "Asia/Kolkata" });
    await venue.schedule(wall, [green], { from: 30, to: 60, tz: "Asia/Kolkata" });
    await wall.holds([red, green]);
    await venue.server.stop();

    const { clock } = venue.server;
    await wall.skip(TEST_START + 29 * MINUTE - clock.now(), clock);
    await wall.plays(red);
    await wall.skip(TEST_START + 30 * MINUTE - SECOND - clock.now(), clock);
    await wall.plays(green);
    await wall.skip(30 * MINUTE, clock);
    await wall.showsHoldingPicture();
  });

  it("goes by the server's time on a device that believes it is 2013", async (venue) => {
    const red = await venue.work("red");
    const wall = await venue.pairedWall({ prepare: withClock("2013-01-01T00:00:00Z") });
    await venue.schedule(wall, [red], { from: 0, to: 30 });
    await wall.reports("playing", red);

    await wall.holds([red]);
    await venue.server.stop();
    await wall.page.reload();
    assert.equal(await wall.page.evaluate(() => new Date().getUTCFullYear()), 2013);
    await wall.plays(red);
  });

  it("brings a member that joins late, with a wrong clock, into step", async (venue) => {
    const red = await venue.work("red");
    const first = await venue.pairedWall();
    const late = await venue.pairedWall({ prepare: withClock(TEST_START + 3.5 * MINUTE) });
    const { api } = venue.owner;
    const { body: group } = await api.post("/groups", {
      name: "Lobby",
      playerIds: [first.player.id],
    });
    await venue.schedule(group, [red], { from: 0, to: 30 });
    await first.plays(red);

    await api.patch(`/groups/${group.id}`, { playerIds: [first.player.id, late.player.id] });
    await late.plays(red);
    await eventually(async () => {
      const position = (wall) => wall.video(red).evaluate((video) => video.currentTime);
      const [one, other] = await Promise.all([first, late].map(position));
      assert.ok(Math.abs(one - other) < 0.3, `${one} s against ${other} s`);
    });
  });
});
