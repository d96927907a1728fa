import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR, MINUTE } from "../../core/clock.js";
import { createSimulatedStore } from "../../dev/players/simulatedParts.js";
import { createTestClock } from "../../test/clock.js";
import { openMemory } from "./memory.js";
import { createWeather } from "./weather.js";

const [seoul, porto] = [{ id: "seoul" }, { id: "porto" }];
const artworks = { piece: { inputs: ["time", "weather"] } };

function setUp() {
  const time = createTestClock();
  const store = createSimulatedStore();
  const asked = [];
  const api = {
    async weather(cityId) {
      asked.push(cityId);
      return { condition: "rain", observedAt: time.now() };
    },
  };
  const start = async () => createWeather({ api, time, memory: await openMemory(store) });
  return { time, asked, api, start };
}

test("asks at most every 15 minutes, across restarts, and at once for a new city", async () => {
  const { time, asked, start } = setUp();
  for (const [minutes, place] of [
    [0, seoul],
    [14, seoul],
    [1, seoul],
    [0, porto],
  ]) {
    time.jump(minutes * MINUTE);
    await (await start()).refresh({ place, artworks });
  }
  assert.deepEqual(asked, ["seoul", "seoul", "porto"]);
});

test("keeps a sample through failures for three hours, and for its own city only", async () => {
  const { time, api, start } = setUp();
  const weather = await start();
  await weather.refresh({ place: seoul, artworks });
  api.weather = () => Promise.reject(new Error("unavailable"));
  time.jump(2 * HOUR);
  await weather.refresh({ place: seoul, artworks });
  assert.equal(weather.at(seoul).condition, "rain");
  assert.equal(weather.at(porto), null);
  time.jump(HOUR);
  assert.equal(weather.at(seoul), null);
});
