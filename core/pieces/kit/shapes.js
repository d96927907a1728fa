import { alpha } from "./colour.js";

// Phones ignore the alpha in a stop's colour, so it travels apart.
const toStop = ([offset, colour]) => ({
  offset,
  colour: colour.slice(0, 7),
  opacity: Math.round(parseInt(colour.slice(7) || "ff", 16) / 0.255) / 1000,
});

/** A gradient between two points. Stops are colours, evenly spaced, or `[offset, colour]`. */
export function linear(from, to, stops) {
  const place = (stop, index) => (Array.isArray(stop) ? stop : [index / (stops.length - 1), stop]);
  return {
    from: from.map(Math.round),
    to: to.map(Math.round),
    stops: stops.map(place).map(toStop),
  };
}

export const vertical = (top, bottom, stops) => linear([0, top], [0, bottom], stops);

const SOFT_EDGE = [1, 0.72, 0.34, 0.09, 0];

/** Fades from the middle of a shape to nothing at its edge. */
export function glow(colour, strength, falloff = SOFT_EDGE) {
  const stop = (share, index) => [index / (falloff.length - 1), alpha(colour, strength * share)];
  return { stops: falloff.map(stop).map(toStop) };
}

export const fill = (path, paint) => ({ path, paint });
export const stroke = (path, paint, width) => ({ path, paint, width });

/** Shapes that move as one. `id` is unique in the piece and the same from moment to moment. */
export const layer = (id, shapes, motion) => ({ id, shapes, motion });

/**
 * A wandering of up to `reach` either way, which turns about every `seconds`. Waves that name one
 * `seed` move together. Weather may change the reach, but a change of pace would make it jump.
 */
export const wave = (reach, seconds, seed) => ({ reach, seconds, seed });
