import cors from "cors";
import express from "express";
import helmet from "helmet";
import { DAY, SECOND } from "../../core/clock.js";

export function createApp({ settings, clock }) {
  const app = express();
  app.set("trust proxy", settings.trustProxy);
  app.disable("etag");
  app.disable("x-powered-by");

  app.use(
    helmet({
      // PUBLIC_URL decides the scheme; an upgrade would break a server on loopback or a LAN.
      contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
      // Players on other origins load pictures and video.
      crossOriginResourcePolicy: { policy: "cross-origin" },
      // The policy's frame-ancestors says the same, and a page can replace it.
      xFrameOptions: false,
    }),
    // Any origin may call the API, since it takes bearer tokens and never cookies.
    cors({
      exposedHeaders: ["X-Server-Time", "Retry-After", "Content-Range", "Accept-Ranges", "ETag"],
      maxAge: DAY / SECOND,
    }),
  );

  /** Sends an API answer, with the time by which phones and displays correct their clocks. */
  app.response.answer = function answer(status, body) {
    this.setHeader("X-Server-Time", clock.now());
    this.setHeader("Cache-Control", "no-store");
    if (body === undefined) this.status(204).end();
    else this.status(status).json(body);
  };

  return app;
}
