import { alpha, byLight, byWeather, glaze, mix } from "../../kit/colour.js";
import { rainfall, snowfall } from "../../kit/falling.js";
import { lerp, ramp, times } from "../../kit/numbers.js";
import { ellipse } from "../../kit/paths.js";
import { fill, glow, layer, vertical, wave } from "../../kit/shapes.js";
import { LIGHT, WEATHER } from "./palette.js";
import { formClouds, paintSky } from "./sky.js";
import { formTowers } from "./towers.js";
import { formViaduct, paintViaduct } from "./viaduct.js";

// Each household's lamp, and the hours at which it rises and goes to bed.
const LAMPS = [
  { colour: "#ffe9b8", from: 7.5, to: 20.5 },
  { colour: "#ffc766", from: 6.5, to: 22.5 },
  { colour: "#ff9f4d", from: 5.5, to: 24.5 },
  { colour: "#ffd98a", from: 0, to: 30 },
];
const DISTANCES = [0.76, 0.44, 0.18, 0];

function lampLight(household, { hour, sun, rain, storm }) {
  const { from, to } = LAMPS[household];
  const lateHour = hour < 3 ? hour + 24 : hour;
  const awake = ramp(from - 0.5, from, lateHour) * ramp(to + 0.5, to, lateHour);
  const gloom = ramp(8 - household * 3, 2 - household * 3, sun.altitude);
  return awake * Math.max(gloom, (household < 2 ? rain : storm) * 0.8);
}

/** The colder the day, the more the roofs steam. */
function plume([x, y], { warmth, wind, day }) {
  const paint = glow(mix("#7fa5ab", "#ffffff", day), lerp(0.2, -0.1, warmth), [1, 0.85, 0.4, 0]);
  const by = [30 + wind * 300, -190 + wind * 110];
  return times(4, (puff) =>
    layer(`steam${puff}`, [fill(ellipse([x + by[0] / 2, y + by[1] / 2], 92, 66), paint)], {
      pass: { every: 14, phase: puff / 4, by, grow: 0.85, scatter: [8, 4], fade: 0.3 },
    }),
  );
}

function paintRank({ faces, piers, tanks, windows, vents }, index, moment, palette, frame) {
  const { sun, fog, day, warmth } = moment;
  const { width, height } = frame;
  const far = DISTANCES[index];
  const haze = mix(palette.sky[1], palette.sky[2], 0.6);
  const lit = glaze(palette.lit, ["#ff9a56", warmth * day * 0.3]);
  const distant = (colour) => mix(colour, haze, far * lerp(0.75, 1, day) + (1 - far) * fog * far);
  const sunOn = [ramp(0.5, -0.05, sun.across), ramp(-0.1, 0.45, sun.across)];

  // Light reaches the tops of the towers, and dies away toward the street.
  const face = (path, side) => {
    const crown = distant(mix(palette.shade, lit, sunOn[side] * (far ? 1 : 0.45)));
    const street = mix(crown, distant(palette.shade), 0.7);
    return fill(
      path,
      index === 1 || index === 2 ? vertical(height * 0.45, height * 0.9, [crown, street]) : crown,
    );
  };
  const lamps = (panes, household) => {
    const strength = lampLight(household, moment) * (1 - far * (0.6 + fog));
    return fill(panes, alpha(LAMPS[household].colour, strength));
  };
  const shapes = [
    fill(tanks, distant(palette.shade)),
    faces.map(face),
    fill(piers, alpha(mix(palette.shade, "#000000", 0.4), 0.26 * (1 - far) * (1 - fog * 0.6))),
    windows.map(lamps),
  ];
  const bankAt = [width * (index === 1 ? 0.62 : 0.36), height * (0.36 + index * 0.18)];
  const bank = fill(ellipse(bankAt, width * 0.5, height * 0.13), glow(haze, fog));

  return [
    index === 2 && vents.map((vent) => plume(vent, moment)),
    layer(`rank${index}`, shapes),
    (index === 1 || index === 2) && layer(`fog${index}`, [bank], { x: [wave(width * 0.25, 23)] }),
  ];
}

/** A city of two-toned towers, whose windows keep the hours of the people behind them. */
export const highWindows = {
  id: "high-windows",
  inputs: ["time", "weather"],
  posterHour: 17.8,
  form: (frame) => ({
    clouds: formClouds(frame),
    ranks: formTowers(frame),
    viaduct: formViaduct(frame),
  }),
  paint({ clouds, ranks, viaduct }, moment, frame) {
    const palette = byWeather(moment, byLight(moment, LIGHT), LIGHT.night, WEATHER);
    return [
      paintSky(clouds, moment, palette, frame),
      ranks.map((rank, index) => paintRank(rank, index, moment, palette, frame)),
      paintViaduct(viaduct, moment, palette, frame),
      rainfall(frame, moment, { colour: "#dce8f0", opacity: 0.42 }),
      snowfall(frame, moment, { colour: mix("#c9dbe0", "#ffffff", moment.day) }),
    ];
  },
};
