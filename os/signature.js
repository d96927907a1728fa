import { createHash, verify } from "node:crypto";
import { signedText } from "../core/release.js";

export function isSignedRelease({ manifest, bundle, publicKey }) {
  const text = signedText({
    version: manifest.version,
    bytes: bundle.length,
    sha256: createHash("sha256").update(bundle).digest("hex"),
  });
  return verify(null, Buffer.from(text), publicKey, Buffer.from(manifest.signature, "base64"));
}
