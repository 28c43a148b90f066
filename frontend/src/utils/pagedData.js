// The data of a paged query is `{ pages, pageParams }`, and each page is `{ items, nextCursor }`.

/** A refetch requests every cached page in turn, so a list keeps only this many once it is closed. */
const MAX_KEPT_PAGE_COUNT = 5;

export function listItems(data) {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** False for data that is not paged. */
export function isLongList(data) {
  return Array.isArray(data?.pageParams) && data.pages.length > MAX_KEPT_PAGE_COUNT;
}

/** The first pages of a long list. Any other data is returned as it is. */
export function truncatePages(data) {
  if (!isLongList(data)) return data;
  return { pages: data.pages.slice(0, MAX_KEPT_PAGE_COUNT), pageParams: data.pageParams.slice(0, MAX_KEPT_PAGE_COUNT) };
}

export function prependItem(data, item) {
  if (!data) return undefined;
  const [firstPage, ...otherPages] = data.pages;
  return { ...data, pages: [{ ...firstPage, items: [item, ...firstPage.items] }, ...otherPages] };
}
