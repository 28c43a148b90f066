const DEFAULT_API_PORT = 8080;

/** The dev server's address. Tests set `window.previewApiUrl`, so one export can serve any server. */
export const apiUrl =
  window.previewApiUrl ?? `http://${window.location.hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;
