import { join } from "node:path";
import { runner } from "node-pg-migrate";

const MIGRATIONS_DIR = join(import.meta.dirname, "../migrations");

/** Safe to call from several processes at once: the later ones wait for the first. */
export function migrate(databaseUrl) {
  return runner({
    databaseUrl,
    dir: MIGRATIONS_DIR,
    direction: "up",
    migrationsTable: "migrations",
    advisoryLockMode: "wait",
    singleTransaction: true,
    log: () => {},
  });
}
