import { ease, times, wave } from "../maths.js";
import { field, LANDSCAPE, layer, paintPixels, ramp, rgb, sample, shape } from "../paint.js";
import { drone } from "../sound.js";

const NIGHT = ramp("#030616", "#071430", "#0f3345");
const GREEN = rgb("#48ffa0");
const VIOLET = rgb("#a040e0");
const FELL = ramp("#050d18", "#16303f");
const SHORE = 540;
const SKY = { width: 640, height: SHORE / 2 };
const RAYS = 2000;
const CURTAINS = [
  { left: 215, right: 95, height: 130, strength: 0.4 },
  { left: 170, right: 225, height: 70, strength: 0.2 },
];

function spruce(ctx, x, foot, tall, random) {
  const side = (direction) =>
    times(28, (step) => {
      const spread = (step / 28) * tall * (step % 2 ? random(0.13, 0.22) : 0.05);
      return [x + direction * spread, foot - tall + ((step + (step % 2) * 1.6) / 28) * tall];
    });
  shape(ctx, [...side(1), ...side(-1).reverse()], "#010409");
}

function create(size, { drift, rough, noise, random }) {
  const [green, violet] = times(2, () => new Float32Array(SKY.width * SKY.height));
  const stars = field(size, () => (random() < 0.0012 ? random() ** 3 : 0));
  const ridge = times(size.width, (x) => SHORE - 44 - 36 * rough(x / 420, 3, 6));
  const snow = field(size, (x, y) => ease(SHORE, 440, y) * (0.7 + rough(x / 40 + y / 50, y / 36)));
  const trees = layer(size, (ctx) => {
    times(16, (index) =>
      spruce(ctx, index * 22 + random(-9, 9), 740, random(0.6, 1) * (400 - index * 21), random),
    );
    times(7, (index) =>
      spruce(ctx, 1285 - index * 24, 740, random(0.7, 1) * (250 - index * 27), random),
    );
  });

  function hang({ left, right, height, strength }, t) {
    let previous = 0;
    for (let ray = 0; ray < RAYS; ray++) {
      const u = ray / RAYS;
      const x = (u * 1.3 - 0.15) * SKY.width + 58 * drift(u * 4.2, left, t, 0.3);
      const hem = left + (right - left) * u + 46 * drift(u * 3.4, right, t, 0.25);
      // Rays crowd together in a fold, and would burn out there at full strength.
      const room = (Math.abs(x - previous) * 2.2) ** 0.35;
      previous = x;
      const bright =
        strength * room * (0.75 + 0.42 * drift(u * 46, 1, t, 0.8) + 0.5 * drift(u * 4, 7, t, 0.5));
      const column = Math.floor(x);
      if (column < 0 || column >= SKY.width - 1) continue;
      for (let y = 0; y < Math.min(SKY.height, hem + 30); y++) {
        const up = (hem - y) / height;
        const body =
          ease(-0.05, 0.04, up) / (1 + 22 * up * up) + 0.12 * ease(-0.22, 0, up) * ease(1, 0, up);
        const crown = 0.3 * ease(0.1, 0.6, up) * ease(1.5, 0.6, up);
        const i = y * SKY.width + column;
        green[i] += bright * body * (column + 1 - x);
        green[i + 1] += bright * body * (x - column);
        violet[i] += bright * crown * (column + 1 - x);
        violet[i + 1] += bright * crown * (x - column);
      }
    }
  }

  const white = rgb("#ffffff");
  return (ctx, t) => {
    green.fill(0);
    violet.fill(0);
    for (const curtain of CURTAINS) hang(curtain, t);
    const swell = times(size.height, (y) =>
      y > SHORE ? 3 * wave(t * 3 + 2 * noise(y / 14, 0)) : 0,
    );
    paintPixels(ctx, (pixel, i, x, y) => {
      const seen = y > SHORE ? SHORE - (y - SHORE) * 2 : y;
      const across = 2 + (x + swell[y]) * 0.495;
      const light = sample(green, SKY, across, seen / 2);
      pixel.set(NIGHT(seen / SHORE));
      if (y < SHORE) pixel.add(white, stars[i]);
      pixel.add(GREEN, (1.35 * light) / (1 + light));
      pixel.add(VIOLET, sample(violet, SKY, across, seen / 2));
      if (seen > ridge[x] - 1)
        pixel.blend(FELL(snow[seen * size.width + x]), ease(-1, 1, seen - ridge[x]));
      if (y > SHORE) pixel.blend(NIGHT(0.5), 0.42);
    });
    ctx.drawImage(trees, 0, 0);
  };
}

export const film = {
  title: "Сполохи",
  artist: "Артель «Полночь»",
  description:
    "Так поморы называли северное сияние. Два занавеса света колышутся над ещё не замёрзшим озером. Со звуком.",
  lang: "ru",
  size: LANDSCAPE,
  seconds: 20,
  sound: drone,
  create,
};
