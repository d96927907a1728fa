import assert from "node:assert/strict";
import { hash, randomBytes, subtle } from "node:crypto";
import { test } from "node:test";
import { blockHash, HASH_BLOCK_BYTES } from "./blockHash.js";

test("a file is hashed a block at a time, by the documented rule", async () => {
  const file = randomBytes(HASH_BLOCK_BYTES + 5);
  const blocks = [file.subarray(0, HASH_BLOCK_BYTES), file.subarray(HASH_BLOCK_BYTES)];
  const lengths = [];
  const result = await blockHash({
    size: file.length,
    sha256: (bytes) => subtle.digest("SHA-256", bytes),
    read(offset, length) {
      lengths.push(length);
      return file.subarray(offset, offset + length);
    },
  });
  assert.equal(
    result,
    hash("sha256", Buffer.concat(blocks.map((block) => hash("sha256", block, "buffer")))),
  );
  assert.deepEqual(lengths, [HASH_BLOCK_BYTES, 5]);
});
