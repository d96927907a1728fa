import { poseAt } from "./motion.js";

/** A pose as an SVG transform, turning and scaling about the layer's pivot. */
export function transformOf({ x, y, turn, scale }, [pivotX, pivotY]) {
  const cos = Math.cos((turn * Math.PI) / 180) * scale;
  const sin = Math.sin((turn * Math.PI) / 180) * scale;
  const left = x + pivotX - cos * pivotX + sin * pivotY;
  const top = y + pivotY - sin * pivotX - cos * pivotY;
  return `matrix(${[cos, sin, -sin, cos, left, top].map((value) => value.toFixed(5)).join(" ")})`;
}

function gradientMarkup({ from, to, stops }, id) {
  const inner = stops
    .map((s) => `<stop offset="${s.offset}" stop-color="${s.colour}" stop-opacity="${s.opacity}"/>`)
    .join("");
  if (!from) return `<radialGradient id="${id}">${inner}</radialGradient>`;
  const ends = `x1="${from[0]}" y1="${from[1]}" x2="${to[0]}" y2="${to[1]}"`;
  return `<linearGradient id="${id}" gradientUnits="userSpaceOnUse" ${ends}>${inner}</linearGradient>`;
}

function shapeMarkup({ path, paint, width }, id) {
  const ink = paint.stops ? `url(#${id})` : paint;
  const style = width ? `fill="none" stroke="${ink}" stroke-width="${width}"` : `fill="${ink}"`;
  return `${paint.stops ? gradientMarkup(paint, id) : ""}<path d="${path.d}" ${style}/>`;
}

/** `prefix` keeps gradient ids apart where one page holds several pictures. */
export function layerMarkup({ id, shapes }, prefix) {
  return shapes.map((shape, index) => shapeMarkup(shape, `${prefix}-${id}-${index}`)).join("");
}

/** One frame of a scene as an SVG document of `size` pixels. */
export function sceneMarkup(scene, seconds, size) {
  const groups = scene.layers.map((layer) => {
    if (!layer.motion) return layerMarkup(layer, "still");
    const pose = poseAt(layer.motion, seconds);
    const faded = `fill-opacity="${pose.opacity}" stroke-opacity="${pose.opacity}"`;
    const moved = `transform="${transformOf(pose, layer.motion.pivot)}"`;
    return `<g ${moved} ${faded}>${layerMarkup(layer, "still")}</g>`;
  });
  const box = `width="${size.width}" height="${size.height}" viewBox="0 0 ${scene.width} ${scene.height}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${box} preserveAspectRatio="none">${groups.join("")}</svg>`;
}
