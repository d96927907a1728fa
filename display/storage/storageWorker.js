import { sha256 as hasher } from "@noble/hashes/sha2.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import { SECOND } from "../../core/clock.js";
import { openFolder } from "./openFolder.js";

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
  // Written bytes reach the file only when the stream ends well, so a whole file is a verified one.
  async save({ folderName, name, url, sha256, bytes }) {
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
    const file = await (await openFolder(folderName)).getFileHandle(name, { create: true });
    await body.pipeTo(await file.createWritable());
  },

  async isIntact({ folderName, name, sha256 }) {
    try {
      const file = await (await (await openFolder(folderName)).getFileHandle(name)).getFile();
      await file.stream().pipeThrough(verifying(sha256)).pipeTo(new WritableStream());
      return true;
    } catch {
      return false;
    }
  },
};

self.onmessage = ({ data: job }) =>
  tasks[job.task](job).then(
    (result) => postMessage({ result }),
    ({ name, message }) => postMessage({ error: { name, message } }),
  );
