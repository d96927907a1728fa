import { ease, times, wave } from "../maths.js";
import {
  fade,
  glow,
  layer,
  line,
  linear,
  oval,
  paintPixels,
  placed,
  PORTRAIT,
  radial,
  ramp,
  shape,
} from "../paint.js";

const DEEP = ramp("#01020c", "#030c2c", "#06245a", "#0f5088");
const BLOOM = [
  { x: 590, y: 850, scale: 0.36, angle: -0.2, phase: 0.6, globalAlpha: 0.4 },
  { x: 130, y: 190, scale: 0.3, angle: 0.35, phase: 0.8, globalAlpha: 0.35 },
  { x: 410, y: 370, scale: 1.05, angle: 0.24, phase: 0, globalAlpha: 1 },
];

function drawArms(ctx, beat) {
  const veil = linear(ctx, [0, 0, 0, 700], ["#ff9a7a44", "#f0609038", "#8a50e000"]);
  times(5, (arm) => {
    const edge = (side) =>
      times(110, (step) => {
        const along = step / 110;
        const centre =
          (arm - 2) * (17 + 14 * along) + 46 * along * wave(along * 1.2 - beat / 3 + arm * 0.17);
        const frill =
          1 +
          0.4 * wave(along * 13 + arm * 0.3 + side * 0.2 - beat / 3) +
          0.2 * wave(along * 29 + arm * 0.4);
        return [centre + side * 20 * (1 - along) * frill, along * (720 - (arm % 3) * 110) - 20];
      });
    const outline = [...edge(1), ...edge(-1).reverse()];
    shape(ctx, outline, veil);
    line(ctx, outline, veil, 2);
  });
}

function drawJellyfish(ctx, beat) {
  const rib = (turn) =>
    times(20, (step) => {
      const down = step / 19;
      const radius = 178 * Math.sin(down * 1.75) * (1 + 0.09 * down * wave(beat - down * 0.3));
      return [
        radius * Math.sin(turn),
        -(150 - 9 * wave(beat)) * Math.cos(down * 1.75) + radius * 0.2 * Math.cos(turn) - 20,
      ];
    });
  const ribs = times(24, (index) => rib(((index + 0.5) / 12) * Math.PI));
  const thread = linear(ctx, [0, 0, 0, 860], ["#ffc8a088", "#e070b050", "#6070ff00"]);
  ribs.forEach((points, index) => {
    const [x, y] = points.at(-1);
    const tentacle = times(44, (step) => {
      const along = step / 43;
      const trail =
        44 * along * wave(along * 1.1 - beat / 3 + index * 0.045) +
        12 * along * wave(along * 2 - beat + index * 0.37);
      return [
        x * (1 - 0.4 * ease(0, 0.5, along) + 0.4 * along ** 2) + trail,
        y + along * (860 - (index % 4) * 70),
      ];
    });
    line(ctx, tentacle, thread, 1.5);
    line(ctx, points, "#ff8a5a30", 5);
    glow(ctx, [x, y, 11], "#ffe0b0", 0.8);
  });
  drawArms(ctx, beat);
  const hem = times(49, (step) => rib((step / 24 - 0.5) * Math.PI).at(-1));
  const dome = [...rib(Math.PI / 2).reverse(), ...rib(-Math.PI / 2), ...hem.slice(0, 25)];
  shape(ctx, dome, radial(ctx, [0, 0, 195], ["#ff507010", "#f0506038", "#ff805868", "#ffc8a0b0"]));
  line(ctx, dome, "#ffd8c060", 2);
  line(ctx, hem, "#ffb89060", 2);
  glow(ctx, [0, -70, 110], "#ffb060", 0.6);
}

function create(size, { rough, random }) {
  const sea = layer(size, (ctx) =>
    paintPixels(ctx, (pixel, _i, x, y) => {
      const shafts = rough(((x - 620) / (y + 700)) * 7, 0, 3);
      pixel.set(DEEP((1 - y / 1400) ** 1.6 * (0.72 + 0.14 * shafts + x / 5000)));
    }),
  );
  const motes = times(90, () => [
    random(0, size.width),
    random(0, size.height),
    random(0.7, 2.2),
    random(),
  ]);
  return (ctx, t) => {
    ctx.drawImage(sea, 0, 0);
    for (const [x, y, radius, phase] of motes) {
      oval(
        ctx,
        [x + 6 * wave(t + phase), y + 12 * wave(t + phase * 3), radius],
        fade("#a8d0ff", 0.25 + 0.2 * wave(t + phase * 7)),
      );
    }
    for (const { phase, y, ...place } of BLOOM) {
      const beat = t * 3 + phase;
      placed(
        ctx,
        { ...place, y: y + 9 * wave(beat + 0.1), globalCompositeOperation: "lighter" },
        () => drawJellyfish(ctx, beat),
      );
    }
  };
}

export const film = {
  title: "Medusa, a cuarenta metros",
  artist: "Taller Salitre",
  description:
    "Sin corazón y sin prisa, late donde la luz del día se acaba. Pensada para una pantalla vertical y una habitación a oscuras.",
  lang: "es",
  size: PORTRAIT,
  seconds: 18,
  crf: 28,
  create,
};
