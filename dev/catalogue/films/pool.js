import { distance, ease, fract, TAU, times, wave } from "../maths.js";
import { paintPixels, placed, ramp, rgb, sample, smoothField, SQUARE } from "../paint.js";

const WATER = ramp("#0a6fb4", "#159fd0", "#4ccbdc");
const LANE = rgb("#0b3c8c");
const GROUT = rgb("#b5eef0");
const SUN = rgb("#f4fff4");
const SHADOW = rgb("#064a8c");
const FLOOR = { width: 340, height: 340 };
const SURFACE = { width: 1020, height: 1020 };

function drawFloat(ctx) {
  const arc = (radius, from, to, style, width) => {
    ctx.beginPath();
    ctx.arc(0, 0, radius, from * TAU, to * TAU);
    ctx.strokeStyle = style;
    ctx.lineWidth = width;
    ctx.stroke();
  };
  arc(82, 0, 1, "#fff6ea", 54);
  times(4, (part) => arc(82, part / 4, part / 4 + 0.125, "#f8523c", 54));
  const roundness = ctx.createRadialGradient(0, 0, 55, 0, 0, 109);
  ["#40305060", "#ffffff00", "#ffffff40", "#ffffff00", "#40305060"].forEach((colour, stop) =>
    roundness.addColorStop(stop / 4, colour),
  );
  arc(82, 0, 1, roundness, 54);
}

function create(size, { random, noise }) {
  const swells = times(9, (index) => {
    const [angle, length] = [index * 2.4, random(105, 230)];
    return {
      u: Math.cos(angle),
      v: Math.sin(angle),
      length,
      phase: random(),
      speed: 1 + (index % 2),
    };
  });
  const caustics = new Float32Array(FLOOR.width * FLOOR.height);
  const bend = (axis, t) =>
    smoothField(SURFACE, 6, (x, y) => {
      const wander = 26 * noise(x / 330, y / 330);
      let sum = 0;
      for (const swell of swells) {
        const along = (x * swell.u + y * swell.v + wander) / swell.length;
        sum += swell[axis] * swell.length * 0.056 * wave(along + swell.phase + t * swell.speed);
      }
      return sum;
    });

  /** Follows a ray of sun from each point of the surface to where it lands on the floor. */
  function focus(bendX, bendY) {
    caustics.fill(0);
    for (let i = 0; i < bendX.length; i++) {
      const x = ((i % SURFACE.width) + bendX[i]) / 3;
      const y = (Math.floor(i / SURFACE.width) + bendY[i]) / 3;
      if (x < 0 || y < 0 || x >= FLOOR.width - 1 || y >= FLOOR.height - 1) continue;
      const at = Math.floor(y) * FLOOR.width + Math.floor(x);
      caustics[at] += (1 - fract(x)) * (1 - fract(y));
      caustics[at + 1] += fract(x) * (1 - fract(y));
      caustics[at + FLOOR.width] += (1 - fract(x)) * fract(y);
      caustics[at + FLOOR.width + 1] += fract(x) * fract(y);
    }
  }

  return (ctx, t) => {
    const [bendX, bendY] = [bend("u", t), bend("v", t)];
    focus(bendX, bendY);
    const float = {
      x: 580 + 16 * wave(t),
      y: 320 + 12 * wave(t + 0.3),
      angle: 0.25 * wave(t + 0.1),
    };
    paintPixels(ctx, (pixel, _i, x, y) => {
      const above = (y + 60) * SURFACE.width + x + 60;
      const u = x + bendX[above] * 0.2;
      const v = y + bendY[above] * 0.2;
      const joint = Math.max(Math.abs(fract(u / 50) - 0.5), Math.abs(fract(v / 50) - 0.5));
      const shaded = ease(36, 22, Math.abs(distance(u - float.x + 70, v - float.y - 105) - 84));
      const light = sample(caustics, FLOOR, (u + 60) / 3, (v + 60) / 3) / 9;
      pixel.set(WATER(0.55 + (x - y) / 1900));
      pixel.blend(LANE, 0.75 * ease(51, 49, Math.abs(u - 200)));
      pixel.blend(GROUT, 0.22 * ease(0.45, 0.49, joint));
      pixel.blend(SUN, ((0.85 * light * light) / (light * light + 14)) * (1 - shaded));
      pixel.blend(SHADOW, 0.55 * shaded);
    });
    placed(ctx, float, () => drawFloat(ctx));
  };
}

export const film = {
  title: "Nobody Swimming",
  artist: "Low Tide Office",
  description:
    "Two in the afternoon, and everyone has gone indoors. The sun goes on drawing its nets across the bottom of the pool.",
  lang: "en",
  size: SQUARE,
  seconds: 12,
  create,
};
