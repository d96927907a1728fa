import { alpha, byLight } from "../../kit/colour.js";
import { lerp, toward } from "../../kit/numbers.js";
import { ellipse, join, polygon, rect } from "../../kit/paths.js";
import { casterOf, swept } from "../../kit/shadows.js";
import { fill, layer, linear, stroke, wave } from "../../kit/shapes.js";
import { formRelief } from "./relief.js";
import { LIGHT } from "./palette.js";

/** The relief lies like a sundial, with the noon sun at its top. */
function shadowOf({ sun }) {
  const { across, ahead, altitude, strength } = casterOf(sun);
  const length = lerp(50, 460, (1 - altitude / 90) ** 3) / Math.max(Math.hypot(across, ahead), 0.2);
  return { cast: [-across * length, ahead * length], strength };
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
    const parts = [...blocks, ...dials].filter((part) => part.rise > 0);

    const dialLayer = ({ centre, radius, face, inlay, inlays }, index) =>
      layer(
        `dial${index}`,
        [
          fill(ellipse(centre, radius), palette[face]),
          fill(join(inlays.map(polygon)), palette[inlay]),
        ],
        {
          pivot: centre,
          turn: [wave(300, 17 + radius / 7)],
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
        shadows(parts, cast, strength * 0.3),
        shadows(parts, [0, 5], 0.25),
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
            turn: [wave(260, 61 + index * 22)],
          },
        ),
      ),
    ];
  },
};
