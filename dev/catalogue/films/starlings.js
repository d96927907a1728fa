import { TAU, times, wave } from "../maths.js";
import {
  field,
  glow,
  LANDSCAPE,
  layer,
  line,
  oval,
  paintPixels,
  ramp,
  rgb,
  shape,
} from "../paint.js";

const DUSK = ramp("#7d8fae", "#b3aebd", "#e8c3b4", "#fbd5a5", "#f7a974");
const BIRD = rgb("#1e1824");
const BIRDS = 9000;

function pine(ctx, x, tall, random) {
  const top = 700 - tall;
  for (const lean of [-0.25, 0.04, 0.28]) {
    line(
      ctx,
      [
        [x - 5, 720],
        [x, top + tall * 0.36],
        [x + lean * tall, top],
      ],
      "#261d2a",
      tall / 34,
    );
  }
  times(260, () => {
    const across = random(-1, 1);
    const rise = random(0, 0.2) * tall * Math.sqrt(1 - across ** 2);
    oval(ctx, [x + across * tall * 0.46, top + 4 - rise, random(3, 9), random(2, 4)], "#261d2a");
  });
}

function drawCity(ctx, { random, rough }) {
  glow(ctx, [400, 640, 300], "#fff0c8", 0.7);
  oval(ctx, [400, 628, 24], "#fff3d6");
  const hills = times(129, (step) => [step * 10, 655 + 12 * rough(step / 40, 2)]);
  shape(ctx, [...hills, [1280, 720], [0, 720]], "#c08e84");
  oval(ctx, [270, 640, 30, 38], "#7d5c6a");
  ctx.fillRect(237, 638, 66, 60);
  ctx.fillRect(265, 588, 10, 20);
  ctx.fillRect(269, 574, 2, 20);
  for (let x = 0; x < 1280; x += 14) ctx.fillRect(x, random(668, 688), random(14, 40), 60);
  times(420, () =>
    oval(ctx, [random(0, 1280), random(706, 724), random(8, 20), random(5, 11)], "#261d2a"),
  );
  for (const [x, tall] of [
    [1010, 92],
    [1130, 136],
    [1236, 104],
  ])
    pine(ctx, x, tall, random);
}

function create(size, chance) {
  const { random, rough, drift } = chance;
  const sky = field(size, (x, y) => y / 680 + 0.06 * rough(x / 620, y / 70 + x / 900, 5));
  const city = layer(size, (ctx) => drawCity(ctx, chance));
  const flock = times(BIRDS, () => {
    const [radius, angle] = [random() ** 0.55 + 0.25 * random() ** 14, random(0, TAU)];
    return [radius * Math.cos(angle), radius * Math.sin(angle), random(-9, 9), random(-9, 9)];
  });
  const wings = new Float32Array(size.width * size.height);

  return (ctx, t) => {
    wings.fill(0);
    // The flock is one sheet, folded by the wind; it darkens wherever it is seen edge-on.
    for (const [u, v, dx, dy] of flock) {
      const twist = u * 2.1 + t * TAU;
      const x =
        640 + 370 * u + 70 * v * Math.sin(twist) + 170 * drift(u * 0.6, v * 0.6, t, 0.35) + dx;
      const y =
        290 +
        115 * v * Math.cos(twist) +
        60 * wave(u * 0.4 - t) +
        115 * drift(u * 0.7 + 9, v * 0.6, t, 0.35) +
        dy;
      for (let row = Math.floor(y) - 1; row <= y + 2; row++) {
        for (let column = Math.floor(x) - 1; column <= x + 2; column++) {
          wings[row * size.width + column] += Math.max(
            0,
            1 - ((column - x) ** 2 / 2.8 + (row - y) ** 2 / 1.6),
          );
        }
      }
    }
    paintPixels(ctx, (pixel, i) => {
      pixel.set(DUSK(sky[i]));
      if (wings[i] > 0) pixel.blend(BIRD, 1 - Math.exp(-wings[i] * 1.1));
    });
    ctx.drawImage(city, 0, 0);
  };
}

export const film = {
  title: "Storni",
  artist: "Officina Meriggio",
  description:
    "Novemila storni sopra i pini di Roma, un quarto d’ora prima del buio. Nessuno guida, eppure nessuno si perde.",
  lang: "it",
  size: LANDSCAPE,
  seconds: 18,
  create,
};
