import { lerp } from "./numbers.js";

/**
 * Closed outlines around the parts of `rows` (a grid of numbers) that lie above `level`, as
 * fractional `[column, row]` points. Holes wind the other way, so a fill leaves them open.
 */
export function contours(rows, level) {
  const stride = rows[0].length + 2;
  const valueAt = (column, row) => rows[row]?.[column] ?? level - 1;
  const crossings = new Map();

  // Corners go clockwise from the top left, and side n follows corner n.
  function trace(column, row, values) {
    const corners = [
      [column, row],
      [column + 1, row],
      [column + 1, row + 1],
      [column, row + 1],
    ];
    const cell = (row * stride + column) * 2;
    const sides = [cell, cell + 3, cell + stride * 2, cell + 1];
    for (let side = 0; side < 4; side += 1) {
      const after = (side + 1) % 4;
      if (values[side] > level || values[after] <= level) continue;
      let exit = after;
      while (values[(exit + 1) % 4] > level) exit = (exit + 1) % 4;
      const share = (level - values[side]) / (values[after] - values[side]);
      const point = [0, 1].map((axis) => lerp(corners[side][axis], corners[after][axis], share));
      crossings.set(sides[side], { point, next: sides[exit] });
    }
  }

  for (let row = -1; row < rows.length; row += 1) {
    for (let column = -1; column < stride - 2; column += 1) {
      const values = [
        valueAt(column, row),
        valueAt(column + 1, row),
        valueAt(column + 1, row + 1),
        valueAt(column, row + 1),
      ];
      if (Math.max(...values) > level && Math.min(...values) <= level) trace(column, row, values);
    }
  }

  const outlines = [];
  for (let side of crossings.keys()) {
    const outline = [];
    while (crossings.has(side)) {
      const { point, next } = crossings.get(side);
      crossings.delete(side);
      outline.push(point);
      side = next;
    }
    outlines.push(outline);
  }
  return outlines;
}
