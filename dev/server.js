import { startDevPage } from "./page/startDevPage.js";
import { startDevServer } from "./run/devServer.js";
import { printSummary } from "./run/summary.js";
import { supervise } from "./run/supervise.js";

// All that `npm run dev` starts but the app's bundler.
await supervise(async (run) => {
  const server = await startDevServer(run);
  printSummary(server, [["Mailbox", await startDevPage({ server }, run)]]);
});
