import { sha256 as hasher } from "@noble/hashes/sha2.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import { SECOND } from "../../core/clock.js";

const SILENCE_MS = 30 * SECOND;

/** Passes bytes through, and fails at their end unless they have the digest. */
function verifying(sha256, onChunk) {
  const hash = hasher.create();
  return new TransformStream({
    transform(chunk, stream) {
      hash.update(chunk);
      onChunk?.(chunk);
      stream.enqueue(chunk);
    },
    flush() {
      if (bytesToHex(hash.digest()) !== sha256) throw new Error("The file is not the one expected");
    },
  });
}

const tasks = {
  // The cache takes a response whole or not at all, so only a verified file is ever in it.
  async save({ cacheName, key, url, sha256, bytes }) {
    const connection = new AbortController();
    let received = 0;
    let heardAt = performance.now();
    setInterval(() => {
      postMessage({ received });
      if (received < bytes && performance.now() - heardAt > SILENCE_MS) connection.abort();
    }, SECOND / 2);

    const response = await fetch(url, { cache: "no-store", signal: connection.signal });
    if (!response.ok) throw new Error(`The media link answered ${response.status}`);
    const body = response.body.pipeThrough(
      verifying(sha256, (chunk) => {
        received = Math.min(bytes, received + chunk.length);
        heardAt = performance.now();
      }),
    );
    const headers = { "Content-Type": "video/mp4", "X-Sha256": sha256, "X-Bytes": bytes };
    await (await caches.open(cacheName)).put(key, new Response(body, { headers }));
  },

  isIntact: ({ cacheName, key, sha256 }) =>
    caches
      .match(key, { cacheName })
      .then(({ body }) => body.pipeThrough(verifying(sha256)).pipeTo(new WritableStream()))
      .then(
        () => true,
        () => false,
      ),
};

self.onmessage = ({ data: job }) =>
  tasks[job.task](job).then(
    (result) => postMessage({ result }),
    ({ name, message }) => postMessage({ error: { name, message } }),
  );
