import { z } from "zod";

export const MAX_PAGE_SIZE = 100;

function decodeCursor(text) {
  try {
    return JSON.parse(Buffer.from(text, "base64url").toString());
  } catch {
    return undefined;
  }
}

/** The schema of `?cursor=&limit=`. `position` is the schema of what the cursor holds. */
export function pageQuery(position, defaultLimit = MAX_PAGE_SIZE) {
  const cursor = z.string().transform((text, context) => {
    if (text === "") return undefined;
    const { data, error } = position.safeParse(decodeCursor(text));
    if (error) context.addIssue("must be the `next` of an earlier page");
    return data;
  });
  return z.object({
    cursor: cursor.optional(),
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(defaultLimit),
  });
}

/** `rows` were fetched with `LIMIT limit + 1`; the extra one shows that a next page exists. */
export function toPage(rows, limit, positionOf, present = (row) => row) {
  const shown = rows.slice(0, limit);
  const position = rows.length > limit ? JSON.stringify(positionOf(shown.at(-1))) : null;
  return {
    items: shown.map((row) => present(row)),
    next: position && Buffer.from(position).toString("base64url"),
  };
}

export const pageOf = (item) => z.object({ items: z.array(item), next: z.string().nullable() });
