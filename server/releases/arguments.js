import { createPrivateKey } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import { InvalidArgumentError } from "commander";
import { versionSchema } from "../../core/release.js";
import { MAX_NOTES_LENGTH } from "./releaseFile.js";

export function versionArgument(text) {
  const { data, error } = versionSchema.safeParse(text.trim().replace(/^v/i, ""));
  if (error) throw new InvalidArgumentError(`${error.issues[0].message}.`);
  return data;
}

export function notesArgument(text) {
  const notes = text.trim();
  if (notes.length === 0 || notes.length > MAX_NOTES_LENGTH) {
    throw new InvalidArgumentError(`Notes are 1 to ${MAX_NOTES_LENGTH} characters.`);
  }
  return notes;
}

export function privateKeyArgument(file) {
  if (!existsSync(file)) throw new InvalidArgumentError("There is no such file.");
  const wrongFile = new InvalidArgumentError("It must be the private key from release-keygen.");
  try {
    const key = createPrivateKey(readFileSync(file));
    if (key.asymmetricKeyType === "ed25519") return key;
  } catch {
    throw wrongFile;
  }
  throw wrongFile;
}
