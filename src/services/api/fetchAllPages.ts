const MAX_PAGE_SIZE = 200;

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Loads a short list completely, for screens that sort it or offer it as a choice. */
export async function fetchAllPages<Item>(
  fetchPage: (params: { cursor?: string; limit: number }) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
