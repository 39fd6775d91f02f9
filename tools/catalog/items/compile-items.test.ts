import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { strToU8, zipSync } from 'fflate';
import { expect, onTestFinished, test } from 'vitest';
import { readSources } from '../sources/index.ts';
import { throwErrors } from '../stage-output.ts';
import { compileItems } from './compile-items.ts';
import { createTranslator } from './model-translations.ts';
import { readItems } from './read-items.ts';

/** `jars` maps a file path to its items, each `idPath: [english, spanish]`. */
function createSourceDirectory(jars) {
  const directory = mkdtempSync(join(tmpdir(), 'catalog-sources-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const [filePath, items] of Object.entries(jars)) {
    const namespace = /\/(\w+)-/.exec(filePath)[1].toLowerCase();
    const encodeNames = (column) => {
      const entries = Object.entries(items).map(([path, names]) => [
        `item.${namespace}.${path}`,
        names[column],
      ]);
      return strToU8(JSON.stringify(Object.fromEntries(entries)));
    };
    const assets = {
      lang: { 'en_us.json': encodeNames(0), 'es_es.json': encodeNames(1) },
      'models/item': Object.fromEntries(
        Object.keys(items).map((path) => [`${path}.json`, strToU8('{}')]),
      ),
    };
    mkdirSync(join(directory, dirname(filePath)), { recursive: true });
    writeFileSync(join(directory, filePath), zipSync({ [`assets/${namespace}`]: assets }));
  }
  return directory;
}

function compileJars(jars, dictionary = {}) {
  const { packArchives } = readSources(createSourceDirectory(jars));
  const { packId } = packArchives[0];
  const translator = createTranslator(packId, dictionary);
  const sourceItems = packArchives.flatMap((archive) => readItems(archive, {}));
  const items = compileItems(packId, sourceItems, translator, {});
  throwErrors(translator.listErrors());
  return items;
}

test('takes the newest name and keeps the older one for search', () => {
  const items = compileJars({
    '1.9/create-1.jar': { gear: ['Gear', 'Engranaje'] },
    '1.20.1/create-2.jar': { gear: ['Cog', 'Engranaje'] },
  });
  expect(items).toMatchObject([
    { nameEn: 'Cog', gameVersions: ['1.9', '1.20.1'], gameNames: { en_us: ['Cog', 'Gear'] } },
  ]);
});

test('reads the jars of a mod and its add-on as one pack', () => {
  const items = compileJars({
    '1.20.1/Mekanism-1.jar': { salt: ['Salt', 'Sal'] },
    '1.20.1/MekanismTools-1.jar': { tin_axe: ['Tin Axe', 'Hacha de estaño'] },
  });
  expect(items.map(({ id }) => id)).toEqual(['mekanism:salt', 'mekanismtools:tin_axe']);
});

test('leaves out a model that has no name', () => {
  expect(compileJars({ '1.20.1/create-1.jar': { bow_pulling_0: [] } })).toEqual([]);
});

test('removes formatting codes', () => {
  expect(compileJars({ '1.20.1/create-1.jar': { gear: ['§aGear', 'Engranaje'] } })[0].nameEn).toBe(
    'Gear',
  );
});

test('uses the dictionary where the Spanish repeats the English', () => {
  const items = compileJars(
    { '1.20.1/create-1.jar': { gear: ['Gear', 'Gear'] } },
    { Gear: 'Engranaje' },
  );
  expect(items).toMatchObject([{ nameEs: 'Engranaje', isModelTranslated: true }]);
});

test('fails on a name with no Spanish', () => {
  expect(() => compileJars({ '1.20.1/create-1.jar': { gear: ['Gear'] } })).toThrow(
    'is missing keys: ["Gear"]',
  );
});

test('fails on an unused dictionary entry', () => {
  expect(() => compileJars({ '1.20.1/create-1.jar': {} }, { Gear: 'Engranaje' })).toThrow(
    'has unused keys',
  );
});

test('fails on namesakes that nothing tells apart', () => {
  const items = { left_gear: ['Gear', 'Engranaje'], right_gear: ['Gear', 'Engranaje'] };
  expect(() => compileJars({ '1.20.1/create-1.jar': items })).toThrow(
    'Several create items are named "Gear"',
  );
});

test('fails on an archive of an undefined pack', () => {
  expect(() => compileJars({ '1.20.1/chipped-1.jar': {} })).toThrow(
    '1.20.1/chipped-1.jar matches no pack',
  );
});
