import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { rootDirectory } from './settings';
import { applyTextScale, findTextOverflows } from './textLayout';

const SETTLE_DELAY_MS = 400;
const DIALOG_SELECTOR = '[role="dialog"], [role="alertdialog"]';
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
// A phone scrolls by touch, so a scrolling region needs no keyboard focus.
const INAPPLICABLE_RULES = ['scrollable-region-focusable'];

const DEFAULTS = { width: 390, height: 844, colorScheme: 'light', language: 'en', textScale: 1 };
const VARIANTS = {
  light: { configureAxe: (axe) => axe.withTags(WCAG_TAGS).disableRules(INAPPLICABLE_RULES) },
  // Only the colours differ from `light`.
  dark: { colorScheme: 'dark', configureAxe: (axe) => axe.withRules('color-contrast') },
  narrow: { width: 320, height: 640 },
  'large-text': { textScale: 1.4 },
  spanish: { language: 'es' },
};

function getVariantNames() {
  const names = process.env.VARIANTS?.split(',') ?? Object.keys(VARIANTS);
  const unknownName = names.find((name) => !(name in VARIANTS));
  if (unknownName) throw new Error(`VARIANTS has "${unknownName}"; expected ${Object.keys(VARIANTS).join(', ')}`);
  return names;
}

async function applyVariant(page, app, { width, height, colorScheme, language, textScale }) {
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await app.setLanguage(language);
  await app.setFontScale(textScale);
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

async function setTextScale(page, textScale) {
  await page.evaluate(applyTextScale, textScale);
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

/** Saving a variant's language would refetch the screen's queries, and so end an error state. */
function blockProfileUpdate(route) {
  return route.request().method() === 'PATCH' ? route.abort() : route.fallback();
}

async function runAxe(axe, label) {
  const { violations } = await axe.setLegacyMode().analyze();
  const problems = violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
  expect.soft(problems, `axe violations in ${label}`).toEqual([]);
}

/** Runs an `AxeBuilder` against WCAG 2.1 AA. A violation fails the test when it ends. */
export function expectNoViolations(axe, label) {
  return runAxe(axe.withTags(WCAG_TAGS), label);
}

async function checkScreen(page, { configureAxe }, label) {
  // What is dimmed behind a sheet or a dialog is not in use.
  const rootSelector = (await page.locator(DIALOG_SELECTOR).count()) > 0 ? DIALOG_SELECTOR : '.phone';
  expect.soft(await page.evaluate(findTextOverflows, rootSelector), `text overflows in ${label}`).toEqual([]);
  if (configureAxe) await runAxe(configureAxe(new AxeBuilder({ page }).include(rootSelector)), label);
}

/**
 * Writes the current screen to `screenshots/<name>.png`, and its other variants to
 * `screenshots/<variant>/<name>.png`. A taller `height` shows more of a screen that scrolls.
 */
export async function captureScreen(page, app, name, { height } = {}) {
  // A pointer left over a control would draw its hover state.
  await page.mouse.move(0, 0);
  await page.route('**/me', blockProfileUpdate);
  for (const variantName of getVariantNames()) {
    const variant = { ...DEFAULTS, ...VARIANTS[variantName], ...(height && { height }) };
    await applyVariant(page, app, variant);
    // After the resize, so that the rows which a list mounts for it are scaled too.
    if (variant.textScale > 1) await setTextScale(page, variant.textScale);
    await page.screenshot({
      path: path.join(rootDirectory, 'screenshots', variantName === 'light' ? '' : variantName, `${name}.png`),
      animations: 'disabled',
      style: '.panel-handle { display: none !important; }',
    });
    await checkScreen(page, variant, `${name} (${variantName})`);
    if (variant.textScale > 1) await page.evaluate(applyTextScale, 1);
  }
  await applyVariant(page, app, DEFAULTS);
  await page.unroute('**/me', blockProfileUpdate);
}
