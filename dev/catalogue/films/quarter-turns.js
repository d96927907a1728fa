import { ease, fract, times } from "../maths.js";
import { LANDSCAPE, oval, placed, shape, wash } from "../paint.js";

const [CREAM, BLACK, RED, OCHRE, TEAL, ROSE] = [
  "#ece1c8",
  "#1d1c1f",
  "#d2452a",
  "#e3a42a",
  "#1f5a63",
  "#e2a898",
];
const PAIRS = [
  [CREAM, BLACK],
  [CREAM, RED],
  [BLACK, CREAM],
  [TEAL, ROSE],
  [OCHRE, BLACK],
  [RED, CREAM],
  [CREAM, TEAL],
  [BLACK, OCHRE],
  [ROSE, RED],
];
const TILE = 160;
const HALF = TILE / 2;
const LARGE = [
  [1, 1],
  [5, 0],
];

const MOTIFS = [
  (ctx, ink) => oval(ctx, [-HALF, -HALF, TILE], ink),
  (ctx, ink, ground) =>
    times(7, (ring) => oval(ctx, [-HALF, -HALF, TILE * (1 - ring / 7)], ring % 2 ? ground : ink)),
  (ctx, ink) => [-HALF, HALF].forEach((y) => oval(ctx, [0, y, HALF], ink)),
  (ctx, ink) =>
    shape(
      ctx,
      [
        [-TILE, -TILE],
        [TILE, TILE],
        [-TILE, TILE],
      ],
      ink,
    ),
  (ctx, ink, ground) => {
    oval(ctx, [0, 0, HALF], ink);
    oval(ctx, [HALF / 2, 0, HALF / 3], ground);
  },
];

function create(_size, { pick, random }) {
  const tile = (column, row, span) => ({
    place: { x: (column + span / 2) * TILE, y: 40 + (row + span / 2) * TILE, scale: span },
    colours: pick(PAIRS),
    motif: span > 1 ? MOTIFS[1] : pick([MOTIFS[0], ...MOTIFS]),
    quarter: Math.floor(random(0, 4)),
    cue: random(),
  });
  const tiles = [
    ...times(28, (index) => tile(0.5 + (index % 7), Math.floor(index / 7), 1)),
    ...LARGE.map(([column, row]) => tile(column + 0.5, row, 2)),
  ];

  return (ctx, t) => {
    wash(ctx, CREAM);
    for (const { place, colours, motif, quarter, cue } of tiles) {
      const beat = fract(t + cue);
      const turn = quarter + ease(0, 0.14, beat) - ease(0.5, 0.64, beat);
      placed(ctx, { ...place, fillStyle: colours[0] }, () => {
        ctx.beginPath();
        ctx.rect(-HALF, -HALF, TILE, TILE);
        ctx.fill();
        ctx.clip();
        ctx.rotate((turn * Math.PI) / 2);
        motif(ctx, colours[1], colours[0]);
      });
    }
  };
}

export const film = {
  title: "Übung für Viertelkreise",
  artist: "Werkraum Elf",
  description:
    "Fünf Formen, sechs Farben, eine Regel: Jede Fliese darf sich um neunzig Grad drehen und muss es sich dann anders überlegen.",
  lang: "de",
  size: LANDSCAPE,
  seconds: 32,
  create,
};
