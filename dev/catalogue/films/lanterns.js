import { times, wave } from "../maths.js";
import {
  fade,
  glow,
  LANDSCAPE,
  layer,
  line,
  linear,
  oval,
  placed,
  radial,
  shape,
  wash,
} from "../paint.js";

const SILKS = {
  red: ["#ffe2a0", "#ff6a30", "#c8141c", "#5c0612"],
  gold: ["#fffbe0", "#ffd050", "#ee8a14", "#80340a"],
  jade: ["#f4ffd0", "#62dca8", "#0f8c84", "#063c48"],
  plum: ["#ffe0d8", "#ff6ea0", "#b01c78", "#440a44"],
};
const LANTERNS = [
  { x: 610, y: 150, radius: 52, tall: 1, taper: 0, silk: "red" },
  { x: 1190, y: 180, radius: 60, tall: 1.2, taper: 0.5, silk: "gold" },
  { x: 130, y: 220, radius: 66, tall: 1.3, taper: 0.55, silk: "plum" },
  { x: 1020, y: 400, radius: 80, tall: 0.85, taper: 0, silk: "red" },
  { x: 790, y: 270, radius: 78, tall: 1.35, taper: 0.5, silk: "jade" },
  { x: 390, y: 350, radius: 132, tall: 0.92, taper: 0.2, silk: "gold" },
];

function drawLantern(ctx, { radius, tall, taper, silk }, sway) {
  const half = radius * tall;
  const rib = (turn) =>
    times(25, (step) => {
      const down = step / 24;
      const swell = 0.26 + 0.74 * Math.sin(Math.PI * down ** (1 - taper * 0.4)) ** (1 + taper);
      return [radius * swell * Math.sin(turn), -half * Math.cos(Math.PI * down)];
    });
  const colours = SILKS[silk];
  shape(
    ctx,
    [...rib(Math.PI / 2), ...rib(-Math.PI / 2).reverse()],
    radial(ctx, [0, -taper * 20, Math.max(radius, half) * (1.16 + sway)], colours),
  );
  times(12, (index) =>
    line(
      ctx,
      rib(((index + 0.5) / 12 - 0.5) * Math.PI + sway),
      fade(colours[3], 0.38),
      radius / 70,
    ),
  );
  times(11, (index) => {
    const aside = (index - 5) * radius * 0.014;
    const thread = [
      [0, half],
      [aside * 0.2, half + radius * 0.26],
      [aside, half + radius * 0.36],
      [aside * 1.5 + sway * radius, half + radius],
    ];
    line(ctx, thread, fade(colours[1 + (index % 2)], 0.7), radius / 80);
  });
  ctx.fillStyle = "#24100a";
  for (const end of [-1, 1])
    ctx.fillRect(-radius * 0.29, end * half - radius * 0.055, radius * 0.58, radius * 0.11);
}

function create(size, { random, pick }) {
  const street = layer(size, (ctx) => {
    wash(ctx, linear(ctx, [0, 0, 0, size.height], ["#0a0a22", "#1c0d26", "#34121c"]));
    ctx.globalCompositeOperation = "lighter";
    for (const { x, y, radius, silk } of LANTERNS)
      glow(ctx, [x, y, radius * 3.2], SILKS[silk][2], 0.55);
    ctx.filter = "blur(3px)";
    times(110, () => {
      const x = random(0, size.width);
      const light = pick([SILKS.red, SILKS.gold, SILKS.gold, SILKS.plum, SILKS.jade])[1];
      oval(
        ctx,
        [x, 620 - x * 0.05 + random(-1, 1) * random(0, 170), random(7, 28)],
        fade(light, random(0.04, 0.24)),
      );
    });
  });

  return (ctx, t) => {
    ctx.drawImage(street, 0, 0);
    for (const lantern of LANTERNS) {
      const phase = lantern.x / 900;
      const angle = 0.028 * wave(t * 2 - phase) + 0.012 * wave(t * 3 + phase * 4);
      placed(ctx, { x: lantern.x, y: -40, angle }, () => {
        line(
          ctx,
          [
            [0, 0],
            [0, lantern.y + 40],
          ],
          "#5a3424",
          1.5,
        );
        placed(ctx, { y: lantern.y + 40 }, () =>
          drawLantern(ctx, lantern, 0.07 * wave(t * 2 - phase + 0.3)),
        );
      });
    }
  };
}

export const film = {
  title: "Đêm rằm phố Hội",
  artist: "Xưởng Đom Đóm",
  description:
    "Đêm rằm, phố cổ tắt đèn điện. Sáu chiếc đèn lồng lụa khẽ đung đưa trong làn gió từ sông Hoài.",
  lang: "vi",
  size: LANDSCAPE,
  seconds: 16,
  create,
};
