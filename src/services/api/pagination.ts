const MAX_PAGE_SIZE = 200;

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The options that make an infinite query follow `nextCursor`. */
export const CURSOR_PAGINATION = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

export function flattenPages<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap(page => page.items);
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
