import { z } from "zod";

export const MAX_BUNDLE_BYTES = 32 * 1024 * 1024;

export const versionSchema = z
  .string()
  .regex(/^(0|[1-9]\d{0,5})(\.(0|[1-9]\d{0,5})){2}$/, "A version is three numbers, such as 1.4.0");

export const manifestSchema = z.object({
  version: versionSchema,
  bytes: z.int().min(1).max(MAX_BUNDLE_BYTES),
  sha256: z.hash("sha256"),
  signature: z.base64().max(128),
});

/** What the operator signs. It names the version, so an old bundle cannot pass as a new one. */
export function signedText({ version, bytes, sha256 }) {
  return `oriel-release\n${version}\n${bytes}\n${sha256}\n`;
}

// Other makers' players may write "2.1" or "v3.0.1-beta".
const numbersIn = (version) => (version.match(/\d+/g) ?? []).map(Number);

export function isNewer(version, other) {
  const [mine, theirs] = [version, other].map(numbersIn);
  const differences = [0, 1, 2].map((place) => (mine[place] ?? 0) - (theirs[place] ?? 0));
  return differences.find((difference) => difference !== 0) > 0;
}
