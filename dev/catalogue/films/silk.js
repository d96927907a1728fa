import { ease, times, wave } from "../maths.js";
import { LANDSCAPE, paintPixels, ramp } from "../paint.js";

const THREADS = 800;
const NIGHT = ramp("#05040f", "#0b0920", "#04030a");
const BOLTS = [
  { level: 0.46, tilt: -0.3, phase: 0.52, dye: ramp("#00e0c0", "#1060ff", "#7a20e0") },
  { level: 0.55, tilt: -0.16, phase: 0.42, dye: ramp("#5018d0", "#ff1870", "#ff9a30") },
];

function create(size, { drift, noise }) {
  const { width, height } = size;
  const light = new Float32Array(width * height * 3);
  const column = new Float32Array(height * 3);
  const bolts = BOLTS.map((bolt) => ({
    ...bolt,
    threads: times(THREADS, (index) => {
      const across = index / THREADS;
      const hem = 1 + 3 * ease(0.488, 0.5, Math.abs(across - 0.5));
      const weight = (hem * (1 + 0.22 * noise(across * 34, bolt.phase))) / 1150;
      const folds = [2 * across - 1, wave(across), wave(across * 1.5 + 0.2), wave(across * 2.7)];
      return Float64Array.of(...folds, ...bolt.dye(across).map((part) => (part + 12) * weight));
    }),
  }));

  // Where the cloth turns edge-on its threads crowd together, and that is all the sheen is.
  function drape({ level, tilt, phase, threads }, u, t) {
    const sway = (scale, row) => drift(u * scale, phase * 90 + row * 7, t, 0.28);
    const centre = level + tilt * (u - 0.5) + 0.13 * wave(u * 0.95 + phase) + 0.05 * sway(0.9, 0);
    const spread = 0.19 * wave(u * 0.6 + phase * 3) + 0.1 * sway(1, 1);
    const [a, b, c] = [0.13 * sway(1.2, 2), 0.08 * sway(1.5, 3), 0.04 * sway(1.9, 4)];
    for (const thread of threads) {
      const y =
        height * (centre + spread * thread[0] + a * thread[1] + b * thread[2] + c * thread[3]);
      const row = Math.floor(y);
      if (row < 0 || row >= height - 1) continue;
      for (let part = 0; part < 3; part++) {
        column[row * 3 + part] += thread[4 + part] * (row + 1 - y);
        column[row * 3 + 3 + part] += thread[4 + part] * (y - row);
      }
    }
  }

  const expose = (amount) => (300 * amount) / (amount + 0.95);
  return (ctx, t) => {
    for (let x = 0; x < width; x++) {
      column.fill(0);
      for (const bolt of bolts) drape(bolt, x / width, t);
      light.set(column, x * height * 3);
    }
    paintPixels(ctx, (pixel, _i, x, y) => {
      const at = (x * height + y) * 3;
      pixel.set(NIGHT(y / height));
      pixel.r += expose(light[at]);
      pixel.g += expose(light[at + 1]);
      pixel.b += expose(light[at + 2]);
    });
  };
}

export const film = {
  title: "비단 물결",
  artist: "Studio Mul",
  description:
    "어둠 속에 풀어 놓은 비단 두 필이 물살을 따라 접히고 펼쳐집니다. 실이 겹치는 자리에만 빛이 고입니다.",
  lang: "ko",
  size: LANDSCAPE,
  seconds: 24,
  create,
};
