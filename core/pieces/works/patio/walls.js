import { alpha, mix } from "../../kit/colour.js";
import { moonShape } from "../../kit/figures.js";
import { clamp } from "../../kit/numbers.js";
import { ellipse, join, polygon, rect } from "../../kit/paths.js";
import { swept } from "../../kit/shadows.js";
import { fill, glow, vertical } from "../../kit/shapes.js";
import { arched } from "./courtyard.js";
import { LAMP } from "./palette.js";

export function paintWalls(form, { sun, night, moonPhase }, palette, { width }, light) {
  const { ground, wall, lowWallTop, beams, steps, cactus } = form;
  // Shadows stop at the edge of the wall that they fall on.
  const shadowOn = (left, right, reach) => (outline) =>
    polygon(
      swept(
        outline,
        light.cast.map((part) => part * reach),
      ).map(([x, y]) => [clamp(x, left, right), Math.min(y, ground)]),
    );
  const [dx, dy] = light.cast;
  const beamShadow = (beam) =>
    shadowOn(wall.left, Infinity, dx < 0 ? Math.min(1, (wall.left - beam[0][0]) / dx) : 1)(beam);
  const arms = cactus.map(({ x, tall }) => arched(x, ground, 29, tall));
  const overhang = Math.min(0, dx) * (wall.left / 700);

  return [
    fill(rect(0, 0, width, lowWallTop + 2), vertical(0, lowWallTop, palette.sky)),
    fill(
      moonShape([wall.left * (0.5 - sun.across * 0.2), lowWallTop * 0.36], 38, moonPhase),
      alpha("#f8f1da", night),
    ),
    fill(form.stars, alpha("#f8f1da", night * 0.8)),
    fill(rect(0, lowWallTop, wall.left + 2, ground - lowWallTop + 2), palette.ochre),
    fill(
      join([
        ...arms.map(shadowOn(-Infinity, wall.left, 0.22)),
        polygon([
          [wall.left, lowWallTop],
          [wall.left, ground],
          [wall.left + overhang, ground],
          [wall.left + overhang, Math.min(ground, lowWallTop + dy)],
        ]),
      ]),
      light.shadow,
    ),
    fill(
      rect(wall.left, wall.top, width - wall.left, ground - wall.top + 2),
      vertical(wall.top, ground, [palette.pink, mix(palette.pink, palette.ochre, 0.24)]),
    ),
    fill(
      join([...beams.map(beamShadow), ...steps.map(shadowOn(wall.left, Infinity, 0.3))]),
      light.shadow,
    ),
    fill(join(beams.map(polygon)), mix(palette.lime, palette.ochre, 0.3)),
    fill(join(arms.map(polygon)), palette.green),
    fill(
      join(cactus.map(({ x, tall }) => polygon(arched(x + sun.across * 8, ground, 9, tall - 7)))),
      alpha(palette.lime, 0.22),
    ),
  ];
}

export function paintDoorway({ door, ground, pool, deck, steps }, { sun, night }, palette) {
  const { x, wide, tall } = door;
  const horizon = ground - tall * 0.3;
  const spill = polygon([
    [x - wide / 2, ground],
    [x + wide / 2, ground],
    [x + wide * 0.8, pool],
    [x - wide * 0.8, pool],
  ]);
  return [
    fill(ellipse([x, ground - tall * 0.4], wide * 1.9, tall * 0.95), glow("#ff8a4a", night * 0.4)),
    fill(
      polygon(arched(x, ground + 1, wide, tall)),
      mix(mix(palette.pink, palette.shade, 0.45 - sun.across * 0.2), LAMP, night),
    ),
    fill(
      polygon(arched(x + 13, ground + 1, wide - 28, tall - 16)),
      vertical(ground - tall * 1.3, horizon, palette.sky),
    ),
    fill(
      rect(x + 27 - wide / 2, horizon, wide - 28, ground - horizon),
      vertical(horizon, ground, [palette.sea, mix(palette.sea, palette.sky[1], 0.4)]),
    ),
    fill(join(steps.map(polygon)), palette.lime),
    fill(deck, mix(palette.lime, palette.pink, 0.24)),
    fill(spill, alpha(LAMP, night * 0.6)),
  ];
}
