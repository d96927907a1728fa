import { byLight, byWeather, glaze } from "../../kit/colour.js";

// `water` and `trough` each run from far to near.
const LIGHT = {
  night: {
    water: ["#27466f", "#132a4f", "#091631"],
    trough: ["#122748", "#06112a", "#020714"],
    crest: "#4a74a6",
    glint: "#eef4ff",
  },
  twilight: {
    water: ["#d78a86", "#65568f", "#23306a"],
    trough: ["#6c5688", "#232a60", "#0b123a"],
    crest: "#c58ea5",
    glint: "#ffd9c2",
  },
  dawn: {
    water: ["#fbd9c0", "#e7b9bd", "#7f9cc4"],
    trough: ["#c8aec3", "#5f88b0", "#23527f"],
    crest: "#ffe9dc",
    glint: "#fffdf0",
  },
  dusk: {
    water: ["#fbc377", "#e98662", "#6c4a72"],
    trough: ["#d9835f", "#343a69", "#0b1b3d"],
    crest: "#ffc27c",
    glint: "#fff8d2",
  },
  day: {
    water: ["#c4e6e4", "#6ccbd0", "#1f98b4"],
    trough: ["#6fb9d0", "#0e6aa6", "#052f6b"],
    crest: "#dcf7f0",
    glint: "#ffffff",
  },
};

const WEATHER = {
  cloud: {
    water: ["#ebe9df", "#cfd3d0", "#a9b7bc"],
    trough: ["#9aadbd", "#4b6f9b", "#24467e"],
    crest: "#f4f2ea",
    glint: "#ffffff",
  },
  rain: {
    water: ["#b3c7bd", "#729e96", "#3c716e"],
    trough: ["#86a8a2", "#3f7370", "#1a4749"],
    crest: "#a9c9bf",
    glint: "#eefaf4",
  },
  snow: {
    water: ["#a3b2c6", "#586d8c", "#283b5a"],
    trough: ["#7c8fab", "#2f4364", "#111e38"],
    crest: "#ffffff",
    glint: "#ffffff",
  },
  fog: {
    water: ["#ecebe6", "#dfe3e0", "#b9cbcc"],
    trough: ["#ecebe6", "#c9d5d6", "#6f949f"],
    crest: "#ecebe6",
    glint: "#fffdf5",
  },
  storm: {
    water: ["#76857a", "#2c4f50", "#14313a"],
    trough: ["#34504f", "#0c252d", "#030e16"],
    crest: "#d8e9df",
    glint: "#e9f3ec",
  },
};

export function paletteOf(moment) {
  const { warmth, day } = moment;
  const palette = byWeather(moment, byLight(moment, LIGHT), LIGHT.night, WEATHER);
  const tint = warmth * (0.1 + day * 0.3);
  return { ...palette, trough: glaze(palette.trough, ["#00a394", tint], ["#2c3a96", -tint * 0.6]) };
}
