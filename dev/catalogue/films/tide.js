import { clamp, ease, fract, TAU, times, wave } from "../maths.js";
import { field, LANDSCAPE, oval, paintPixels, placed, ramp, rgb, sample, shape } from "../paint.js";
import { surf } from "../sound.js";

const SEA = ramp("#032c45", "#04506a", "#067f8c", "#25b0a8", "#8fd6bd", "#d3cba6");
const SAND = rgb("#efd9b6");
const WET_SAND = rgb("#bf9f78");
const REEF = rgb("#04303f");
const FOAM = rgb("#fbfdf8");

function parasol(ctx, x, y, colour) {
  oval(ctx, [x + 20, y + 13, 23, 19, 0.6], "#5a463c55");
  const rib = (index) => [x + 21 * Math.cos(index * 0.1 * TAU), y + 21 * wave(index * 0.1)];
  times(10, (index) =>
    shape(ctx, [[x, y], rib(index), rib(index + 1)], index % 2 ? "#fff" : colour),
  );
}

function create(size, { noise, rough }) {
  const shore = field(size, (x, y) => (x * 0.62 + y * 0.7) / 1000 + 0.05 * noise(x / 760, y / 760));
  const reef = field(size, (x, y) => ease(0.05, 0.5, rough(x / 210, y / 210, 5)));
  const ripples = field(size, (x, y) => rough((x + y) / 46, (x - y) / 190, 3));
  const lace = field(size, (x, y) => {
    const [u, v] = [x + 9 * noise(x / 37, y / 37), y + 9 * noise(y / 37, x / 37 + 9)];
    const veins = Math.min(
      Math.abs(noise(u / 74, v / 74)),
      Math.abs(noise(u / 39 + 7, v / 39)) + 0.06,
    );
    return veins + 0.07 * noise(x / 6, y / 6) + 0.1 * noise(x / 150, y / 150) + 0.1;
  });
  const lips = times(2, (index) =>
    field(size, (x, y) => 0.034 * rough(x / 260 + index * 9, y / 260, 5)),
  );

  return (ctx, t) => {
    const waves = lips.map((lip, index) => {
      const life = fract(t + index / 2 + 0.3);
      const reach = 0.4 + 0.5 * Math.sin(life * 2.15);
      return { lip, reach, strength: ease(0, 0.2, life) * ease(1, 0.68, life) };
    });
    paintPixels(ctx, (pixel, i, x, y) => {
      const up = shore[i];
      pixel.set(SAND);
      pixel.blend(WET_SAND, 0.8 * ease(0.945, 0.905, up + lips[0][i] * 0.6));
      pixel.blend(SEA(up / 0.84), ease(0.88, 0.68, up));
      pixel.blend(REEF, reef[i] * 0.55 * ease(0.6, 0.25, up));
      pixel.shade(1 + 0.028 * ripples[i]);
      for (let index = 0; index < waves.length; index++) {
        const { lip, reach, strength } = waves[index];
        const behind = reach - up - lip[i];
        if (behind < -0.014 || behind > 0.3) continue;
        const wet = ease(0, 0.003, behind) * strength;
        pixel.shade(1 - 0.2 * ease(-0.014, 0, behind) * ease(0.02, 0, behind) * strength);
        const tail = ease(0.3, 0, behind);
        const froth = 0.27 * tail + 0.6 * clamp(1 - behind * 17) ** 2;
        const vein = sample(lace, size, x + (0.9 - reach) * 260, y + (0.9 - reach) * 20);
        pixel.blend(SEA(0.74), 0.35 * wet * tail);
        pixel.blend(FOAM, wet * ease(froth + 0.06, froth - 0.16, vein) * clamp(tail * 3));
      }
    });
    placed(ctx, { x: 1128, y: 590, angle: 0.7, fillStyle: "#27608a" }, () =>
      ctx.fillRect(-34, 8, 34, 16),
    );
    parasol(ctx, 1136, 578, "#e2452f");
  };
}

export const film = {
  title: "Maré",
  artist: "Atelier Norte",
  description:
    "Uma praia vista de muito alto, às sete da manhã. O mar estende a sua renda sobre a areia e recolhe-a outra vez. Com som.",
  lang: "pt",
  size: LANDSCAPE,
  seconds: 20,
  sound: surf,
  create,
};
