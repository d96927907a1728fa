import { versionArgument } from "../../releases/arguments.js";
import { withdrawRelease } from "../../releases/queries.js";

export const command = {
  name: "release-withdraw",
  description: "stop offering a release; screens that run it keep it",
  define: (c) => c.argument("<version>", "such as 1.4.0", versionArgument),

  async run({ db }, { args: [version] }) {
    const release = await withdrawRelease(db, version);
    if (!release) throw new Error(`There is no release ${version}.`);
    return { json: release, text: `${version} is no longer offered.` };
  },
};
