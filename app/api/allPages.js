const LARGEST_PAGE = 100;

/** Every item of a paged list. */
export async function allPages(api, path, params) {
  const items = [];
  let cursor;
  do {
    const page = await api.get(path, { params: { ...params, cursor, limit: LARGEST_PAGE } });
    items.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return items;
}
