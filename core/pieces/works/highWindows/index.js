import { alpha, byLight, byWeather, glaze, mix } from "../../kit/colour.js";
import { distantLightning, rainfall, snowfall } from "../../kit/falling.js";
import { moonShape } from "../../kit/figures.js";
import { lerp, ramp, times, toward } from "../../kit/numbers.js";
import { ellipse, polygon, rect } from "../../kit/paths.js";
import { fill, glow, layer, vertical } from "../../kit/shapes.js";
import { formTowers } from "./towers.js";
import { formViaduct, paintViaduct } from "./viaduct.js";

const LIGHT = {
  night: { sky: ["#03121c", "#0a3340", "#27696b"], lit: "#12343f", shade: "#05141e" },
  twilight: { sky: ["#0b2742", "#2f5f75", "#e09a68"], lit: "#74545c", shade: "#101f35" },
  dawn: { sky: ["#6a9bb0", "#d5cfc2", "#fbd3ae"], lit: "#f9bda2", shade: "#35506e" },
  dusk: { sky: ["#1f6474", "#9db59a", "#fbc66e"], lit: "#f47f45", shade: "#1d3347" },
  day: { sky: ["#3d97a8", "#9dcfca", "#f1ead0"], lit: "#fbe9c6", shade: "#2a5a70" },
};
const WEATHER = {
  cloud: { sky: ["#7b8f94", "#b4bdb6", "#e3ddc8"], lit: "#cfc4ae", shade: "#48595f" },
  rain: { sky: ["#2b4156", "#56748a", "#9fb2b8"], lit: "#62798a", shade: "#1b2c3e" },
  snow: { sky: ["#8792a8", "#b9bfcd", "#ebe7e6"], lit: "#e9e6ea", shade: "#566078" },
  fog: { sky: ["#b9bdb4", "#d9d7c8", "#e8e2d0"], lit: "#b6b5a8", shade: "#687578" },
  storm: { sky: ["#10121f", "#33334a", "#8b7f78"], lit: "#5f5a64", shade: "#10121d" },
};

// Each household's lamp, and the hours at which it rises and goes to bed.
const LAMPS = [
  { colour: "#ffe9b8", from: 7.5, to: 20.5 },
  { colour: "#ffc766", from: 6.5, to: 22.5 },
  { colour: "#ff9f4d", from: 5.5, to: 24.5 },
  { colour: "#ffd98a", from: 0, to: 30 },
];

function lampLight({ from, to }, index, { hour, sun, rain, storm }) {
  const sinceMidnight = hour < 3 ? hour + 24 : hour;
  const awake = ramp(from - 0.5, from, sinceMidnight) * ramp(to + 0.5, to, sinceMidnight);
  const gloom = ramp(8 - index * 3, 2 - index * 3, sun.altitude);
  return awake * Math.max(gloom, index < 2 ? rain * 0.8 : storm * 0.8);
}

function skyLayers(moment, { sky }, { width, height }) {
  const { sun, night, cover, storm, moonPhase } = moment;
  const open = ramp(0.95, 0.2, cover);
  const sunAt = [
    width * (0.5 + sun.across * 0.34),
    height * (0.46 - 0.36 * Math.tanh(sun.altitude / 26)),
  ];
  const sunlight = ramp(-5, 0, sun.altitude) * open;
  // Planes of light cut the sky by day; by night they are searchlights.
  const shaft = (index) => {
    const foot = [width * (0.2 + index * 0.3), height * 0.8];
    const edges = [-4, 4].map((spread) =>
      toward(foot, (index % 2 ? -20 : 16) + spread, height * 1.1),
    );
    return layer(`shaft${index}`, [fill(polygon([foot, ...edges]), alpha("#fff4d6", 0.06))], {
      pivot: foot,
      turn: [[20, 13]],
    });
  };
  return [
    layer("sky", [
      fill(rect(0, 0, width, height * 0.7), vertical(0, height * 0.66, sky)),
      fill(rect(0, height * 0.68, width, height * 0.32), sky[2]),
      [250, 165].map((radius) => fill(ellipse(sunAt, radius), alpha("#fff3cf", sunlight * 0.14))),
      fill(ellipse(sunAt, 88), alpha("#fff6da", sunlight)),
      fill(
        moonShape([width * (0.42 - sun.across * 0.1), height * 0.17], 54, moonPhase),
        alpha("#f4efd6", night * Math.max(0.1, open)),
      ),
    ]),
    layer(
      "lightning",
      [fill(ellipse([width / 2, height * 0.3], 420, 260), glow("#e0dcff", storm * 0.6))],
      distantLightning([width * 0.4, 40]),
    ),
    times(3, shaft),
  ];
}

