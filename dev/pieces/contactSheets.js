// Draws each piece at four hours in every condition: node dev/pieces/contactSheets.js [piece…]
import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import sharp from "sharp";
import { HOUR, SECOND } from "../../core/clock.js";
import { PIECES } from "../../core/pieces/catalogue.js";
import { frameFor } from "../../core/pieces/frame.js";
import { composeScene } from "../../core/pieces/scene.js";
import { sceneMarkup } from "../../core/pieces/svg.js";
import { TYPICAL_WEATHER } from "../../core/pieces/typicalWeather.js";

const FOLDER = join(import.meta.dirname, "../.data/contact-sheets");
const LISBON = { lat: 38.7, lon: -9.1, tz: "Europe/Lisbon" };
const MIDNIGHT = Date.UTC(2027, 2, 14);
const DAWN_NOON_DUSK_NIGHT = [7.2, 12.7, 18.2, 23];
const GAP = 6;
const SHAPES = {
  landscape: { width: 480, height: 270 },
  square: { width: 320, height: 320 },
  portrait: { width: 225, height: 400 },
};

/** Six conditions across and four hours down, or for a piece without weather, all 24 hours. */
function momentsFor({ inputs }) {
  return DAWN_NOON_DUSK_NIGHT.flatMap((hour, row) =>
    Object.values(TYPICAL_WEATHER).map((weather, column) => ({
      row,
      column,
      weather,
      at: MIDNIGHT + (inputs.includes("weather") ? hour : row * 6 + column) * HOUR,
    })),
  );
}

function drawSheet(piece, size, file) {
  const [across, down] = [size.width + GAP, size.height + GAP];
  const cells = momentsFor(piece).map(({ row, column, weather, at }) => {
    const scene = composeScene(piece, frameFor(size), { at, place: LISBON, weather });
    const input = Buffer.from(sceneMarkup(scene, at / SECOND, size));
    return { input, left: GAP + column * across, top: GAP + row * down };
  });
  const create = {
    width: GAP + 6 * across,
    height: GAP + 4 * down,
    channels: 3,
    background: "#111",
  };
  return sharp({ create }).composite(cells).toFile(file);
}

const asked = process.argv.slice(2);
const pieces = PIECES.filter(({ id }) => asked.length === 0 || asked.includes(id));
if (pieces.length < asked.length) {
  console.error(`Choose from: ${PIECES.map(({ id }) => id).join(", ")}.`);
  process.exit(1);
}

await mkdir(FOLDER, { recursive: true });
for (const piece of pieces) {
  for (const [shape, size] of Object.entries(SHAPES)) {
    const file = join(FOLDER, `${piece.id}-${shape}.png`);
    await drawSheet(piece, size, file);
    console.log(file);
  }
}
