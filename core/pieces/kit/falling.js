import { alpha } from "./colour.js";
import { lerp, seeded, times } from "./numbers.js";
import { ellipse, join, polygon } from "./paths.js";
import { fill, layer, wave } from "./shapes.js";

// Sheets take turns to fade in, fall and fade out, each time from a new place.
const SHEETS = 3;

function scattered({ width, height }, seed, perSquare) {
  const random = seeded(seed);
  const count = (perSquare * width * height) / 1e6;
  return times(count, () => [random(-40, width + 40), random(-40, height + 40), random()]);
}

export function rainfall(frame, { rain, storm, wind }, { colour, opacity, length = 90 }) {
  if (rain === 0) return [];
  const slant = 0.06 + wind * 0.55;
  const streak = ([x, y, size]) => {
    const drop = length * lerp(0.3, 0.75, size) * (1 + storm * 0.7);
    const [footX, footY] = [x + slant * drop, y + drop];
    return polygon([
      [x - slant * drop, y - drop],
      [footX + lerp(1.2, 2.4, size) + storm * 0.6, footY],
      [footX, footY],
    ]);
  };
  return times(SHEETS, (sheet) => {
    const streaks = join(scattered(frame, 40 + sheet, 38).map(streak));
    return layer(`rain${sheet}`, [fill(streaks, alpha(colour, opacity * rain))], {
      pass: {
        every: 1.8,
        lasts: 1.3,
        phase: sheet / SHEETS,
        by: [slant * 520, 520],
        scatter: [70, 50],
      },
    });
  });
}

export function snowfall(frame, { snow, wind }, { colour, opacity = 0.9, size = 5 }) {
  if (snow === 0) return [];
  const flake = ([x, y, near]) => ellipse([x, y], size * lerp(0.35, 1.1, near ** 3));
  return times(SHEETS, (sheet) => {
    const flakes = join(scattered(frame, 50 + sheet, 48).map(flake));
    const by = [wind * 420, 210 + sheet * 60];
    return layer(`snow${sheet}`, [fill(flakes, alpha(colour, opacity * snow))], {
      x: [wave(34, 3.1)],
      pass: { every: 11, phase: sheet / SHEETS, by, scatter: [70, 40], fade: 0.2 },
    });
  });
}

/** Lightning beyond the horizon: a slow swell of light, never a strobe. */
export const distantLightning = (scatter) => ({
  dim: wave(0.6, 5),
  pass: { every: 8.3, lasts: 1.6, scatter, fade: 0.45 },
});
