import { createHash, randomUUID } from "node:crypto";
import { mkdir, readFile, readdir, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { build } from "esbuild";

const SOURCE = import.meta.dirname;

const SHARED = {
  absWorkingDir: SOURCE,
  outdir: "dist",
  bundle: true,
  minify: true,
  write: false,
  charset: "utf8",
  // Televisions keep the browser that they were sold with.
  target: ["chrome80", "firefox102", "safari15"],
};

const byName = ({ outputFiles }) =>
  outputFiles.map((file) => [path.basename(file.path), file.contents]);

async function bundlePage() {
  const files = byName(
    await build({
      ...SHARED,
      entryPoints: ["main.jsx"],
      entryNames: "[name]-[hash]",
      format: "esm",
      splitting: true,
      jsx: "automatic",
      jsxImportSource: "preact",
      loader: { ".woff2": "file" },
    }),
  );
  const hashed = (extension) =>
    files.find(([name]) => name.startsWith("main-") && name.endsWith(extension))[0];
  const template = await readFile(path.join(SOURCE, "index.html"), "utf8");
  return [...files, ["index.html", template.replace(/main(\.\w+)/g, (_, end) => hashed(end))]];
}

async function bundleServiceWorker(files) {
  const precache = files.map(([url, contents]) => {
    return { url, revision: createHash("sha256").update(contents).digest("hex").slice(0, 12) };
  });
  const define = { PRECACHE: JSON.stringify(precache) };
  return byName(await build({ ...SHARED, entryPoints: ["serviceWorker.js"], define }));
}

/** Each file arrives whole, and the page after its parts, so a running server can be rebuilt. */
async function publish(files, outdir) {
  await mkdir(outdir, { recursive: true });
  for (const [name, contents] of files) {
    const draft = path.join(outdir, `.${randomUUID()}`);
    await writeFile(draft, contents);
    await rename(draft, path.join(outdir, name));
  }
  const current = new Map(files);
  const stale = (await readdir(outdir)).filter((name) => !current.has(name) && name[0] !== ".");
  await Promise.all(stale.map((name) => rm(path.join(outdir, name), { force: true })));
}

/** Makes `outdir` hold the display's static files, to be served under /display/, and no others. */
export async function buildDisplay({ outdir = path.join(SOURCE, "dist") } = {}) {
  const worker = byName(await build({ ...SHARED, entryPoints: ["storage/storageWorker.js"] }));
  const files = [...worker, ...(await bundlePage())];
  await publish([...files, ...(await bundleServiceWorker(files))], outdir);
}

if (process.argv[1] === import.meta.filename) await buildDisplay();
