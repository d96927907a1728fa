import { fract, TAU, times, wave } from "../maths.js";
import {
  fade,
  LANDSCAPE,
  layer,
  line,
  oval,
  paintPixels,
  placed,
  radial,
  ramp,
  shape,
  trace,
} from "../paint.js";

const WATER = ramp("#03110f", "#082622", "#11423a", "#2a6656");
const JOINTS = 26;
const FISH = [
  { orbit: [620, 360, 250, 190], start: 0.2, length: 310, skin: "#f6efe2", marks: "#e03c1a" },
  { orbit: [640, 370, 235, 180], start: 0.7, length: 290, skin: "#ee6a1c", marks: "#f8eedd" },
  { orbit: [690, 350, 400, -270], start: 0.76, length: 220, skin: "#e9b53f", marks: "#f6d780" },
  { orbit: [560, 380, 410, -260], start: 0.2, length: 200, skin: "#ece6da", marks: "#1b1b20" },
  { orbit: [640, 350, 105, 90], start: 0.95, length: 125, skin: "#d9321a", marks: "#f07030" },
].reverse();
const PADS = [
  [95, 110, 105],
  [250, 40, 70],
  [50, 290, 58],
  [1170, 610, 120],
  [990, 690, 66],
  [1235, 420, 54],
  [215, 215, 34],
  [1060, 500, 30],
];

function swim({ orbit: [x, y, across, down], start, length }, t) {
  const arc = length / ((across + Math.abs(down)) / 2);
  return (along, aside = 0) => {
    const angle = (t + start) * TAU - along * arc;
    const heading = Math.atan2(down * Math.cos(angle), -across * Math.sin(angle));
    const offset = length * (aside + 0.045 * along ** 2 * wave(t * 9 - along * 0.8 + start));
    return [
      x + across * Math.cos(angle) - offset * Math.sin(heading),
      y + down * Math.sin(angle) + offset * Math.cos(heading),
    ];
  };
}

const girth = (along) => 0.108 * Math.sin(Math.PI * along ** 0.56 * 0.95) ** 0.95;
const flank = (at, side) =>
  times(JOINTS, (joint) => (joint / (JOINTS - 1)) ** 1.8).map((along) =>
    at(along, side * girth(along)),
  );

function drawFin(ctx, at, { root, aside, direction, spread, reach, colour }) {
  const tips = times(9, (ray) => {
    const angle = direction + spread * (ray / 8 - 0.5);
    const length = reach * (1 + (aside ? 0.2 : -0.3) * Math.sin((ray / 8) * Math.PI));
    return at(root + length * Math.cos(angle), aside + length * Math.sin(angle));
  });
  shape(ctx, [at(root, aside), ...tips], fade(colour, 0.42));
  for (const tip of tips) line(ctx, [at(root, aside), tip], fade(colour, 0.3), 1);
}

function drawFish(ctx, fish, t, noise) {
  const at = swim(fish, t);
  const body = [...flank(at, 1), ...flank(at, -1).reverse()];
  placed(ctx, { x: 16, y: 24, filter: "blur(7px)" }, () => shape(ctx, body, "#00080899"));
  const colour = fish.skin;
  for (const side of [1, -1]) {
    const direction = side * (0.95 + 0.2 * wave(t * 7 + fish.start));
    drawFin(ctx, at, {
      root: 0.2,
      aside: side * 0.08,
      direction,
      spread: 0.95,
      reach: 0.15,
      colour,
    });
    drawFin(ctx, at, {
      root: 0.52,
      aside: side * 0.07,
      direction: side * 0.55,
      spread: 0.7,
      reach: 0.1,
      colour,
    });
  }
  drawFin(ctx, at, { root: 0.95, aside: 0, direction: 0, spread: 0.9, reach: 0.3, colour });
  shape(ctx, body, colour);
  placed(ctx, {}, () => {
    trace(ctx, body);
    ctx.clip();
    for (const centre of [0.13, 0.4, 0.7]) {
      const patch = times(36, (step) => {
        const [u, v] = [wave(step / 36 + 0.25), wave(step / 36)];
        const radius =
          (centre === 0.4 ? 0.12 : 0.075) * (1 + 0.3 * noise(u + centre * 20, v + fish.length));
        return at(centre + radius * u, 0.04 * noise(centre * 9, fish.length) + radius * v * 0.75);
      });
      shape(ctx, patch, fish.marks);
    }
    for (const width of [20, 13, 6]) line(ctx, body, "#0a2a2418", (width * fish.length) / 240);
    line(
      ctx,
      times(8, (step) => at(0.32 + step * 0.05)),
      "#ffffff55",
      2,
    );
  });
  for (const side of [1, -1]) oval(ctx, [...at(0.07, side * 0.056), fish.length / 95], "#15130f");
}

