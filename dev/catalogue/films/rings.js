import { clamp, distance, ease, fract } from "../maths.js";
import { field, paintPixels, ramp, rgb, SQUARE } from "../paint.js";

const PAPER = rgb("#efe6d3");
const SOOT = "#211c1a";
const INKS = ramp(SOOT, SOOT, "#c7301a", "#e8631c", "#d9a030", SOOT, SOOT, "#1f5560", SOOT);
const CRACKS = [
  { angle: -0.9, from: 0.04, width: 0.035 },
  { angle: 2.3, from: 0.5, width: 0.014 },
  { angle: 0.75, from: 0.72, width: 0.009 },
  { angle: -2.6, from: 0.66, width: 0.007 },
];

function create(size, { noise, rough }) {
  const polar = (x, y) => [distance(x - 425, y - 478), Math.atan2(y - 478, x - 425)];
  const age = field(size, (x, y) => {
    const [radius, angle] = polar(x, y);
    const [u, v] = [Math.cos(angle), Math.sin(angle)];
    const lobes = 0.05 * noise(u * 0.8, v * 0.8) + (radius / 11000) * noise(u * 2.4 + 5, v * 2.4);
    const girth = 352 * (1 + 0.07 * u - 0.08 * v + lobes);
    return radius / girth + 0.004 * rough(x / 60, y / 60, 3);
  });
  const ink = field(size, (x, y) => {
    const at = age[y * size.width + x];
    const [radius, angle] = polar(x, y);
    const season = fract(at * 34 + 1.1 * noise(at * 4, 9) + 0.25 * noise(at * 13, 3));
    const ring = 0.16 + 0.84 * ease(0.1, 0.7, season) * ease(1, 0.86, season);
    const edge = 1.045 + 0.02 * rough(x / 26, y / 26, 3);
    const bark = ease(0.975, 0.985, at) * ease(-0.65, -0.35, rough(x / 11, y / 11, 2));
    const whole = CRACKS.reduce((left, crack) => {
      const gap = crack.width * 352 * ((at - crack.from) / (1 - crack.from));
      const off = Math.abs((angle - crack.angle) * radius + 4 * rough(at * 7, crack.angle));
      return left * ease(gap - 0.6, gap + 1, off);
    }, 1);
    const pressure =
      0.98 + 0.14 * noise(x / 190, y / 190) + 0.13 * noise((x + y) / 5, (x - y) / 70);
    return clamp(Math.max(ring, bark) * pressure) * whole * ease(edge + 0.004, edge, at);
  });
  const tooth = field(size, (x, y) => 1 + 0.012 * rough(x / 40, y / 40));

  return (ctx, t) =>
    paintPixels(ctx, (pixel, i) => {
      pixel.set(PAPER);
      if (ink[i] > 0) pixel.blend(INKS(fract(t - age[i] * 0.8 + 0.42)), ink[i]);
      pixel.shade(tooth[i]);
    });
}

export const film = {
  title: "Jahresringe",
  artist: "Werkraum Elf",
  description:
    "Der Abdruck einer Esche, die es nie gab. Warme und kühle Jahre wandern vom Mark bis zur Rinde, über jeden Riss hinweg.",
  lang: "de",
  size: SQUARE,
  seconds: 20,
  crf: 28,
  create,
};
