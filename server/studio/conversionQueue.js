import PgBoss from "pg-boss";
import { MINUTE } from "../../core/clock.js";
import { convertUpload } from "./convertUpload.js";
import { claimUpload, releaseClaim, silentClaims } from "./uploadQueries.js";

const QUEUE = "convert-upload";
const MAX_ATTEMPTS = 5;

const through = (db) => ({ db: { executeSql: db.query } });

/** Converts uploads one at a time in each server process, from a queue that they all share. */
export async function startConversionQueue(studio) {
  const { db, clock, log, inBackground } = studio;
  // The server's clock drives the queue, so pg-boss starts no timers of its own.
  const boss = new PgBoss({ ...through(db), supervise: false, schedule: false });
  await boss.start();
  await boss.createQueue(QUEUE);

  const stopping = new AbortController();
  let working = false;
  let woken = false;

  const claimNext = () =>
    db.transaction(async (tx) => {
      const [job] = await boss.fetch(QUEUE, { ...through(tx), includeMetadata: true });
      if (!job) return null;
      const claim = { uploadId: job.data.uploadId, jobId: job.id, attempt: job.retryCount };
      const upload = await claimUpload(tx, claim, clock.now());
      return { ...claim, ...upload, wanted: upload !== null };
    });

  const requeue = (claim) =>
    db.transaction(async (tx) => {
      const held = await releaseClaim(tx, claim);
      if (held) await boss.fail(QUEUE, claim.jobId, null, through(tx));
      return held;
    });

  async function run(claim) {
    if (claim.attempt >= MAX_ATTEMPTS) await releaseClaim(db, claim, "server");
    else if (claim.wanted) await convertUpload(studio, claim, stopping.signal);
    await boss.complete(QUEUE, claim.jobId);
  }

  async function drain() {
    // A claim that has gone silent belongs to a process that was killed.
    for (const claim of await silentClaims(db, clock.now() - MINUTE)) await requeue(claim);

    while (!stopping.signal.aborted) {
      const claim = await claimNext();
      if (!claim) return;
      try {
        await run(claim);
      } catch (error) {
        if (!(await requeue(claim)) || stopping.signal.aborted) continue;
        // The next try waits for the timer: a full disk is still full a moment later.
        return log.error(`An upload could not be converted: ${error.message}`);
      }
    }
  }

  async function work() {
    woken = true;
    if (working) return;
    working = true;
    while (woken) {
      woken = false;
      await inBackground(drain);
    }
    working = false;
  }

  studio.onStop(() => stopping.abort());
  studio.onPrune(() => boss.maintain());
  studio.every(MINUTE, work);
  inBackground(work);

  return {
    /** Queues an upload as part of the caller's transaction. Call `wake` once that is committed. */
    add: (tx, uploadId) =>
      boss.send(
        QUEUE,
        { uploadId },
        { ...through(tx), retryLimit: 2 * MAX_ATTEMPTS, expireInHours: 23, retentionDays: 3650 },
      ),
    wake: () => void inBackground(work),
  };
}
