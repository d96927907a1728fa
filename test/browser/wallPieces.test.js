import assert from "node:assert/strict";
import { describeWall } from "./wall/describeWall.js";
import { eventually } from "./wall/eventually.js";

const piece = (mediaKey) => ({ type: "realtime", mediaKey, inputs: ["time", "weather"] });

describeWall("real-time pieces on a wall", (it) => {
  const asked = [];
  const weather = {
    async read(position) {
      asked.push(position);
      return { condition: "snow", tempC: -3, windMs: 2 };
    },
  };

  it(
    "plays with its city's weather, and crossfades with a video",
    async (venue) => {
      const evening = await venue.server.make.artwork(piece("long-evening"));
      const red = await venue.work("red");
      const wall = await venue.pairedWall({ timezoneId: "Asia/Seoul" });
      await wall.send(await venue.playlist([evening, red]));
      await wall.plays(evening);
      await wall.reports("playing", evening);
      await eventually(() => assert.deepEqual(asked, [{ lat: 37.6, lon: 127 }]));
      await wall.page.getByText("real-time").waitFor();
      await wall.page.getByText("weather unavailable").waitFor({ state: "detached" });

      await wall.command("setRotation", { rotation: 90 });
      const isUpright = (svg) => svg.viewBox.baseVal.height > svg.viewBox.baseVal.width;
      await eventually(async () =>
        assert.ok(await wall.page.locator(".slot svg").evaluate(isUpright)),
      );

      const layers = await wall.page.evaluateHandle(() => {
        const seen = new Set();
        const note = () => {
          const slots = [...document.querySelectorAll(".slot")].filter((s) => s.style.opacity);
          seen.add(slots.map((slot) => slot.firstChild.localName).join(" under "));
        };
        new MutationObserver(note).observe(document.body, { subtree: true, attributes: true });
        return seen;
      });
      await wall.command("next");
      await wall.plays(red);
      assert.ok(await layers.evaluate((seen) => seen.has("svg under video") && !seen.has("")));
    },
    { weather },
  );

  it("says so when it has no weather, and shows an unknown piece's thumbnail", async (venue) => {
    const unknown = await venue.server.make.artwork(piece("from-a-later-release"));
    const wall = await venue.pairedWall();
    await wall.send(await venue.server.make.artwork(piece("long-evening")));
    await wall.page.getByText("weather unavailable").waitFor();

    await wall.send(unknown);
    await wall.shows(unknown);
    assert.match(await wall.page.locator(".slot img").getAttribute("src"), /from-a-later-release/);
    await wall.reports("online", unknown);
  });
});
