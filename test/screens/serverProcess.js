import { fork } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { createClient } from "../server/client.js";
import { reservePort } from "../server/environment.js";

const SERVER_MAIN = join(import.meta.dirname, "../../server/main.js");

/** The production server, or a `script` that starts like it, as a process of its own. */
export async function startServerProcess(environment, options = {}) {
  const { script = SERVER_MAIN, execArgv = [] } = options;
  const { port, release } = await reservePort(options.port);
  await release();
  const child = fork(script, {
    execArgv,
    env: { ...process.env, ...environment, HOST: "127.0.0.1", PORT: String(port) },
    stdio: ["ignore", "pipe", "inherit", "ipc"],
  });
  const exited = once(child, "exit");
  const endWithUs = () => child.kill("SIGKILL");
  process.once("exit", endWithUs);

  await new Promise((resolve, reject) => {
    child.stdout.on("data", (line) => line.includes("listening") && resolve());
    exited.then(() => reject(new Error("The server process ended before it listened.")));
  });

  const url = `http://127.0.0.1:${port}`;
  return {
    child,
    port,
    url,
    api: createClient(url),
    as: (token) => createClient(url, token),
    async stop(signal = "SIGTERM") {
      process.off("exit", endWithUs);
      child.kill(signal);
      await exited;
    },
  };
}
