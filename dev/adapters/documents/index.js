export function createFakeDocumentAdapters() {
  return {};
}
