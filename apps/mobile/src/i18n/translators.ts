import type { Language } from '@village-planner/catalog/items';
import type { FlatNamespace, TFunction } from 'i18next';
import { i18n } from './instance.ts';

const MAX_CACHED_TEXT_COUNT = 500;

type Translate = (key: string, options?: object) => string;

/** i18next resolves and interpolates a key on every call, and list rows repeat the same calls. */
function memoizeTranslate(translate: Translate): Translate {
  const textByArguments = new Map<string, string>();
  return (key, options) => {
    const cacheKey = options ? key + JSON.stringify(options) : key;
    let text = textByArguments.get(cacheKey);
    if (text === undefined) {
      if (textByArguments.size >= MAX_CACHED_TEXT_COUNT) textByArguments.clear();
      text = translate(key, options);
      textByArguments.set(cacheKey, text);
    }
    return text;
  };
}

const translators: Record<Language, Partial<Record<FlatNamespace, unknown>>> = { en: {}, es: {} };

/** The same function for the same arguments. Its options must be JSON values. */
export function getTranslator<Namespace extends FlatNamespace>(
  language: Language,
  namespace: Namespace,
): TFunction<Namespace> {
  translators[language][namespace] ??= memoizeTranslate(
    i18n.getFixedT(language, namespace) as unknown as Translate,
  );
  return translators[language][namespace] as TFunction<Namespace>;
}
