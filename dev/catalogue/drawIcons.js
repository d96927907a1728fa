// Draws the app's icon, adaptive icon and splash into assets/: node dev/catalogue/drawIcons.js
import { writeFile } from "node:fs/promises";
import { createCanvas, Path2D } from "@napi-rs/canvas";

const SIZE = 1024;

// An oriel seen from the street: a roof, three lit faces, and the corbel that carries them.
const ROOF = "M0 -350 L250 -178 L128 -208 L-128 -208 L-250 -178 Z";
const FRONT = "M-108 146 V-58 A108 108 0 0 1 108 -58 V146 Z";
const SIDES = [1, -1].map(
  (side) =>
    `M${144 * side} 143 V-88 C${144 * side} -178 ${238 * side} -160 ${238 * side} -70 V120 Z`,
);
const SILL = "M-250 152 L-128 182 H128 L250 152 V172 L128 204 H-128 L-250 172 Z";
const CORBEL =
  "M-206 216 L-124 238 H124 L206 216 C150 286 50 290 0 362 C-50 290 -150 286 -206 216 Z";
const HILLS = "M-120 70 C-70 30 -30 44 10 70 C50 96 80 60 120 52 V160 H-120 Z";
const NEAR_HILL = "M-120 124 C-60 120 -10 88 40 98 C70 104 100 118 120 116 V160 H-120 Z";

function drawOriel(ctx) {
  const light = ctx.createLinearGradient(0, -170, 0, 150);
  light.addColorStop(0, "#ffaa00");
  light.addColorStop(0.7, "#ffd270");
  const shape = (path, colour) => {
    ctx.fillStyle = ctx.strokeStyle = colour;
    ctx.fill(new Path2D(path));
    ctx.stroke(new Path2D(path));
  };
  ctx.lineWidth = 8;
  ctx.lineJoin = "round";
  for (const path of [ROOF, SILL, CORBEL]) shape(path, "#ffaa00");
  for (const path of SIDES) shape(path, "#d98600");
  shape(FRONT, light);

  ctx.clip(new Path2D("M-112 150 V-58 H112 V150 Z"));
  ctx.fillStyle = "#fff6dc";
  ctx.beginPath();
  ctx.arc(30, -8, 34, 0, Math.PI * 2);
  ctx.fill();
  shape(HILLS, "#d97f00");
  shape(NEAR_HILL, "#9c5200");
}

async function save(name, { scale, ground }) {
  const canvas = createCanvas(SIZE, SIZE);
  const ctx = canvas.getContext("2d");
  ctx.translate(SIZE / 2, SIZE / 2);
  if (ground) {
    const glow = ctx.createRadialGradient(0, 0, 0, 0, 0, SIZE * 0.52);
    glow.addColorStop(0, "#2e1c00");
    glow.addColorStop(1, "#000");
    ctx.fillStyle = glow;
    ctx.fillRect(-SIZE / 2, -SIZE / 2, SIZE, SIZE);
  }
  ctx.scale(scale, scale);
  drawOriel(ctx);
  await writeFile(new URL(`../../assets/${name}`, import.meta.url), await canvas.encode("png"));
}

await save("icon.png", { scale: 1.08, ground: true });
// Android may crop an adaptive icon to a circle of 61% of its width.
await save("adaptive-icon.png", { scale: 0.76 });
await save("splash.png", { scale: 0.9 });
