import { byLight, byWeather, glaze, mix } from "../../kit/colour.js";

// `sky` runs from the zenith to the horizon, `land` from the farthest ridge to the nearest.
const LIGHT = {
  night: {
    sky: ["#050920", "#0c1840", "#23407a", "#5478ab"],
    land: ["#182e5c", "#152852", "#0e1b3d", "#04081a"],
    haze: "#3c5e96",
    lit: "#8fabdc",
    cloud: "#1b2c58",
  },
  twilight: {
    sky: ["#151a4d", "#42357c", "#a4528a", "#f28f6e"],
    land: ["#6c4580", "#45316b", "#27204f", "#0b0b26"],
    haze: "#a5628f",
    lit: "#ea8d88",
    cloud: "#45306c",
  },
  dawn: {
    sky: ["#48679f", "#9b9cc4", "#f3b9b0", "#ffe4b0"],
    land: ["#b99fbb", "#8583b0", "#4c5a8a", "#16233f"],
    haze: "#f9d3c2",
    lit: "#ffe3c8",
    cloud: "#ad93b8",
  },
  dusk: {
    sky: ["#54357f", "#b8588c", "#f58f78", "#ffd58e"],
    land: ["#d27c8a", "#9c5081", "#59326d", "#1b1438"],
    haze: "#f9ab8c",
    lit: "#ffcf9c",
    cloud: "#9c4c85",
  },
  day: {
    sky: ["#3a7cbd", "#72addb", "#b9d9e6", "#f4efd9"],
    land: ["#8fb4d0", "#5b93ab", "#337073", "#10332f"],
    haze: "#d9eae2",
    lit: "#fffaec",
    cloud: "#c5daea",
  },
};

const WEATHER = {
  cloud: {
    sky: ["#6f8299", "#9aa8b6", "#cdcfcb", "#f0e6cf"],
    land: ["#93a2b0", "#69848f", "#42615f", "#1a2e2b"],
    haze: "#d3d8d2",
    lit: "#eeeae0",
    cloud: "#7d8a9e",
  },
  rain: {
    sky: ["#34495a", "#55707d", "#86a0a2", "#b7c7bd"],
    land: ["#5d7c86", "#476e73", "#2d5351", "#0d2423"],
    haze: "#adc2bc",
    lit: "#9db2b3",
    cloud: "#3c5161",
  },
  snow: {
    sky: ["#76849f", "#9ca8bd", "#c2c8d4", "#e2dee0"],
    land: ["#aab5cb", "#94a3be", "#7486a6", "#3b4966"],
    haze: "#f4f6fa",
    lit: "#ffffff",
    cloud: "#929db5",
  },
  storm: {
    sky: ["#12162a", "#2b3249", "#5f6669", "#cdbd85"],
    land: ["#525e6b", "#38464f", "#212f35", "#090f14"],
    haze: "#8c9283",
    lit: "#84867e",
    cloud: "#161a2d",
  },
};

export function paletteOf(moment) {
  const { day, fog, warmth } = moment;
  const palette = byWeather(
    moment,
    byLight(moment, LIGHT),
    mix(LIGHT.night, "#04060f", 0.3),
    WEATHER,
  );
  const veil = mix(palette.haze, mix("#59647a", "#e9e7e2", day), 0.55);
  return {
    ...palette,
    sky: mix(palette.sky, veil, fog * 0.68),
    haze: mix(palette.haze, veil, fog),
    land: glaze(palette.land, ["#a8752f", warmth * 0.26 * day], ["#6f8fd0", -warmth * 0.12 * day]),
  };
}
