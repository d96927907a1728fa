import QRCode from "qrcode";
import { startDevPage } from "../page/startDevPage.js";
import { startDevServer } from "./devServer.js";
import { startExpo } from "./expo.js";
import { printSummary } from "./summary.js";
import { supervise } from "./supervise.js";

await supervise(async (run) => {
  const server = await startDevServer(run);

  console.log("Bundling the app. The first time takes a minute or two.");
  const app = await startExpo({ apiUrl: server.url, host: server.host }, run);
  const started = Date.now();
  const seconds = () => Math.round((Date.now() - started) / 1000);
  const progress = setInterval(() => console.log(`Still bundling (${seconds()} s)`), 15_000);
  await app.ready.finally(() => clearInterval(progress));
  const pageUrl = await startDevPage({ server, appUrl: app.url }, run);

  const places = [
    ["Start here", `${pageUrl}  (the app, a display and the mailbox)`],
    ["App", app.url],
  ];
  if (run.lan) {
    const phoneUrl = `exp://${server.host}:${app.port}`;
    console.log(await QRCode.toString(phoneUrl, { type: "terminal", small: true }));
    places.push(["On a phone", `${phoneUrl}  (scan the code above with Expo Go)`]);
  }
  printSummary(server, places);
});
