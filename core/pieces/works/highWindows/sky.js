import { alpha, mix } from "../../kit/colour.js";
import { distantLightning } from "../../kit/falling.js";
import { moonShape } from "../../kit/figures.js";
import { lerp, ramp, seeded, times, toward } from "../../kit/numbers.js";
import { ellipse, polygon, rect } from "../../kit/paths.js";
import { fill, glow, layer, vertical, wave } from "../../kit/shapes.js";

// `from` is the cover at which a cloud has formed.
const CLOUDS = [
  { across: 0.5, down: 0.3, length: 900, from: 0.6 },
  { across: 0.1, down: 0.44, length: 760, from: 0 },
  { across: 0.93, down: 0.42, length: 820, from: 0.5 },
];

/** A bank of cloud drawn with compasses, as on a railway poster. */
function billows([x, base], length, random) {
  const puffs = times(8, (index) => {
    const share = (index + 0.5) / 8;
    const swell = Math.sin(share * Math.PI) ** 1.6 * random(0.6, 1.1);
    return {
      at: (share - 0.5) * length * 0.94,
      lift: swell * length * 0.15,
      radius: length * lerp(0.07, 0.115, swell),
    };
  });
  const top = times(length / 5 + 1, (step) => {
    const along = step * 5 - length / 2;
    const over = puffs.filter(({ at, radius }) => Math.abs(along - at) < radius);
    const heights = over.map(
      ({ at, lift, radius }) => lift + Math.sqrt(radius ** 2 - (along - at) ** 2),
    );
    return [x + along, base - Math.max(0, ...heights)];
  });
  return polygon(top);
}

export function formClouds({ width, height }) {
  const random = seeded(2);
  return CLOUDS.map(({ across, down, length }) =>
    billows([width * across, height * down], length, random),
  );
}

export function paintSky(clouds, moment, { sky, lit }, { width, height }) {
  const { sun, night, cover, fog, storm, wind, moonPhase } = moment;
  const open = ramp(0.9, 0.2, cover);
  const sunAt = [
    width * (0.5 + sun.across * 0.34),
    height * (0.46 - 0.34 * Math.tanh(sun.altitude / 26)),
  ];
  const moon = moonShape([width * (0.42 - sun.across * 0.1), height * 0.17], 54, moonPhase);

  const cloud = (path, index) => {
    const formed = ramp(CLOUDS[index].from - 0.5, CLOUDS[index].from, cover) * (1 - fog);
    const colour = mix(sky[2], lit, 0.25);
    const fade = [alpha(colour, formed * 0.8), alpha(colour, 0)];
    return layer(`cloud${index}`, [fill(path, vertical(path.bounds[1], path.bounds[3], fade))], {
      x: [wave(200, 47), wave(wind * 130, 11)],
    });
  };
  const searchlight = (index) => {
    const foot = [width * (0.3 + index * 0.42), height * 0.7];
    const edges = [-3, 3].map((spread) => toward(foot, (index ? -14 : 12) + spread, height * 0.9));
    return layer(
      `searchlight${index}`,
      [fill(polygon([foot, ...edges]), alpha("#d9fff2", night * 0.07 * ramp(0.85, 0.7, cover)))],
      {
        pivot: foot,
        turn: [wave(20, 9)],
      },
    );
  };
  const flash = fill(ellipse([width / 2, height * 0.3], 420, 260), glow("#e0dcff", storm * 0.6));

  return [
    layer("sky", [
      fill(rect(0, 0, width, height * 0.7), vertical(0, height * 0.66, sky)),
      fill(rect(0, height * 0.68, width, height * 0.32), mix(sky[2], lit, 0.5)),
      fill(ellipse(sunAt, 96), alpha("#fff4d2", ramp(-5, 0, sun.altitude) * open)),
      fill(moon, alpha("#f4efd6", night * Math.max(0.1, open))),
    ]),
    layer("lightning", [flash], distantLightning([width * 0.4, 40])),
    clouds.map(cloud),
    times(2, searchlight),
  ];
}
