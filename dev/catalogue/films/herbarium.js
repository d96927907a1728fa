import { ease, times, wave } from "../maths.js";
import { layer, line, oval, paintPixels, placed, ramp, rgb, shape, UPRIGHT } from "../paint.js";

const PRUSSIAN = ramp("#081f4a", "#0f3a75", "#23609c");
const PAPER = rgb("#f0ecdf");
const WHITE = "#e9f1ee";

/** Points and headings along a stem that bends more toward its tip. */
function stem({ length, curl }, steps) {
  let [x, y] = [0, 0];
  return times(steps, (step) => {
    const angle = curl * (step / steps) ** 1.6;
    x += (Math.sin(angle) * length) / steps;
    y -= (Math.cos(angle) * length) / steps;
    return [x, y, angle];
  });
}

function drawLeaflet(ctx, length, side) {
  const lobes = Math.max(3, Math.round(length / 9));
  const edge = (direction) =>
    times(lobes * 4 + 1, (step) => {
      const along = step / (lobes * 4);
      const width = (3 + length * 0.085) * (1 - along ** 1.8) * [0.14, 0.85, 1, 0.7][step % 4];
      return [side * (along * length + width * 0.4), direction * width - along ** 2 * length * 0.2];
    });
  shape(ctx, [...edge(1), ...edge(-1).reverse()], WHITE);
}

function drawFern(ctx, plant) {
  const spine = stem(plant, 64);
  line(ctx, spine, WHITE, 3);
  spine.slice(10).forEach(([x, y, angle], index) => {
    const side = index % 2 ? 1 : -1;
    const reach = plant.length * 0.19 * Math.sin(Math.PI * (0.08 + (index / 54) * 0.91) ** 0.62);
    placed(ctx, { x, y, angle: angle - side * 0.2 }, () => drawLeaflet(ctx, reach, side));
  });
}

function drawUmbel(ctx, plant) {
  const spine = stem(plant, 30);
  const [x, y, angle] = spine.at(-1);
  const spoke = (turn, reach) => [reach * Math.sin(turn), -reach * Math.cos(turn)];
  line(ctx, spine, WHITE, 3);
  placed(ctx, { x, y, angle, scale: plant.length / 760 }, () =>
    times(13, (ray) => {
      const turn = (ray - 6) * 0.2;
      const tip = spoke(turn, ray % 2 ? 76 : 108);
      line(ctx, [[0, 0], spoke(turn * 1.15, 44), tip], WHITE, 1.3);
      times(9, (floret) => {
        const [dx, dy] = spoke(turn * 0.6 + (floret - 4) * 0.32, floret % 2 ? 15 : 23);
        line(ctx, [tip, [tip[0] + dx, tip[1] + dy]], WHITE, 0.7);
        oval(ctx, [tip[0] + dx, tip[1] + dy, 2.9], WHITE);
      });
    }),
  );
}

const PLANTS = [
  { draw: drawFern, x: 470, lean: 0.12, length: 560, curl: 0.9, exposure: 0.26 },
  { draw: drawUmbel, x: 390, lean: -0.1, length: 470, curl: -0.7, exposure: 0.3 },
  { draw: drawUmbel, x: 450, lean: 0.1, length: 780, curl: 0.3, exposure: 0.85 },
  { draw: drawUmbel, x: 440, lean: 0.24, length: 540, curl: 0.45, exposure: 0.7 },
  { draw: drawFern, x: 420, lean: -0.03, length: 880, curl: -0.62, exposure: 0.93 },
];

function create(size, { rough }) {
  const sheet = layer(size, (ctx) =>
    paintPixels(ctx, (pixel, _i, x, y) => {
      const sides = Math.min(x, size.width - x) - 44 + 16 * rough(x / 200, y / 16);
      const ends = Math.min(y, size.height - y) - 46 + 8 * rough(x / 240, y / 12);
      pixel.set(PAPER);
      pixel.blend(
        PRUSSIAN(0.45 + 0.25 * rough(x / 420, y / 380) + 0.08 * rough(x / 260, y / 9)),
        ease(-3, 7, Math.min(sides, ends)),
      );
    }),
  );
  return (ctx, t) => {
    ctx.drawImage(sheet, 0, 0);
    PLANTS.forEach(({ draw, x, lean, length, curl, exposure }, index) => {
      const breeze = 0.06 * wave(t + index * 0.17) + 0.02 * wave(t * 2 + index * 0.4);
      placed(ctx, { x, y: 990, angle: lean, globalAlpha: exposure }, () =>
        draw(ctx, { length, curl: curl + breeze }),
      );
    });
  };
}

export const film = {
  title: "Herbarium in Blue",
  artist: "Low Tide Office",
  description:
    "Lady fern and cow parsley, laid on sensitised paper and left in the sun. The print has been washed and dried, but the plants still remember the wind.",
  lang: "en",
  size: UPRIGHT,
  seconds: 18,
  crf: 28,
  create,
};
