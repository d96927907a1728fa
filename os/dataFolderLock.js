import { createHash } from "node:crypto";
import { once } from "node:events";
import { mkdir, realpath } from "node:fs/promises";
import { createServer } from "node:net";

/** Linux frees an abstract socket with its process, so no power cut leaves this lock behind. */
export async function lockDataFolder(dataDir) {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const name = createHash("sha256")
    .update(await realpath(dataDir))
    .digest("hex");
  const lock = createServer((socket) => socket.destroy())
    .listen(`\0oriel-os-${name}`)
    .unref();
  await once(lock, "listening").catch((error) => {
    throw error.code === "EADDRINUSE" ? new Error(`another supervisor is using ${dataDir}`) : error;
  });
}
