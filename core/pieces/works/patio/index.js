import { alpha, byLight, mix } from "../../kit/colour.js";
import { moonShape } from "../../kit/figures.js";
import { clamp, lerp, ramp } from "../../kit/numbers.js";
import { ellipse, join, polygon, rect } from "../../kit/paths.js";
import { swept } from "../../kit/shadows.js";
import { fill, glow, layer, vertical } from "../../kit/shapes.js";
import { arched, formCourtyard } from "./courtyard.js";

const LIGHT = {
  night: {
    sky: ["#060a24", "#1c2757"],
    pink: "#47295a",
    ochre: "#4b4052",
    lime: "#666892",
    shade: "#0b0826",
    sea: "#101c45",
    green: "#10242f",
  },
  twilight: {
    sky: ["#232a6b", "#c9708a"],
    pink: "#8c3a6e",
    ochre: "#94604f",
    lime: "#ac8fa8",
    shade: "#241247",
    sea: "#2f3777",
    green: "#1d3540",
  },
  dawn: {
    sky: ["#8fb0d6", "#ffe0c2"],
    pink: "#f29aa0",
    ochre: "#f5c581",
    lime: "#fdebdf",
    shade: "#6a4a92",
    sea: "#6fa3bd",
    green: "#46756a",
  },
  dusk: {
    sky: ["#56629f", "#ffbe7d"],
    pink: "#ee5a5a",
    ochre: "#f59b31",
    lime: "#ffd7ae",
    shade: "#561b5c",
    sea: "#41598f",
    green: "#34523f",
  },
  day: {
    sky: ["#1e69c2", "#9fd2ec"],
    pink: "#ec5f8c",
    ochre: "#f5b530",
    lime: "#fbf0e0",
    shade: "#661a5e",
    sea: "#127fa6",
    green: "#2b7358",
  },
};

function walls(form, { sun, night, moonPhase }, palette, { width }, light) {
  const { ground, wall, lowWallTop, beams, steps, cactus } = form;
  // Shadows stop at the edge of the wall that they fall on.
  const shadowOn = (left, right, reach) => (outline) =>
    polygon(
      swept(
        outline,
        light.cast.map((part) => part * reach),
      ).map(([x, y]) => [clamp(x, left, right), Math.min(y, ground)]),
    );
  const [dx, dy] = light.cast;
  const beamShadow = (beam) =>
    shadowOn(wall.left, Infinity, dx < 0 ? Math.min(1, (wall.left - beam[0][0]) / dx) : 1)(beam);
  const arms = cactus.map(({ x, tall }) => arched(x, ground, 29, tall));
  const overhang = Math.min(0, dx) * 1.3;

  return [
    fill(rect(0, 0, width, lowWallTop + 2), vertical(0, lowWallTop, palette.sky)),
    fill(
      moonShape([wall.left * (0.5 - sun.across * 0.2), lowWallTop * 0.36], 38, moonPhase),
      alpha("#f8f1da", night),
    ),
    fill(rect(0, lowWallTop, wall.left + 2, ground - lowWallTop + 2), palette.ochre),
    fill(
      join([
        ...arms.map(shadowOn(-Infinity, wall.left, 0.22)),
        polygon([
          [wall.left, lowWallTop],
          [wall.left, ground],
          [wall.left + overhang, ground],
          [wall.left + overhang, Math.min(ground, lowWallTop + dy)],
        ]),
      ]),
      light.shadow,
    ),
    fill(
      rect(wall.left, wall.top, width - wall.left, ground - wall.top + 2),
      vertical(wall.top, ground, [palette.pink, mix(palette.pink, palette.ochre, 0.24)]),
    ),
    fill(
      join([...beams.map(beamShadow), ...steps.map(shadowOn(wall.left, Infinity, 0.3))]),
      light.shadow,
    ),
    fill(join(beams.map(polygon)), mix(palette.lime, palette.ochre, 0.3)),
    fill(join(arms.map(polygon)), palette.green),
    fill(
      join(cactus.map(({ x, tall }) => polygon(arched(x + sun.across * 8, ground, 9, tall - 7)))),
      alpha(palette.lime, 0.22),
    ),
  ];
}

