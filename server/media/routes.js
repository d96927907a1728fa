import { z } from "zod";
import { DAY, SECOND } from "../../core/clock.js";
import { findWork } from "../catalogue/queries.js";
import { ApiError, found } from "../errors/index.js";
import { sendFile } from "../http/sendFile.js";
import { entitlementTo } from "./entitlement.js";
import { MEDIA_LINK_MS } from "./store.js";

// Four times Node's default, which takes a quarter of the reads to send a film.
const READ_BYTES = 256 * 1024;

const pathPart = z.string().regex(/^\w[\w.-]{0,127}$/);
const kind = z.enum(["full", "preview"]);

const mediaRecord = z
  .object({
    kind,
    url: z.url().nullable().describe("Null for a real-time work"),
    expiresAt: z.iso.datetime(),
    bytes: z.int(),
    sha256: z.string().nullable(),
    blockHash: z.string().nullable(),
  })
  .meta({ id: "MediaLink" });

export function addMedia(server) {
  const { route, db, media, clock } = server;

  function linkTo(work, rendition) {
    if (work.type === "realtime") {
      const expiresAt = new Date(clock.now() + MEDIA_LINK_MS);
      return { url: null, expiresAt, bytes: 0, sha256: null, blockHash: null };
    }
    const { name, bytes, sha256, blockHash } = work.files[rendition];
    return { ...media.signedLink(work.mediaKey, name, clock.now()), bytes, sha256, blockHash };
  }

  route(
    {
      method: "GET",
      path: "/artworks/:id/media",
      summary: "A short-lived link to the best of a work that the caller may have",
      access: "accountOrDevice",
      query: z.object({ kind, rendition: z.enum(["phone", "wall"]) }).partial(),
      response: mediaRecord,
      errors: ["artwork_locked"],
    },
    async (call) => {
      const work = found(await findWork(db, call.params.id));
      const best = found(await entitlementTo(server, call, work));
      const { kind = best, rendition = call.device ? "wall" : "phone" } = call.query;
      if (best === "none" || (kind === "full" && best !== "full")) {
        throw new ApiError("artwork_locked");
      }
      return { kind, ...linkTo(work, kind === "full" ? rendition : "preview") };
    },
  );

  route(
    {
      method: "GET",
      path: "/media/:mediaKey/:name",
      summary: "A video by its signed link, in byte ranges if asked",
      access: "public",
      params: z.object({ mediaKey: pathPart, name: pathPart }),
      query: z.object({ expires: z.string().default(""), signature: z.string().default("") }),
      errors: ["media_link_expired", "range_not_satisfiable"],
    },
    ({ params, query, response }) => {
      found(media.isSigned({ ...params, ...query }));
      const msLeft = Number(query.expires) - clock.now();
      if (msLeft <= 0) throw new ApiError("media_link_expired");
      return sendFile(response, `${params.mediaKey}/${params.name}`, {
        root: media.dir,
        highWaterMark: READ_BYTES,
        headers: { "Cache-Control": `private, max-age=${Math.floor(msLeft / SECOND)}` },
      });
    },
  );

  route(
    {
      method: "GET",
      path: "/pictures/:mediaKey/:name",
      summary: "A work's thumbnail or poster",
      access: "public",
      params: z.object({ mediaKey: pathPart, name: z.enum(["thumb.jpg", "poster.jpg"]) }),
    },
    ({ params: { mediaKey, name }, response }) =>
      sendFile(response, `${mediaKey}/${name}`, { root: media.dir, maxAge: 30 * DAY }),
  );
}