/** The colder the day, the more the roofs steam. */
function plume([x, y], name, { warmth, wind, day }) {
  const paint = glow(mix("#7fa5ab", "#ffffff", day), lerp(0.34, 0, warmth), [1, 0.85, 0.4, 0]);
  const by = [30 + wind * 300, -190 + wind * 110];
  return times(4, (puff) =>
    layer(`${name}${puff}`, [fill(ellipse([x + by[0] / 2, y + by[1] / 2], 92, 66), paint)], {
      pass: { every: 14, phase: puff / 4, by, grow: 0.85, scatter: [8, 4], fade: 0.3 },
    }),
  );
}

/** A city of two-toned towers, whose windows keep the hours of the people behind them. */
export const highWindows = {
  id: "high-windows",
  inputs: ["time", "weather"],
  posterHour: 17.8,
  form: (frame) => ({ ranks: formTowers(frame), viaduct: formViaduct(frame) }),
  paint({ ranks, viaduct }, moment, frame) {
    const { sun, fog, day, warmth } = moment;
    const { width, height } = frame;
    const palette = byWeather(moment, byLight(moment, LIGHT), LIGHT.night, WEATHER);
    const haze = mix(palette.sky[1], palette.sky[2], 0.6);
    const lit = glaze(palette.lit, ["#ff9a56", warmth * day * 0.3]);
    const sunOn = [ramp(0.5, -0.05, sun.across), ramp(-0.2, 0.6, sun.across)];

    const rankLayers = ({ faces, piers, tanks, windows, vents }, index) => {
      const far = [0.76, 0.48, 0.22, 0][index];
      const distant = (colour) => mix(colour, haze, far + (1 - far) * fog * far);
      const tone = (side) =>
        distant(mix(palette.shade, lit, sunOn[side] * (index === 3 ? 0.5 : 1)));
      const lamp = (panes, household) =>
        fill(
          panes,
          alpha(
            LAMPS[household].colour,
            lampLight(LAMPS[household], household, moment) * (1 - far * (0.6 + fog)),
          ),
        );
      const shapes = [
        fill(tanks, distant(palette.shade)),
        faces.map((face, side) => fill(face, tone(side))),
        fill(piers, alpha(mix(palette.shade, "#000000", 0.4), 0.24 * (1 - far) * (1 - fog * 0.6))),
        windows.map(lamp),
      ];
      const bank = ellipse(
        [width * (index === 1 ? 0.62 : 0.36), height * (0.36 + index * 0.18)],
        width * 0.55,
        height * 0.13,
      );
      return [
        vents
          .map((vent) => plume(vent, `steam${index}`, moment))
          .filter(() => index === 1 || index === 2),
        layer(`rank${index}`, shapes, { x: [[8 + index * 13, 21, 1]] }),
        (index === 1 || index === 2) &&
          layer(`fog${index}`, [fill(bank, glow(haze, fog))], { x: [[width * 0.25, 23]] }),
      ];
    };

    return [
      skyLayers(moment, palette, frame),
      ranks.map(rankLayers),
      paintViaduct(viaduct, moment, palette, frame),
      rainfall(frame, moment, { colour: "#dce8f0", opacity: 0.42 }),
      snowfall(frame, moment, { colour: mix("#c9dbe0", "#ffffff", day) }),
    ];
  },
};
