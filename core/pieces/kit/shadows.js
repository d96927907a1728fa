import { ramp } from "./numbers.js";

const HANDOVER_ALTITUDE = -6;

/** What casts shadows: the sun, or once its shadows have faded in the twilight, a moon opposite. */
export function casterOf({ across, ahead, altitude }) {
  const side = altitude > HANDOVER_ALTITUDE ? 1 : -1;
  return {
    across: across * side,
    ahead: ahead * side,
    altitude: Math.abs(altitude),
    strength: ramp(0, 5, Math.abs(altitude - HANDOVER_ALTITUDE)),
  };
}

const turnsLeft = (a, b, c) => (b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0]) <= 0;

function halfHull(points) {
  const hull = [];
  for (const point of points) {
    while (hull.length > 1 && turnsLeft(hull[hull.length - 2], hull[hull.length - 1], point))
      hull.pop();
    hull.push(point);
  }
  return hull.slice(0, -1);
}

/** The outline that a convex shape covers as it slides by `[dx, dy]`: its shadow. */
export function swept(points, [dx, dy]) {
  const both = [...points, ...points.map(([x, y]) => [x + dx, y + dy])];
  both.sort((a, b) => a[0] - b[0] || a[1] - b[1]);
  return [...halfHull(both), ...halfHull(both.reverse())];
}
