import { SECOND } from "../clock.js";
import { clamp, lerp, ramp } from "./kit/numbers.js";

export const BLEND_MS = 20 * SECOND;

const FAIR = { condition: "clear", tempC: 15, windMs: 2 };
const COVER = { clear: 0, cloud: 0.6, fog: 0.7, snow: 0.85, rain: 0.9, storm: 1 };
const GALE_MS = 16;

/** Weather as amounts that can be blended: 0 to 1, but `warmth`, from -1 (-5 °C) to 1 (35 °C). */
export function airOf(weather) {
  const { condition, tempC, windMs } = weather ?? FAIR;
  const is = (...conditions) => Number(conditions.includes(condition));
  return {
    cover: COVER[condition] ?? 0,
    cloud: is("cloud"),
    rain: is("rain", "storm"),
    snow: is("snow"),
    fog: is("fog"),
    storm: is("storm"),
    wind: lerp(clamp(windMs / GALE_MS), 1, is("storm") / 2),
    warmth: clamp((tempC - 15) / 20, -1, 1),
  };
}

const isSame = (a, b) => Object.keys(a).every((key) => a[key] === b[key]);

/** Eases from one weather to the next, starting from wherever an earlier change had got to. */
export function createAirBlend(weather) {
  let change = { from: airOf(weather), to: airOf(weather), start: 0, end: -Infinity };

  function at(time) {
    const { from, to, start, end } = change;
    if (time >= end) return to;
    const share = ramp(start, end, time);
    return Object.fromEntries(Object.keys(to).map((key) => [key, lerp(from[key], to[key], share)]));
  }

  return {
    at,
    isChanging: (time) => time < change.end,
    aim(next, time, ms = BLEND_MS) {
      const to = airOf(next);
      if (isSame(to, change.to) && change.end <= time + ms) return;
      change = { from: at(time), to, start: time, end: time + ms };
    },
  };
}
