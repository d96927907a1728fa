export const TAU = Math.PI * 2;

export const clamp = (value, low = 0, high = 1) => Math.min(high, Math.max(low, value));
export const lerp = (from, to, share) => from + (to - from) * share;
export const radians = (degrees) => (degrees * Math.PI) / 180;
export const times = (count, make) => Array.from({ length: Math.round(count) }, (_, i) => make(i));

/** Eases from 0 at `from` to 1 at `to`. Either may be the larger. */
export function ramp(from, to, value) {
  const share = clamp((value - from) / (to - from));
  return share * share * (3 - 2 * share);
}

/** The point `distance` away from another. Angles are degrees, clockwise from straight up. */
export function toward([x, y], degrees, distance) {
  return [x + Math.sin(radians(degrees)) * distance, y - Math.cos(radians(degrees)) * distance];
}

/** `random(low, high)`, in the same order on every device for one seed. */
export function seeded(seed) {
  let state = seed;
  return (low = 0, high = 1) => {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return lerp(low, high, ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32);
  };
}

export const pick = (random, items) => items[Math.floor(random(0, items.length))];
