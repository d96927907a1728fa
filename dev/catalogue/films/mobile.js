import { times, wave } from "../maths.js";
import { LANDSCAPE, layer, line, oval, paintPixels, placed, ramp, shape } from "../paint.js";

const WALL = ramp("#cfc6b8", "#e9e2d5", "#f8f4ea");
const BLACK = "#1b1a1c";
// Each arm carries a blade at one end and the next arm at the other.
const ARMS = [
  { blade: [-330, 170], next: [150, 10], radius: 98, colour: "#d8321c" },
  { blade: [300, -30], next: [-70, 40], radius: 58, colour: BLACK },
  { blade: [-190, 190], next: [110, 20], radius: 56, colour: "#1c4596" },
  { blade: [250, 10], next: [-40, 42], radius: 46, colour: "#f0b41c" },
  { blade: [-130, 130], next: [70, 22], radius: 31, colour: BLACK },
  { blade: [150, 30], next: [-24, 36], radius: 25, colour: "#d8321c" },
  { blade: [-60, 74], next: [70, 50], radius: 18, colour: BLACK },
];

function drawMobile(ctx, t, { turn, shadow }) {
  let hook = [570, 92];
  line(ctx, [[570, -80], hook], shadow ?? BLACK, 1.4);
  ARMS.forEach(({ blade, next, radius, colour }, index) => {
    const facing = Math.cos(turn + (0.5 + index * 0.1) * wave(t + index * 0.37 + 0.2));
    const tilt = 0.06 * wave(t * 2 + index * 0.3);
    const at = ([x, y]) => [hook[0] + (x - y * tilt) * facing, hook[1] + y + x * tilt];
    const wire = ([x, y]) => times(17, (step) => at([(x * step) / 16, y * (step / 16) ** 2.2]));
    const heading = Math.atan2(blade[1] * 2.2, blade[0]);
    const outline = times(64, (step) => {
      const reach =
        radius * (1 + 0.13 * wave(step * (3 / 64) - 0.25) + 0.08 * wave(step / 32 + index * 0.1));
      const angle = heading + (step / 32) * Math.PI;
      return at([blade[0] + reach * Math.cos(angle), blade[1] + reach * Math.sin(angle)]);
    });
    for (const end of [blade, next]) line(ctx, wire(end), shadow ?? BLACK, 2.6 - index * 0.18);
    shape(ctx, outline, shadow ?? colour);
    oval(ctx, [...hook, 3.5], shadow ?? BLACK);
    const [x, y] = at(next);
    hook = [x, y + 34];
    line(ctx, [[x, y], hook], shadow ?? BLACK, 1.2);
  });
  oval(ctx, [...hook, 12], shadow ?? "#f0b41c");
}

function create(size, { rough }) {
  const wall = layer(size, (ctx) =>
    paintPixels(ctx, (pixel, _i, x, y) => {
      const lamp = Math.exp(-(((x - 560) / 800) ** 2) - ((y - 280) / 560) ** 2);
      pixel.set(WALL(lamp + 0.025 * rough(x / 30, y / 30)));
    }),
  );
  const small = { width: size.width / 4, height: size.height / 4 };
  return (ctx, t) => {
    const shadow = layer(small, (cast) =>
      placed(cast, { x: 14, y: 9, scale: 0.26 }, () =>
        drawMobile(cast, t, { turn: 0.45, shadow: "#4a4038" }),
      ),
    );
    const soft = layer(small, (cast) =>
      placed(cast, { filter: "blur(1.5px)" }, () => cast.drawImage(shadow, 0, 0)),
    );
    ctx.drawImage(wall, 0, 0);
    placed(ctx, { scale: 4, globalAlpha: 0.2 }, () => ctx.drawImage(soft, 0, 0));
    drawMobile(ctx, t, { turn: 0 });
  };
}

export const film = {
  title: "Équilibre nº 7",
  artist: "Maison Lisière",
  description:
    "Sept feuilles de tôle, un peu de fil de fer et le courant d’air d’une fenêtre entrouverte. L’ombre fait le reste.",
  lang: "fr",
  size: LANDSCAPE,
  seconds: 24,
  create,
};
