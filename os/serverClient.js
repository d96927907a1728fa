import { SECOND } from "../core/clock.js";
import { manifestSchema } from "../core/release.js";

const ANSWER_WITHIN_MS = 10 * SECOND;
const DOWNLOAD_SILENCE_MS = 30 * SECOND;

/** The supervisor's own line to the server, which works while the browser is dead. */
export function createServerClient({ serverUrl, getToken, clock, stopped }) {
  async function request(path, { body, patience = ANSWER_WITHIN_MS }, read) {
    const controller = new AbortController();
    const giveUp = () => controller.abort();
    let cancelTimer = clock.after(patience, giveUp);
    function stillAlive() {
      cancelTimer();
      cancelTimer = clock.after(patience, giveUp);
    }

    stopped.addEventListener("abort", giveUp);
    try {
      const response = await fetch(`${serverUrl}${path}`, {
        method: body ? "POST" : "GET",
        headers: { Authorization: `Bearer ${getToken()}`, "Content-Type": "application/json" },
        body: JSON.stringify(body),
        signal: controller.signal,
      });
      if (!response.ok) {
        const { status } = response;
        throw Object.assign(new Error(`${path} returned HTTP ${status}`), { status });
      }
      return await read(response, stillAlive);
    } finally {
      cancelTimer();
      stopped.removeEventListener("abort", giveUp);
      giveUp();
    }
  }

  return {
    report: (body) =>
      request("/devices/report", { body }, async (response) => ({
        ...(await response.json()),
        serverTime: Number(response.headers.get("X-Server-Time")),
      })),

    manifest: (version) =>
      request(`/releases/${encodeURIComponent(version)}`, {}, async (response) =>
        manifestSchema.parse(await response.json()),
      ),

    bundle({ version, bytes }, onProgress) {
      async function read(response, stillAlive) {
        const chunks = [];
        let received = 0;
        for await (const chunk of response.body) {
          received += chunk.length;
          if (received > bytes) break;
          chunks.push(chunk);
          stillAlive();
          onProgress(received / bytes);
        }
        if (received !== bytes) throw new Error(`expected ${bytes} bytes and got ${received}`);
        return Buffer.concat(chunks);
      }
      return request(`/releases/${version}/bundle`, { patience: DOWNLOAD_SILENCE_MS }, read);
    },
  };
}
