import assert from "node:assert/strict";
import { DAY, MINUTE } from "../../core/clock.js";
import { TEST_START } from "../clock.js";
import { describeWall } from "./wall/describeWall.js";
import { eventually } from "./wall/eventually.js";

describeWall("a wall's count of plays", (it) => {
  it("keeps what it played offline through a reload and two weeks", async (venue) => {
    const [white, snow] = await venue.works("white", "snow");
    const wall = await venue.pairedWall({
      prepare: (page) => page.clock.install({ time: TEST_START }),
    });
    const skip = (ms) => wall.skip(ms, venue.server.clock);
    await venue.schedule(wall, [white, snow], { from: 30, to: 60 });
    await wall.holds([white, snow]);
    await venue.server.stop();

    await skip(30 * MINUTE);
    for (const work of [snow, white, snow]) await wall.shows(work);
    await skip(15 * DAY);
    await wall.showsHoldingPicture();
    await wall.page.reload();
    await venue.server.start();

    await eventually(async () => {
      const [total, ...others] = await venue.server.db.rows(
        "SELECT day, seconds FROM play_totals WHERE artwork_id = $1",
        [white.id],
      );
      assert.equal(total?.day, "2027-03-10");
      // The half hour and the weeks that were skipped drew no frames, and earn nothing.
      assert.ok(total.seconds >= 1 && total.seconds < 60, `${total.seconds} seconds`);
      assert.deepEqual(others, []);
    });
  });
});
