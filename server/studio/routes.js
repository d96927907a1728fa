import { join } from "node:path";
import cookieParser from "cookie-parser";
import express, { Router } from "express";
import { ApiError } from "../errors/index.js";
import { startConversionQueue } from "./conversionQueue.js";
import { payoutPages } from "./pages/payout.js";
import { sessionPages } from "./pages/session.js";
import { statementPages } from "./pages/statements.js";
import { workPages } from "./pages/works.js";
import { render, speakTo } from "./render.js";
import { createUploadFiles } from "./uploadFiles.js";

const PUBLIC_DIR = join(import.meta.dirname, "public");
const ASSETS_DIR = join(import.meta.dirname, "../../assets");

/** Browsers name the page behind every POST, and no other site can claim to be ours. */
function refuseOtherSites(request, publicUrl) {
  if (["GET", "HEAD"].includes(request.method)) return;
  const ours = [publicUrl, `${new URL(publicUrl).protocol}//${request.host}`];
  if (!ours.includes(request.get("Origin"))) throw new ApiError("missing_access");
}

export async function addStudio(server) {
  const { app, settings, log } = server;
  const files = createUploadFiles(server);
  const studio = { ...server, files, queue: await startConversionQueue({ ...server, files }) };
  server.onPrune(files.prune);

  function beginPage(request, response, next) {
    response.removeHeader("Access-Control-Allow-Origin");
    response.set({
      "Content-Security-Policy": `default-src 'self' ${settings.publicUrl}; base-uri 'none'; form-action 'self'; frame-ancestors 'none'`,
      // Under no-referrer, browsers would send our own forms with a null Origin.
      "Referrer-Policy": "same-origin",
    });
    speakTo(null, request, response);
    refuseOtherSites(request, settings.publicUrl);
    next();
  }

  function showError(error, request, response, _next) {
    const status = error.status >= 400 && error.status < 500 ? error.status : 500;
    if (status === 500) log.error({ path: request.baseUrl + request.path }, error.stack);
    render(response.status(status), "error", { problem: status === 404 ? "notFound" : "other" });
  }

  const pages = Router().use(
    beginPage,
    cookieParser(),
    express.urlencoded({ limit: "100kb" }),
    sessionPages(studio),
    workPages(studio),
    statementPages(studio),
    payoutPages(studio),
    (_request, _response, next) => next(new ApiError("not_found")),
    showError,
  );

  app.get("/studio/logo.png", (_request, response) =>
    response.sendFile("splash.png", { root: ASSETS_DIR }),
  );
  app.use("/studio/assets", express.static(PUBLIC_DIR));
  app.use("/studio", pages);
}
