import { lerp, pick, seeded, times } from "../../kit/numbers.js";
import { figure, join, polygon, rect } from "../../kit/paths.js";

const HOUSEHOLDS = 4;

// Far to near. `rise` is the range of heights as shares of the picture; `pane` is a window's pitch.
const RANKS = [
  { rise: [0.4, 0.64], girth: [50, 92], gap: [-2, 14], pane: 0, landmark: null },
  { rise: [0.33, 0.58], girth: [78, 124], gap: [14, 70], pane: 11, landmark: [0.62, 0.76] },
  { rise: [0.24, 0.44], girth: [112, 170], gap: [24, 96], pane: 15, landmark: [0.24, 0.6] },
  { rise: [0.15, 0.29], girth: [150, 240], gap: [6, 60], pane: 21, landmark: [0.93, 0.5] },
];

const WATER_TANK = "0,0 2,-16 2,-44 17,-56 32,-44 32,-16 34,0 30,0 28,-15 6,-15 4,0";

function fenestrate(rank, { left, top, wide, tall }, pane, random) {
  const columns = Math.floor((wide - pane * 0.4) / pane);
  const inset = (wide - columns * pane) / 2 + pane * 0.28;
  if (tall < pane * 2) return;
  rank.piers.push(
    ...times(columns, (column) =>
      rect(left + inset + column * pane, top + pane * 0.8, pane * 0.44, tall - pane * 0.8),
    ),
  );
  for (let y = top + pane * 0.8; y < top + tall - pane; y += pane * 1.3) {
    // Neighbours on a floor tend to keep the same hours.
    const floor = pick(random, rank.windows);
    const busy = 0.12 + random() ** 1.5 * 0.85;
    for (let column = 0; column < columns; column += 1) {
      const household = random() < 0.7 ? floor : pick(random, rank.windows);
      if (random() < busy)
        household.push(rect(left + inset + column * pane, y, pane * 0.44, pane * 0.66));
    }
  }
}

/** A tower seen on its corner, stepping back as it climbs. */
function raise(rank, { x, girth, tall, tiers, ground, pane }, random) {
  const turn = random(0.36, 0.64);
  const corner = x + girth * turn;
  const roofOf = (tier) =>
    ground - tall * (tiers > 1 ? lerp(1.02 - tiers * 0.07, 1, (tier / (tiers - 1)) ** 0.7) : 1);
  for (let tier = 0; tier < tiers; tier += 1) {
    const span = girth * (1 - tier * 0.2);
    const top = roofOf(tier);
    const storeys = (tier ? roofOf(tier - 1) : ground) - top + 1;
    [
      [corner - span * turn, span * turn],
      [corner, span * (1 - turn)],
    ].forEach(([left, wide], side) => {
      rank.faces[side].push(rect(left, top, wide + 1 - side, storeys));
      if (pane)
        fenestrate(
          rank,
          { left, top, wide, tall: Math.min(storeys, ground * 0.9 - top) },
          pane,
          random,
        );
    });
  }
  const roof = ground - tall;
  if (tiers > 3) {
    [-1, 1].forEach((sign, side) =>
      rank.faces[side].push(
        polygon([
          [corner, roof + 1],
          [corner, roof - girth * 0.85],
          [corner + sign * 7, roof + 1],
        ]),
      ),
    );
  } else if (tiers === 1 && pane > 20) {
    rank.tanks.push(figure([x + girth * random(0.1, 0.6), roof + 1], WATER_TANK));
  } else rank.vents.push([corner, roof]);
}

export function formTowers({ width, height }) {
  return RANKS.map(({ rise, girth: girths, gap, pane, landmark }, index) => {
    const random = seeded(104 + index);
    const rank = {
      faces: [[], []],
      piers: [],
      tanks: [],
      vents: [],
      windows: times(HOUSEHOLDS, () => []),
    };
    let awaited = landmark;
    for (let x = random(-90, -50); x < width + 50;) {
      const isLandmark = awaited && x + girths[1] > width * awaited[0];
      const girth = isLandmark ? girths[1] * 1.1 : random(...girths);
      const tall = height * (isLandmark ? awaited[1] : random(...rise));
      const tiers = isLandmark ? 6 - index : pick(random, [1, 1, 2, 3]);
      raise(rank, { x, girth, tall, tiers, ground: height, pane }, random);
      if (isLandmark) awaited = null;
      x += girth + random(...gap);
    }
    return {
      faces: rank.faces.map(join),
      piers: join(rank.piers),
      tanks: join(rank.tanks),
      windows: rank.windows.map(join),
      vents: rank.vents.filter(([x]) => x > width * 0.1 && x < width * 0.85).slice(-1),
    };
  });
}
