import { alpha, byLight, byWeather, glaze, mix } from "../../kit/colour.js";
import { rainfall, snowfall } from "../../kit/falling.js";
import { lerp, radians, ramp } from "../../kit/numbers.js";
import { ellipse, rect } from "../../kit/paths.js";
import { fill, glow, layer, stroke, vertical, wave } from "../../kit/shapes.js";
import { formBamboo } from "./bamboo.js";
import { formGround } from "./ground.js";
import { LIGHT, WEATHER } from "./palette.js";

const VERMILION = "#cf3f27";

function discs({ sun, night, cover, fog, lowSun }, { width, height }) {
  const open = lerp(1, 0, ramp(0.2, 0.95, cover)) + fog * 0.1;
  const sunAt = [
    width * (0.62 + sun.across * 0.15),
    height * (0.68 - 0.48 * Math.tanh(sun.altitude / 32)),
  ];
  const moonAt = [width * (0.56 - sun.across * 0.1), height * (0.46 + sun.altitude / 420)];
  const pigment = mix("#d9a53a", VERMILION, lowSun);
  const sunlight = ramp(-7, -1, sun.altitude) * open;
  const moonlight = night * Math.max(open, 0.26);
  return [
    fill(
      ellipse(sunAt, lerp(135, 165, lowSun)),
      vertical(sunAt[1] - 140, sunAt[1] + 160, [
        alpha(pigment, sunlight),
        alpha(pigment, sunlight * 0.55),
      ]),
    ),
    fill(
      ellipse(moonAt, 285),
      vertical(moonAt[1] - 285, moonAt[1] + 285, [
        alpha("#f7efd2", moonlight),
        alpha("#cfd3cf", moonlight * 0.8),
      ]),
    ),
  ];
}

function stalkLayers({ tone, foot, culm, knots, streaks, boughs }, index, moment, { ink, paper }) {
  const { wind, fog, snow, day } = moment;
  const strength = tone * lerp(1, tone * 0.8, fog);
  const turn = [wave(1.5, 5.3, index + 1), wave(wind * 2.6, 1.7, 20)];
  const foliage = ({ twigs, wet, dry, snow: caps }) => [
    fill(twigs, alpha(ink, strength * 0.85)),
    fill(dry, alpha(ink, strength * 0.58)),
    fill(wet, alpha(ink, strength * 0.95)),
    fill(caps, alpha(mix("#c3cde6", "#ffffff", day), snow * Math.sqrt(tone))),
  ];
  const stalk = [
    fill(culm, alpha(ink, strength * 0.74)),
    fill(streaks, alpha(paper[1], 0.42)),
    fill(knots, alpha(ink, strength)),
  ];
  if (tone < 0.4)
    return layer(`stalk${index}`, [stalk, boughs.map(foliage)], { pivot: foot, turn });

  // A bough rides on the stalk's own waves, and flutters about its root besides.
  const carried = (arm) => turn.map((sway) => ({ ...sway, reach: radians(sway.reach) * arm }));
  return [
    layer(`stalk${index}`, stalk, { pivot: foot, turn }),
    boughs.map((bough, place) =>
      layer(`bough${index}${place}`, foliage(bough), {
        pivot: bough.root,
        x: carried(foot[1] - bough.root[1]),
        y: carried(bough.root[0] - foot[0]),
        turn: [wave(5, 2.9), wave(wind * 11, 0.8)],
        lean: wind * (bough.side > 0 ? -18 : 34),
      }),
    ),
  ];
}

/** Bamboo in ink, on a screen that turns from paper to gold leaf to indigo. */
export const kazatake = {
  id: "kazatake",
  inputs: ["time", "weather"],
  posterHour: 16,
  form: (frame) => ({ stalks: formBamboo(frame), ground: formGround(frame) }),
  paint({ stalks, ground }, moment, frame) {
    const { width, height } = frame;
    const { warmth, day, cover, fog, storm, wind } = moment;
    const base = byWeather(moment, byLight(moment, LIGHT), LIGHT.night, WEATHER);
    const ink = glaze(base.ink, ["#1f5a2c", warmth * day * 0.7], ["#1c2c5c", -warmth * day * 0.5]);
    const wash = (strokes, index) =>
      layer(
        `wash${index}`,
        strokes.map((path) => fill(path, alpha(base.wash, 0.12 + cover * 0.12))),
        {
          x: [wave(220, 27), wave(wind * 90, 7)],
        },
      );
    const rain = mix("#c6d0e4", ink, ramp(0.2, 0.5, day) * (1 - storm));

    return [
      layer("screen", [
        fill(rect(0, 0, width, height), vertical(0, height, base.paper)),
        fill(ground.leaf[0], alpha("#ffffff", 0.02 + moment.lowSun * 0.045)),
        fill(ground.leaf[1], alpha("#5a3c10", 0.014 + moment.lowSun * 0.025)),
        discs(moment, frame),
        fill(ground.flakes, alpha(mix("#c9a24e", "#fff3c9", moment.lowSun * moment.evening), 0.75)),
        fill(ground.seal.block, mix("#8a2c26", VERMILION, day)),
        stroke(ground.seal.cuts, base.paper[1], 3),
      ]),
      ground.washes.map(wash),
      stalks.map((stalk, index) => stalkLayers(stalk, index, moment, { ...base, ink })),
      fog > 0 &&
        layer(
          "fog",
          [
            fill(
              ellipse([width * 0.3, height * 0.86], width * 0.55, height * 0.26),
              glow(base.wash, fog),
            ),
          ],
          { x: [wave(width * 0.2, 19)] },
        ),
      rainfall(frame, moment, { colour: rain, opacity: 0.55, length: 260 }),
      snowfall(frame, moment, { colour: mix("#c3cde6", "#ffffff", day), size: 7 }),
    ];
  },
};
