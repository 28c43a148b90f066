import { expect } from '@playwright/test';

import { serverUrl } from './settings';

/** The extremes that every screen has to fit. */
export const LONGEST_NAME = 'Hallowell Intermountain Refrigerated Distribution Service Co';
export const LARGEST_CENTS = 10_000_000;

/** In the server's answers to an API path, gives every field that is a key of `values` that value, at any depth. */
export function overrideFields(page, pathPattern, values) {
  return page.route(`${serverUrl}${pathPattern}`, async (route) => {
    const response = await route.fetch();
    const json = JSON.parse(await response.text(), (key, value) => (Object.hasOwn(values, key) ? values[key] : value));
    await route.fulfill({ response, json });
  });
}

/** Captures `<name>-loading` and `<name>-error` of the screen that `open` shows and `pathPattern` feeds. */
export async function captureLoadingAndError({ app, capture }, name, pathPattern, open) {
  await app.stallRequests(pathPattern);
  await open();
  await capture(`${name}-loading`);

  await app.failRequests(pathPattern);
  await app.restart();
  await open();
  await expect(app.getText('We couldn’t load this')).toBeVisible();
  await capture(`${name}-error`);
}
