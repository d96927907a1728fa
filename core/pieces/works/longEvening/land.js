import { createNoise2D } from "simplex-noise";
import { along, alpha, mix } from "../../kit/colour.js";
import { brush, spine } from "../../kit/figures.js";
import { clamp, lerp, seeded, times } from "../../kit/numbers.js";
import { ellipse, figure, join, polygon, rect } from "../../kit/paths.js";
import { fill, glow, layer, vertical, wave } from "../../kit/shapes.js";

const OVERHANG = 80;
const STEP = 8;

const hill = (across, spread, high) => ({ across, spread, high });

// `drop` is the share of the way down from the horizon, and `wood` the height of the trees.
const RIDGES = [
  { drop: 0.03, rough: 30, hills: [hill(0.43, 230, 165), hill(-0.02, 220, 60), hill(1, 200, 50)] },
  { drop: 0.14, rough: 22, hills: [hill(0.13, 300, 74), hill(0.64, 220, 40), hill(1, 240, 56)] },
  { drop: 0.27, rough: 17, hills: [hill(0.86, 360, 78), hill(0.33, 240, 42)] },
  { drop: 0.43, rough: 13, hills: [hill(0.04, 420, 104), hill(0.58, 260, 40)], wood: 11 },
  { drop: 0.63, rough: 9, hills: [hill(0.97, 520, 132)], wood: 19 },
  { drop: 0.85, rough: 6, hills: [hill(0.24, 430, 128)] },
  { drop: 1.04, rough: 5, hills: [hill(0.92, 560, 122)] },
];
const FARM_RIDGE = 5;

export const horizonOf = ({ height }) => height * 0.56;

function crestOf({ drop, rough, hills }, index, frame, noise) {
  const base = lerp(horizonOf(frame), frame.height, drop);
  const widen = (frame.width / 1400) ** 0.7;
  const raise = (frame.height / 1000) ** 0.6;
  return (x) => {
    const rise = ({ across, spread, high }) =>
      high *
      Math.exp(-(Math.abs((x - across * frame.width) / spread / widen) ** (index ? 2 : 1.35)));
    const crag = (size) => (0.4 - Math.abs(noise(x / size, index * 9 + size))) * (size / 260);
    const mass = hills.reduce((sum, each) => sum + rise(each), 0);
    return base - mass * raise - rough * (crag(300) + crag(110) * 0.8 + crag(36) * 0.7);
  };
}

const fir = ([x, y], tall) =>
  polygon([
    [x - tall * 0.3, y + 4],
    [x, y - tall],
    [x + tall * 0.3, y + 4],
  ]);

function cypresses(crest, x, spacing, heights, random) {
  const widths = [0.1, 0.19, 0.21, 0.2, 0.18, 0.15, 0.11, 0.06, 0];
  return heights.map((tall, index) => {
    const foot = x + index * spacing;
    const trunk = spine([foot, crest(foot) + 8], random(-2, 1), tall, random(0, 6), 12);
    return brush(
      trunk,
      widths.map((width) => width * tall * random(0.85, 1.1)),
    );
  });
}

const FARMHOUSE = "-44,8 -44,-22 -34,-32 4,-32 4,-52 15,-62 26,-52 26,-24 50,-17 50,12";

function farmOn(crest, x, random) {
  const y = crest(x) + 6;
  // Rows of vines fan out from the house and over the shoulder of the hill.
  const vines = (row) => {
    const top = x + (row - 6) * 30;
    const fan = (row - 6) * 7.5;
    return brush(spine([top, crest(top) + 12], 180 - fan * 1.5, 330, fan * 0.5), [0, 7, 14, 20]);
  };
  return {
    walls: [
      figure([x, y], FARMHOUSE),
      ...cypresses(crest, x - 86, 22, [62, 92], random),
      ...cypresses(crest, x + 72, 0, [74], random),
    ],
    vines: join(times(13, vines)),
    windows: join([
      rect(x - 30, y - 19, 6, 9),
      rect(x - 13, y - 19, 6, 9),
      rect(x + 12, y - 46, 6, 9),
    ]),
    lamp: ellipse([x - 10, y - 18], 80, 56),
  };
}

