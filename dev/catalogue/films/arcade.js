import { times, wave } from "../maths.js";
import {
  layer,
  linear,
  oval,
  paintPixels,
  placed,
  radial,
  shape,
  trace,
  UPRIGHT,
  wash,
} from "../paint.js";

const FLOOR = 760;
const HORIZON = 610;
const ARCHES = [170, 420, 670];

const arch = (centre) => [
  [centre - 88, FLOOR],
  ...times(33, (step) => [centre - 88 * wave(step / 64 + 0.25), 330 - 88 * wave(step / 64)]),
  [centre + 88, FLOOR],
];
const farSide = ([x, y]) => [x + (330 - x) * 0.11, y + (HORIZON - y) * 0.11];

function drawView(ctx, t, glints) {
  wash(ctx, linear(ctx, [0, 220, 0, HORIZON], ["#3f94c4", "#8cc6d8", "#f2e8d4"]));
  placed(ctx, { x: 420 + 26 * wave(t), y: 440 }, () => {
    for (const puff of [
      [-34, 0, 34, 11],
      [0, -12, 28, 22],
      [30, -2, 36, 13],
      [-4, 3, 56, 9],
    ])
      oval(ctx, puff, "#fdf6ea");
  });
  ctx.fillStyle = linear(ctx, [0, HORIZON, 0, FLOOR], ["#14588c", "#1f93a6"]);
  ctx.fillRect(0, HORIZON, 840, 200);
  for (const [x, y, phase] of glints)
    oval(ctx, [x, y, 4 + 4 * wave(t * 4 + phase), 0.7], "#e8f8f4aa");
}

function create(size, { random, rough }) {
  const glints = times(90, () => [random(60, 780), random(HORIZON + 4, FLOOR), random()]);
  const plaster = layer(size, (ctx) =>
    paintPixels(ctx, (pixel, _i, x, y) => {
      pixel.r = pixel.g = pixel.b = 249 + 3 * rough(x / 120, y / 120) + 3 * rough(x / 7, y / 7, 2);
    }),
  );

  return (ctx, t) => {
    const slant = 0.16 + 0.36 * wave(t);
    const onFloor = ([x, y]) => [
      x + (FLOOR - y) * (slant + (x - 330) / 1300),
      FLOOR + (FLOOR - y) * 0.47,
    ];
    wash(ctx, linear(ctx, [0, 0, 0, FLOOR], ["#c9566a", "#e0757a", "#f09a88"]));
    ctx.fillStyle = linear(ctx, [0, FLOOR, 0, size.height], ["#a85558", "#7e3c50"]);
    ctx.fillRect(0, FLOOR, size.width, size.height);
    for (const opening of ARCHES.map(arch)) {
      shape(
        ctx,
        opening.map(onFloor),
        linear(ctx, [0, FLOOR, 0, size.height], ["#ffdcae", "#f8b98c"]),
      );
      placed(ctx, {}, () => {
        shape(ctx, opening, linear(ctx, [0, 240, 0, 480], ["#b04a5c", "#ffc4a0"]));
        ctx.clip();
        const sill = [opening[0], opening.at(-1)];
        shape(ctx, [...sill, ...sill.map(farSide).reverse()], "#ffdcae");
        trace(ctx, opening.map(farSide));
        ctx.clip();
        drawView(ctx, t, glints);
      });
    }
    oval(ctx, [540 + slant * 70, 902, 54, 22, slant * 0.5], "#924854");
    oval(
      ctx,
      [540, 842, 48],
      radial(ctx, [540 - slant * 50, 806, 92], ["#ffe9a0", "#f0a828", "#b0601c", "#8a4030"]),
    );
    placed(ctx, { globalCompositeOperation: "multiply" }, () => ctx.drawImage(plaster, 0, 0));
  };
}

export const film = {
  title: "Controra",
  artist: "Officina Meriggio",
  description:
    "È l’ora in cui al Sud non si esce di casa. Tre archi, il mare, una palla dimenticata e il sole che attraversa il pavimento.",
  lang: "it",
  size: UPRIGHT,
  seconds: 30,
  create,
};
