import ISO6391 from "iso-639-1";
import { LANGUAGE_NAMES } from "../../core/languages.js";

/** Any language that an artist may write in, by its own name. */
export function languageName(tag) {
  return LANGUAGE_NAMES[tag] ?? (ISO6391.getNativeName(tag.split("-")[0]) || tag);
}
