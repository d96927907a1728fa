import { existsSync, mkdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { replaceFile } from "./disk.js";

const FIRST_START = {
  format: 1,
  installed: null,
  identity: null,
  autoRecovery: true,
  update: null,
  faults: [],
  time: null,
};

/** What the supervisor remembers between starts: one file, replaced whole at each change. */
export function openMemory({ dataDir, log }) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const path = join(dataDir, "state.json");
  let state = { ...FIRST_START, ...readSaved(path, log) };

  function commit(change) {
    const next = { ...state, ...change };
    replaceFile(path, JSON.stringify(next, null, 2));
    state = next;
  }

  return {
    read: () => state,
    /** Takes effect only if it reaches the disk. */
    commit,
    /** Takes effect regardless: a full disk must not stop a recovery. */
    note(change) {
      state = { ...state, ...change };
      try {
        commit({});
      } catch (err) {
        log.error({ err }, "could not save the state");
      }
    },
  };
}

function readSaved(path, log) {
  if (!existsSync(path)) return {};
  const text = readFileSync(path, "utf8");
  try {
    return JSON.parse(text);
  } catch (err) {
    // The pairing also lives in the browser's profile, so the wall carries on without this file.
    log.error({ err }, "the saved state is damaged; starting from the built-in player");
    return {};
  }
}
