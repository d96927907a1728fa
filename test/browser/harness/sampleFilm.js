import { cp } from "node:fs/promises";
import works from "../../../dev/catalogue/works.json" with { type: "json" };

/** Publishes one of the development catalogue's films on a test server. */
export async function addSampleFilm(server, mediaKey, fields) {
  const { title, artist, description, lang, manifest } = works.find(
    (work) => work.manifest.mediaKey === mediaKey,
  );
  const folder = new URL(`../../../dev/catalogue/media/${mediaKey}`, import.meta.url);
  await cp(folder, server.media.pathOf(mediaKey, ""), { recursive: true });
  return server.make.artwork({ title, artist, description, sourceLang: lang, manifest, ...fields });
}
