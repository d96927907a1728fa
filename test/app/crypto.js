import { hash } from "node:crypto";

// expo-crypto's own mock answers every digest with zeros.
export { randomUUID } from "node:crypto";
export const CryptoDigestAlgorithm = { SHA256: "sha256" };
export const digest = async (algorithm, bytes) =>
  Uint8Array.from(hash(algorithm, bytes, "buffer")).buffer;
