import assert from "node:assert/strict";
import { test } from "node:test";
import { SECOND } from "../../core/clock.js";
import { createTestClock } from "../../test/clock.js";
import { createMonitor } from "./monitor.js";

const film = { id: "film", type: "video", durationMs: 4 * SECOND };
const piece = { id: "piece", type: "realtime" };
const STEP_MS = 250;

function setUp(artwork) {
  const clock = createTestClock();
  const picture = { artwork, positionMs: 0, frames: 0, hidden: false, failed: false };
  const tally = { playedMs: 0, reloads: 0 };
  const stage = { probe: () => picture, reload: () => (tally.reloads += 1) };
  const check = createMonitor({ stage, clock, onPlayed: (_, ms) => (tally.playedMs += ms) });
  check({ artwork: artwork ?? film });

  function run(seconds, { runs = true, draws = runs, cue = { artwork } } = {}) {
    let health;
    for (let ms = 0; ms < seconds * SECOND; ms += STEP_MS) {
      clock.jump(STEP_MS);
      if (runs) picture.positionMs = (picture.positionMs + STEP_MS) % film.durationMs;
      if (draws) picture.frames += 6;
      health = check(cue);
    }
    return health;
  }
  return { picture, tally, run };
}

for (const artwork of [film, piece]) {
  test(`a ${artwork.id} is playing, and earns its time, while its frames advance`, () => {
    const { run, tally } = setUp(artwork);
    assert.deepEqual(run(10), {
      status: "playing",
      nowPlaying: artwork.id,
      stillMs: 0,
      showing: true,
    });
    assert.deepEqual(tally, { playedMs: 10 * SECOND, reloads: 0 });
  });

  test(`a hidden ${artwork.id} earns nothing, and is no error`, () => {
    const { run, tally, picture } = setUp(artwork);
    picture.hidden = true;
    assert.equal(run(30).status, "online");
    assert.equal(run(30, { runs: false }).status, "online");
    assert.deepEqual(tally, { playedMs: 0, reloads: 0 });
  });

  test(`a paused ${artwork.id} earns nothing, and is no error`, () => {
    const { run, tally } = setUp(artwork);
    assert.equal(run(60, { runs: false, cue: { artwork, paused: true } }).status, "paused");
    assert.deepEqual(tally, { playedMs: 0, reloads: 0 });
  });
}

test("a stall is an error after 10 s, and is reloaded every 10 s until it recovers", () => {
  const { run, tally } = setUp(film);
  run(1);
  assert.equal(run(9.75, { runs: false }).status, "online");
  assert.deepEqual(run(0.25, { runs: false }), {
    status: "error",
    nowPlaying: "film",
    stillMs: 10 * SECOND,
    showing: false,
  });
  run(20, { runs: false });
  assert.deepEqual(tally, { playedMs: SECOND, reloads: 3 });
  assert.equal(run(0.25).status, "playing");
});

test("a film whose clock runs with no new frames has stalled", () => {
  const { run, tally } = setUp(film);
  assert.equal(run(10, { draws: false }).status, "error");
  assert.equal(tally.playedMs, 0);
});

test("a work that cannot be had is an error that restarting the browser would not mend", () => {
  const { run, picture } = setUp(null);
  const cue = { artwork: film };
  assert.equal(run(1, { runs: false, cue }).showing, false);
  picture.failed = true;
  assert.deepEqual(run(9, { runs: false, cue }), {
    status: "error",
    nowPlaying: null,
    stillMs: 10 * SECOND,
    showing: true,
  });
});

test("the first work gets 10 s to load before it is reloaded", () => {
  const { run, tally } = setUp(null);
  const options = { runs: false, cue: { artwork: film } };
  run(9, options);
  assert.equal(tally.reloads, 0);
  run(1, options);
  assert.equal(tally.reloads, 1);
});
