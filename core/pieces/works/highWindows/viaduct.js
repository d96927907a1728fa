import { alpha, mix } from "../../kit/colour.js";
import { times, toward } from "../../kit/numbers.js";
import { join, polygon, rect } from "../../kit/paths.js";
import { fill, layer } from "../../kit/shapes.js";

const SPAN = 190;
const CAR = 150;
const CARS = 4;

export function formViaduct({ width, height }) {
  const deck = height - 104;
  const arch = (index) =>
    times(13, (step) => toward([index * SPAN, height + 4], step * 15 - 90, SPAN * 0.43));
  const cars = times(CARS, (index) => width / 2 + (index - CARS / 2) * CAR);
  return {
    bridge: polygon([
      [-SPAN, deck],
      ...times(width / SPAN + 2, arch).flat(),
      [width + SPAN * 2, deck],
    ]),
    coping: rect(0, deck, width, 4),
    cars: join(
      cars.map((x) =>
        polygon([
          [x, deck],
          [x, deck - 32],
          [x + 7, deck - 39],
          [x + CAR - 12, deck - 39],
          [x + CAR - 5, deck - 32],
          [x + CAR - 5, deck],
        ]),
      ),
    ),
    panes: join(
      cars.flatMap((x) => times(6, (pane) => rect(x + 11 + pane * 21.5, deck - 29, 15, 13))),
    ),
  };
}

export function paintViaduct({ bridge, coping, cars, panes }, { day, snow }, palette, { width }) {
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
      fill(bridge, stone),
      fill(coping, alpha(mix(palette.lit, "#ffffff", snow), 0.4 + snow * 0.5)),
    ]),
  ];
}
