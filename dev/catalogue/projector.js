import { readdirSync } from "node:fs";
import { basename } from "node:path";
import { createCanvas } from "@napi-rs/canvas";
import { createChance } from "./maths.js";

export const FILM_NAMES = readdirSync(new URL("films", import.meta.url)).map((file) =>
  basename(file, ".js"),
);

export async function loadFilm(name) {
  if (!FILM_NAMES.includes(name))
    throw new Error(`No film is called ${name}: try ${FILM_NAMES.join(", ")}.`);
  const { film } = await import(`./films/${name}.js`);
  return { tier: "standard", seed: 7, crf: 25, ...film };
}

/** Returns a function from `t`, 0 to 1, to a canvas that holds that moment of the film. */
export function createProjector({ size, seed, create }) {
  const draw = create(size, createChance(seed));
  const canvas = createCanvas(size.width, size.height);
  const ctx = canvas.getContext("2d");
  return (t) => {
    ctx.reset();
    draw(ctx, t);
    return canvas;
  };
}
