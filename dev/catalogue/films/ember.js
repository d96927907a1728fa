import { ease, wave } from "../maths.js";
import { field, paintPixels, ramp, smoothField, UPRIGHT } from "../paint.js";

const GROUND = ramp("#3c0a12", "#6e1216", "#931e16");
const PANELS = [
  { top: 70, bottom: 560, heat: ramp("#b3200f", "#e8500f", "#fb8f1c", "#ffcf62") },
  { top: 596, bottom: 664, heat: ramp("#8d1230", "#c8233a", "#f0504a", "#ff9470") },
  { top: 700, bottom: 984, heat: ramp("#12060f", "#220a1e", "#3d0f30", "#701a34") },
];

function create(size, { rough, noise, drift }) {
  const brush = field(size, (x, y) => rough(x / 26, y / 240) * 0.5 + rough(x / 170, y / 22) * 0.5);
  const linen = field(size, (x, y) => noise(x / 2.5, y / 14) + noise(x / 14, y / 2.5));
  const cover = field(size, (x, y) => {
    const inside = Math.max(...PANELS.map(({ top, bottom }) => Math.min(y - top, bottom - y)));
    const fray = 9 * rough(x / 90, y / 60, 5) + 14 * brush[y * size.width + x];
    return ease(-12, 20, inside + fray) * ease(-16, 26, Math.min(x, size.width - x) - 66 + fray);
  });

  return (ctx, t) => {
    const breath = smoothField(size, 10, (x, y) => {
      const heart = Math.exp(-(((x - 420) / 380) ** 2) - ((y - 360) / 300) ** 2);
      const draught =
        0.2 * drift(x / 560, y / 420, t, 0.5) + 0.07 * drift(x / 170, y / 130, t, 0.6);
      return 0.32 + heart * (0.42 + 0.16 * wave(t)) + draught;
    });
    paintPixels(ctx, (pixel, i, _x, y) => {
      const heat = breath[i] + 0.11 * brush[i];
      pixel.set(GROUND(heat + 0.1));
      pixel.blend(PANELS[y < 578 ? 0 : y < 682 ? 1 : 2].heat(heat), cover[i]);
      pixel.shade(1 + 0.016 * linen[i]);
    });
  };
}

export const film = {
  title: "Brasa",
  artist: "Atelier Norte",
  description:
    "Três campos de cor respiram como o carvão depois de a chama se apagar. Uma pintura para o fim do serão.",
  lang: "pt",
  size: UPRIGHT,
  seconds: 18,
  crf: 28,
  create,
};
