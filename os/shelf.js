import { existsSync, mkdirSync, readdirSync, rmSync } from "node:fs";
import { join } from "node:path";
import { extract } from "tar";
import { isNewer } from "../core/release.js";
import { flush } from "./disk.js";

export const holdsPlayer = (folder) => existsSync(join(folder, "index.html"));

/** The releases on this box, each `{ version, folder }`. `builtIn` came with the supervisor. */
export function openShelf({ dataDir, memory, builtIn }) {
  const root = join(dataDir, "releases");
  const releaseOf = (version) => ({ version, folder: join(root, version) });
  mkdirSync(root, { recursive: true });

  return {
    current() {
      const { installed } = memory.read();
      if (!installed || !isNewer(installed, builtIn.version)) return builtIn;
      const release = releaseOf(installed);
      return holdsPlayer(release.folder) ? release : builtIn;
    },

    /** Nothing points at the new folder yet, so a kill here changes nothing. */
    unpack(version, bundle) {
      const release = releaseOf(version);
      mkdirSync(release.folder, { recursive: true });
      extract({ cwd: release.folder, sync: true, strict: true, preserveOwner: false }).end(bundle);
      const names = readdirSync(release.folder, { recursive: true });
      [...names.map((name) => join(release.folder, name)), release.folder, root].forEach(flush);
      return release;
    },

    /** The switch: one rename of the state file. */
    keep(release, update) {
      memory.commit({ installed: release.version, update });
    },

    sweep() {
      const unused = readdirSync(root).filter((name) => name !== memory.read().installed);
      for (const name of unused) rmSync(join(root, name), { recursive: true, force: true });
    },
  };
}
