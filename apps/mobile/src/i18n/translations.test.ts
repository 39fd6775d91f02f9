import { expect, it } from 'vitest';
import { en } from './en/index.ts';
import { es } from './es/index.ts';
import { i18n, initializeI18n } from './instance.ts';

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(key, message) {
  const names = [...message.matchAll(/{{(\w+)/g)].map(([, name]) => name);
  // A singular may spell its count out.
  return [...new Set(names)].filter((name) => !(name === 'count' && key.endsWith('_one'))).sort();
}

const english = new Map(flattenMessages(en));
const spanish = new Map(flattenMessages(es));

it('has the same keys in both languages', () => {
  expect([...spanish.keys()].sort()).toEqual([...english.keys()].sort());
});

it('uses the same placeholders in both languages', () => {
  const mapPlaceholders = (messages) =>
    Object.fromEntries([...messages].map(([key, text]) => [key, listPlaceholders(key, text)]));
  expect(mapPlaceholders(spanish)).toEqual(mapPlaceholders(english));
});

it('has no blank message', () => {
  expect([...english, ...spanish].filter(([, text]) => text.trim() === '')).toEqual([]);
});

it('gives every plural both of its forms', () => {
  const listStems = (suffix) =>
    [...english.keys()]
      .filter((key) => key.endsWith(suffix))
      .map((key) => key.slice(0, -suffix.length))
      .sort();
  expect(listStems('_one')).toEqual(listStems('_other'));
});

it('keeps a count of one million in Spanish', () => {
  initializeI18n('es');
  expect(i18n.t('amounts.shulkerBoxes', { count: 1_000_000 })).toBe('1.000.000 cajas de shulker');
});

it.each(['<b>Tom & Jerry</b>', '{{name}}', '$t(appName)', "$& $' $1"])(
  'inserts the name %s as plain text',
  (title) => {
    initializeI18n('en');
    expect(i18n.t('documentTitle', { title })).toBe(`${title} · Village Planner`);
  },
);
