/** Each function returns a new array of `{ fileName, rotationDegrees }`. */

export function rotatePage(pages, index) {
  return pages.map((page, pageIndex) =>
    pageIndex === index ? { ...page, rotationDegrees: (page.rotationDegrees + 90) % 360 } : page,
  );
}

export function removePage(pages, index) {
  return pages.filter((_, pageIndex) => pageIndex !== index);
}

export function movePage(pages, fromIndex, toIndex) {
  const otherPages = removePage(pages, fromIndex);
  return [...otherPages.slice(0, toIndex), pages[fromIndex], ...otherPages.slice(toIndex)];
}
