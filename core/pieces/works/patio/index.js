import { alpha, byLight, mix } from "../../kit/colour.js";
import { clamp, lerp } from "../../kit/numbers.js";
import { rect } from "../../kit/paths.js";
import { casterOf } from "../../kit/shadows.js";
import { fill, layer, vertical, wave } from "../../kit/shapes.js";
import { formCourtyard } from "./courtyard.js";
import { LAMP, LIGHT } from "./palette.js";
import { paintDoorway, paintWalls } from "./walls.js";

function paintPool({ pool, mirrored, ripples }, { night }, palette, { width, height }) {
  const deep = mix(palette.sea, palette.shade, 0.3);
  const reflected = (path, colour) =>
    fill(path, vertical(pool, height, [mix(colour, palette.shade, 0.22), mix(colour, deep, 0.8)]));
  const tints = [palette.sky[2], palette.sky[1], deep];
  const reflections = [
    reflected(mirrored.lowWall, palette.ochre),
    reflected(mirrored.wall, palette.pink),
    reflected(mirrored.door, mix(palette.sky[2], LAMP, night)),
    fill(rect(-20, pool - 1, width + 40, 9), deep),
  ];
  return [
    layer("pool", reflections, { x: [wave(9, 1.9)] }),
    ripples.map((path, index) =>
      layer(`ripples${index}`, [fill(path, alpha(tints[index], 0.6))], {
        x: [wave(60, 5)],
        y: [wave(4, 2.3)],
        dim: wave(0.6, 3),
      }),
    ),
  ];
}

/** A pink wall by the sea, where a row of beams is the sundial and an unseen palm the breeze. */
export const patio = {
  id: "patio",
  inputs: ["time"],
  posterHour: 15.2,
  form: formCourtyard,
  paint(form, moment, frame) {
    const palette = byLight(moment, LIGHT);
    const { across, altitude, strength } = casterOf(moment.sun);
    const cast = [-across * 230, lerp(70, 250, clamp(altitude / 65))];
    const shadow = alpha(palette.shade, strength * 0.4);
    return [
      layer("walls", [
        paintWalls(form, moment, palette, frame, { cast, shadow }),
        paintDoorway(form, moment, palette),
      ]),
      form.fronds.map(({ root, path }, index) =>
        layer(`frond${index}`, [fill(path, alpha(palette.shade, lerp(0.12, 0.32, strength)))], {
          pivot: root,
          turn: [wave(6, 3.4), wave(1.5, 1.1)],
        }),
      ),
      paintPool(form, moment, palette, frame),
    ];
  },
};