function drawPad(ctx, radius, noise) {
  const rim = times(61, (step) => {
    const turn = 0.02 + (step / 60) * 0.96;
    const [u, v] = [wave(turn + 0.25), wave(turn)];
    return [u, v].map((part) => part * radius * (1 + 0.03 * noise(u * 2 + radius, v * 2)));
  });
  placed(ctx, { shadowColor: "#000a", shadowBlur: 22, shadowOffsetX: 12, shadowOffsetY: 18 }, () =>
    shape(ctx, [[0, 0], ...rim], "#33633a"),
  );
  shape(ctx, [[0, 0], ...rim], radial(ctx, [0, 0, radius], ["#7da052", "#4c7f43", "#33633a"]));
  for (let step = 2; step < 60; step += 4) line(ctx, [[0, 0], rim[step]], "#c5dc8a33", 1.2);
  line(ctx, rim, "#a9c46c88", 1.6);
}

function drawLily(ctx) {
  ["#d9829b", "#f0b3c1", "#fde6e6"].forEach((colour, tier) => {
    const reach = 27 - tier * 7;
    times(10, (petal) =>
      placed(
        ctx,
        { angle: (petal + tier / 2) * 0.1 * TAU, shadowColor: "#40102088", shadowBlur: 6 },
        () => oval(ctx, [reach, 0, reach, reach * 0.36], colour),
      ),
    );
  });
  oval(ctx, [0, 0, 8], "#f3bd35");
}

function create(size, { noise, rough }) {
  const pond = layer(size, (ctx) =>
    paintPixels(ctx, (pixel, _i, x, y) => {
      const pool = Math.exp(-(((x - 700) / 560) ** 2) - ((y - 300) / 400) ** 2);
      pixel.set(WATER(0.12 + 0.55 * pool + 0.1 * rough(x / 300, y / 300, 5)));
    }),
  );
  const leaves = layer(size, (ctx) => {
    for (const [x, y, radius] of PADS)
      placed(ctx, { x, y, angle: x }, () => drawPad(ctx, radius, noise));
    placed(ctx, { x: 1120, y: 570 }, () => drawLily(ctx));
  });

  return (ctx, t) => {
    ctx.drawImage(pond, 0, 0);
    for (const fish of FISH) drawFish(ctx, fish, t, noise);
    [
      [930, 190],
      [350, 540],
    ].forEach(([x, y], drop) => {
      const life = fract(t * 2 + drop * 0.5 + 0.7);
      for (const ring of [1, 0.8, 0.62]) {
        const radius = 190 * life * ring;
        const circle = times(61, (step) => [
          x + radius * wave(step / 60 + 0.25),
          y + radius * wave(step / 60),
        ]);
        line(ctx, circle, fade("#cdeee0", 0.4 * ring * (1 - life) ** 2), 1.6);
      }
    });
    ctx.drawImage(leaves, 0, 0);
  };
}

export const film = {
  title: "錦鯉の庭",
  artist: "霞工房",
  description: "雨上がりの池を、五匹の錦鯉がゆっくりと巡ります。軒先から、ときおり雫がひとつ。",
  lang: "ja",
  tier: "premium",
  size: LANDSCAPE,
  seconds: 26,
  crf: 28,
  create,
};
