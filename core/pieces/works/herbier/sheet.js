import { brush, spine } from "../../kit/figures.js";
import { seeded, times } from "../../kit/numbers.js";
import { join } from "../../kit/paths.js";
import { fern, honesty, oats, thistledown, umbel } from "./plants.js";

// `[plant, place across, heading, share of the height, bend]`. Faint ones lay above the glass.
const FAINT = [
  [oats, 0.1, 2, 0.94, 20],
  [fern, 0.56, -2, 0.56, 24],
];
const NARROW = [
  [fern, 0.27, -5, 0.6, -20],
  [oats, 0.62, 5, 0.76, 22],
  [honesty, 0.76, 3, 0.46, 10],
  [umbel, 0.48, -2, 0.88, 6],
];
const WIDE = [
  [fern, 0.21, 2, 0.78, -44],
  [oats, 0.5, 2, 0.94, 36],
  [honesty, 0.68, 0, 0.58, 10],
  [umbel, 0.86, 2, 0.74, -10],
  [umbel, 0.37, -4, 0.88, 9],
];

function pressed({ solid = [], leafy = [], sheer = [], hairs = [], bloom = [] }) {
  return {
    solid: join(solid),
    leafy: join(leafy),
    sheer: join(sheer),
    hairs: join(hairs),
    bloom: join(bloom),
  };
}

export function formSheet(frame) {
  const { width, height } = frame;
  const random = seeded(33);
  const lay = ([plant, across, heading, tall, bend]) => {
    const foot = [width * across, height + 12];
    const slim = Math.min(1, width / height);
    return { foot, ...pressed(plant(foot, heading * slim, height * tall, bend * slim, random)) };
  };
  const blade = () => {
    const lean = random(-14, 14);
    const tall = height * (0.1 + random() ** 2 * 0.3);
    return brush(spine([random(0, width), height + 20], lean, tall, lean * 4), [7, 9, 6, 0]);
  };
  return {
    faint: FAINT.map(lay),
    plants: (width / height > 1.3 ? WIDE : NARROW).map(lay),
    seeds: times(4, (index) =>
      pressed(
        thistledown([width * (0.3 + index * 0.14), height * random(0.14, 0.32)], random(-10, 40)),
      ),
    ),
    grasses: times(2, () => join(times(width / 62, blade))),
  };
}
