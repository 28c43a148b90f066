// The HTML of a printed document on letter pages. Every text argument is escaped here.
import { lightColors } from '../theme/colors';

export const PAGE_MARGIN_POINTS = 36;

const { divider, primary, text: ink, textSecondary } = lightColors;

// Rules and weights only: a printer may leave backgrounds out.
const STYLE = `
  body { margin: 0; color: ${ink}; font: 12px/1.45 -apple-system, Roboto, Arial, sans-serif; }
  body, table { font-variant-numeric: tabular-nums; }
  h1, h2, p, dl, dd { margin: 0; }
  p, dt, th { color: ${textSecondary}; }
  header { display: flex; justify-content: space-between; gap: 32px; padding-bottom: 14px; border-bottom: 3px solid ${primary}; }
  header > :first-child { overflow-wrap: anywhere; }
  header > :last-child { flex: none; text-align: right; }
  header strong, h1 { display: block; margin-bottom: 4px; font-size: 20px; line-height: 1.2; }
  h1, h2 { color: ${primary}; }
  h2 { margin-bottom: 2px; font-size: 14px; break-after: avoid; }
  dl { display: flex; gap: 24px; justify-content: space-between; padding: 14px 0; border-bottom: 1px solid ${divider}; }
  dd { font-size: 20px; font-weight: 700; white-space: nowrap; }
  section, footer { margin-top: 20px; }
  .columns { display: flex; gap: 32px; }
  .columns > * { flex: 1; }
  .unbroken, tr, footer { break-inside: avoid; }
  table { width: 100%; border-collapse: collapse; font-size: inherit; }
  th, td { padding: 3px 0 3px 12px; border-bottom: 1px solid ${divider}; text-align: right; }
  th { border-color: ${ink}; font-size: 10.5px; line-height: 1.25; vertical-align: bottom; }
  th + th { width: 13%; }
  td { vertical-align: top; white-space: nowrap; }
  tr > :first-child { padding-left: 0; text-align: left; white-space: normal; }
  tr:has(+ .total) td { border-color: ${ink}; }
  .total { break-before: avoid; }
  .total td { border-bottom: 0; font-weight: 700; }
  footer { break-before: avoid; }
  footer p { margin-top: 4px; font-size: 10px; }`;

/** A table of up to this many rows moves to the next page instead of splitting. */
const MAX_UNBROKEN_ROW_COUNT = 14;

const escapeHtml = (text) => String(text).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
const escapeCss = (text) => text.replace(/[^a-z0-9]/giu, (character) => `\\${character.codePointAt(0).toString(16)} `);

const buildElement = (tag, text) => `<${tag}>${escapeHtml(text)}</${tag}>`;
const buildElements = (tag, texts) => texts.map((text) => buildElement(tag, text)).join('');

/** Only Android's web view draws the margin boxes. iOS ignores the whole rule. */
function buildPageStyle(runningFooter) {
  const boxStyle = `color: ${textSecondary}; font: 9px Roboto, Arial, sans-serif;`;
  return `@page {
    margin: ${PAGE_MARGIN_POINTS}pt;
    @bottom-left { content: "${escapeCss(runningFooter)}"; ${boxStyle} }
    @bottom-right { content: counter(page) " / " counter(pages); white-space: nowrap; ${boxStyle} }
  }`;
}

/** A row of headline figures, each `[label, value]`. */
export function buildFigures(figures) {
  const items = figures.map(([label, value]) => `<div>${buildElement('dt', label)}${buildElement('dd', value)}</div>`);
  return `<dl>${items.join('')}</dl>`;
}

/**
 * Empty without rows.
 *
 * @param {{ title: string, headers?: string[], rows: { cells: (string | number)[], isTotal?: boolean }[] }} table
 */
export function buildTable({ title, headers, rows }) {
  if (rows.length === 0) return '';

  const buildRow = ({ cells, isTotal }) => `<tr${isTotal ? ' class="total"' : ''}>${buildElements('td', cells)}</tr>`;
  return `<section${rows.length <= MAX_UNBROKEN_ROW_COUNT ? ' class="unbroken"' : ''}>${buildElement('h2', title)}
    <table>${headers ? `<thead><tr>${buildElements('th', headers)}</tr></thead>` : ''}
    <tbody>${rows.map(buildRow).join('')}</tbody></table></section>`;
}

/** Puts HTML blocks side by side. */
export function buildSideBySide(...blocks) {
  return `<div class="columns">${blocks.map((block) => `<div>${block}</div>`).join('')}</div>`;
}

/**
 * @param {{ name: string, lines: string[] }} page.letterhead
 * @param {string[]} page.blocks HTML from this module's other functions.
 */
export function buildPage({ language, letterhead, title, period, dateLine, blocks, notes }) {
  const fullTitle = `${letterhead.name} · ${title}, ${period}`;

  return `<!doctype html><html lang="${escapeHtml(language)}"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width">${buildElement('title', fullTitle)}
    <style>${buildPageStyle(fullTitle)}${STYLE}</style></head><body>
    <header>
      <div>${buildElement('strong', letterhead.name)}${buildElements('p', letterhead.lines)}</div>
      <div>${buildElement('h1', title)}${buildElement('b', period)}${buildElement('p', dateLine)}</div>
    </header>
    ${blocks.join('')}
    <footer>${buildElements('p', notes)}</footer></body></html>`;
}
