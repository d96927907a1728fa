import { alpha, byLight, byWeather, glaze, mix } from "../../kit/colour.js";
import { rainfall, snowfall } from "../../kit/falling.js";
import { lerp, ramp, times } from "../../kit/numbers.js";
import { ellipse, rect } from "../../kit/paths.js";
import { fill, glow, layer, stroke, vertical, wave } from "../../kit/shapes.js";
import { formSheet } from "./sheet.js";

const LIGHT = {
  night: { ground: ["#040b1e", "#0a2140"], print: "#a9c4de" },
  twilight: { ground: ["#0e1240", "#4a3670"], print: "#e2d6ee" },
  dawn: { ground: ["#27407c", "#b97f92"], print: "#fff0e6" },
  dusk: { ground: ["#2c1c3c", "#a8502f"], print: "#ffe6bd" },
  day: { ground: ["#0b3577", "#17609f"], print: "#f3f8f6" },
};
const WEATHER = {
  cloud: { ground: ["#34506e", "#64839b"], print: "#eef1ee" },
  rain: { ground: ["#0a3540", "#1f6a6b"], print: "#dcf0e8" },
  snow: { ground: ["#4a6c9f", "#a3bbd8"], print: "#ffffff" },
  fog: { ground: ["#7d9aab", "#c5d2d3"], print: "#fbfcf9" },
  storm: { ground: ["#0c0e1f", "#33365c"], print: "#dcdcf0" },
};

function printed({ solid, leafy, sheer, hairs, bloom }, colour, strength, open = 0) {
  return [
    fill(bloom, alpha(colour, strength * open * 0.28)),
    fill(sheer, alpha(colour, strength * 0.34)),
    fill(leafy, alpha(colour, strength * 0.76)),
    stroke(hairs, alpha(colour, strength * 0.8), 1.6),
    fill(solid, alpha(colour, strength * 0.94)),
  ];
}

function fireflies({ width, height }, strength) {
  return times(5, (index) => {
    const at = [width * (0.16 + index * 0.17), height * (0.36 + ((index * 0.618) % 1) * 0.44)];
    const shapes = [
      fill(ellipse(at, 46), glow("#ffd86b", strength * 0.6)),
      fill(ellipse(at, 4.5), alpha("#fff6c9", strength)),
    ];
    return layer(`firefly${index}`, shapes, {
      x: [wave(170, 7)],
      y: [wave(130, 5.3)],
      dim: wave(1, 1.4),
    });
  });
}

/** A cyanotype of wayside plants that is still being exposed, and still alive. */
export const herbier = {
  id: "herbier",
  inputs: ["time", "weather"],
  posterHour: 14.5,
  form: formSheet,
  paint({ faint, plants, seeds, grasses }, moment, frame) {
    const { sun, day, night, cover, fog, rain, snow, wind, warmth } = moment;
    const { width, height } = frame;
    const palette = byWeather(moment, byLight(moment, LIGHT), LIGHT.night, WEATHER);
    // Heat tones the print like tea, and frost turns it violet.
    const ground = glaze(
      palette.ground,
      ["#0d7a78", warmth * day * 0.3],
      ["#3b3fa8", -warmth * day * 0.25],
    );
    const print = glaze(palette.print, ["#ffdf9e", warmth * 0.5], ["#dcecff", -warmth * 0.5]);
    const sunAt = [
      width * (0.5 + sun.across * 0.3),
      height * (0.78 - 0.58 * Math.tanh(sun.altitude / 30)),
    ];
    const sunlight = ramp(-7, 0, sun.altitude) * ramp(0.85, 0.2, cover);
    const dry = 1 - Math.max(rain, snow);
    const rooted = (name, strength) => (plant, index) =>
      layer(
        `${name}${index}`,
        printed(plant, print, strength, ramp(-0.7, 0.7, warmth) * lerp(0.4, 1.3, day)),
        {
          pivot: plant.foot,
          lean: wind * 6,
          // One gust crosses the sheet from the left.
          lag: plant.foot[0] / 700,
          turn: [wave(2, 4.3), wave(wind * 4.5, 1.6, 1)],
        },
      );

    return [
      layer("coat", [
        fill(rect(0, 0, width, height), vertical(0, height, ground)),
        fill(ellipse(sunAt, 420), glow(mix("#8fd4f0", "#ffc47a", moment.lowSun), sunlight * 0.5)),
      ]),
      faint.map(rooted("faint", lerp(0.24, 0.14, fog))),
      grasses.map((tuft, index) =>
        layer(`grass${index}`, [fill(tuft, alpha(print, 0.14 + index * 0.2))], {
          x: [wave(9, 3.7), wave(wind * 18, 1.6, 1)],
        }),
      ),
      plants.map(rooted("plant", lerp(1, 0.8, fog))),
      seeds.map((seed, index) =>
        layer(`seed${index}`, printed(seed, print, dry * lerp(0.9, 0.5, night)), {
          y: [wave(50, 5)],
          turn: [wave(40, 4)],
          pass: {
            every: 29 + index * 4.3,
            by: [lerp(300, 1000, wind), -110],
            scatter: [width * 0.2, height * 0.08],
          },
        }),
      ),
      fireflies(frame, night * dry * (1 - fog) * ramp(-0.7, -0.1, warmth)),
      rainfall(frame, moment, { colour: print, opacity: 0.45 }),
      snowfall(frame, moment, { colour: print, size: 6.5 }),
    ];
  },
};
