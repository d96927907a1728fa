import { spawn } from "node:child_process";
import { once } from "node:events";
import { readdirSync } from "node:fs";
import { availableParallelism } from "node:os";
import { join } from "node:path";
import { appUrl } from "./browser/harness/appBundle.js";

const ROOT = join(import.meta.dirname, "..");
const FOLDERS = ["core", "locales", "server", "display", "os", "dev", "test"];
const WORKERS = Math.min(4, availableParallelism());

// Node 20's runner takes no globs, and would run every helper under test/ as a test.
const files = FOLDERS.flatMap((folder) =>
  readdirSync(join(ROOT, folder), { recursive: true })
    .filter((file) => file.endsWith(".test.js"))
    .map((file) => join(folder, file)),
);
const needsApp = (file) => file.startsWith(join("test", "browser"));

async function run(args, env) {
  const child = spawn(process.execPath, args, {
    cwd: ROOT,
    stdio: "inherit",
    env: { ...process.env, ...env },
  });
  const [code] = await once(child, "exit");
  if (code !== 0) process.exitCode = 1;
}

const nodeTests = (list, env) =>
  run(["--test", "--test-reporter=spec", `--test-concurrency=${WORKERS}`, ...list], env);

await nodeTests(files.filter((file) => !needsApp(file)));
await run(["node_modules/jest/bin/jest.js", `--maxWorkers=${WORKERS}`]);
await nodeTests(files.filter(needsApp), { ORIEL_APP_URL: await appUrl() });