/** The flanks that fall away to one side (-1 or 1) of each summit, for the sun to catch. */
function flanksOf(points, side, noise) {
  const isSummit = ([, y], at) => points.slice(Math.max(0, at - 7), at + 8).every((p) => p[1] >= y);
  const flank = ([x, y], at) => {
    const slope = [[x, y]];
    for (let next = at + side; points[next] && slope.length < 34; next += side) {
      if (points[next][1] < Math.max(...slope.map((point) => point[1])) - 3) break;
      slope.push(points[next]);
    }
    const foot = slope[slope.length - 1];
    const depth = Math.min(170, 40 + (foot[1] - y) * 1.5);
    const spur = times(9, (step) => {
      const down = (depth * (step + 1)) / 9;
      return [x + noise(x, down / 46) * (6 + down * 0.16), y + down];
    });
    return polygon([...slope, ...spur.reverse()]);
  };
  return join(points.flatMap((point, at) => (isSummit(point, at) ? flank(point, at) : [])));
}

export function formLand(frame) {
  const random = seeded(11);
  const noise = createNoise2D(seeded(27));
  const xs = times((frame.width + OVERHANG * 2) / STEP + 1, (step) => step * STEP - OVERHANG);
  const crests = RIDGES.map((ridge, index) => crestOf(ridge, index, frame, noise));

  return RIDGES.map(({ wood }, index) => {
    const crest = crests[index];
    const points = xs.map((x) => [x, crest(x)]);
    // A ridge ends just behind the next, since hidden paint costs as much as any.
    const hem = xs
      .filter((_, step) => step % 10 === 0 || step === xs.length - 1)
      .map((x) => [x, Math.max(crest(x), crests[index + 1]?.(x) ?? frame.height) + 34]);
    const trees = (wood ? xs : [])
      .flatMap((x) => [x + random(0, 4), x + random(4, 8)])
      .map((x) => [x, clamp(noise(x / 260, index * 5) * 1.6 + 0.55)])
      .filter(([, growth]) => growth > 0.2)
      .map(([x, growth]) => fir([x, crest(x)], wood * growth * random(0.55, 1.2)));
    const farm = index === FARM_RIDGE ? farmOn(crest, frame.width * 0.26, random) : null;
    const isNearest = index === RIDGES.length - 1;
    const avenue = isNearest
      ? cypresses(crest, frame.width * 0.87 - 50, 48, [150, 232, 178], random)
      : [];
    const heights = points.map((point) => point[1]);
    return {
      body: join([
        polygon([...points, ...hem.reverse()]),
        ...trees,
        ...avenue,
        ...(farm?.walls ?? []),
      ]),
      flanks: index < 2 ? [-1, 1].map((side) => flanksOf(points, side, noise)) : [],
      top: Math.min(...heights),
      foot: Math.max(...heights) + frame.height * 0.045,
      farm,
    };
  });
}

export function paintLand(ridges, moment, palette, { width, height }) {
  const { fog, rain, snow, cover, warmth, evening, day, wind } = moment;
  const snowcap = Math.max(snow, clamp(-warmth * 1.4));

  return ridges.map(({ body, flanks, top, foot, farm }, index) => {
    const near = index / (ridges.length - 1);
    const lost = (fog * 0.86 + rain * 0.25) * (1 - near * 0.85);
    const crest = mix(along(palette.land, near), palette.haze, lost);
    const mist = lerp(0.72, 0.02, near ** 0.9) + (fog * 0.6 + snow * 0.55) * (1 - near ** 6 * 0.6);
    const flank = (path, side) => {
      const facing = side ? Math.sqrt(evening) : (1 - evening) ** 2;
      const strength = facing * (0.5 - cover * 0.3 + snowcap * 0.55) * (1 - near * 3) * (1 - lost);
      const light = mix(palette.lit, "#ffffff", snowcap * day * 0.6);
      return fill(path, vertical(top, foot - 30, [alpha(light, strength), alpha(light, 0)]));
    };
    const shapes = [
      fill(body, vertical(lerp(top, foot, 0.12), foot, [crest, mix(crest, palette.haze, mist)])),
      flanks.map(flank),
      farm && fill(farm.vines, alpha(palette.land[3], 0.26)),
      farm && fill(farm.lamp, glow("#ffb45e", (1 - day) * 0.3)),
      farm && fill(farm.windows, alpha("#ffd489", 1.15 - day)),
    ];
    const bank = ellipse(
      [width * (index === 2 ? 0.68 : 0.42), foot - 30],
      width * 0.4,
      height * 0.05,
    );
    return [
      layer(`ridge${index}`, shapes, { seed: 1, x: [wave(lerp(8, 72, near ** 1.4), 23)] }),
      (index === 2 || index === 4) &&
        layer(
          `mist${index}`,
          [fill(bank, glow(palette.haze, (0.42 + fog * 0.5) * (1 - rain) * (1 - snow)))],
          {
            x: [wave(width * 0.3, 31), wave(wind * 120, 7)],
            dim: wave(0.5, 17),
          },
        ),
    ];
  });
}
