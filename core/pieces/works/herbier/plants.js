import { brush, spine } from "../../kit/figures.js";
import { lerp, times, toward } from "../../kit/numbers.js";
import { blob, curve, ellipse, line, polygon } from "../../kit/paths.js";

// Each plant is lists of paths: `solid`, `leafy` and `sheer` let ever more light through, `hairs`
// are stroked, and `bloom` opens with warmth.

const headingAt = (points, step) => {
  const [from, to] = [points[Math.max(0, step - 1)], points[Math.max(1, step)]];
  return (Math.atan2(to[0] - from[0], from[1] - to[1]) * 180) / Math.PI;
};

function grain(at, heading, length, width) {
  const belly = toward(at, heading, length * 0.42);
  const tip = toward(at, heading, length);
  return blob([
    at,
    toward(belly, heading - 90, width),
    tip,
    tip,
    toward(belly, heading + 90, width),
  ]);
}

const speck = (at, size, turn) =>
  polygon(times(5, (corner) => toward(at, turn + corner * 72, size)));

/** A leaflet with toothed edges, tapering to its tip. */
function pinna(at, heading, length, bend) {
  const teeth = Math.max(3, Math.round(length / 15));
  const rib = spine(at, heading, length, bend, teeth);
  const edge = (side) =>
    rib.slice(0, -1).flatMap((point, step) => {
      const wide = Math.min(17, 2.5 + length * 0.1) * (1 - (step / teeth) ** 1.7);
      const along = headingAt(rib, step);
      const out = toward(point, along + side * 72, wide);
      return [
        toward(point, along + side * 90, 1.6),
        out,
        toward(out, along + side * 8, (length / teeth) * 0.5),
      ];
    });
  return polygon([...edge(-1), rib[teeth], ...edge(1).reverse()]);
}

export function fern(foot, heading, tall, bend) {
  const steps = Math.round(tall / 41);
  const rib = spine(foot, heading, tall, bend, steps);
  const leaflets = rib.slice(3).flatMap((point, index) => {
    const up = index / (steps - 3);
    const length = 16 + Math.min(190, tall * 0.25) * Math.min(1 - up, 0.62 + up * 1.4);
    return [-1, 1].map((side) =>
      pinna(point, headingAt(rib, index + 3) + side * lerp(86, 58, up), length, -side * 24),
    );
  });
  const tip = pinna(rib[steps], headingAt(rib, steps), 40, 0);
  return { solid: [brush(rib, [7, 4, 1.5])], leafy: [...leaflets, tip] };
}

export function umbel(foot, heading, tall, bend, random) {
  const stem = spine(foot, heading, tall - 150, bend, 8);
  const fork = (step, side) =>
    spine(stem[step], headingAt(stem, step) + side * 42, Math.min(250, tall * 0.24), -side * 24, 4);
  const forks = [fork(4, -1), fork(5, 1)];
  const plant = {
    solid: [brush(stem, [9, 6, 4]), ...forks.map((each) => brush(each, [5, 3]))],
    hairs: [],
    bloom: [],
    sheer: [],
  };
  const head = (points, radius, rays) => {
    const hub = points[points.length - 1];
    for (let ray = 0; ray < rays; ray += 1) {
      const fan = (ray / (rays - 1) - 0.5) * 2;
      const angle = headingAt(points, points.length - 1) + fan * 70;
      const spoke = spine(
        hub,
        angle,
        radius * (ray % 2 ? 0.76 : 1) * random(0.94, 1.06),
        -fan * 24,
        3,
      );
      plant.hairs.push(curve(spoke));
      for (let floret = -2.5; floret < 3; floret += 1) {
        const at = toward(spoke[3], angle - fan * 30 + floret * 27, radius * random(0.13, 0.2));
        plant.hairs.push(line([spoke[3], at]));
        plant.solid.push(speck(at, random(3, 4.8), random(0, 72)));
      }
      plant.bloom.push(ellipse(toward(spoke[3], angle - fan * 30, radius * 0.1), radius * 0.16));
    }
  };
  head(stem, 150, 13);
  forks.forEach((each) => head(each, random(78, 98), 7));
  plant.sheer = [
    [2, 1],
    [3, -1],
  ].flatMap(([step, side]) =>
    [28, 56, 84].map((spread) =>
      pinna(stem[step], heading + side * spread, spread === 56 ? 170 : 115, side * 22),
    ),
  );
  return plant;
}

export function oats(foot, heading, tall, bend, random) {
  const stem = spine(foot, heading, tall, bend, 18);
  const plant = { solid: [brush(stem, [5, 3, 1.4])], hairs: [], sheer: [] };
  for (let step = 11; step <= 18; step += 1) {
    for (const side of [-1, 1]) {
      const start = headingAt(stem, step) + side * random(24, 50);
      const stalk = spine(
        stem[step],
        start,
        random(50, 120) * (1.9 - step / 14),
        side * 150 - start,
        4,
      );
      const hang = headingAt(stalk, 4);
      plant.hairs.push(curve(stalk));
      plant.solid.push(grain(stalk[4], hang - 10, 44, 7));
      plant.sheer.push(grain(stalk[4], hang + 16, 42, 7));
    }
  }
  plant.sheer.push(
    ...[-1, 1].map((side) =>
      brush(spine(stem[3 + side], heading + side * 10, tall * 0.42, side * 70), [3, 14, 11, 0]),
    ),
  );
  return plant;
}

export function honesty(foot, heading, tall, bend, random) {
  const stem = spine(foot, heading, tall - 110, bend, 11);
  const plant = { solid: [brush(stem, [7, 4, 2])], hairs: [], sheer: [] };
  for (let step = 4; step <= 11; step += 1) {
    const angle = headingAt(stem, step) + (step === 11 ? 0 : (step % 2 ? 1 : -1) * random(48, 72));
    const stalk = spine(stem[step], angle, random(44, 84), -angle * 0.2, 3);
    const [axis, radius] = [headingAt(stalk, 3), random(34, 47)];
    const centre = toward(stalk[3], axis, radius * 1.1);
    const onPod = (along, across) =>
      toward(toward(centre, axis, along * radius * 1.2), axis + 90, across * radius);
    const pod = blob(
      times(8, (corner) =>
        onPod(Math.cos((corner * Math.PI) / 4), Math.sin((corner * Math.PI) / 4)),
      ),
    );
    plant.sheer.push(pod);
    plant.hairs.push(curve(stalk), pod, line([onPod(0.92, 0), onPod(1.2, 0)]));
    for (const along of [-0.45, -0.15, 0.15, 0.45].filter(() => random() < 0.7)) {
      const side = Math.round(along / 0.3 + 1.5) % 2 ? 1 : -1;
      plant.hairs.push(line([onPod(along + 0.12, side * 0.8), onPod(along, side * 0.36)]));
      plant.solid.push(grain(onPod(along, side * 0.4), axis - side * 110, 15, 6));
    }
  }
  return plant;
}

export function thistledown(at, heading) {
  const crown = toward(at, heading, 34);
  const tuft = times(9, (ray) => line([crown, toward(crown, heading + (ray - 4) * 21, 24)]));
  return { solid: [grain(at, heading + 180, 14, 3.4)], hairs: [line([at, crown]), ...tuft] };
}
