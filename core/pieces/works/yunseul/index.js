import { along, alpha, mix } from "../../kit/colour.js";
import { rainfall, snowfall } from "../../kit/falling.js";
import { lerp, ramp, times } from "../../kit/numbers.js";
import { ellipse, join, rect } from "../../kit/paths.js";
import { fill, glow, layer, linear, stroke, vertical, wave } from "../../kit/shapes.js";
import { paletteOf } from "./palette.js";
import { formGlints, formSwells, glintPath } from "./swells.js";

function rainRings({ width, height }, colour) {
  return times(9, (index) => {
    const near = 0.16 + index * 0.09;
    const centre = [width * (0.14 + ((index * 0.618) % 1) * 0.74), height * near];
    const radius = lerp(60, 250, near);
    const rings = [1, 0.66, 0.3].map((share) =>
      ellipse(centre, radius * share, radius * share * 0.27),
    );
    return layer(`ring${index}`, [stroke(join(rings), colour, lerp(1.8, 4, near))], {
      pass: { every: 2.6 + index * 0.13, grow: 0.92, scatter: [width * 0.14, 50], fade: 0.3 },
    });
  });
}

function paintSwell({ near, body, apron, top, foot, streaks, rim }, row, moment, palette, light) {
  const { wind, snow, storm } = moment;
  const water = along(palette.water, near);
  const trough = along(palette.trough, near);
  const spread = lerp(330, 620, near);
  const alongPath = (plain, faint, bright) =>
    linear([light.x - spread, 0], [light.x + spread, 0], [plain, faint, bright, faint, plain]);
  const foam = Math.max(0.3 + wind * 0.3, snow, storm * 0.8);
  const rimColour = (share) =>
    alpha(mix(palette.crest, palette.glint, light.shine * share), foam + light.shine * share);

  const shapes = [
    fill(body, vertical(top, foot, [trough, water])),
    fill(apron, water),
    fill(
      ellipse([light.x, lerp(top, foot, 0.86)], spread * 0.85, (foot - top) * 0.62),
      glow(palette.glint, light.shine * lerp(1, 0.16, near ** 0.7)),
    ),
    fill(
      join([streaks, rim]),
      light.shine ? alongPath(rimColour(0), rimColour(0.25), rimColour(1)) : rimColour(0),
    ),
  ];
  // Each row repeats the one behind it a moment later, so the swell rolls toward us.
  const reach = lerp(0.16, 1, near);
  return layer(`swell${row}`, shapes, {
    lag: row * 0.9,
    x: [wave(lerp(30, 70, near), 4.6), wave(wind * 58 * reach, 1.3, 1)],
    y: [wave(20 * reach, 2.6, 2), wave(wind * 30 * reach, 1.4, 3)],
  });
}

/** Open water with no horizon, and the path of glitter that the sun or the moon lays on it. */
export const yunseul = {
  id: "yunseul",
  inputs: ["time", "weather"],
  posterHour: 15,
  form: (frame) => ({ swells: formSwells(frame), glints: formGlints(frame) }),
  paint({ swells, glints }, moment, frame) {
    const { sun, night, cover, rain, storm } = moment;
    const palette = paletteOf(moment);
    const light = {
      x: Math.round(frame.width * (0.5 + sun.across * lerp(0.24, -0.2, night))),
      shine: ramp(0.85, 0.3, cover) * lerp(1, 0.8, night),
    };
    const sparkle = (set, index) =>
      layer(`glints${index}`, [fill(glintPath(set, light.x), alpha(palette.glint, light.shine))], {
        x: [wave(26, 2.9)],
        y: [wave(7, 2.1)],
        pass: { every: 3.4, phase: index / glints.length, scatter: [30, 26], fade: 0.4 },
      });

    return [
      layer("distance", [fill(rect(0, 0, frame.width, 40), palette.water[0])]),
      swells.map((swell, row) => paintSwell(swell, row, moment, palette, light)),
      glints.map(sparkle),
      rainRings(frame, alpha(palette.glint, (rain - storm) * 0.8)),
      rainfall(
        frame,
        { ...moment, rain: Math.max(storm, rain * 0.7) },
        { colour: palette.glint, opacity: 0.4 },
      ),
      snowfall(frame, moment, { colour: palette.glint, size: 6 }),
    ];
  },
};
