import { alpha, mix } from "../../kit/colour.js";
import { times, toward } from "../../kit/numbers.js";
import { figure, join, polygon, rect } from "../../kit/paths.js";
import { fill, layer } from "../../kit/shapes.js";

const SPAN = 150;
const CAR = 150;
const CARS = 4;
const CARRIAGE = "0,0 0,-24 6,-29 140,-29 146,-24 146,0";

export function formViaduct({ width, height }) {
  const deck = height - 104;
  const arch = (index) =>
    times(13, (step) => toward([index * SPAN, height - 16], step * 15 - 90, SPAN * 0.43));
  const span = (index) => [
    [(index - 0.43) * SPAN, height],
    ...arch(index),
    [(index + 0.43) * SPAN, height],
  ];
  const cars = times(CARS, (index) => width / 2 + (index - CARS / 2) * CAR);
  return {
    bridge: polygon([
      [-SPAN, deck],
      ...times(width / SPAN + 2, span).flat(),
      [width + SPAN * 2, deck],
    ]),
    underpass: rect(0, deck, width, 104),
    coping: rect(0, deck, width, 4),
    cars: join(cars.map((x) => figure([x, deck], CARRIAGE))),
    panes: join(
      cars.flatMap((x) => times(8, (pane) => rect(x + 9 + pane * 16.6, deck - 21, 12, 8))),
    ),
  };
}

export function paintViaduct(
  { bridge, underpass, coping, cars, panes },
  { day, snow },
  palette,
  { width },
) {
  const stone = mix(palette.shade, "#04060c", 0.55);
  return [
    layer(
      "train",
      [fill(cars, mix(stone, "#c8402c", day)), fill(panes, mix("#ffdf94", "#f6ead2", day))],
      {
        pass: {
          every: 47,
          lasts: 34,
          by: [width + CAR * CARS + 500, 0],
          scatter: [240, 0],
          fade: 0.01,
        },
      },
    ),
    layer("viaduct", [
      fill(underpass, mix(palette.shade, palette.lit, 0.22)),
      fill(bridge, stone),
      fill(coping, alpha(mix(palette.lit, "#ffffff", snow), 0.4 + snow * 0.5)),
    ]),
  ];
}
