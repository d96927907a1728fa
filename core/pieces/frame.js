import { clamp } from "./kit/numbers.js";

const SHORT_SIDE = 1000;
const LONGEST = 16 / 9;

/** What a piece composes for in a view of this size: any shape from 9:16 to 16:9. */
export function frameFor({ width, height }) {
  const aspect = clamp(width / height || 1, 1 / LONGEST, LONGEST);
  return {
    width: Math.round(SHORT_SIDE * Math.max(1, aspect)),
    height: Math.round(SHORT_SIDE / Math.min(1, aspect)),
  };
}

/** The size of the picture in its view. The fits differ only in a view longer than 16:9. */
export function fitInView({ width, height }, fit) {
  if (fit === "fill") return { width, height };
  if (fit === "contain") {
    return { width: Math.min(width, height * LONGEST), height: Math.min(height, width * LONGEST) };
  }
  return { width: Math.max(width, height / LONGEST), height: Math.max(height, width / LONGEST) };
}
