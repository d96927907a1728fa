import { z } from "zod";
import { manifestSchema, versionSchema } from "../../core/release.js";
import { found } from "../errors/index.js";
import { findBundle, findLatestRelease, findRelease } from "./queries.js";

export function addReleaseRoutes({ db, route }) {
  route(
    {
      method: "GET",
      path: "/releases/:version",
      summary: "The signed description of a release, or of the latest",
      access: "device",
      params: z.object({ version: versionSchema.or(z.literal("latest")) }),
      response: manifestSchema,
    },
    async ({ params: { version } }) =>
      found(await (version === "latest" ? findLatestRelease(db) : findRelease(db, version))),
  );

  route(
    {
      method: "GET",
      path: "/releases/:version/bundle",
      summary: "A release's files, as a gzipped tar",
      access: "device",
      params: z.object({ version: versionSchema }),
    },
    async ({ params, response }) => {
      const { bundle } = found(await findBundle(db, params.version));
      response.type("application/gzip").send(bundle);
    },
  );
}
