import { setTimeout as pause } from "node:timers/promises";

/** Retries `check` until it stops throwing, and fails with its last complaint. */
export async function eventually(check, timeoutMs = 30_000) {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await pause(50);
    }
  }
}
