import { hash, randomBytes } from "node:crypto";
import { File } from "expo-file-system";
import { isLicensed, playsOnPhone } from "../../core/access.js";
import { blockHash } from "../../core/blockHash.js";
import { HOUR } from "../../core/clock.js";
import { Refusal } from "./memoryBackend.js";

/**
 * Gives the in-memory backend files behind expiring links, and answers the phone's native download
 * call from them. `beforeRange(start)` may stall a request, or fail it by throwing.
 */
export function serveMedia({ backend, clock, works }) {
  const contents = new Map(works.map((work) => [work.id, randomBytes(work.downloadBytes)]));
  const server = { contents, rangeStarts: [], beforeRange() {}, inTransit: (bytes) => bytes };

  function plays(id) {
    const licensed = isLicensed(
      backend.user,
      works.find((work) => work.id === id),
    );
    return playsOnPhone(backend.user, { licensed }, clock.now());
  }

  backend.on("POST /downloads/renew", ({ body }) => ({
    accessCheckedAt: new Date(clock.now()).toISOString(),
    viewingAccessUntil: backend.user.viewingAccessUntil,
    lockedIds: body.artworkIds.filter((id) => !plays(id)),
  }));

  backend.on("GET /artworks/:id/media", async ({ params: { id } }) => {
    if (!plays(id)) throw new Refusal(403, "artwork_locked");
    const content = contents.get(id);
    return {
      kind: "full",
      url: `https://oriel.test/${id}/${clock.now() + HOUR}`,
      bytes: content.length,
      blockHash: await blockHash({
        size: content.length,
        read: (offset, length) => content.subarray(offset, offset + length),
        sha256: (bytes) => hash("sha256", bytes, "buffer"),
      }),
    };
  });

  async function answer(url, { headers, signal }) {
    if (!headers) return "a picture";
    const [start, end] = headers.Range.match(/\d+/g).map(Number);
    const [id, expires] = url.split("/").slice(-2);
    if (!signal.aborted) {
      const aborted = new Promise((done) => (signal.onabort = done));
      await Promise.race([server.beforeRange(start), aborted]);
    }
    if (signal.aborted || !backend.reachable) throw new Error("The connection was lost.");
    if (clock.now() >= expires) throw new Error("response has status 410");
    server.rangeStarts.push(start);
    return server.inTransit(new Uint8Array(contents.get(id).subarray(start, end + 1)));
  }

  jest.spyOn(File, "downloadFileAsync").mockImplementation(async (url, file, options) => {
    file.write(await answer(url, options));
    options.onProgress?.({ bytesWritten: file.size });
    return file;
  });
  return server;
}
