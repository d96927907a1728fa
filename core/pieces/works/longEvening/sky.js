import { alpha, mix } from "../../kit/colour.js";
import { distantLightning } from "../../kit/falling.js";
import { brush, moonShape, spine } from "../../kit/figures.js";
import { lerp, ramp, seeded, times } from "../../kit/numbers.js";
import { blob, ellipse, join, rect } from "../../kit/paths.js";
import { fill, glow, layer, vertical, wave } from "../../kit/shapes.js";
import { horizonOf } from "./land.js";

// Place across and down the sky, length, and the cover at which the cloud has formed.
const CLOUDS = [
  { across: 0.2, down: 0.42, length: 560, from: 0 },
  { across: 0.84, down: 0.66, length: 430, from: 0 },
  { across: 0.72, down: 0.27, length: 980, from: 0.5 },
  { across: 0.16, down: 0.12, length: 1100, from: 0.6 },
];

function wisp(x, y, length, thick, random) {
  const edge = (side, lift) =>
    times(7, (step) => {
      const share = (step + 1) / 8;
      const swell = Math.sin(share * Math.PI) ** 1.8 * random(0.55, 1.2);
      return [x + side * (share - 0.5) * length, y - side * swell * thick * lift];
    });
  const [left, right] = [
    [x - length / 2, y],
    [x + length / 2, y],
  ];
  return blob([left, left, ...edge(1, 1), right, right, ...edge(-1, 0.3)]);
}

function bird([x, y], span, random) {
  const wing = (side) =>
    brush(spine([x, y], side * random(38, 66), span, side * 55, 4), [2.8, 2.4, 0]);
  return join([wing(-1), wing(1)]);
}

export function formSky(frame) {
  const random = seeded(5);
  const horizon = horizonOf(frame);
  const star = () =>
    ellipse([random(0, frame.width), random() ** 1.4 * horizon * 0.85], 0.9 + random() ** 5 * 1.9);
  const cloud = ({ across, down, length }) =>
    times(4, (row) => {
      const x = frame.width * across + random(-0.24, 0.24) * length;
      const y = horizon * down + (row - 1.5) * length * 0.034;
      return wisp(x, y, length * random(0.6, 1), length * (0.062 - row * 0.013), random);
    });
  const flier = (place) => [
    frame.width / 2 + place * 34 + random(-12, 12),
    horizon * 0.56 + random(-26, 26) - place * 5,
  ];
  return {
    stars: times(2, () => join(times((frame.width * horizon) / 15000, star))),
    clouds: CLOUDS.map(cloud),
    flock: join(times(6, (place) => bird(flier(place), random(9, 14), random))),
  };
}

export function paintSky({ stars, clouds, flock }, moment, palette, frame) {
  const { sun, night, day, lowSun, cover, fog, rain, storm, wind, moonPhase } = moment;
  const { width } = frame;
  const horizon = horizonOf(frame);
  const placed = (across, altitude) => [
    width * (0.5 + across * 0.29),
    horizon * (0.95 - 0.78 * Math.tanh(altitude / 30)) + ramp(0, -6, altitude) * 60,
  ];
  const sunAt = placed(sun.across, sun.altitude);
  const moonAt = placed(-sun.across * 0.6 + 0.55, 12 - sun.altitude * 0.35);
  const open = 1 - ramp(0.2, 0.85, cover);
  const sunlight = ramp(-6, -2, sun.altitude) * Math.max(open, fog * 0.7);
  const moonlight = night * lerp(1, 0.1, cover ** 2);
  const disc = mix("#fffdf4", "#fff0c4", lowSun);

  const cloudLayer = (wisps, index) => {
    const formed = ramp(CLOUDS[index].from - 0.5, CLOUDS[index].from, cover);
    const body = formed * lerp(0.55, 0.92, cover) * (1 - fog);
    const shade = (path) => {
      const colours = [
        alpha(palette.cloud, body * 0.75),
        alpha(mix(palette.cloud, palette.lit, 0.75), body),
      ];
      return fill(path, vertical(path.bounds[1], path.bounds[3], colours));
    };
    return layer(`cloud${index}`, wisps.map(shade), {
      x: [wave(260, 53 + index * 7), wave(wind * 150, 11)],
    });
  };

  return [
    layer("sky", [
      fill(rect(0, 0, width, horizon + 90), vertical(0, horizon, palette.sky)),
      fill(
        ellipse(sunAt, 430, 330),
        glow(disc, ramp(-9, 0, sun.altitude) * 0.56 * Math.sqrt(open)),
      ),
      fill(ellipse(sunAt, lerp(44, 58, lowSun)), alpha(disc, sunlight)),
      fill(ellipse(moonAt, 230), glow("#a9c2f2", night * 0.3 * (1 - storm))),
      fill(ellipse(moonAt, 42), alpha("#9db4e6", moonlight * 0.12)),
      fill(moonShape(moonAt, 42, moonPhase), alpha("#f6f3e4", moonlight)),
    ]),
    stars.map((field, index) =>
      layer(`stars${index}`, [fill(field, alpha("#e8eeff", night * ramp(0.7, 0, cover)))], {
        dim: wave(0.7, 2.3),
      }),
    ),
    layer(
      "lightning",
      [fill(ellipse([width / 2, horizon * 0.5], 380, 200), glow("#dcd6ff", storm * 0.6))],
      distantLightning([width * 0.4, 50]),
    ),
    clouds.map(cloudLayer),
    layer(
      "flock",
      [
        fill(
          flock,
          alpha(palette.land[3], ramp(0.3, 0.6, day) * (1 - rain) * (1 - fog) * open * 0.7),
        ),
      ],
      {
        y: [wave(16, 4)],
        turn: [wave(7, 5)],
        pass: { every: 71, lasts: 52, by: [width * 0.8, -70], scatter: [120, 70], fade: 0.12 },
      },
    ),
  ];
}
