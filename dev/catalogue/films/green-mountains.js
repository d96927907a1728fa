import { clamp, ease, times, wave } from "../maths.js";
import {
  layer,
  line,
  oval,
  paintPixels,
  PANORAMA,
  placed,
  ramp,
  rgb,
  shape,
  smoothField,
} from "../paint.js";

const SILK = ramp("#a8823f", "#cfae6c", "#dcc48c", "#a9a671", "#6f8c6c");
const MINERALS = ramp("#123f86", "#17669a", "#23907f", "#6aa56c", "#b39a55");
const INK = rgb("#14262e");
const MIST = rgb("#eadbb0");
// Each massif is [centre, foot, height, width, number of peaks], from far to near.
const MASSIFS = [
  [840, 430, 170, 900, 14],
  [1130, 560, 450, 330, 15],
  [330, 590, 330, 300, 12],
  [1560, 660, 220, 200, 7],
  [90, 730, 170, 260, 6],
];

function raise({ random, rough }, width) {
  return MASSIFS.flatMap(([centre, foot, height, spread, count], massif) =>
    times(count, (index) => {
      const near = index / count;
      const x =
        centre + (index % 2 ? 1 : -1) * spread * (massif ? Math.sqrt(near) : 1) * random(0.25, 1);
      const tall = height * (1 - near * 0.72) * random(0.85, 1);
      const base = foot + near * 46;
      const skyline = times(width, (column) => {
        const off = Math.abs(column - x + 14 * rough(column / 70, x, 2)) / (tall * 0.3 + 34);
        return base - tall * Math.exp(-(off ** 1.9)) * (1 + 0.07 * rough(column / 34, x, 3));
      });
      return { x, tall, base, skyline, strength: massif ? 1 : 0.26 };
    }),
  );
}

function drawBoat(ctx) {
  shape(
    ctx,
    [
      [-30, -5],
      [-16, 3],
      [18, 3],
      [32, -7],
      [14, -2],
      [-14, -2],
    ],
    "#2b2418",
  );
  oval(ctx, [-2, -5, 11, 6], "#4a3a22");
  line(
    ctx,
    [
      [19, -3],
      [19, -15],
    ],
    "#f3ead2",
    3.5,
  );
  line(
    ctx,
    [
      [12, -22],
      [34, 10],
    ],
    "#2b2418",
    1,
  );
}

function create(size, chance) {
  const { rough, noise, drift } = chance;
  const peaks = raise(chance, size.width);
  const scroll = layer(size, (ctx) => {
    paintPixels(ctx, (pixel, _i, x, y) => {
      pixel.set(SILK(y / size.height + 0.05 * rough(x / 400, y / 120)));
      pixel.blend(
        INK,
        0.1 *
          ease(520, 720, y) *
          ease(0.6, 1, Math.sin(y * 0.9 + 2 * Math.sin(x / 9) + 5 * noise(x / 90, y / 40))),
      );
      for (const peak of peaks) {
        const under = y - peak.skyline[x];
        if (under < -1 || y > peak.base) continue;
        const down = 1 - (peak.base - y) / peak.tall;
        const folds = rough((x - peak.x) / (16 + down * 60) + peak.x, y / 130, 3);
        const cover = ease(-1, 1, under) * ease(1, 0.72, down) * peak.strength;
        pixel.blend(MINERALS(down * 0.75 + (under / peak.tall) * 0.55 + 0.13 * folds), cover);
        pixel.blend(
          INK,
          cover * (0.6 * ease(3, 0.5, under) + 0.26 * ease(0.07, 0, Math.abs(folds))),
        );
      }
      pixel.shade(1 + 0.014 * (noise(x / 2.5, y / 40) + noise(x / 40, y / 2.5)));
    });
    oval(ctx, [690, 150, 36], "#c8452cdd");
  });
  const { data } = scroll.getContext("2d").getImageData(0, 0, size.width, size.height);

  return (ctx, t) => {
    const mist = smoothField(size, 8, (x, y) => {
      const along = x + 70 * wave(t + y / 900);
      const banks = drift(along / 520, y / 85, t, 0.3) + 0.35 * drift(along / 150, y / 36, t, 0.4);
      return 0.85 * clamp(ease(-0.1, 0.9, banks)) * ease(190, 400, y) * ease(680, 520, y);
    });
    paintPixels(ctx, (pixel, i) => {
      pixel.r = data[i * 4];
      pixel.g = data[i * 4 + 1];
      pixel.b = data[i * 4 + 2];
      pixel.blend(MIST, mist[i]);
    });
    placed(ctx, { x: 740 + 22 * wave(t), y: 640, angle: 0.03 * wave(t * 5) }, () => drawBoat(ctx));
  };
}

export const film = {
  title: "青绿山水",
  artist: "云岫画社",
  description: "石青与石绿层层罩染在旧绢上。云从谷中升起又散去，一叶小舟始终不急着靠岸。",
  lang: "zh-Hans",
  size: PANORAMA,
  seconds: 24,
  crf: 28,
  create,
};
