import { distance, ease, fract, times, wave } from "../maths.js";
import { field, LANDSCAPE, paintPixels, rgb, smoothField } from "../paint.js";

const WASHI = rgb("#f1ece0");
const INKS = ["#14264d", "#1d3c73", "#3d6399", "#101a33", "#7f9cbd"].map(rgb);
const GOLD = rgb("#c2963c");
const RINGS = 21;
const EDDIES = [
  { x: 330, y: 430, reach: 190, turn: 2.7 },
  { x: 900, y: 270, reach: 220, turn: -2.5 },
  { x: 640, y: 560, reach: 130, turn: -1.5 },
  { x: 1080, y: 520, reach: 120, turn: 1.7 },
  { x: 540, y: 190, reach: 140, turn: 1.2 },
];

function create(size, { drift, rough, noise, random, pick }) {
  const rings = times(RINGS, (index) => ({
    ink: index % 7 === 4 ? GOLD : pick(INKS),
    width: index > 17 ? 0.25 : random(0.4, 0.85),
  }));
  const fibres = field(size, (x, y) => rough(x / 50, y / 50) * 0.6 + noise(x / 3, y / 9) * 0.4);

  function stir(x, y, t) {
    EDDIES.forEach((eddy, index) => {
      const dx = x - eddy.x;
      const dy = y - eddy.y;
      const pull = Math.exp(-(dx * dx + dy * dy) / eddy.reach ** 2);
      if (pull < 0.0005) return;
      const angle = pull * (eddy.turn + 0.2 * wave(t + index * 0.23));
      x = eddy.x + dx * Math.cos(angle) - dy * Math.sin(angle);
      y = eddy.y + dx * Math.sin(angle) + dy * Math.cos(angle);
    });
    const breeze = 0.13 * drift(x / 380, y / 300, t, 0.08) + 0.005 * noise(x / 60, y / 60);
    return Math.abs(distance((x - 640) / 900, (y - 365) / 440) + breeze) * RINGS;
  }

  return (ctx, t) => {
    const water = smoothField(size, 4, (x, y) => stir(x, y, t));
    paintPixels(ctx, (pixel, i, x, y) => {
      pixel.set(WASHI);
      if (water[i] < RINGS) {
        const { ink, width } = rings[Math.floor(water[i])];
        const beside = water[x ? i - 1 : i + 1];
        const above = water[y ? i - size.width : i + size.width];
        const soft = 0.01 + distance(water[i] - beside, water[i] - above);
        const across = fract(water[i]);
        const cover = ease(width / 2 + soft, width / 2 - soft, Math.abs(across - 0.5));
        pixel.blend(ink, cover * (0.74 + 0.26 * across + 0.05 * fibres[i]));
      }
      pixel.shade(1 + 0.014 * fibres[i]);
    });
  };
}

export const film = {
  title: "墨流し",
  artist: "霞工房",
  description:
    "水面に落とした藍と金の輪を、かすかな息が渦へと変えていきます。紙に写し取られる直前の、終わらないひととき。",
  lang: "ja",
  size: LANDSCAPE,
  seconds: 16,
  create,
};
