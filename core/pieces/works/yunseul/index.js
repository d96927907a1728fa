import { alpha, mix } from "../../kit/colour.js";
import { rainfall, snowfall } from "../../kit/falling.js";
import { lerp, times } from "../../kit/numbers.js";
import { ellipse, join, rect } from "../../kit/paths.js";
import { fill, glow, layer, stroke, vertical } from "../../kit/shapes.js";
import { paletteOf } from "./palette.js";
import { formGlints, formRipples, glintPath } from "./ripples.js";

function rainRings({ width, height }, colour) {
  return times(9, (index) => {
    const near = 0.16 + index * 0.09;
    const centre = [width * (0.14 + ((index * 0.618) % 1) * 0.74), height * near];
    const radius = lerp(50, 200, near);
    const rings = [1, 0.66, 0.3].map((share) =>
      ellipse(centre, radius * share, radius * share * 0.27),
    );
    return layer(`ring${index}`, [stroke(join(rings), colour, lerp(1.8, 4, near))], {
      pass: { every: 2.6 + index * 0.13, grow: 0.92, scatter: [width * 0.14, 50], fade: 0.45 },
    });
  });
}

/** Open water with no horizon, and the path of glitter that the sun or the moon lays on it. */
export const yunseul = {
  id: "yunseul",
  inputs: ["time", "weather"],
  posterHour: 15,
  form: (frame) => ({ ripples: formRipples(frame), glints: formGlints(frame) }),
  paint({ ripples, glints }, moment, frame) {
    const { sun, night, cover, rain, snow, storm, wind } = moment;
    const { width, height } = frame;
    const { water, trough, crest, glint } = paletteOf(moment);
    const path = Math.round(width * (0.5 + sun.across * lerp(0.27, -0.2, night)));
    const shine = 1 - cover ** 2;

    // Every tone rides one swell, each a little later than the last, so outlines seem to flow.
    const swell = (lag) => ({
      lag,
      x: [
        [62, 5.2, 1],
        [wind * 36, 1.9, 2],
      ],
      y: [
        [17, 3.3, 3],
        [wind * 12, 1.5, 4],
      ],
    });
    const tones = [
      vertical(0, height, [
        trough[0],
        mix(trough[1], water[1], 0.5),
        mix(trough[1], water[2], 0.5),
      ]),
      trough[1],
      trough[2],
    ];

    return [
      layer("water", [
        fill(rect(0, 0, width, height), vertical(0, height, water)),
        fill(
          ellipse([path, height * 0.05], 330, height * 0.85),
          glow(glint, shine * lerp(0.7, 0.42, night)),
        ),
      ]),
      layer(
        "crests",
        [fill(ripples.crests, alpha(crest, 0.42 + wind * 0.25 + snow * 0.5))],
        swell(0),
      ),
      ripples.troughs.map((block, index) =>
        layer(`trough${index}`, [fill(block, tones[index])], swell((index + 1) * 0.55)),
      ),
      glints.map((set, index) =>
        layer(
          `glints${index}`,
          [fill(glintPath(set, path), alpha(glint, shine * (1 - rain) * (1 - snow)))],
          {
            x: [[26, 2.9]],
            y: [[7, 2.1]],
            pass: { every: 4.4, phase: index / glints.length, scatter: [26, 22], fade: 0.35 },
          },
        ),
      ),
      rainRings(frame, alpha(glint, (rain - storm) * 0.8)),
      rainfall(frame, { ...moment, rain: storm }, { colour: glint, opacity: 0.4 }),
      snowfall(frame, moment, { colour: glint, size: 6 }),
    ];
  },
};
