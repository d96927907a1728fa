import { brush, spine } from "../../kit/figures.js";
import { lerp, seeded, times, toward } from "../../kit/numbers.js";
import { blob, join } from "../../kit/paths.js";

// Back to front. `tone` is the strength of the ink; a bough is `[share of the way up, side]`.
const STALKS = [
  {
    across: 0.45,
    lean: 5,
    girth: 17,
    tone: 0.16,
    boughs: [
      [0.3, 1],
      [0.52, -1],
      [0.8, 1],
    ],
  },
  {
    across: 0.04,
    lean: 1,
    girth: 25,
    tone: 0.22,
    boughs: [
      [0.22, 1],
      [0.6, 1],
      [0.86, 1],
    ],
  },
  {
    across: 0.27,
    lean: -5,
    girth: 23,
    tone: 0.48,
    boughs: [
      [0.36, -1],
      [0.76, -1],
    ],
  },
  {
    across: 0.13,
    lean: 3,
    girth: 40,
    tone: 0.94,
    boughs: [
      [0.5, -1],
      [0.84, 1],
    ],
  },
  {
    across: 0.21,
    lean: 11,
    girth: 19,
    tone: 1,
    boughs: [
      [0.24, 1],
      [0.5, 1],
      [0.74, 1],
    ],
  },
];

const LEAF = [0.02, 0.11, 0.165, 0.15, 0.1, 0.045, 0];

function joint(from, to, heading, girth) {
  const length = Math.hypot(to[0] - from[0], to[1] - from[1]) - 5 - girth * 0.08;
  const side = (sign) =>
    [
      [0, 0.62],
      [0, 0.62],
      [0.07, 0.47],
      [0.5, 0.43],
      [0.93, 0.47],
      [1, 0.6],
      [1, 0.6],
    ].map(([share, half]) =>
      toward(toward(from, heading, length * share), heading + sign * 90, girth * half),
    );
  return blob([...side(-1), ...side(1).reverse()]);
}

function knot(at, heading, girth) {
  const start = toward(toward(at, heading, -girth * 0.02), heading - 90, girth * 0.78);
  return brush(spine(start, heading + 110, girth * 1.6, -42, 4), [
    girth * 0.22,
    girth * 0.09,
    girth * 0.2,
  ]);
}

/** A fan of leaves from one point, as a painter sets them down in one breath. */
function spray(at, heading, size, random) {
  const count = Math.floor(random(3, 5.4));
  return times(count, (index) => {
    const fan = index - (count - 1) / 2;
    const angle = heading + fan * random(22, 34);
    const length = size * random(0.8, 1.2) * (1 - Math.abs(fan) * 0.14);
    const points = spine(toward(at, angle, random(2, 22)), angle, length, random(-14, 14));
    const level = Math.abs(Math.sin((angle * Math.PI) / 180));
    const above = points.slice(0, 6).map(([x, y]) => [x, y - length * 0.055]);
    return {
      blade: brush(
        points,
        LEAF.map((width) => width * length),
      ),
      snow:
        level > 0.55
          ? [
              brush(
                above,
                LEAF.map((width) => width * length * 0.9),
              ),
            ]
          : [],
    };
  });
}

function bough(root, side, reach, random) {
  const heading = side * random(42, 58);
  const main = spine(root, heading, reach, side * random(46, 66));
  const shoots = [2, 4].map((step, index) =>
    spine(
      main[step],
      heading + side * (index ? -14 : 62),
      reach * random(0.26, 0.38),
      side * 30,
      3,
    ),
  );
  const tips = [main[6], main[4], ...shoots.map((shoot) => shoot[3])];
  const hang = [122, 165, 150, 92];
  const sprays = tips.map((tip, index) =>
    spray(tip, side * (hang[index] + random(-12, 12)), random(135, 185), random),
  );
  return {
    root,
    side,
    twigs: join([brush(main, [6, 3.6, 2]), ...shoots.map((shoot) => brush(shoot, [3.4, 1.6]))]),
    wet: join([0, 2].flatMap((index) => sprays[index].map((leaf) => leaf.blade))),
    dry: join([1, 3].flatMap((index) => sprays[index].map((leaf) => leaf.blade))),
    snow: join(sprays.flat().flatMap((leaf) => leaf.snow)),
  };
}

export function formBamboo({ width, height }) {
  return STALKS.map(({ across, lean, girth, tone, boughs }, index) => {
    const random = seeded(70 + index * 3);
    const count = Math.round(height / 210) + 1;
    const nodes = [[width * across, height + random(30, 110)]];
    const [joints, knots, streaks] = [[], [], []];
    for (let step = 0; step < count; step += 1) {
      const heading = lean * (0.5 + (step / count) * 1.5) * (width / height) ** 0.7;
      const thick = girth * lerp(1, 0.62, step / count);
      const length = ((height + 230) / count) * lerp(0.84, 1.2, step / count);
      const from = nodes[step];
      nodes.push(toward(from, heading, length));
      joints.push(joint(from, nodes[step + 1], heading, thick));
      knots.push(knot(from, heading, thick));
      // Where a fast brush runs dry, the paper shows through.
      const streak = () => {
        const start = toward(
          toward(from, heading, length * random(0.08, 0.4)),
          heading + 90,
          thick * random(-0.1, 0.34),
        );
        return brush(spine(start, heading, length * random(0.3, 0.54), 0, 2), [
          0,
          thick * random(0.05, 0.2),
          0,
        ]);
      };
      streaks.push(...times(tone > 0.4 ? 4 : 0, streak));
    }
    const reach = lerp(190, 380, (width - 700) / 1078) * lerp(0.8, 1.1, tone);
    return {
      tone,
      foot: nodes[0],
      culm: join(joints),
      knots: join(knots),
      streaks: join(streaks),
      boughs: boughs.map(([up, side]) =>
        bough(
          nodes[Math.max(1, Math.round(up * count - 0.1))],
          side,
          reach * random(0.75, 1.2) * (side > 0 ? 1 : 0.6),
          random,
        ),
      ),
    };
  });
}
