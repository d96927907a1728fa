export const HASH_BLOCK_BYTES = 4 * 1024 * 1024;
const DIGEST_BYTES = 32;

/**
 * A file's fingerprint in hex: the SHA-256 of the SHA-256s of its 4 MiB blocks. Phones and browsers
 * hash natively only what fits in memory at once, and this way that is a single block.
 * `read(offset, length)` gives each block in turn, and `sha256(bytes)` resolves to an ArrayBuffer.
 */
export async function blockHash({ size, read, sha256 }) {
  const blocks = Math.ceil(size / HASH_BLOCK_BYTES);
  const digests = new Uint8Array(blocks * DIGEST_BYTES);
  for (let block = 0; block < blocks; block++) {
    const offset = block * HASH_BLOCK_BYTES;
    const bytes = await read(offset, Math.min(HASH_BLOCK_BYTES, size - offset));
    digests.set(new Uint8Array(await sha256(bytes)), block * DIGEST_BYTES);
  }
  const digest = new Uint8Array(await sha256(digests));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, "0")).join("");
}
