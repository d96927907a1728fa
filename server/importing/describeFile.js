import { createHash, subtle } from "node:crypto";
import { open } from "node:fs/promises";
import { join } from "node:path";
import { blockHash } from "../../core/blockHash.js";

/** A file's line in a manifest. Walls check their copy by `sha256`, and phones by `blockHash`. */
export async function describeFile(folder, name) {
  const file = await open(join(folder, name));
  try {
    const { size } = await file.stat();
    const whole = createHash("sha256");
    const ofBlocks = await blockHash({
      size,
      sha256: (bytes) => subtle.digest("SHA-256", bytes),
      async read(position, length) {
        const { buffer } = await file.read(Buffer.alloc(length), { position });
        whole.update(buffer);
        return buffer;
      },
    });
    return { name, bytes: size, sha256: whole.digest("hex"), blockHash: ofBlocks };
  } finally {
    await file.close();
  }
}
