import { readFileSync } from "node:fs";
import { join } from "node:path";

const CATALOGUE_DIR = join(import.meta.dirname, "../catalogue");

export const SAMPLE_MEDIA_DIR = join(CATALOGUE_DIR, "media");
export const SAMPLE_WORKS = JSON.parse(readFileSync(join(CATALOGUE_DIR, "works.json"), "utf8"));
