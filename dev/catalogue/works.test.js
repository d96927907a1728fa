import assert from "node:assert/strict";
import { readdirSync, statSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { describeFile } from "../../server/importing/describeFile.js";
import { SAMPLE_MEDIA_DIR, SAMPLE_WORKS } from "../seed/sampleWorks.js";

test("every film is listed, with the checksums of the files that are there", async () => {
  const listed = SAMPLE_WORKS.map(({ manifest }) => `${manifest.mediaKey}.js`);
  assert.deepEqual(listed.sort(), readdirSync(join(import.meta.dirname, "films")));

  for (const { manifest } of SAMPLE_WORKS) {
    for (const file of Object.values(manifest.files)) {
      assert.deepEqual(
        await describeFile(join(SAMPLE_MEDIA_DIR, manifest.mediaKey), file.name),
        file,
      );
    }
  }
});

test("the sample media stays within 30 MB", () => {
  const paths = readdirSync(SAMPLE_MEDIA_DIR, { recursive: true });
  const bytes = paths.reduce((sum, path) => sum + statSync(join(SAMPLE_MEDIA_DIR, path)).size, 0);
  assert.ok(bytes <= 30_000_000, `It takes ${bytes} bytes.`);
});
