// A path is `{ d, bounds: [left, top, right, bottom] }`. Points are `[x, y]`.

const short = (value) => Math.round(value * 10) / 10;
const pair = ([x, y]) => `${short(x)} ${short(y)}`;
const midway = (a, b) => [(a[0] + b[0]) / 2, (a[1] + b[1]) / 2];

/** The bounds around points, or around other bounds. */
export function boundsOf(items) {
  const bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const item of items) {
    bounds[0] = Math.min(bounds[0], item[0]);
    bounds[1] = Math.min(bounds[1], item[1]);
    bounds[2] = Math.max(bounds[2], item[2] ?? item[0]);
    bounds[3] = Math.max(bounds[3], item[3] ?? item[1]);
  }
  return bounds;
}

export function line(points) {
  return { d: `M${points.map(pair).join("L")}`, bounds: boundsOf(points) };
}

export function polygon(points) {
  const { d, bounds } = line(points);
  return { d: `${d}Z`, bounds };
}

export function rect(x, y, width, height) {
  return {
    d: `M${pair([x, y])}h${short(width)}v${short(height)}h${-short(width)}Z`,
    bounds: [x, y, x + width, y + height],
  };
}

export function ellipse([x, y], rx, ry = rx) {
  const half = `a${pair([rx, ry])} 0 0 1 `;
  const across = short(rx) * 2;
  return {
    d: `M${pair([x - rx, y])}${half}${across} 0${half}${-across} 0Z`,
    bounds: [x - rx, y - ry, x + rx, y + ry],
  };
}

/** An open curve from the first point to the last, drawn toward those between. */
export function curve(points) {
  const last = points.length - 1;
  const bends = points.slice(1, last).map((point, index) => {
    const next = points[index + 2];
    return `Q${pair(point)} ${pair(index + 2 === last ? next : midway(point, next))}`;
  });
  return { d: `M${pair(points[0])}${bends.join("")}`, bounds: boundsOf(points) };
}

/** A closed, rounded outline. A point given twice makes a sharp corner. */
export function blob(points) {
  const after = (index) => pair(midway(points[index], points[(index + 1) % points.length]));
  const bends = points.map((point, index) => `Q${pair(point)} ${after(index)}`);
  return { d: `M${after(points.length - 1)}${bends.join("")}Z`, bounds: boundsOf(points) };
}

/** Many paths as one, which costs a renderer one element. */
export function join(paths) {
  return {
    d: paths.map((path) => path.d).join(""),
    bounds: boundsOf(paths.map((path) => path.bounds)),
  };
}

/** A small polygon written as "x,y x,y …" around a point. */
export function figure([x, y], corners) {
  const offsets = corners.split(" ").map((corner) => corner.split(",").map(Number));
  return polygon(offsets.map(([across, down]) => [x + across, y + down]));
}
