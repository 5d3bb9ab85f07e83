const MAX_PAGE_SIZE = 100;

/** Calls `fetchPage({cursor, limit})` until the last page and joins the items. */
export async function fetchAllItems(fetchPage) {
  const items = [];
  let cursor;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
