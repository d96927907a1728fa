import { z } from "zod";
import { ApiError } from "../errors/index.js";
import { pruneLockouts } from "../limits/lockout.js";
import { pruneRateLimits } from "../limits/rateLimit.js";

export function addOperations({ app, route, routes, db, settings, onPrune }) {
  onPrune((now) => pruneRateLimits(db, now));
  onPrune((now) => pruneLockouts(db, now));

  // The bare domain is less to type on a television's remote.
  app.get("/", (_request, response) => response.redirect("/display/"));

  route(
    {
      method: "GET",
      path: "/health",
      summary: "Whether the server and its database answer",
      access: "public",
      response: z.object({ ok: z.literal(true) }),
      errors: ["unavailable"],
    },
    async () => {
      await db.run("SELECT").catch(() => Promise.reject(new ApiError("unavailable")));
      return { ok: true };
    },
  );

  let description;
  route(
    {
      method: "GET",
      path: "/openapi.json",
      summary: "This description",
      access: "public",
      response: z.looseObject({ openapi: z.string() }),
    },
    async () => {
      // Few servers are ever asked, so the generator is loaded on demand.
      const { describeApi } = await import("../http/openapi.js");
      description ??= describeApi(routes, settings);
      return description;
    },
  );
}
