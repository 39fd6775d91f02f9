import { englishTexts } from './texts-en.ts';
import { spanishTexts } from './texts-es.ts';

export const TEXTS_BY_LANGUAGE = { en: englishTexts, es: spanishTexts };

export type Language = keyof typeof TEXTS_BY_LANGUAGE;
/** A page's name is also its path. */
export type PageName = keyof typeof englishTexts.pages;

export const PAGE_NAMES = Object.keys(englishTexts.pages) as PageName[];
