import { isNewer } from "../../../core/release.js";
import { findLatestRelease, insertRelease } from "../../releases/queries.js";
import { readReleaseFile } from "../../releases/releaseFile.js";

export const command = {
  name: "release-publish",
  description: "offer a signed release to Oriel OS screens",
  define: (c) => c.argument("<file>", "the file from release-build"),

  async run({ db, clock }, { args: [file] }) {
    const release = await readReleaseFile(file);
    const latest = await findLatestRelease(db);
    if (latest && isNewer(latest.version, release.version)) {
      throw new Error(
        `${latest.version} is newer, so no screen would be offered ${release.version}.`,
      );
    }
    const published = await insertRelease(db, release, clock.now());
    if (!published) {
      throw new Error(`${release.version} has been published before. Use a higher version.`);
    }
    return { json: published, text: `Published ${release.version}. Device Admin now offers it.` };
  },
};
