import { alpha, byLight } from "../../kit/colour.js";
import { lerp, ramp, toward } from "../../kit/numbers.js";
import { ellipse, join, polygon, rect } from "../../kit/paths.js";
import { swept } from "../../kit/shadows.js";
import { fill, layer, linear, stroke } from "../../kit/shapes.js";
import { formRelief } from "./relief.js";

const LIGHT = {
  night: {
    wall: ["#2a3148", "#12151f"],
    field: "#060812",
    shadow: "#020309",
    chalk: "#aeb6c8",
    black: "#080a10",
    red: "#8f2f35",
    yellow: "#f0b13c",
    blue: "#34529e",
  },
  twilight: {
    wall: ["#7d6c8c", "#38385c"],
    field: "#22203f",
    shadow: "#120f2b",
    chalk: "#dccfdc",
    black: "#12101c",
    red: "#b23a3c",
    yellow: "#eaa83c",
    blue: "#2c4494",
  },
  dawn: {
    wall: ["#f7dccd", "#cdbfcb"],
    field: "#9aa9c0",
    shadow: "#41467f",
    chalk: "#fff6ee",
    black: "#211f2b",
    red: "#e2573f",
    yellow: "#f4bb55",
    blue: "#3860ad",
  },
  dusk: {
    wall: ["#f7c684", "#d38863"],
    field: "#b1573f",
    shadow: "#47204a",
    chalk: "#fff0d2",
    black: "#21151a",
    red: "#d6381f",
    yellow: "#ffbf2e",
    blue: "#2b4587",
  },
  day: {
    wall: ["#efe9db", "#ddd5c4"],
    field: "#a9b5ab",
    shadow: "#363d52",
    chalk: "#fffdf7",
    black: "#191a1c",
    red: "#dc3f26",
    yellow: "#f1b41f",
    blue: "#1d4fa3",
  },
};

/** The relief lies like a sundial, the noon sun above it. At night the moon stands opposite. */
function shadowOf({ sun }) {
  const level = Math.hypot(sun.across, sun.ahead);
  const length = lerp(50, 520, (1 - Math.abs(sun.altitude) / 90) ** 3) / Math.max(level, 0.2);
  // Shadows fade out in the twilight, and the moon's fade in from the other side.
  const source = sun.altitude > -6 ? 1 : -1;
  return {
    cast: [-sun.across * length * source, sun.ahead * length * source],
    strength: ramp(0, 5, Math.abs(sun.altitude + 6)),
  };
}

/** A constructivist relief that tells the time by its shadows. */
export const schattenwerk = {
  id: "schattenwerk",
  inputs: ["time"],
  posterHour: 15.9,
  form: formRelief,
  paint({ field, hub, hours, blocks, dials }, moment, { width, height }) {
    const palette = byLight(moment, LIGHT);
    const { cast, strength } = shadowOf(moment);
    const shadows = (parts, [dx, dy], opacity) =>
      fill(
        join(parts.map(({ outline, rise }) => polygon(swept(outline, [dx * rise, dy * rise])))),
        alpha(palette.shadow, opacity),
      );
    const bright = [width * (0.5 + moment.sun.across * 0.5), 0];
    const parts = [...blocks, ...dials];

    const dialLayer = ({ centre, radius, face, inlay, inlays }, index) =>
      layer(
        `dial${index}`,
        [
          fill(ellipse(centre, radius), palette[face]),
          fill(join(inlays.map(polygon)), palette[inlay]),
        ],
        {
          pivot: centre,
          turn: [[300, 17 + radius / 7]],
        },
      );

    return [
      layer("wall", [
        fill(rect(0, 0, width, height), linear(bright, [width - bright[0], height], palette.wall)),
        fill(polygon(field), alpha(palette.field, 0.5)),
        stroke(
          join([330, 470, 720].map((radius) => ellipse(hub, radius))),
          alpha(palette.chalk, 0.45),
          1.6,
        ),
        shadows(parts, cast, strength * 0.2),
        shadows(
          parts,
          cast.map((reach) => reach * 0.55),
          strength * 0.16,
        ),
        shadows(parts, [0, 7], 0.3),
        blocks.map(({ outline, colour }) => fill(polygon(outline), palette[colour])),
        fill(join(hours.map((at, hour) => ellipse(at, hour % 6 ? 3 : 6))), palette.chalk),
        fill(ellipse(toward(hub, 180 + moment.hour * 15, 262), 15), palette.red),
      ]),
      dials.map(dialLayer),
      [330, 470].map((orbit, index) =>
        layer(
          `bead${index}`,
          [
            fill(
              ellipse(toward(hub, index * 200, orbit), 17 - index * 5),
              palette[index ? "chalk" : "black"],
            ),
          ],
          {
            pivot: hub,
            turn: [[260, 61 + index * 22]],
          },
        ),
      ),
    ];
  },
};
