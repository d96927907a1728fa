import { clamp, lerp } from "./numbers.js";

const MIDNIGHT_BLUE = "#001450";

const byte = (value) => (256 + Math.round(value)).toString(16).slice(1);
const channel = (colour, at) => parseInt(colour.slice(at, at + 2), 16);

/** Mixes two `#rrggbb` colours, or two palettes of one shape colour by colour. */
export function mix(from, to, share) {
  if (share <= 0) return from;
  if (typeof from === "string") {
    const mixed = [1, 3, 5].map((at) => lerp(channel(from, at), channel(to, at), clamp(share)));
    return `#${mixed.map(byte).join("")}`;
  }
  // A single colour as `to` tints the whole palette.
  const part = (key) => mix(from[key], typeof to === "string" ? to : to[key], share);
  if (Array.isArray(from)) return from.map((_, index) => part(index));
  return Object.fromEntries(Object.keys(from).map((key) => [key, part(key)]));
}

/** Lays each `[colour, share]` over the last, as glazes are. */
export const glaze = (base, ...coats) => coats.reduce((under, coat) => mix(under, ...coat), base);

export const alpha = (colour, opacity) => colour + byte(clamp(opacity) * 255);

/** The colour or palette at `position` among `[position, colour]` stops in rising order. */
export function between(stops, position) {
  const next = stops.findIndex(([at]) => at > position);
  if (next === 0) return stops[0][1];
  if (next < 0) return stops[stops.length - 1][1];
  const [[from, before], [to, after]] = [stops[next - 1], stops[next]];
  return mix(before, after, (position - from) / (to - from));
}

/** The colour at `share` (0 to 1) along evenly spaced colours. */
export function along(colours, share) {
  return between(
    colours.map((colour, index) => [index / (colours.length - 1), colour]),
    share,
  );
}

/** The palette for the sun's height. `twilight` lies between night and the sun on the horizon. */
export function byLight({ sun, evening }, { night, twilight, dawn, dusk, day }) {
  const low = mix(dawn, dusk, evening);
  return between(
    [
      [-15, night],
      [-6, twilight ?? mix(night, low, 0.4)],
      [0, low],
      [6, low],
      [22, day],
    ],
    sun.altitude,
  );
}

/**
 * Glazes a fair-weather palette with each condition's daytime palette. Those darken toward `night`
 * as the day ends, and a low sun shows through them.
 */
export function byWeather(moment, fair, night, palettes) {
  const dark = 1 - moment.day;
  const coats = Object.entries(palettes)
    .filter(([condition]) => moment[condition] > 0)
    .map(([condition, palette]) => [
      glaze(palette, [MIDNIGHT_BLUE, dark ** 2 * 0.42], [night, dark * 0.5]),
      moment[condition] * (1 - moment.lowSun * (condition === "cloud" ? 0.55 : 0.3)),
    ]);
  return glaze(fair, ...coats);
}
