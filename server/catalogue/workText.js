import { z } from "zod";
import { tidyName } from "../text.js";

export const WORK_TEXT_LIMITS = { title: 200, description: 5000 };

const withoutControls = (text) => text.replace(/[^\P{Cc}\n\t]/gu, "");
const typed = z.string("required").overwrite(withoutControls);

/** A work's words, whether an artist or the operator gives them. */
export const workText = z.object({
  title: typed.overwrite(tidyName).min(1, "required").max(WORK_TEXT_LIMITS.title, "tooLong"),
  description: typed.trim().max(WORK_TEXT_LIMITS.description, "tooLong").default(""),
  sourceLang: typed.regex(/^[a-z]{2,3}(-[A-Z][a-z]{3})?(-[A-Z]{2}|-\d{3})?$/, "required"),
});
