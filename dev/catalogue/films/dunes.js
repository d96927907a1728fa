import { clamp, ease, fract, wave } from "../maths.js";
import { LANDSCAPE, oval, paintPixels, ramp, rgb } from "../paint.js";

const SKY = ramp("#33507c", "#8a86a0", "#e6ab94", "#f8cfa0");
const SUNLIT = ramp("#a8401f", "#dd6f2e", "#f5a04e", "#ffd08a");
const SHADED = ramp("#2a1730", "#4a2440", "#74394a");
const HAZE = rgb("#e9ac92");
const HORIZON = 215;
const FOCAL_LENGTH = 1100;
const EYE_HEIGHT = 1.25;

function create({ width, height }, { noise }) {
  function heightAt(x, z) {
    const across = fract(
      x * 0.36 + z * 0.17 + 0.42 * noise(x * 0.13, z * 0.24) + 0.05 * noise(x * 0.4, z * 0.8),
    );
    const slope = across < 0.62 ? across / 0.62 : (1 - across) / 0.38;
    return (
      slope ** 1.5 * (0.42 + 0.2 * noise(x * 0.2 + 8, z * 0.2)) + 0.16 * noise(x * 0.1, z * 0.1 + 4)
    );
  }

  /** How steeply the ground faces the sun, and how high the sun must be to reach it. */
  function survey(x, z) {
    const here = heightAt(x, z);
    const ripple = Math.sin(x * 150 + z * 60 + 7 * noise(x * 3, z * 3)) * 0.05 * ease(4.5, 1.5, z);
    let skyline = -1;
    for (let step = 0.02; step < 3; step = step * 1.12 + 0.02) {
      skyline = Math.max(skyline, (heightAt(x - step, z) - here) / step);
    }
    return [(heightAt(x + 0.004, z) - heightAt(x - 0.004, z)) / 0.008 + ripple, skyline];
  }

  const [facing, skyline, haze, cover] = [0, 0, -1, 1].map((start) =>
    new Float32Array(width * height).fill(start),
  );
  for (let column = 0; column < width; column++) {
    let top = height;
    let hidden = false;
    for (let z = 1; z < 70; z *= 1.001) {
      const x = ((column - width / 2) / FOCAL_LENGTH) * z;
      const y = HORIZON + ((EYE_HEIGHT - heightAt(x, z)) / z) * FOCAL_LENGTH;
      // A crest covers only part of its last pixel, which keeps its edge smooth.
      if (y >= top && !hidden && top < height)
        cover[Math.floor(top) * width + column] = 1 - fract(top);
      hidden = y >= top;
      for (let row = Math.floor(y); row < Math.floor(top); row++) {
        const i = row * width + column;
        [facing[i], skyline[i]] = survey(x, z);
        haze[i] = 1 - Math.exp(-((z / 26) ** 1.4));
      }
      top = Math.min(top, y);
    }
  }

  const rowAbove = Array.from({ length: width }, () => [0.5, 0.5, 0.5]);
  return (ctx, t) => {
    const sun = 0.15 + 0.085 * wave(t + 0.15);
    paintPixels(ctx, (pixel, i, x, y) => {
      if (haze[i] < 0) {
        pixel.set(SKY(y / 270 + (0.5 - x / width) * 0.16 + sun * 0.6));
      } else {
        pixel.set(SHADED(0.55 + facing[i] * 0.7 + sun));
        pixel.blend(SUNLIT(sun * 1.7 + facing[i] * 1.15), ease(-0.02, 0.035, sun - skyline[i]));
        pixel.blend(HAZE, clamp(haze[i]));
      }
      const above = rowAbove[x];
      if (cover[i] < 1) pixel.blend(above, 1 - cover[i]);
      above[0] = pixel.r;
      above[1] = pixel.g;
      above[2] = pixel.b;
    });
    oval(ctx, [985, 92, 17], "#fdeedcd0");
  };
}

export const film = {
  title: "La hora de las dunas",
  artist: "Taller Salitre",
  description:
    "El sol duda sobre el horizonte y las sombras suben y bajan por la arena como una marea. Aquí no se mueve nada más que la luz.",
  lang: "es",
  size: LANDSCAPE,
  seconds: 24,
  create,
};
