import { spawn } from "node:child_process";
import { once } from "node:events";
import { readdirSync } from "node:fs";
import { availableParallelism } from "node:os";
import { join } from "node:path";
import { appUrl } from "./browser/harness/appBundle.js";

const ROOT = join(import.meta.dirname, "..");
const FOLDERS = ["core", "locales", "server", "display", "os", "dev", "test"];
const WORKERS = Math.min(4, availableParallelism());
// Browser tests spend much of their time waiting for playback, so three fit on two cores.
const BROWSER_WORKERS = Math.max(3, WORKERS);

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

function runNodeTests(testFiles, concurrency, env) {
  return run(
    ["--test", "--test-reporter=spec", `--test-concurrency=${concurrency}`, ...testFiles],
    env,
  );
}

await runNodeTests(
  files.filter((file) => !needsApp(file)),
  WORKERS,
);
await run(["node_modules/jest/bin/jest.js", `--maxWorkers=${WORKERS}`]);
await runNodeTests(files.filter(needsApp), BROWSER_WORKERS, { ORIEL_APP_URL: await appUrl() });
