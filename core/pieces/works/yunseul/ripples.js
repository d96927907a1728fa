import { createNoise2D } from "simplex-noise";
import { contours } from "../../kit/contours.js";
import { clamp, lerp, seeded, times } from "../../kit/numbers.js";
import { blob, ellipse, join } from "../../kit/paths.js";

const OVERHANG = 110;
const COLUMN = 34;
const ROWS_PER_RIPPLE = 4.5;
const PERSPECTIVE = 1.9;

/**
 * Water mirrors the low sky where it tilts away, and shows its depth where it tilts toward us.
 * Each tone is the outline of one degree of tilt, as a printmaker would cut one block per colour.
 */
export function formRipples({ width, height }) {
  const noise = createNoise2D(seeded(8));
  const rowCount = Math.round(ROWS_PER_RIPPLE * 19 * (height / 1000) ** 0.7);
  const nearAt = (row) =>
    Math.expm1((row / (rowCount - 1)) * PERSPECTIVE) / Math.expm1(PERSPECTIVE);
  const xAt = (column) => column * COLUMN - OVERHANG;

  const tilts = times(rowCount, (row) => {
    const near = nearAt(row);
    const out = row / ROWS_PER_RIPPLE;
    return times((width + OVERHANG * 2) / COLUMN + 2, (column) => {
      const across = (xAt(column) - width / 2) / lerp(230, 800, near);
      const bent = out + noise(across * 1.7, out * 0.45 + 50) * 0.36;
      return noise(across, bent) * 0.8 + lerp(-0.42, 0.6, near);
    });
  });

  const block = (rows, level) =>
    join(
      contours(rows, level)
        .filter((outline) => outline.length > 5)
        .map((outline) =>
          blob(outline.map(([column, row]) => [xAt(column), lerp(-40, height + 40, nearAt(row))])),
        ),
    );
  const away = tilts.map((row) => row.map((tilt) => -tilt));
  return {
    crests: block(away, 0.5),
    troughs: [0.05, 0.42, 0.8].map((level) => block(tilts, level)),
  };
}

/** Sets of glints, each `[offset from the light's path, y, size]`. */
export function formGlints({ height }) {
  const random = seeded(3);
  return times(4, () =>
    times(height / 13, () => {
      const near = clamp(random() ** 1.5 * 0.95);
      const stray = random(-1, 1) * random(0.15, 1);
      const size = lerp(3, 9, near) * random(0.4, 1.3) * (1.1 - Math.abs(stray) * 0.7);
      return [stray * lerp(150, 340, near), near * height, size];
    }),
  );
}

export function glintPath(glints, centre) {
  const spark = ([offset, y, size], index) =>
    ellipse([centre + offset, y], size * (index % 3 ? 3.2 : 0.9), size * (index % 3 ? 0.45 : 0.7));
  return join(glints.map(spark));
}
