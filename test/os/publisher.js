import { createPublicKey } from "node:crypto";
import { cp, mkdir, mkdtemp, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";

/** An operator with a signing key, who builds and publishes through the real commands. */
export async function createPublisher(t) {
  const folder = await mkdtemp(join(t.media.dir, "operator-"));
  const { json: keys } = await t.admin("release-keygen", folder);

  /** The player is a copy of the folder `from`, with its page changed by `edit`. */
  async function build(version, { from, edit = (page) => page, notes = "Quicker starts." } = {}) {
    const player = join(folder, version);
    const page = join(player, "index.html");
    await (from ? cp(from, player, { recursive: true }) : mkdir(player));
    await writeFile(page, edit(from ? await readFile(page, "utf8") : version));
    const options = ["--key", keys.privateKey, "--notes", notes, "--player", player];
    const built = await t.admin("release-build", version, ...options, "--out", `${player}.release`);
    return built.json.file;
  }

  return {
    folder,
    keys,
    publicKey: createPublicKey(await readFile(keys.publicKey)),
    build,
    publish: async (version, options) => t.admin("release-publish", await build(version, options)),
  };
}
