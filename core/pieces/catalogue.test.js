import assert from "node:assert/strict";
import { describe, it, test } from "node:test";
import fc from "fast-check";
import sharp from "sharp";
import { DAY, HOUR, MINUTE, SECOND } from "../clock.js";
import { CONDITIONS } from "../weather.js";
import { PIECES, knowsPiece } from "./catalogue.js";
import { frameFor } from "./frame.js";
import { poseAt } from "./motion.js";
import { composeScene } from "./scene.js";
import { sceneMarkup } from "./svg.js";

const LISBON = { lat: 38.7, lon: -9.1, tz: "Europe/Lisbon" };
const MIDNIGHT = Date.UTC(2027, 2, 14);
const [DAWN, NOON, DUSK, NIGHT] = [7.2, 12.7, 18.2, 23].map((hour) => MIDNIGHT + hour * HOUR);
const MILD = { condition: "clear", tempC: 15, windMs: 2 };
const LANDSCAPE = { width: 96, height: 54 };
const PORTRAIT = { width: 54, height: 96 };
const SQUARE = { width: 64, height: 64 };
const MOST_LAYERS = 48;
const MOST_SHAPES = 120;

const sceneOf = (piece, at, weather, size = SQUARE, place = LISBON) =>
  composeScene(piece, frameFor(size), { at, place, weather: weather && { ...MILD, ...weather } });

const pixelsOf = (scene, seconds = 0, size = SQUARE) =>
  sharp(Buffer.from(sceneMarkup(scene, seconds, size)))
    .ensureAlpha()
    .raw()
    .toBuffer();

/** The mean difference of a colour channel, from 0 to 255. */
const distance = (a, b) =>
  a.reduce((sum, value, at) => sum + Math.abs(value - b[at]), 0) / (a.length * 0.75);

async function closestPair(scenes) {
  const pictures = await Promise.all(scenes.map((scene) => pixelsOf(scene)));
  return Math.min(
    ...pictures.flatMap((a, index) => pictures.slice(0, index).map((b) => distance(a, b))),
  );
}

const posesAt = ({ layers }, seconds) =>
  layers.filter((layer) => layer.motion).map((layer) => poseAt(layer.motion, seconds));

function travelInAMinute(scene) {
  const steps = Array.from({ length: 60 }, (_, second) => {
    const [before, after] = [posesAt(scene, second), posesAt(scene, second + 1)];
    return after.map(
      (pose, at) => Math.abs(pose.x - before[at].x) + Math.abs(pose.turn - before[at].turn),
    );
  });
  return steps.flat().reduce((sum, step) => sum + step);
}

const anyMoment = fc.record({
  at: fc.integer({ min: MIDNIGHT, max: MIDNIGHT + 3650 * DAY }),
  size: fc.constantFrom(LANDSCAPE, PORTRAIT, SQUARE),
  place: fc.option(
    fc.record({ lat: fc.integer({ min: -90, max: 90 }), lon: fc.integer({ min: -180, max: 180 }) }),
  ),
  weather: fc.record({
    condition: fc.constantFrom(...CONDITIONS),
    tempC: fc.integer({ min: -60, max: 55 }),
    windMs: fc.integer({ min: 0, max: 70 }),
  }),
});

test("there are at least six pieces, unlike each other, and some follow the time alone", async () => {
  assert.ok(new Set(PIECES.map((piece) => piece.id)).size >= 6);
  assert.ok(PIECES.filter((piece) => !piece.inputs.includes("weather")).length >= 2);
  assert.ok((await closestPair(PIECES.map((piece) => sceneOf(piece, NOON)))) > 15);
  assert.equal(knowsPiece("constructor"), false);
});

for (const piece of PIECES) {
  describe(piece.id, () => {
    it("fills any frame at any time, place and weather, within a phone's means", async () => {
      const property = fc.asyncProperty(anyMoment, async ({ at, size, place, weather }) => {
        const scene = sceneOf(piece, at, weather, size, place);
        const ids = scene.layers.map((layer) => layer.id);
        assert.equal(new Set(ids).size, ids.length);
        assert.ok(ids.length <= MOST_LAYERS);
        assert.ok(scene.layers.flatMap((layer) => layer.shapes).length <= MOST_SHAPES);
        assert.equal(/NaN|undefined|Infinity/.test(sceneMarkup(scene, at / SECOND, size)), false);
        const pixels = await pixelsOf(scene, at / SECOND, size);
        assert.ok(
          pixels.every((value, index) => index % 4 !== 3 || value > 180),
          "a gap shows",
        );
      });
      await fc.assert(property, { seed: 3, numRuns: 20, endOnFailure: true });
    });

    it("looks different at dawn, noon, dusk and night", async () => {
      assert.ok(
        (await closestPair([DAWN, NOON, DUSK, NIGHT].map((at) => sceneOf(piece, at)))) > 10,
      );
    });

    it("goes through sunset without a jump", async () => {
      const moments = Array.from({ length: 30 }, (_, step) => DUSK + step * 4 * MINUTE);
      const pictures = await Promise.all(moments.map((at) => pixelsOf(sceneOf(piece, at))));
      const steps = pictures.slice(1).map((picture, index) => distance(picture, pictures[index]));
      assert.ok(Math.max(...steps) < 16);
    });

    it("never stops, repeats or jerks", () => {
      const scene = sceneOf(piece, NOON, { condition: "snow" });
      const start = NOON / SECOND;
      const seen = new Set();
      for (let second = 0; second < 1200; second += 1)
        seen.add(JSON.stringify(posesAt(scene, start + second)));
      assert.equal(seen.size, 1200);

      for (let frame = 0; frame < 3600; frame += 1) {
        const [before, after] = [frame, frame + 1].map((each) => posesAt(scene, start + each / 60));
        const jerks = (pose, at) =>
          pose.opacity > 0.02 && Math.hypot(pose.x - before[at].x, pose.y - before[at].y) > 3;
        assert.equal(after.some(jerks), false);
      }
    });

    it("is the same picture on every device", () => {
      assert.deepEqual(piece.form(frameFor(SQUARE)), piece.form(frameFor(SQUARE)));
    });

    if (!piece.inputs.includes("weather")) {
      it("ignores the weather", () => {
        assert.deepEqual(sceneOf(piece, NOON, { condition: "storm" }), sceneOf(piece, NOON));
      });
      return;
    }

    it("is clear when there is no sample", () => {
      assert.deepEqual(sceneOf(piece, NOON, null), sceneOf(piece, NOON, { condition: "clear" }));
    });

    it("looks different in each condition, by day and by night", async () => {
      const inEach = (at) => CONDITIONS.map((condition) => sceneOf(piece, at, { condition }));
      assert.ok((await closestPair(inEach(NOON))) > 10);
      assert.ok((await closestPair(inEach(NIGHT))) > 4);
    });

    it("shows the temperature and the wind", async () => {
      assert.ok(
        (await closestPair([-5, 32].map((tempC) => sceneOf(piece, NOON, { tempC })))) > 1.5,
      );
      const [calm, gale] = [0, 15].map((windMs) =>
        travelInAMinute(sceneOf(piece, NOON, { condition: "cloud", windMs })),
      );
      assert.ok(gale > calm * 1.3);
    });
  });
}
