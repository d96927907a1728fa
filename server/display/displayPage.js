import { basename, join } from "node:path";
import compression from "compression";
import express from "express";
import { contentSecurityPolicy } from "helmet";

const BUILT_DISPLAY = join(import.meta.dirname, "../../display/dist");
const NAMED_BY_CONTENT = /-[A-Z0-9]{8}\.\w+$/;

function setHeaders(response, file) {
  const isFixed = NAMED_BY_CONTENT.test(basename(file));
  response.setHeader("Cache-Control", isFixed ? "public, max-age=31536000, immutable" : "no-cache");
  // Lets the service worker answer for the address as people type it, with no final slash.
  response.setHeader("Service-Worker-Allowed", "/display");
}

/** Serves what `npm run build` made. */
export function displayPage({ publicUrl }) {
  // A wall may have reached the server by another name than the one in its media links.
  const server = ["'self'", new URL(publicUrl).origin];
  const policy = contentSecurityPolicy({
    directives: {
      // Safari before 15.4 does not count a page's own socket as 'self'.
      connectSrc: [...server, server[1].replace(/^http/, "ws")],
      mediaSrc: [...server, "blob:"],
      imgSrc: [...server, "data:"],
      // Signage systems show pages in frames, and this one has nothing to click on.
      frameAncestors: null,
      upgradeInsecureRequests: null,
    },
  });
  const notBuilt = (_request, response) =>
    response.status(503).type("text").send("The display is not built. Run `npm run build`.");

  return express
    .Router()
    .use(policy, compression(), express.static(BUILT_DISPLAY, { setHeaders }))
    .get("/", notBuilt);
}
