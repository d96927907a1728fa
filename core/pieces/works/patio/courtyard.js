import { brush, spine } from "../../kit/figures.js";
import { lerp, seeded, times, toward } from "../../kit/numbers.js";
import { blob, ellipse, join, rect } from "../../kit/paths.js";

const corners = (x, y, wide, tall) => [
  [x, y],
  [x + wide, y],
  [x + wide, y + tall],
  [x, y + tall],
];

/** An upright with a round top: a doorway, or the arm of a cactus. */
export function arched(x, foot, wide, tall) {
  const crown = times(19, (step) => toward([x, foot - tall + wide / 2], step * 10 - 90, wide / 2));
  return [[x - wide / 2, foot], ...crown, [x + wide / 2, foot]];
}

function frond(root, heading, length, random) {
  const bend = -42;
  const rib = spine(root, heading, length, bend, 20);
  const blades = rib.slice(4).flatMap((point, index) => {
    const out = index / 16;
    const along = heading + bend * ((index + 4) / 20) ** 1.5;
    const blade = length * 0.3 * Math.sin(lerp(0.9, 2.6, out));
    return [-1, 1].map((side) =>
      brush(
        spine(point, along + side * lerp(58, 12, out) + random(-3, 3), blade, -16, 3),
        [3, 13, 9, 0],
      ),
    );
  });
  return { root, path: join([brush(rib, [6, 2]), ...blades]) };
}

export function formCourtyard({ width, height }) {
  const random = seeded(61);
  const ground = Math.round(height * 0.76);
  const wall = {
    left: Math.round(width * (width > height * 1.2 ? 0.3 : 0.24)),
    top: Math.round(ground - 330 - height * 0.27),
  };
  const span = width - wall.left;
  const door = {
    x: wall.left + span * 0.27,
    wide: 150 + height * 0.035,
    tall: (ground - wall.top) * 0.62,
  };
  const stairsFrom = door.x + door.wide / 2 + span * 0.12;
  const steps = Math.ceil((width - stairsFrom) / 58);
  const riser = Math.min(50, ((ground - wall.top) * 0.56) / steps);
  const pool = ground + 44;
  const ripple = () => {
    const near = random();
    const start = [random(-100, width), lerp(pool + 14, height, near)];
    return brush(spine(start, 90, lerp(110, 380, near) * random(0.5, 1.2), random(-3, 3), 4), [
      0,
      lerp(3, 10, near),
      0,
    ]);
  };

  const wavering = (left, right) => {
    const rows = Math.round((height - pool) / 11);
    const side = (x) =>
      times(rows + 3, (row) => [
        x + (row % 2 ? 1 : -1) * random(0.2, 1) * lerp(6, 50, row / rows),
        pool + row * 11,
      ]);
    const [down, up] = [side(right), side(left).reverse()];
    return blob([down[0], ...down, ...up, up[up.length - 1]]);
  };

  return {
    ground,
    pool,
    wall,
    door,
    lowWallTop: ground - (ground - wall.top) * 0.52,
    beams: times(span / 170 + 1, (index) =>
      corners(wall.left + 84 * (index + 1), wall.top + 40, 17, 15),
    ),
    steps: times(steps, (index) =>
      corners(stairsFrom + index * 58, ground - riser * (index + 1), 60, riser * (index + 1)),
    ),
    cactus: [
      [-52, 130],
      [-19, 236],
      [15, 186],
      [47, 96],
    ].map(([off, tall]) => ({ x: wall.left * 0.46 + off, tall: tall * (height / 1000) ** 0.5 })),
    fronds: times(2, (index) =>
      frond(
        [width + 40, wall.top + 130 + height * 0.06],
        284 - index * 30,
        (470 - index * 50) * (width / 1500) ** 0.4,
        random,
      ),
    ),
    mirrored: {
      lowWall: wavering(-60, wall.left + 40),
      wall: wavering(wall.left, width + 60),
      door: wavering(door.x - door.wide / 2, door.x + door.wide / 2),
    },
    stars: join(
      times(46, () => ellipse([random(0, width), random(0, ground * 0.5)], random(0.9, 2.2))),
    ),
    ripples: times(3, () => join(times((width * (height - pool)) / 22000, ripple))),
    deck: rect(0, ground, width, pool - ground),
  };
}
