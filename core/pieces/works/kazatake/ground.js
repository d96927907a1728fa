import { brush, spine } from "../../kit/figures.js";
import { lerp, seeded, times } from "../../kit/numbers.js";
import { curve, join, line, polygon, rect } from "../../kit/paths.js";

const LEAF_SIDE = 200;

/** The character for bamboo, as a seal carver cuts it. */
function seal(left, top) {
  const stem = (x) => [
    line([
      [x, top + 9],
      [x, top + 47],
    ]),
    curve([
      [x - 8, top + 42],
      [x - 8, top + 20],
      [x, top + 19],
      [x + 8, top + 20],
      [x + 8, top + 42],
    ]),
  ];
  return { block: rect(left, top, 56, 56), cuts: join([...stem(left + 16), ...stem(left + 40)]) };
}

/** A folding screen's ground: squares of metal leaf, washes, and drifts of sprinkled flakes. */
export function formGround({ width, height }) {
  const random = seeded(19);
  const squares = times(Math.ceil(height / LEAF_SIDE), (row) =>
    times(Math.ceil(width / LEAF_SIDE), (column) =>
      rect(
        column * LEAF_SIDE + random(-4, 0),
        row * LEAF_SIDE + random(-4, 0),
        LEAF_SIDE + 4,
        LEAF_SIDE + 4,
      ),
    ),
  ).flat();
  const drift = ([across, down]) =>
    times(70, () => {
      const x = width * (across + random(-0.3, 0.3) * random(0.3, 1));
      const y = height * down + random(-70, 70) * random();
      const size = lerp(1.4, 8, random() ** 5);
      const skew = random(-1, 1) * size;
      return polygon([
        [x - size, y - skew],
        [x + skew, y - size],
        [x + size, y + skew],
        [x - skew, y + size],
      ]);
    });
  const wash = (across, down) =>
    times(3, (row) => {
      const start = [width * (across + random(-0.14, 0.14)), height * down + row * 26];
      const pressure = [0, random(40, 70), random(60, 110), random(30, 80), random(16, 40), 0];
      return brush(
        spine(start, 90 + random(-2, 2), Math.max(700, width * 0.5), random(-5, 5), 10),
        pressure,
      );
    });
  return {
    washes: [wash(0.5, 0.3), wash(0.42, 0.64)],
    leaf: times(2, () => join(squares.filter(() => random() < 0.3))),
    flakes: join(
      [
        [0.86, 0.1],
        [0.66, 0.84],
      ].flatMap(drift),
    ),
    seal: seal(width - 128, height - 136),
  };
}
