// A release travels as one JSON file from the machine that holds the signing key to the server.
import { hash, sign } from "node:crypto";
import { existsSync } from "node:fs";
import { readFile, readdir, stat } from "node:fs/promises";
import { join } from "node:path";
import { create } from "tar";
import { z } from "zod";
import { MAX_BUNDLE_BYTES, manifestSchema, signedText } from "../../core/release.js";

export const MAX_NOTES_LENGTH = 2000;

const fileSchema = manifestSchema.extend({
  format: z.literal(1),
  notes: z.string().max(MAX_NOTES_LENGTH),
  bundle: z.string().transform((text) => Buffer.from(text, "base64")),
});

/** Packs the built player in `folder` and signs it. */
export async function buildRelease({ version, notes, folder, privateKey }) {
  if (!existsSync(join(folder, "index.html"))) {
    throw new Error(`There is no player in ${folder}. Run "npm run build" first.`);
  }
  const packing = { cwd: folder, gzip: true, portable: true, follow: true };
  const bundle = await create(packing, await readdir(folder)).concat();
  if (bundle.length > MAX_BUNDLE_BYTES) {
    throw new Error(`A release may be at most ${MAX_BUNDLE_BYTES / 1024 / 1024} MB packed.`);
  }
  const described = { version, bytes: bundle.length, sha256: hash("sha256", bundle) };
  const signature = sign(null, Buffer.from(signedText(described)), privateKey).toString("base64");
  return { ...described, signature, notes, bundle };
}

export const releaseFileText = ({ bundle, ...manifest }) =>
  JSON.stringify({ format: 1, ...manifest, bundle: bundle.toString("base64") }, null, 2);

export async function readReleaseFile(path) {
  if (!existsSync(path)) throw new Error(`There is no file ${path}.`);
  const release = await parseReleaseFile(path).catch(() => null);
  if (!release || hash("sha256", release.bundle) !== release.sha256) {
    throw new Error(`${path} is not a whole release. Make one with release-build.`);
  }
  return release;
}

async function parseReleaseFile(path) {
  if ((await stat(path)).size > 2 * MAX_BUNDLE_BYTES) return null;
  return fileSchema.parse(JSON.parse(await readFile(path, "utf8")));
}
