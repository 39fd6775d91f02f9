import { existsSync, readFileSync } from 'node:fs';
import { type } from 'arktype';
import { getPackFilePath } from '../pack-registry.ts';

export interface Translator {
  /** Returns `english` and records it as missing when the dictionary lacks it. */
  readonly translate: (english: string) => string;
  /** Throws unless the dictionary holds exactly the texts that `translate` was asked for. */
  readonly assertComplete: () => void;
}

const dictionarySchema = type({ '[string]': 'string > 0' });

/** Reads a pack's `translations.json`: model-translated Spanish by English text. */
export function readDictionary(packId: string): Record<string, string> {
  const filePath = getPackFilePath(packId, 'translations.json');
  if (!existsSync(filePath)) return {};
  return dictionarySchema.assert(JSON.parse(readFileSync(filePath, 'utf8')));
}

export function createTranslator(packId: string, dictionary: Record<string, string>): Translator {
  const requestedTexts = new Set<string>();

  function assertEmpty(texts: string[], problem: string): void {
    if (texts.length === 0) return;
    throw new Error(`packs/${packId}/translations.json ${problem}: ${JSON.stringify(texts)}`);
  }

  return {
    translate(english) {
      requestedTexts.add(english);
      return dictionary[english] ?? english;
    },
    assertComplete() {
      assertEmpty(
        [...requestedTexts].filter((text) => !(text in dictionary)),
        'is missing keys',
      );
      assertEmpty(
        Object.keys(dictionary).filter((text) => !requestedTexts.has(text)),
        'has unused keys',
      );
    },
  };
}
