import { times, toward } from "../../kit/numbers.js";

const arc = (centre, radius, from, to) =>
  times(Math.abs(to - from) / 4 + 1, (step) =>
    toward(centre, Math.min(to, from + step * 4), radius),
  );

const bar = (centre, length, width, angle) =>
  [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([along, across]) =>
    toward(toward(centre, angle, (along * length) / 2), angle + 90, (across * width) / 2),
  );

// Everything is placed on one slanting axis, as `[along it, off it]`.
const HUB = [-130, -20];
const DIALS = [
  { at: HUB, radius: 232, rise: 1, face: "black", inlay: "red", pattern: "half" },
  { at: HUB, radius: 182, rise: 0, face: "chalk", inlay: "blue", pattern: "quarter" },
  { at: HUB, radius: 128, rise: 0, face: "chalk", inlay: "black", pattern: "rays" },
  { at: HUB, radius: 58, rise: 0, face: "red", inlay: "yellow", pattern: "half" },
  { at: [290, 142], radius: 116, rise: 0.8, face: "black", inlay: "chalk", pattern: "bars" },
  { at: [250, -205], radius: 70, rise: 1.2, face: "yellow", inlay: "chalk", pattern: "half" },
  { at: [-425, 190], radius: 44, rise: 0.9, face: "blue", inlay: "black", pattern: "half" },
  { at: [690, 95], radius: 62, rise: 1, face: "red", inlay: "chalk", pattern: "rays", outer: true },
];
const BLOCKS = [
  {
    at: [20, 0],
    rise: 0.22,
    colour: "black",
    outline: (c, a, reach) => bar(c, 1080 * reach, 11, a),
  },
  { at: [140, -10], rise: 0.3, colour: "chalk", outline: (c, a) => bar(c, 700, 15, a + 90) },
  { at: [-110, 272], rise: 0.6, colour: "yellow", outline: (c, a) => arc(c, 120, a, a + 180) },
  {
    at: [365, -22],
    rise: 0.7,
    colour: "blue",
    outline: (c, a) => [c, ...arc(c, 168, a - 90, a + 2)],
  },
  {
    at: [-640, -118],
    rise: 0.7,
    colour: "black",
    outline: (c, a) => bar(c, 150, 150, a),
    outer: true,
  },
  ...times(4, (index) => ({
    at: [-30 + index * 34, -335 + index * 12],
    rise: 0.45,
    colour: index === 3 ? "red" : "black",
    outline: (c, a) => bar(c, 96 + index * 24, 11, a + 90),
  })),
];

const PATTERNS = {
  half: (centre, radius) => [arc(centre, radius, 0, 180)],
  quarter: (centre, radius) => [[centre, ...arc(centre, radius, 0, 92)]],
  rays: (centre, radius) =>
    times(30, (ray) => [
      centre,
      toward(centre, ray * 6, radius),
      toward(centre, ray * 6 + 2, radius),
    ]),
  bars: (centre, radius) =>
    times(11, (index) => {
      const off = (index - 5) * 0.15;
      return bar(toward(centre, 90, off * radius), radius * 2 * Math.sqrt(0.76 - off ** 2), 4, 0);
    }),
};

export function formRelief({ width, height }) {
  const aspect = width / height;
  const axis = 52 + Math.log(aspect) * (aspect > 1 ? 38 : 58);
  const long = Math.max(aspect, 1 / aspect);
  const middle = [width / 2, height / 2];
  const place = ([along, off]) => toward(toward(middle, axis, along), axis + 90, off);
  const fits = ({ outer }) => !outer || long > 1.55;
  const hub = place(HUB);

  return {
    field: bar(place([1140, 0]), 2000, 3000, axis),
    hub,
    hours: times(24, (hour) => toward(hub, 180 + hour * 15, 262)),
    blocks: BLOCKS.filter(fits).map((block) => ({
      ...block,
      outline: block.outline(place(block.at), axis, long ** 0.7),
    })),
    dials: DIALS.filter(fits).map((dial) => {
      const centre = place(dial.at);
      const inlays = PATTERNS[dial.pattern](centre, dial.radius);
      return { ...dial, centre, inlays, outline: arc(centre, dial.radius, 0, 356) };
    }),
  };
}
