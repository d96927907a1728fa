import { existsSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import { resolve } from "node:path";
import { notesArgument, privateKeyArgument, versionArgument } from "../../releases/arguments.js";
import { buildRelease, releaseFileText } from "../../releases/releaseFile.js";

export const command = {
  name: "release-build",
  description: "pack the built player as a signed release for Oriel OS",
  standalone: true,
  define: (c) =>
    c
      .argument("<version>", "such as 1.4.0", versionArgument)
      .requiredOption("--key <file>", "release.key, from release-keygen", privateKeyArgument)
      .requiredOption("--notes <text>", "what is new, as screen managers read it", notesArgument)
      .option("--player <folder>", "the output of npm run build", "display/dist")
      .option("--out <file>", "where to write it (default: oriel-VERSION.release)"),

  async run(_services, { args: [version], options: { key, notes, player, out } }) {
    const file = resolve(out ?? `oriel-${version}.release`);
    if (existsSync(file)) throw new Error(`${file} already exists. Nothing was changed.`);
    const release = await buildRelease({ version, notes, folder: player, privateKey: key });
    await writeFile(file, releaseFileText(release), { flag: "wx" });
    const { bytes, sha256 } = release;
    return {
      json: { file, version, bytes, sha256 },
      text: `Wrote ${file}. Offer it to screens with release-publish.`,
    };
  },
};
