import { distance, ease, fract, times } from "../maths.js";
import {
  field,
  LANDSCAPE,
  layer,
  oval,
  paintPixels,
  placed,
  ramp,
  rgb,
  shape,
  smoothField,
} from "../paint.js";

const RICE = ramp("#123c2a", "#2c6a34", "#6a9c36", "#bcc850");
const MIRRORED_SKY = ramp("#35606c", "#7fa6a4", "#ecd9a8", "#f8b878");
const BANK = rgb("#16281a");
const PATH = rgb("#cfd27a");
const LEVELS = 40;

function drawPalm(ctx, colours) {
  times(11, (frond) =>
    placed(ctx, { angle: frond * 0.571 }, () =>
      shape(
        ctx,
        [
          [0, 0],
          [13, -4],
          [24, -2],
          [31, 4],
          [20, 3],
          [10, 3],
        ],
        colours[frond % colours.length],
      ),
    ),
  );
}

function create(size, { noise, rough, random, drift }) {
  const land = field(size, (x, y) => {
    const hill = (cx, cy, reach) => Math.exp(-((distance(x - cx, (y - cy) * 1.25) / reach) ** 1.5));
    const lie = 0.09 * noise(x / 330, y / 330) + 0.018 * noise(x / 110, y / 110);
    return 4 + 19 * (hill(360, 270, 430) + 0.8 * hill(1040, 520, 340) + lie);
  });
  const steepness = field(size, (x, y) => {
    const i = Math.max(1, y) * size.width + Math.max(1, x);
    return distance(land[i] - land[i - 1], land[i] - land[i - size.width]) + 0.002;
  });
  const shoots = field(
    size,
    (x, y) => 0.16 * rough(x / 200, y / 200) + 0.05 * noise(x / 3.5, y / 3.5),
  );
  const paddies = times(LEVELS, () => ({ flooded: random() < 0.45, tone: random(0.3, 0.85) }));
  const palms = layer(size, (ctx) => {
    for (const [x, y] of [
      [345, 250],
      [392, 282],
      [338, 305],
      [1030, 505],
      [1068, 540],
      [760, 120],
    ]) {
      placed(ctx, { x: x + 15, y: y + 13, angle: x, filter: "blur(2px)" }, () =>
        drawPalm(ctx, ["#08181088"]),
      );
      placed(ctx, { x, y, angle: x }, () => drawPalm(ctx, ["#1c4a26", "#3f7a2e", "#79a53c"]));
      oval(ctx, [x, y, 2.5], "#c9b04a");
    }
  });

  return (ctx, t) => {
    const clouds = smoothField(
      size,
      8,
      (x, y) =>
        1.02 -
        x / 3600 -
        y / 3000 +
        0.42 * drift(x / 560, y / 380, t, 0.45) +
        0.14 * drift(x / 150, y / 110, t, 0.6),
    );
    paintPixels(ctx, (pixel, i) => {
      const { flooded, tone } = paddies[Math.floor(land[i])];
      const fromEdge = fract(land[i]) / steepness[i];
      const toWall = (1 - fract(land[i])) / steepness[i];
      pixel.set(
        flooded
          ? MIRRORED_SKY(clouds[i] + (tone - 0.6) * 0.4)
          : RICE(tone + shoots[i] + (clouds[i] - 0.5) * 0.4),
      );
      pixel.blend(BANK, 0.4 * ease(13, 0, toWall) + 0.5 * ease(4.5, 2, toWall));
      pixel.blend(PATH, 0.7 * ease(3.6, 2, fromEdge));
      pixel.blend(BANK, 0.9 * ease(1.4, 0, fromEdge));
    });
    ctx.drawImage(palms, 0, 0);
  };
}

export const film = {
  title: "Cermin Sawah",
  artist: "Sanggar Embun",
  description:
    "Menjelang musim tanam, petak-petak sawah digenangi air dan langit pagi turun ke lereng bukit, setingkat demi setingkat.",
  lang: "id",
  tier: "premium",
  size: LANDSCAPE,
  seconds: 20,
  crf: 28,
  create,
};
