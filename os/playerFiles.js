import { readFile, readdir } from "node:fs/promises";
import { extname, join, relative } from "node:path";

const CONTENT_TYPES = {
  ".html": "text/html; charset=utf-8",
  ".js": "text/javascript; charset=utf-8",
  ".css": "text/css; charset=utf-8",
  ".json": "application/json",
  ".svg": "image/svg+xml",
};

/**
 * Answers the page's requests under `pageUrl` from a release's folder. The page keeps the
 * server's origin, so its storage outlives updates, and yet it opens with the server gone.
 */
export async function servePlayerFiles({ devTools, pageUrl, folder }) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  const files = new Map();
  for (const entry of entries.filter((each) => each.isFile())) {
    const path = join(entry.parentPath, entry.name);
    files.set(new URL(relative(folder, path), pageUrl).pathname, path);
  }

  async function answerFor(url) {
    const path = files.get(new URL(url).pathname.replace(/\/$/, "/index.html"));
    if (!path) return { responseCode: 404, body: "" };
    const type = CONTENT_TYPES[extname(path)] ?? "application/octet-stream";
    return {
      responseCode: 200,
      responseHeaders: [{ name: "Content-Type", value: type }],
      body: await readFile(path, "base64"),
    };
  }

  devTools.on("Fetch.requestPaused", ({ requestId, request }) =>
    answerFor(request.url)
      .then((answer) => devTools.send("Fetch.fulfillRequest", { requestId, ...answer }))
      // Either the browser has gone or the page will show nothing: the watchdog sees both.
      .catch(() => {}),
  );
  await devTools.send("Fetch.enable", { patterns: [{ urlPattern: `${pageUrl}*` }] });
}
