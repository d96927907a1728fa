import { ease, times, wave } from "../maths.js";
import { field, layer, paintPixels, sample, smoothField, SQUARE, wash } from "../paint.js";

const PALE = ["#f3ead6", "#efe0c2", "#f6efe2", "#e5e6d2", "#f3d9cc"];
const DYED = ["#ee8ea0", "#f5c65c", "#86bfb0", "#5c7db0", "#c0d49a", "#f4b09c", "#e0605a"];

function cut([x, y, width, height], random) {
  if (width * height < random(3500, 21000) || Math.max(width, height) < 90)
    return [[x, y, width, height]];
  const share = random(0.28, 0.72);
  const halves =
    width * random(0.6, 1.6) > height
      ? [
          [x, y, width * share, height],
          [x + width * share, y, width * (1 - share), height],
        ]
      : [
          [x, y, width, height * share],
          [x, y + height * share, width, height * (1 - share)],
        ];
  return halves.flatMap((half) => cut(half, random));
}

function sew(ctx, { random, pick }) {
  wash(ctx, "#fbf8f1");
  ctx.globalCompositeOperation = "multiply";
  ctx.lineWidth = 5;
  for (const patch of cut([110, 110, 680, 680], random)) {
    ctx.fillStyle = ctx.strokeStyle = pick(random() < 0.5 ? PALE : DYED);
    ctx.fillRect(...patch);
    ctx.strokeRect(...patch);
  }
  ctx.fillStyle = ctx.strokeStyle = "#3d5480";
  ctx.lineWidth = 22;
  ctx.strokeRect(100, 100, 700, 700);
  for (const x of [96, 446, 796]) ctx.fillRect(x, 0, 8, 92);
}

function create(size, chance) {
  const { noise, drift } = chance;
  const { data } = layer(size, (ctx) => sew(ctx, chance))
    .getContext("2d")
    .getImageData(0, 0, size.width, size.height);
  const weave = field(size, (x, y) => {
    const onCloth = Math.max(Math.abs(x - 450), Math.abs(y - 450)) < 361;
    return onCloth ? 1.02 + 0.028 * (noise(x / 3, y / 70) + noise(x / 70, y / 3)) : 1;
  });
  const [red, green, blue] = times(3, (part) =>
    weave.map((thread, i) => thread * data[i * 4 + part]),
  );

  return (ctx, t) => {
    const billow = smoothField(
      size,
      10,
      (x, y) =>
        ease(0, 900, y) *
        (wave(x / 420 + y / 1300 - t * 2) * 0.5 + drift(x / 420, y / 800, t, 0.5)),
    );
    const sunlight = smoothField(size, 6, (x, y) =>
      ease(
        -0.6,
        0.5,
        drift(x / 420 + y / 700, y / 420, t, 0.2) + 0.45 * drift(x / 80, y / 80, t, 0.4),
      ),
    );
    paintPixels(ctx, (pixel, i, x, y) => {
      const u = x + 9 * billow[i];
      const v = y + 11 * billow[i];
      const fold = 1 + 0.03 * billow[i];
      pixel.r = sample(red, size, u, v) * fold * (0.93 + 0.1 * sunlight[i]);
      pixel.g = sample(green, size, u, v) * fold * (0.91 + 0.115 * sunlight[i]);
      pixel.b = sample(blue, size, u, v) * fold * (0.87 + 0.13 * sunlight[i]);
    });
  };
}

export const film = {
  title: "바람 든 조각보",
  artist: "Studio Mul",
  description:
    "자투리 모시를 이어 만든 조각보를 창가에 걸었습니다. 바람이 지날 때마다 나뭇잎 그림자가 색 위에 머뭅니다.",
  lang: "ko",
  size: SQUARE,
  seconds: 18,
  create,
};
