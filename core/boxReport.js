import { z } from "zod";
import { MINUTE } from "./clock.js";
import { versionSchema } from "./release.js";

export const REPORT_EVERY_MS = MINUTE;
export const FAULTS_KEPT = 20;
export const UPDATE_STEPS = ["downloading", "verifying", "restarting"];

export const isUpdating = (update) => UPDATE_STEPS.includes(update?.phase);

/** Faults are listed newest first, and only the newest can still be going on. */
export const openFault = ([newest]) => (newest?.endedAt === null ? newest : null);

const instant = z.int().min(0).max(Date.UTC(9999, 0));

export const updateSchema = z.object({
  version: versionSchema,
  phase: z.enum([...UPDATE_STEPS, "done", "failed"]),
  progress: z.number().min(0).max(1),
  reason: z.enum(["download", "signature", "install", "rolledBack", "interrupted"]).nullable(),
  at: instant,
});

export const faultSchema = z.object({
  kind: z.enum(["crashed", "frozen", "stalled"]),
  at: instant,
  endedAt: instant.nullable(),
  restarts: z.int().min(0),
});

/** All that a supervisor has to say. Each report replaces the last, so repeats are harmless. */
export const boxReportSchema = z.object({
  version: z.string().regex(/^[\w.+-]{1,32}$/),
  hasKey: z.boolean(),
  update: updateSchema.nullable(),
  faults: z.array(faultSchema).max(FAULTS_KEPT),
});
