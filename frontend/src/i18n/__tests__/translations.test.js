import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { i18n } from '..';
import { en } from '../en';
import { es } from '../es';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../..');
const KEY_PATTERN = new RegExp(`['"]((?:${Object.keys(en).join('|')}|errors)(?:\\.\\w+)+)['"]`, 'g');

function flattenStrings(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenStrings(value, `${prefix}${name}.`),
  );
}

const listPlaceholders = (text) => [...new Set(text.match(/\{\{\w+|<\/?\w+>/g))].sort();
const describeStrings = (areas) =>
  Object.fromEntries(flattenStrings(areas).map(([key, text]) => [key, listPlaceholders(text)]));

function listKeysInSource() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((file) => file.endsWith('.js') && !file.includes('__tests__'))
    .flatMap((file) => [...readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8').matchAll(KEY_PATTERN)])
    .map(([, key]) => key);
}

it('has every string in both languages, with the same placeholders', () => {
  expect(describeStrings(es)).toEqual(describeStrings(en));
});

it('has a string for every key that the source names', () => {
  expect(listKeysInSource().filter((key) => !i18n.exists(key) && !i18n.exists(key, { count: 2 }))).toEqual([]);
});

it('defines each error code in one area only', () => {
  const codes = Object.values(en).flatMap((area) => Object.keys(area.errors ?? {}));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
