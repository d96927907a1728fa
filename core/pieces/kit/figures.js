import { TAU, clamp, lerp, times, toward } from "./numbers.js";
import { blob, polygon } from "./paths.js";

/** The lit part of the moon. A sliver stays at new moon, so that the night keeps its subject. */
export function moonShape([x, y], radius, phase) {
  const side = phase < 0.5 ? 1 : -1;
  const terminator = clamp(Math.cos(phase * TAU), -1, 0.55);
  const [cos, sin] = [Math.cos(side * 0.45), Math.sin(side * 0.45)];
  const edge = (width) =>
    times(25, (step) => {
      const across = Math.sin((step / 24) * Math.PI) * radius * width * side;
      const down = -Math.cos((step / 24) * Math.PI) * radius;
      return [x + across * cos - down * sin, y + across * sin + down * cos];
    });
  return polygon([...edge(1), ...edge(terminator).reverse()]);
}

/** Points along a line that sets out at `heading` degrees and has turned by `bend` at its end. */
export function spine(start, heading, length, bend = 0, steps = 6) {
  const points = [start];
  for (let step = 0; step < steps; step += 1) {
    points.push(toward(points[step], heading + bend * ((step + 1) / steps) ** 1.5, length / steps));
  }
  return points;
}

/** A brush mark along points. `pressure` lists its widths, evenly spaced from start to end. */
export function brush(points, pressure) {
  const last = points.length - 1;
  const side = (sign) =>
    points.map(([x, y], index) => {
      const [before, after] = [points[Math.max(0, index - 1)], points[Math.min(last, index + 1)]];
      const [dx, dy] = [after[0] - before[0], after[1] - before[1]];
      const place = (index / last) * (pressure.length - 1);
      const width = lerp(pressure[Math.floor(place)], pressure[Math.ceil(place)], place % 1);
      const reach = (sign * width) / 2 / Math.hypot(dx, dy);
      return [x + dy * reach, y - dx * reach];
    });
  const [out, back] = [side(1), side(-1).reverse()];
  return blob([...out, ...back]);
}
