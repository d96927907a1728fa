import { MINUTE } from "../../../core/clock.js";
import { timeOf } from "../../../core/schedule.js";
import { wallClockAt } from "../../../core/scheduleZones.js";
import { TEST_START, createRunningClock } from "../../clock.js";
import { startTestServer } from "../../server/harness.js";
import { clip } from "./clips.js";
import { openWall } from "./openWall.js";

/** A server of its own with one owner of screens, so that a test may stop it or move its clock. */
export async function openVenue(browser, { account, ...serverOptions } = {}) {
  const server = await startTestServer({
    clock: createRunningClock(TEST_START),
    poolSize: 3,
    ...serverOptions,
  });
  const owner = await server.make.account(account);
  const walls = [];

  const venue = {
    server,
    owner,
    work: (name, fields) => server.make.artwork({ ...clip(name), ...fields }),
    works: (...names) => Promise.all(names.map((name) => venue.work(name))),
    playlist: (works, fields) => server.make.playlist(owner, { works, ...fields }),

    /** Schedules the works on a wall or group, from and to so many minutes after `TEST_START`. */
    async schedule(target, works, { from, to, tz = "UTC" }) {
      const [start, end] = [from, to].map((at) => wallClockAt(tz, TEST_START + at * MINUTE));
      const { status, body } = await owner.api.post("/schedules", {
        targetType: target.player ? "player" : "group",
        targetId: (target.player ?? target).id,
        playlistId: (await venue.playlist(works)).id,
        weekdays: [start.weekday],
        start: timeOf(start.minute),
        end: timeOf(end.minute),
        tz,
      });
      if (status >= 400) throw new Error(body.error.message);
    },

    async askToStore(wall, works) {
      const storePlaylistIds = [(await venue.playlist(works)).id];
      await owner.api.patch(`/players/${wall.player.id}`, { storePlaylistIds });
    },

    async newWall({ url = server.url, ...options } = {}) {
      const wall = await openWall(browser, url, options);
      walls.push(wall);
      return wall;
    },

    async pairedWall(options) {
      const wall = await venue.newWall(options);
      await wall.pair(owner);
      return wall;
    },

    async close() {
      await Promise.all(walls.map((wall) => wall.close()));
      await server.close();
    },
  };
  return venue;
}
