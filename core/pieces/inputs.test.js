import assert from "node:assert/strict";
import { test } from "node:test";
import { BLEND_MS, airOf, createAirBlend } from "./air.js";
import { fitInView, frameFor } from "./frame.js";
import { hourAt, lightAt } from "./light.js";
import { TYPICAL_WEATHER } from "./typicalWeather.js";

const TROMSO = { lat: 69.6, lon: 19, tz: "Europe/Oslo" };
const SEOUL = { lat: 37.6, lon: 127, tz: "Asia/Seoul" };
const SYDNEY = { lat: -33.9, lon: 151.2, tz: "Australia/Sydney" };

test("light follows the real height of the sun, not the hour", () => {
  assert.equal(lightAt(Date.parse("2027-06-21T00:30+02:00"), TROMSO).night, 0);
  assert.ok(lightAt(Date.parse("2027-12-21T12:00+01:00"), TROMSO).sun.altitude < 0);
  assert.equal(lightAt(Date.parse("2027-06-21T18:30+09:00"), SEOUL).day, 1);
  assert.equal(lightAt(Date.parse("2027-12-21T18:30+09:00"), SEOUL).night, 1);
});

test("the sun crosses from left to right, and stands ahead at noon, in both hemispheres", () => {
  for (const [place, offset] of [
    [SEOUL, "+09:00"],
    [SYDNEY, "+10:00"],
  ]) {
    const sunAt = (time) => lightAt(Date.parse(`2027-06-21T${time}${offset}`), place).sun;
    assert.ok(sunAt("08:00").across < 0 && sunAt("16:00").across > 0);
    assert.ok(sunAt("12:00").ahead > 0);
  }
});

test("with no place, light follows this device's clock", () => {
  const at = (hour) => lightAt(new Date(2027, 5, 21, hour).getTime(), null);
  assert.deepEqual([at(12).day, at(0).night, at(6).lowSun, at(18).lowSun], [1, 1, 1, 1]);
  assert.deepEqual([at(6).evening, at(18).evening], [0, 1]);
});

test("the hour is the place's own", () => {
  assert.equal(hourAt(Date.parse("2027-03-10T18:45Z"), { tz: "Asia/Kolkata" }), 0.25);
});

test("weather changes blend slowly, even when one interrupts another", () => {
  const blend = createAirBlend(null);
  let last = blend.at(0);
  for (let time = 0; time <= BLEND_MS * 1.5; time += 100) {
    blend.aim(time < BLEND_MS / 2 ? TYPICAL_WEATHER.storm : TYPICAL_WEATHER.snow, time);
    const air = blend.at(time);
    for (const key of Object.keys(air)) assert.ok(Math.abs(air[key] - last[key]) < 0.01, key);
    last = air;
  }
  assert.deepEqual(last, airOf(TYPICAL_WEATHER.snow));
  assert.equal(blend.isChanging(BLEND_MS * 1.5), false);
});

test("a piece composes for its view, and obeys the fit in one longer than 16:9", () => {
  const television = { width: 1920, height: 1080 };
  assert.deepEqual(frameFor(television), { width: 1778, height: 1000 });
  assert.deepEqual(frameFor({ width: 300, height: 400 }), { width: 1000, height: 1333 });
  for (const fit of ["contain", "cover", "fill"])
    assert.deepEqual(fitInView(television, fit), television);

  const banner = { width: 3200, height: 900 };
  assert.deepEqual(frameFor(banner), frameFor(television));
  assert.deepEqual(fitInView(banner, "contain"), { width: 1600, height: 900 });
  assert.deepEqual(fitInView(banner, "cover"), { width: 3200, height: 1800 });
  assert.deepEqual(fitInView(banner, "fill"), banner);
});
