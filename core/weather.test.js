import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { HOUR, MINUTE } from "./clock.js";
import { conditionOf, isRefreshDue, roundPosition, usableSample } from "./weather.js";

test("WMO codes map to the six conditions at both ends of each range", () => {
  const ends = {
    clear: [0, 1],
    cloud: [2, 3, 39, 89, 94, 100],
    fog: [40, 49],
    rain: [50, 69, 80, 84],
    snow: [70, 79, 85, 88],
    storm: [95, 99],
  };
  for (const [condition, codes] of Object.entries(ends)) {
    for (const code of codes) assert.equal(conditionOf(code), condition, `code ${code}`);
  }
});

test("a condition may be a word in any case or a code in text, and nothing else", () => {
  assert.deepEqual([" Snow ", "61"].map(conditionOf), ["snow", "rain"]);
  for (const value of [null, undefined, "", "sunny", -1, 1.5, NaN, true, [0], {}]) {
    assert.equal(conditionOf(value), null);
  }
});

test("a rounded position is the nearest tenth of a degree", () => {
  const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
  const property = fc.property(degrees(90), degrees(180), (lat, lon) => {
    const rounded = roundPosition({ lat, lon });
    assert.match(`${rounded.lat} ${rounded.lon}`, /^-?\d+(\.\d)? -?\d+(\.\d)?$/);
    assert.ok(Math.max(Math.abs(rounded.lat - lat), Math.abs(rounded.lon - lon)) < 0.0501);
    assert.deepEqual(roundPosition(rounded), rounded);
  });
  fc.assert(property, { seed: 1 });
  assert.deepEqual(roundPosition({ lat: -0.01, lon: 0.01 }), { lat: 0, lon: 0 });
});

test("a refresh is due after 15 minutes, or when the last was made by a wrong clock", () => {
  const now = 100 * HOUR;
  assert.equal(isRefreshDue(null, now), true);
  assert.equal(isRefreshDue(now - 15 * MINUTE + 1, now), false);
  assert.equal(isRefreshDue(now - 15 * MINUTE, now), true);
  assert.equal(isRefreshDue(now + 20 * HOUR, now), true);
});

test("a sample is usable until it is three hours old", () => {
  const sample = { observedAt: "2027-03-10T09:00:00Z" };
  const observed = Date.parse(sample.observedAt);
  assert.equal(usableSample(sample, observed + 3 * HOUR - 1), sample);
  assert.equal(usableSample(sample, observed + 3 * HOUR), null);
  assert.equal(usableSample(undefined, observed), null);
});
