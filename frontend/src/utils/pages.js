/** An infinite query's items. One that moved between two requests is in both pages, and here once. */
export function itemsOf(data) {
  const items = data?.pages.flatMap((page) => page.items) ?? [];
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
