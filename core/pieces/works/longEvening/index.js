import { mix } from "../../kit/colour.js";
import { rainfall, snowfall } from "../../kit/falling.js";
import { formLand, paintLand } from "./land.js";
import { paletteOf } from "./palette.js";
import { formSky, paintSky } from "./sky.js";

/** Seven ridges and a farm, under the sky of the place where they hang. */
export const longEvening = {
  id: "long-evening",
  inputs: ["time", "weather"],
  posterHour: 17.6,
  form: (frame) => ({ sky: formSky(frame), ridges: formLand(frame) }),
  paint({ sky, ridges }, moment, frame) {
    const palette = paletteOf(moment);
    return [
      paintSky(sky, moment, palette, frame),
      paintLand(ridges, moment, palette, frame),
      rainfall(frame, moment, { colour: mix(palette.haze, "#ffffff", 0.45), opacity: 0.5 }),
      snowfall(frame, moment, { colour: mix("#b9c6e4", "#ffffff", moment.day) }),
    ];
  },
};
