import { getGuideFigures, type Guide } from '@village-planner/catalog/guides';
import type { Language } from '@village-planner/catalog/items';
import { arePhrasesClose, createPhrase } from './similarity.ts';

export type LanguageFile = Readonly<Record<string, string>>;

const PONDER_PREFIX = 'create.ponder.';
const HEADER_KEY_PATTERN = /^create\.ponder\.([^.]+)\.header$/;

export function listSceneIds(languageFile: LanguageFile): string[] {
  return Object.keys(languageFile).flatMap((key) => HEADER_KEY_PATTERN.exec(key)?.[1] ?? []);
}

function listUpstreamTexts(languageFile: LanguageFile, keyPrefix: string): string[] {
  return Object.entries(languageFile)
    .filter(([key]) => key.startsWith(keyPrefix))
    .map(([, text]) => text);
}

/** Without thousands separators. */
function listNumbers(texts: readonly string[]): Set<string> {
  return new Set(
    texts
      .join(' ')
      .replaceAll(/(?<=\d)[.,](?=\d{3})/g, '')
      .match(/\d+/g),
  );
}

export function findSceneProblems(guides: readonly Guide[], english: LanguageFile): string[] {
  const upstreamIds = listSceneIds(english);
  const coveredIds = guides.flatMap((guide) => guide.scenes);
  return [
    ...upstreamIds
      .filter((id) => !coveredIds.includes(id))
      .map((id) => `No guide covers scene ${id}.`),
    ...coveredIds
      .filter((id) => !upstreamIds.includes(id))
      .map((id) => `Scene ${id} does not exist upstream.`),
  ];
}

/** Reports each number, in digits, that the guide's figures and scenes and the shared captions lack. */
export function findUnsourcedNumbers(guides: readonly Guide[], english: LanguageFile): string[] {
  return guides.flatMap((guide) => {
    const sourcedNumbers = listNumbers([
      ...getGuideFigures(guide).map(({ value }) => String(value)),
      ...[...guide.scenes, 'shared'].flatMap((id) =>
        listUpstreamTexts(english, `${PONDER_PREFIX}${id}.`),
      ),
    ]);
    const labels = guide.steps
      .flatMap((step) => step.picture)
      .filter((command) => command.type === 'label');
    const texts = [guide.title, ...guide.steps, ...labels.map((label) => label.text)];
    return [...listNumbers(texts.flatMap((text) => [text.en, text.es]))]
      .filter((number) => !sourcedNumbers.has(number))
      .map((number) => `${guide.id}: its scenes do not state the number ${number}.`);
  });
}

export function findClosePhrases(
  guides: readonly Guide[],
  language: Language,
  languageFile: LanguageFile,
): string[] {
  const upstreamPhrases = listUpstreamTexts(languageFile, PONDER_PREFIX).map(createPhrase);
  return guides.flatMap((guide) => {
    const sentences = guide.steps.flatMap((step) => step[language].split(/(?<=[.?:]) /));
    return [guide.title[language], ...sentences].map(createPhrase).flatMap((phrase) => {
      const match = upstreamPhrases.find((upstream) => arePhrasesClose(phrase, upstream));
      return match ? `${guide.id}: "${phrase.text}" is close to "${match.text}".` : [];
    });
  });
}
