import { generateKeyPairSync } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, writeFile } from "node:fs/promises";
import { resolve } from "node:path";

export const command = {
  name: "release-keygen",
  description: "make the key pair that signs Oriel OS releases",
  standalone: true,
  define: (c) => c.argument("<folder>", "where to write release.key and release.pub"),

  async run(_services, { args: [folder] }) {
    const files = {
      privateKey: resolve(folder, "release.key"),
      publicKey: resolve(folder, "release.pub"),
    };
    if (Object.values(files).some((file) => existsSync(file))) {
      throw new Error(`${folder} already holds a key, which boxes may trust. Nothing was changed.`);
    }
    const pair = generateKeyPairSync("ed25519", {
      privateKeyEncoding: { type: "pkcs8", format: "pem" },
      publicKeyEncoding: { type: "spki", format: "pem" },
    });
    await mkdir(folder, { recursive: true });
    await writeFile(files.privateKey, pair.privateKey, { mode: 0o600, flag: "wx" });
    await writeFile(files.publicKey, pair.publicKey, { flag: "wx" });
    return {
      json: files,
      text: [
        `${files.privateKey} signs releases. Keep it safe, and off the server.`,
        `${files.publicKey} goes on every box, as --key.`,
      ].join("\n"),
    };
  },
};
