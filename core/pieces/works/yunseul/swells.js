import { createNoise2D } from "simplex-noise";
import { clamp, lerp, seeded, times } from "../../kit/numbers.js";
import { blob, ellipse, join, rect } from "../../kit/paths.js";

const OVERHANG = 130;

/** Slivers that hang from a crest wherever its `strength` is above zero, and taper to nothing. */
function slivers(crest, strength, top, bottom) {
  const found = [];
  let run = [];
  crest.forEach((point, index) => {
    const depth = Math.max(0, strength(point));
    run.push({ ...point, depth });
    if (depth > 0 && index < crest.length - 1) return;
    const edge = (drop) => run.map((each) => [each.x, each.y + drop(each.depth)]);
    if (run.length > 3) found.push(blob([...edge(top), ...edge(bottom).reverse()]));
    run = run.slice(-1);
  });
  return join(found);
}

/** Rows of swell from far to near, each with the slivers of sky that it mirrors. */
export function formSwells({ width, height }) {
  const noise = createNoise2D(seeded(8));
  const rows = [];
  for (let y = -24; y < height + 50; y += rows[rows.length - 1].size) {
    const near = clamp(y / height);
    rows.push({ y, near, size: lerp(19, 150, near ** 1.1) * (height / 1000) ** 0.55 });
  }

  return rows.map(({ y, near, size }, row) => {
    const wavelength = lerp(190, 760, near);
    const steps = Math.ceil((width + OVERHANG * 2) / (wavelength / 7));
    const crest = times(steps + 1, (step) => {
      const x = lerp(-OVERHANG, width + OVERHANG, step / steps);
      const along = (x - width / 2) / wavelength;
      const phase = along * 4.4 + row * 2.6 + noise(along * 0.5, row * 7) * 1.6;
      // Crests are sharper than troughs.
      const lift =
        (Math.sin(phase) - 0.22 * Math.cos(phase * 2)) * 0.55 + noise(along * 0.7, row * 3) * 0.42;
      return { x, y: y - lift * size * 0.44, lift, grain: noise(along * 1.3, row * 5 + 40) };
    });
    const foot = y + size * 0.95;
    const outline = crest.map((point) => [point.x, point.y]);
    const [left, right] = [-OVERHANG, width + OVERHANG].map((x) => [x, foot + 8]);
    const under =
      (share, from = 0) =>
      (depth) =>
        size * (from + depth * share);
    const streak = (line) => {
      const from = 0.17 + line * 0.15;
      const strength = ({ lift, grain }) => lift * 0.6 + grain * (line % 2 ? 0.6 : -0.6) + 0.12;
      return slivers(
        crest,
        strength,
        under(0.1 + line * 0.12, from),
        under(0.145 + line * 0.12, from),
      );
    };
    return {
      near,
      body: blob([left, left, outline[0], ...outline, outline[steps], right, right]),
      top: y - size * 0.26,
      foot,
      // Flat colour, being cheap, covers whatever the next row leaves bare.
      apron: rect(-OVERHANG, foot, width + OVERHANG * 2, size + 8),
      streaks: join(times(near * 3.4, streak)),
      rim: slivers(
        crest,
        ({ lift, grain }) => 0.16 + grain * 0.7 - lift * 0.3,
        under(-lerp(0.5, 0.1, near ** 0.5)),
        under(0.02),
      ),
    };
  });
}

/** Sets of glints, each placed by its `offset` from the light's path. */
export function formGlints({ height }) {
  const random = seeded(3);
  return times(3, () =>
    times(height / 18, () => {
      const near = random() ** 1.4 * 0.9;
      const stray = random(-1, 1) * random(0.2, 1);
      const size = lerp(2, 6, near) * random(0.4, 1.3) * (1.1 - Math.abs(stray) * 0.6);
      return { offset: stray * lerp(170, 380, near), y: near * height, size };
    }),
  );
}

export function glintPath(glints, centre) {
  return join(
    glints.map(({ offset, y, size }) => ellipse([centre + offset, y], size * 1.7, size * 0.6)),
  );
}
