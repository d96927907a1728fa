import { airOf } from "./air.js";
import { boundsOf } from "./kit/paths.js";
import { lightAt } from "./light.js";

const FORMS_KEPT = 32;
const forms = new Map();

// A piece's geometry is most of its cost, and depends on the frame alone.
function formOf(piece, frame) {
  const key = `${piece.id} ${frame.width} ${frame.height}`;
  if (!forms.has(key)) {
    if (forms.size >= FORMS_KEPT) forms.delete(forms.keys().next().value);
    forms.set(key, piece.form(frame));
  }
  return forms.get(key);
}

function isVisible(shape) {
  if (!shape || !shape.path.d) return false;
  const { paint } = shape;
  return paint.stops ? paint.stops.some((stop) => stop.opacity > 0) : paint.slice(7) !== "00";
}

const seedOf = (id) => [...id].reduce((seed, letter) => (seed * 131 + letter.charCodeAt(0)) | 0, 7);

function finish({ id, shapes, motion }) {
  const visible = shapes.flat(Infinity).filter(isVisible);
  const [left, top, right, bottom] = boundsOf(visible.map((shape) => shape.path.bounds));
  const margin = 2 + Math.max(0, ...visible.map((shape) => shape.width ?? 0));
  const centre = [(left + right) / 2, (top + bottom) / 2];
  return {
    id,
    shapes: visible,
    bounds: [left - margin, top - margin, right + margin, bottom + margin],
    motion: motion && { seed: Math.imul(seedOf(id), 997), pivot: centre, ...motion },
  };
}

/** The picture for `{ at, place, weather }`. Pass `air` to draw a blend between two weathers. */
export function composeScene(piece, frame, { at, place, weather }, air = airOf(weather)) {
  const moment = { ...lightAt(at, place), ...(piece.inputs.includes("weather") ? air : airOf()) };
  const layers = piece.paint(formOf(piece, frame), moment, frame).flat(Infinity).filter(Boolean);
  return { ...frame, layers: layers.map(finish).filter((layer) => layer.shapes.length > 0) };
}
