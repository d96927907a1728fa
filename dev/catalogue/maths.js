import { createNoise2D, createNoise4D } from "simplex-noise";

export const TAU = Math.PI * 2;

export const clamp = (value) => (value < 0 ? 0 : value > 1 ? 1 : value);
export const mix = (from, to, amount) => from + (to - from) * amount;
export const fract = (value) => value - Math.floor(value);
export const distance = (dx, dy) => Math.sqrt(dx * dx + dy * dy);
export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** A sine whose period is one turn, which is the length of a film. */
export const wave = (turns) => Math.sin(turns * TAU);

/** Eases from 0 at `from` to 1 at `to`, in either direction. */
export function ease(from, to, value) {
  const amount = clamp((value - from) / (to - from));
  return amount * amount * (3 - 2 * amount);
}

/** Seeded chance and noise, so that a film comes out the same every time. */
export function createChance(seed) {
  let state = seed;
  function random(low = 0, high = 1) {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return mix(low, high, state / 2 ** 32);
  }
  const noise = createNoise2D(random);
  const noise4 = createNoise4D(random);
  return {
    random,
    noise,
    pick: (items) => items[Math.floor(random(0, items.length))],
    /** Noise with finer noise on top. */
    rough(x, y, octaves = 4) {
      let sum = 0;
      for (let octave = 0, scale = 1; octave < octaves; octave++, scale *= 2) {
        sum += noise(x * scale + octave * 17, y * scale) / scale;
      }
      return sum * 0.6;
    },
    /** Noise that travels a circle as `t` goes from 0 to 1, so that the film loops unseen. */
    drift: (x, y, t, reach = 0.3) => noise4(x, y, reach * wave(t + 0.25), reach * wave(t)),
  };
}
