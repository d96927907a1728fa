import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { sumOf } from "./apportion.js";
import { DAY, HOUR, MINUTE, SECOND } from "./clock.js";
import { createPlayCounter, MAX_REPORT_TOTALS, playedBetween, playsIn } from "./plays.js";

const NOON = Date.parse("2027-03-10T12:00:00Z");
const film = (seconds, id = "film") => ({ id, type: "video", durationMs: seconds * SECOND });
const piece = { id: "piece", type: "realtime", durationMs: null };
const open = (saved) => createPlayCounter({ saved, newId: () => "counter" });

async function reportsOf(counter, now) {
  const sent = [];
  await counter.report(async (body) => sent.push(body), now);
  return sent;
}

test("a play is 30 seconds, and each loop counts again", () => {
  const plays = [29, 30, 120, 149, 150].map((seconds) => playsIn(seconds * SECOND, film(120)));
  assert.deepEqual(plays, [0, 1, 1, 1, 2]);
});

test("a shorter work counts when seen whole, though the last sample falls short", () => {
  const plays = [15, 19.7, 30, 40].map((seconds) => playsIn(seconds * SECOND, film(20)));
  assert.deepEqual(plays, [0, 1, 1, 2]);
});

test("a real-time piece counts again in each five minutes", () => {
  const plays = [0.4, 0.5, 5, 5.5, 60].map((minutes) => playsIn(minutes * MINUTE, piece));
  assert.deepEqual(plays, [0, 1, 1, 2, 12]);
});

test("stalls and seeks are not playback, and the end of a loop is", () => {
  const step = (from, to) =>
    playedBetween({ positionMs: from, elapsed: 0 }, { positionMs: to, elapsed: 250 }, 60_000);
  assert.equal(step(1000, 1250), 250);
  assert.equal(step(59_900, 150), 250);
  assert.equal(step(1000, 1000), 0);
  assert.equal(step(1000, 40_000), 0);
  assert.equal(step(40_000, 1000), 0);
});

test("a showing across midnight is split between the UTC days", async () => {
  const counter = open();
  const add = counter.watch(film(120));
  add(20 * SECOND, NOON + 12 * HOUR - 1);
  add(20 * SECOND, NOON + 12 * HOUR + 20 * SECOND);
  const [{ totals }] = await reportsOf(counter, NOON + DAY);
  assert.deepEqual(totals, [
    { artworkId: "film", day: "2027-03-10", plays: 0, seconds: 20 },
    { artworkId: "film", day: "2027-03-11", plays: 1, seconds: 20 },
  ]);
});

test("what plays while a report is on its way goes out with the next", async () => {
  const counter = open();
  const add = counter.watch(film(120));
  add(10 * SECOND, NOON);
  await counter.report(async () => add(25 * SECOND, NOON), NOON);
  assert.equal((await reportsOf(counter, NOON))[0].totals[0].seconds, 35);
  assert.deepEqual(await reportsOf(counter, NOON), []);
});

test("weeks offline go out in batches and are then forgotten", async () => {
  const counter = open();
  for (let day = 0; day < 30; day += 1) {
    for (let work = 0; work < 20; work += 1) {
      counter.watch(film(60, `work ${work}`))(HOUR, NOON + day * DAY);
    }
  }
  const sizes = (await reportsOf(counter, NOON + 40 * DAY)).map(({ totals }) => totals.length);
  assert.deepEqual(sizes, [MAX_REPORT_TOTALS, 600 - MAX_REPORT_TOTALS]);
  assert.deepEqual(counter.snapshot().totals, []);
});

test("reloads, lost reports and lost answers lose nothing and count nothing twice", async () => {
  const steps = fc.array(
    fc.oneof(
      fc.integer({ min: 1, max: 4000 }),
      fc.constantFrom("reload", "nextDay", "report", "lostReport", "lostAnswer"),
    ),
    { maxLength: 60, size: "max" },
  );
  const holds = fc.asyncProperty(steps, async (script) => {
    const highest = new Map();
    let counter = open();
    let now = NOON;
    const send = (step) => async (body) => {
      if (step === "lostReport") throw new Error(step);
      for (const { day, seconds } of body.totals) {
        highest.set(day, Math.max(seconds, highest.get(day) ?? 0));
      }
      if (step === "lostAnswer") throw new Error(step);
    };
    for (const step of [...script, "report"]) {
      if (typeof step === "number") counter.watch(film(45))(step * SECOND, now);
      else if (step === "reload") counter = open(JSON.parse(JSON.stringify(counter.snapshot())));
      else if (step === "nextDay") now += DAY;
      else await counter.report(send(step), now).catch(() => {});
    }
    const watched = sumOf(script, (step) => (typeof step === "number" ? step : 0));
    assert.equal(sumOf([...highest.values()], Number), watched);
  });
  await fc.assert(holds, { seed: 6 });
});
