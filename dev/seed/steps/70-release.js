import { generateKeyPairSync } from "node:crypto";
import { rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { buildDisplay } from "../../../display/build.js";
import { insertRelease } from "../../../server/releases/queries.js";
import { buildRelease } from "../../../server/releases/releaseFile.js";
import { boxFolder, publicKeyFile } from "../../os/box.js";

const NOTES = "Softer fades between works, and a quicker start after a power cut.";

/** Sets up the sample box afresh, with a signed update waiting for it. */
export async function seed({ db, clock, dataDir }) {
  await rm(boxFolder(dataDir), { recursive: true, force: true });
  const folder = join(boxFolder(dataDir), "next-player");
  await buildDisplay({ outdir: folder });

  const { publicKey, privateKey } = generateKeyPairSync("ed25519");
  await writeFile(publicKeyFile(dataDir), publicKey.export({ type: "spki", format: "pem" }));
  const release = await buildRelease({ version: "1.1.0", notes: NOTES, folder, privateKey });
  await insertRelease(db, release, clock.now());
}