function doorway({ door, ground, pool, deck, steps }, { sun, night }, palette) {
  const { x, wide, tall } = door;
  const lamp = "#ffbe55";
  const horizon = ground - tall * 0.3;
  const spill = polygon([
    [x - wide / 2, ground],
    [x + wide / 2, ground],
    [x + wide * 0.8, pool],
    [x - wide * 0.8, pool],
  ]);
  return [
    fill(ellipse([x, ground - tall * 0.4], wide * 1.9, tall * 0.95), glow("#ff8a4a", night * 0.4)),
    fill(
      polygon(arched(x, ground + 1, wide, tall)),
      mix(mix(palette.pink, palette.shade, 0.45 - sun.across * 0.2), lamp, night),
    ),
    fill(
      polygon(arched(x + 13, ground + 1, wide - 28, tall - 16)),
      vertical(ground - tall * 1.5, horizon, palette.sky),
    ),
    fill(
      rect(x + 27 - wide / 2, horizon, wide - 28, ground - horizon),
      vertical(horizon, ground, [palette.sea, mix(palette.sea, palette.sky[1], 0.4)]),
    ),
    fill(join(steps.map(polygon)), palette.lime),
    fill(deck, mix(palette.lime, palette.pink, 0.24)),
    fill(spill, alpha(lamp, night * 0.6)),
  ];
}

function reflections({ pool, wall, door }, { night }, palette, { width, height }) {
  const deep = height - pool;
  const mirrored = (colour, left, wide) =>
    fill(
      rect(left, pool, wide, deep),
      vertical(pool, height, [mix(colour, palette.sea, 0.36), mix(colour, palette.sea, 0.94)]),
    );
  return [
    mirrored(palette.ochre, 0, wall.left + 1),
    mirrored(palette.pink, wall.left, width - wall.left),
    mirrored(mix(palette.sky[1], "#ffbe55", night), door.x - door.wide / 2, door.wide),
    fill(rect(0, pool - 1, width, 10), mix(palette.shade, palette.sea, 0.4)),
  ];
}

function lightOf({ sun }) {
  const high = clamp(Math.abs(sun.altitude) / 65);
  const source = sun.altitude > -6 ? 1 : -1;
  return {
    cast: [-sun.across * 230 * source, lerp(34, 270, high)],
    strength: ramp(0, 5, Math.abs(sun.altitude + 6)) * 0.42,
  };
}

/** A pink wall by the sea, where a row of beams is the sundial and an unseen palm the breeze. */
export const patio = {
  id: "patio",
  inputs: ["time"],
  posterHour: 15.2,
  form: formCourtyard,
  paint(form, moment, frame) {
    const palette = byLight(moment, LIGHT);
    const { cast, strength } = lightOf(moment);
    const shadow = alpha(palette.shade, strength);
    const tints = [palette.sky[1], palette.sea, palette.pink];
    return [
      layer("walls", [
        walls(form, moment, palette, frame, { cast, shadow }),
        doorway(form, moment, palette),
        reflections(form, moment, palette, frame),
      ]),
      form.fronds.map(({ root, path }, index) =>
        layer(`frond${index}`, [fill(path, alpha(palette.shade, strength * 0.75))], {
          pivot: root,
          turn: [
            [6, 3.4],
            [1.5, 1.1],
          ],
        }),
      ),
      form.ripples.map((path, index) =>
        layer(`ripples${index}`, [fill(path, alpha(tints[index], 0.6))], {
          x: [[60, 5]],
          y: [[4, 2.3]],
          dim: [0.6, 3],
        }),
      ),
    ];
  },
};
