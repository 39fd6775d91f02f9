import { existsSync, readFileSync } from 'node:fs';
import { type } from 'arktype';
import { getPackFilePath } from '../pack-registry.ts';

export interface Translator {
  /** Returns `english` and records it as missing when the dictionary lacks it. */
  readonly translate: (english: string) => string;
  /** Empty when the dictionary holds exactly the texts that `translate` was asked for. */
  readonly listErrors: () => string[];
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

  function describeTexts(problem: string, texts: string[]): string[] {
    return texts.length === 0
      ? []
      : [`packs/${packId}/translations.json ${problem}: ${JSON.stringify(texts)}`];
  }

  return {
    translate(english) {
      requestedTexts.add(english);
      return dictionary[english] ?? english;
    },
    listErrors: () => [
      ...describeTexts(
        'is missing keys',
        [...requestedTexts].filter((text) => !(text in dictionary)),
      ),
      ...describeTexts(
        'has unused keys',
        Object.keys(dictionary).filter((text) => !requestedTexts.has(text)),
      ),
    ],
  };
}
