import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { rootDirectory } from './settings';

const DEFAULTS = { width: 390, height: 844, colorScheme: 'light', language: 'en', textScale: 1 };
const VARIANTS = {
  light: { checksAccessibility: true },
  dark: { colorScheme: 'dark', checksAccessibility: true },
  narrow: { width: 320, height: 640 },
  'large-text': { textScale: 1.4 },
  spanish: { language: 'es' },
};
const SETTLE_DELAY_MS = 400;
const DIALOG_SELECTOR = '[role="dialog"], [role="alertdialog"]';
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
// A phone scrolls by touch, so a scrolling region needs no keyboard focus.
const INAPPLICABLE_RULES = ['scrollable-region-focusable'];

function getVariantNames() {
  const names = process.env.VARIANTS?.split(',') ?? Object.keys(VARIANTS);
  const unknownName = names.find((name) => !(name in VARIANTS));
  if (unknownName) throw new Error(`VARIANTS has "${unknownName}"; expected ${Object.keys(VARIANTS).join(', ')}`);
  return names;
}

/** Runs in the page. A browser has no font scale, so this enlarges what a phone would enlarge. */
function applyTextScale(scale) {
  const UNSCALED_FONT_SIZE = 36;
  document.getElementById('text-scale')?.remove();
  if (scale === 1) return;

  const elements = [...document.querySelectorAll('.phone :is([dir="auto"], span, input, textarea)')].filter(
    (element) => !element.closest('[role="tablist"], [aria-hidden="true"]'),
  );
  const rules = elements.map((element, index) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const factor = parseFloat(fontSize) < UNSCALED_FONT_SIZE ? scale : 1;
    element.dataset.textIndex = index;
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${factor}) !important;
      line-height: calc(${lineHeight} * ${factor}) !important;
    }`;
  });
  document.head.append(
    Object.assign(document.createElement('style'), { id: 'text-scale', textContent: rules.join('') }),
  );
}

async function applyVariant(page, app, { width, height, colorScheme, language, textScale }) {
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await app.setLanguage(language);
  await page.evaluate(applyTextScale, textScale);
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

/** Runs an `AxeBuilder` against WCAG 2.1 AA. A violation fails the test when it ends. */
export async function expectNoViolations(axe, label) {
  const { violations } = await axe.withTags(WCAG_TAGS).setLegacyMode().analyze();
  const problems = violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
  expect.soft(problems, `axe violations in ${label}`).toEqual([]);
}

async function checkAccessibility(page, label) {
  // What is dimmed behind a sheet or a dialog is not in use.
  const hasDialog = (await page.locator(DIALOG_SELECTOR).count()) > 0;
  const axe = new AxeBuilder({ page }).include(hasDialog ? DIALOG_SELECTOR : '.phone');
  await expectNoViolations(axe.disableRules(INAPPLICABLE_RULES), label);
}

/**
 * Writes the current screen to `screenshots/<name>.png`, and its other variants to
 * `screenshots/<variant>/<name>.png`. A taller `height` shows more of a screen that scrolls.
 */
export async function captureScreen(page, app, name, { height } = {}) {
  // A pointer left over a control would draw its hover state.
  await page.mouse.move(0, 0);
  for (const variantName of getVariantNames()) {
    const variant = { ...DEFAULTS, ...VARIANTS[variantName], ...(height && { height }) };
    await applyVariant(page, app, variant);
    await page.screenshot({
      path: path.join(rootDirectory, 'screenshots', variantName === 'light' ? '' : variantName, `${name}.png`),
      animations: 'disabled',
      style: '.panel-handle { display: none !important; }',
    });
    if (variant.checksAccessibility) await checkAccessibility(page, `${name} (${variantName})`);
  }
  await applyVariant(page, app, DEFAULTS);
}
