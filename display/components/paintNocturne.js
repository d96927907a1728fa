const MOONLIGHT = "246, 236, 208";
const HAZE = "126, 168, 186";
const NIGHT = "3, 11, 19";

const tint = (colour, alpha) => `rgba(${colour}, ${alpha})`;

// Seeded, so that the picture is the same at every visit and on every wall.
function randomFrom(seed) {
  return () => {
    seed = (seed * 16807) % 2147483647;
    return seed / 2147483647;
  };
}

function compose(canvas, seed) {
  const { width, height } = canvas;
  const portrait = height > width;
  return {
    pen: canvas.getContext("2d"),
    random: randomFrom(seed),
    width,
    height,
    unit: Math.min(width, height) / 100,
    horizon: Math.round(height * (portrait ? 0.83 : 0.79)),
    moon: { x: width * (portrait ? 0.7 : 0.76), y: height * (portrait ? 0.11 : 0.19) },
  };
}

function wash({ pen, width }, top, bottom, colours) {
  const gradient = pen.createLinearGradient(0, top, 0, bottom);
  colours.forEach((colour, index) => gradient.addColorStop(index / (colours.length - 1), colour));
  pen.fillStyle = gradient;
  pen.fillRect(0, top, width, bottom - top);
}

function glow({ pen }, { x, y, across, down = across }, colour, alpha) {
  const gradient = pen.createRadialGradient(0, 0, 0, 0, 0, 1);
  for (const stop of [0, 0.15, 0.3, 0.5, 0.75, 1]) {
    gradient.addColorStop(stop, tint(colour, alpha * (1 - stop) ** 2));
  }
  pen.setTransform(across, 0, 0, down, x, y);
  pen.fillStyle = gradient;
  pen.fillRect(-1, -1, 2, 2);
  pen.resetTransform();
}

function dab({ pen }, { x, y, across, down = across }, colour, alpha) {
  pen.fillStyle = tint(colour, alpha);
  pen.beginPath();
  pen.ellipse(x, y, across, down, 0, 0, 2 * Math.PI);
  pen.fill();
}

function paintSky(scene) {
  const { random, width, unit, horizon, moon } = scene;
  wash(scene, 0, horizon, ["#030812", "#06121f", "#0a1f30", "#143548"]);
  for (let star = 0; star < 260; star += 1) {
    const depth = random();
    const place = { x: random() * width, y: depth * horizon };
    const across = unit * (0.05 + 0.09 * random() ** 4);
    dab(scene, { ...place, across }, MOONLIGHT, (1 - depth) ** 2 * random() * 0.8);
  }
  glow(scene, { ...moon, across: unit * 62 }, HAZE, 0.26);
  glow(scene, { ...moon, across: unit * 14 }, MOONLIGHT, 0.5);
  dab(scene, { ...moon, across: unit * 4.2 }, MOONLIGHT, 1);
  for (let mare = 0; mare < 16; mare += 1) {
    const x = moon.x + (random() - 0.58) * unit * 4.2;
    const y = moon.y + (random() - 0.58) * unit * 4.2;
    glow(scene, { x, y, across: unit * (1 + random()) }, "120, 124, 122", 0.22);
  }
  for (let cloud = 0; cloud < 60; cloud += 1) {
    const x = random() * width;
    const y = horizon * (1 - 0.8 * random() ** 1.8);
    const size = { across: unit * (18 + 42 * random()), down: unit * (0.5 + 2 * random()) };
    glow(scene, { x, y, ...size }, HAZE, 0.15 * (1 - Math.abs(x - moon.x) / width) ** 2);
  }
}

function paintHeadland({ pen, random, unit, horizon }, { reach, rise, colour }) {
  const phase = random() * 10;
  // Once upright, and once more as its shadow on the water.
  for (const scale of [1, -0.55]) {
    pen.beginPath();
    pen.moveTo(0, horizon);
    for (let step = 0; step <= 160; step += 1) {
      const along = step / 160;
      const crags = [7, 17, 41, 97].reduce((sum, f) => sum + Math.sin(along * f + phase) / f, 1);
      pen.lineTo(along * reach, horizon - scale * rise * unit * crags * (1 - along ** 1.7));
    }
    pen.fillStyle = tint(colour, scale > 0 ? 1 : 0.4);
    pen.fill();
  }
}

/** A ripple at a depth from 0 (the horizon) to 1 (the viewer's feet). */
function ripple({ random, height, unit, horizon }, depth, length) {
  return {
    y: horizon + depth * (height - horizon),
    across: unit * length * (0.2 + depth) * (0.3 + random()),
    down: unit * (0.035 + 0.13 * depth * random()),
  };
}

export function paintNight(canvas) {
  const scene = compose(canvas, 7919);
  const { random, width, height, unit, horizon, moon } = scene;
  paintSky(scene);
  wash(scene, horizon, height, ["#0d2737", "#071722", "#030b13"]);
  glow(scene, { x: moon.x, y: horizon, across: unit * 70, down: unit * 9 }, HAZE, 0.3);
  paintHeadland(scene, { reach: width * 0.52, rise: 6, colour: "14, 40, 56" });
  paintHeadland(scene, { reach: width * 0.36, rise: 10, colour: "9, 27, 40" });
  paintHeadland(scene, { reach: width * 0.19, rise: 15, colour: "4, 14, 23" });
  for (let wave = 0; wave < 900; wave += 1) {
    const shape = { x: random() * width, ...ripple(scene, random() ** 1.6, 8) };
    if (wave % 2) dab(scene, shape, HAZE, 0.09 * random());
    else dab(scene, shape, NIGHT, 0.4 * random());
  }
}

/** The moon's path on the water. Two of these, fading in turn, make it shimmer. */
export function paintGlitter(canvas, seed) {
  const scene = compose(canvas, seed);
  const { random, unit, moon } = scene;
  for (let glint = 0; glint < 330; glint += 1) {
    const depth = random() ** 1.7;
    const aside = random() + random() + random() - 1.5;
    const x = moon.x + aside * unit * (5 + 11 * depth);
    const alpha = 0.7 * random() * (1 - Math.abs(aside) / 1.5) ** 2 * (1 - 0.55 * depth);
    dab(scene, { x, ...ripple(scene, depth, 2.6) }, MOONLIGHT, alpha);
  }
}
