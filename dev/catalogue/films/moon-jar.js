import { clamp, ease, times, wave } from "../maths.js";
import { field, line, oval, paintPixels, placed, ramp, UPRIGHT } from "../paint.js";

const ROOM = ramp("#080b12", "#151d2b", "#303e52", "#66758a");
const GLAZE = ramp("#161c28", "#525c68", "#a9b0ae", "#e6e5d9", "#fffdf2");
const JAR = { x: 420, y: 690, radius: 232, lip: 452, foot: 925 };

function halfWidth(y) {
  const belly = JAR.radius * Math.sqrt(Math.max(0, 1 - ((y - JAR.y) / 232) ** 2));
  return Math.max(belly, y < JAR.y ? 98 + 7 * ease(474, JAR.lip, y) : 88);
}

function grow(random, length, width, depth) {
  const shoots = depth
    ? [random(-0.5, 0.5), ...(random() < 0.7 ? [depth % 2 ? 0.85 : -0.85] : [])]
    : [];
  return {
    length,
    width,
    blossoms: times(depth < 4 ? 2 : 0, () => [random(0, length), random(-8, 8), random(2, 9)]),
    shoots: shoots.map((angle, side) => ({
      angle,
      ...grow(
        random,
        length * random(0.7, 0.92),
        width * (side ? 0.5 : 0.76),
        Math.max(0, depth - 1 - side),
      ),
    })),
  };
}

function drawBranch(ctx, { length, width, blossoms, shoots }, t) {
  line(
    ctx,
    [
      [0, 0],
      [length / 2, width * 0.5],
      [length, 0],
    ],
    "#0c0909",
    width + 0.8,
  );
  for (const shoot of shoots) {
    const angle = shoot.angle + 0.012 * wave(t * 2 + length / 60);
    placed(ctx, { x: length, angle }, () => drawBranch(ctx, shoot, t));
  }
  for (const [x, y, radius] of blossoms) {
    const open = radius > 4.5;
    times(open ? 5 : 0, (petal) => {
      const turn = petal / 5 + x;
      const centre = [x + radius * 0.8 * wave(turn + 0.25), y + radius * 0.8 * wave(turn)];
      oval(ctx, [...centre, radius * 0.62], petal % 2 ? "#f3b9c2" : "#fbdadb");
    });
    oval(ctx, [x, y, open ? radius * 0.36 : radius], "#cc3f5c");
  }
}

function create(size, { rough, noise, random }) {
  const aside = field(size, (x, y) => x - JAR.x - 5 * noise(y / 330, 4));
  const cover = field(size, (x, y) => {
    const off = aside[y * size.width + x];
    const bow = (off / 100) ** 2 * 4;
    return (
      ease(1, -1, Math.abs(off) - halfWidth(y)) *
      ease(-1, 1, y - JAR.lip - bow) *
      ease(1, -1, y - JAR.foot + bow)
    );
  });
  const tilt = times(
    size.height,
    (y) => ((y - JAR.y) / 240) * ease(470, 488, y) * ease(912, 900, y),
  );
  const across = field(
    size,
    (x, y) => (aside[y * size.width + x] / halfWidth(y)) * Math.sqrt(1 - tilt[y] ** 2),
  );
  const toward = field(size, (x, y) =>
    Math.sqrt(clamp(1 - across[y * size.width + x] ** 2 - tilt[y] ** 2)),
  );
  const marks = field(
    size,
    (x, y) => 0.02 * rough(x / 90, y / 90, 5) + 0.007 * noise(x / 400, y / 7),
  );
  const branch = grow(random, 128, 10, 6);

  return (ctx, t) => {
    const moon = -0.5 + 0.3 * wave(t + 0.2);
    const front = Math.sqrt(0.8 - moon * moon);
    paintPixels(ctx, (pixel, i, x, y) => {
      const beam = ease(560, 0, Math.abs(x - 620 - moon * 420 - (y - 400) * 0.3));
      const shadow = ease(1.3, 0.2, ((x - JAR.x + moon * 190) / 270) ** 2 + ((y - 915) / 42) ** 2);
      const table = ease(858, 861, y);
      const wall = 0.2 + 0.6 * beam * ease(1100, 200, y);
      pixel.set(ROOM(wall * (1 - table) + table * (0.2 + 0.36 * beam) * (1 - shadow) + marks[i]));
      if (cover[i] === 0) return;
      const lit = across[i] * moon - tilt[y] * 0.45 + toward[i] * front;
      const gleam = 0.12 * ease(0.975, 1, lit + marks[i] * 0.4);
      const body = 0.17 + 0.68 * ease(-0.25, 1.1, lit) * ease(960, 850, y);
      pixel.blend(GLAZE(body + gleam + marks[i]), cover[i]);
    });
    placed(ctx, {}, () => {
      ctx.beginPath();
      ctx.rect(0, 0, size.width, JAR.lip + 1);
      ctx.clip();
      placed(ctx, { x: 385, y: 500, angle: -1.2, scale: 0.9, lineCap: "round" }, () =>
        drawBranch(ctx, branch, t),
      );
    });
  };
}

export const film = {
  title: "달항아리와 매화",
  artist: "여백 공방",
  description: "조금 기울어 더 둥근 백자 위로 달빛이 천천히 건너갑니다. 이른 봄밤, 매화 한 가지.",
  lang: "ko",
  tier: "premium",
  size: UPRIGHT,
  seconds: 22,
  create,
};
