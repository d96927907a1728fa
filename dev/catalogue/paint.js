import { createCanvas, ImageData } from "@napi-rs/canvas";
import { clamp, mix, TAU, times } from "./maths.js";

export const LANDSCAPE = { width: 1280, height: 720 };
export const PORTRAIT = { width: 720, height: 1280 };
export const UPRIGHT = { width: 840, height: 1050 };
export const SQUARE = { width: 900, height: 900 };
export const PANORAMA = { width: 1680, height: 720 };

const RAMP_STEPS = 1024;

export const rgb = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));
export const fade = (hex, alpha) => `rgba(${rgb(hex)},${clamp(alpha).toFixed(3)})`;

/** Maps 0 to 1 onto evenly spaced colours. */
export function ramp(...hexes) {
  const stops = hexes.map(rgb);
  const table = times(RAMP_STEPS, (step) => {
    const at = (step / RAMP_STEPS) * (stops.length - 1);
    const index = Math.floor(at);
    return stops[index].map((part, c) => Math.round(mix(part, stops[index + 1][c], at - index)));
  });
  return (amount) => table[Math.floor(clamp(amount) * (RAMP_STEPS - 1))];
}

/** One number for each pixel. */
export function field({ width, height }, valueAt) {
  const values = new Float32Array(width * height);
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0; x < width; x++) values[i++] = valueAt(x, y);
  }
  return values;
}

/** A field worked out every `step` pixels and filled in between: cheap enough for every frame. */
export function smoothField({ width, height }, step, valueAt) {
  const grid = { width: Math.ceil(width / step) + 1, height: Math.ceil(height / step) + 1 };
  const knots = field(grid, (x, y) => valueAt(x * step, y * step));
  const values = new Float32Array(width * height);
  for (let y = 0, i = 0; y < height; y++) {
    const down = (y % step) / step;
    for (let x = 0, k = Math.floor(y / step) * grid.width; x < width; k++) {
      const left = mix(knots[k], knots[k + grid.width], down);
      const slope = (mix(knots[k + 1], knots[k + grid.width + 1], down) - left) / step;
      for (let along = 0; along < step && x < width; along++, x++)
        values[i++] = left + slope * along;
    }
  }
  return values;
}

/** Reads a field between its pixels, holding the edge beyond them. */
export function sample(values, { width, height }, x, y) {
  const across = Math.max(0, Math.min(width - 1.001, x));
  const down = Math.max(0, Math.min(height - 1.001, y));
  const column = Math.floor(across);
  const row = Math.floor(down);
  const i = row * width + column;
  const above = mix(values[i], values[i + 1], across - column);
  return mix(above, mix(values[i + width], values[i + width + 1], across - column), down - row);
}

class Pixel {
  r = 0.5;
  g = 0.5;
  b = 0.5;

  set(colour) {
    this.r = colour[0];
    this.g = colour[1];
    this.b = colour[2];
  }

  blend(colour, amount) {
    this.r += (colour[0] - this.r) * amount;
    this.g += (colour[1] - this.g) * amount;
    this.b += (colour[2] - this.b) * amount;
  }

  add(colour, amount) {
    this.r += colour[0] * amount;
    this.g += colour[1] * amount;
    this.b += colour[2] * amount;
  }

  shade(amount) {
    this.r *= amount;
    this.g *= amount;
    this.b *= amount;
  }
}

const imageOf = new WeakMap();

/** Covers the canvas by calling `paint(pixel, index, x, y)` for each pixel. */
export function paintPixels(ctx, paint) {
  const { width, height } = ctx.canvas;
  if (!imageOf.has(ctx)) imageOf.set(ctx, new ImageData(width, height));
  const image = imageOf.get(ctx);
  const { data } = image;
  const pixel = new Pixel();
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0; x < width; x++, i++) {
      paint(pixel, i, x, y);
      data[i * 4] = pixel.r;
      data[i * 4 + 1] = pixel.g;
      data[i * 4 + 2] = pixel.b;
      data[i * 4 + 3] = 255;
    }
  }
  ctx.putImageData(image, 0, 0);
}

/** A transparent canvas, drawn once. */
export function layer({ width, height }, draw) {
  const canvas = createCanvas(width, height);
  const ctx = canvas.getContext("2d");
  draw(ctx);
  // A canvas replays its strokes each time that it is drawn; a copy of its pixels does not.
  const flat = createCanvas(width, height);
  flat.getContext("2d").putImageData(ctx.getImageData(0, 0, width, height), 0, 0);
  return flat;
}

function withStops(gradient, colours) {
  colours.forEach((colour, index) => gradient.addColorStop(index / (colours.length - 1), colour));
  return gradient;
}

export const linear = (ctx, ends, colours) => withStops(ctx.createLinearGradient(...ends), colours);
export const radial = (ctx, [x, y, radius], colours) =>
  withStops(ctx.createRadialGradient(x, y, 0, x, y, radius), colours);

export function wash(ctx, style) {
  ctx.fillStyle = style;
  ctx.fillRect(0, 0, ctx.canvas.width, ctx.canvas.height);
}

export function oval(ctx, [x, y, across, down = across, angle = 0], style) {
  ctx.fillStyle = style;
  ctx.beginPath();
  ctx.ellipse(x, y, across, down, angle, 0, TAU);
  ctx.fill();
}

export function glow(ctx, circle, hex, alpha) {
  const colours = [1, 0.55, 0.24, 0.07, 0].map((part) => fade(hex, alpha * part));
  oval(ctx, circle, radial(ctx, circle, colours));
}

export function trace(ctx, points) {
  ctx.beginPath();
  points.forEach(([x, y], index) => (index ? ctx.lineTo(x, y) : ctx.moveTo(x, y)));
}

export function shape(ctx, points, style) {
  trace(ctx, points);
  ctx.fillStyle = style;
  ctx.fill();
}

export function line(ctx, points, style, width) {
  trace(ctx, points);
  ctx.strokeStyle = style;
  ctx.lineWidth = width;
  ctx.stroke();
}

/** Draws with the origin moved, turned and scaled, then puts every setting back. */
export function placed(ctx, { x = 0, y = 0, angle = 0, scale = 1, ...settings }, draw) {
  ctx.save();
  ctx.translate(x, y);
  ctx.rotate(angle);
  ctx.scale(scale, scale);
  Object.assign(ctx, settings);
  draw();
  ctx.restore();
}
