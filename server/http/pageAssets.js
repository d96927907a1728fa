import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";
import express from "express";
import { DAY } from "../../core/clock.js";

const FONT_WEIGHTS = { inter: [400, 600], "cormorant-garamond": [500] };
const ASSETS_DIR = join(import.meta.dirname, "../../assets");
const maxAge = 7 * DAY;

/** The typefaces and the icon that the server's own pages share. */
export function addPageAssets({ app }) {
  const stylesheet = Object.entries(FONT_WEIGHTS)
    .flatMap(([family, weights]) => weights.map((weight) => `@import "${family}/${weight}.css";`))
    .join("\n");
  app.get("/fonts/fonts.css", (_request, response) => response.type("css").send(stylesheet));

  for (const family of Object.keys(FONT_WEIGHTS)) {
    const folder = dirname(fileURLToPath(import.meta.resolve(`@fontsource/${family}`)));
    app.use(`/fonts/${family}`, express.static(folder, { maxAge }));
  }

  app.get("/favicon.ico", (_request, response) => {
    response.sendFile("icon.png", { root: ASSETS_DIR, maxAge });
  });
}
