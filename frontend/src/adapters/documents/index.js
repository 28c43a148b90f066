export const documentAdapters = {};
