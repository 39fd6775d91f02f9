import { joinDetails, useTranslation } from '../../i18n/index.ts';
import type { HeadingEntry } from '../filter/list-entries.ts';

export function useHeadingTexts() {
  const { t } = useTranslation('lists');
  const getHeadingName = ({ id }: HeadingEntry): string =>
    id === 'tasks' || id === 'materials' ? t(`sections.${id}`) : t(`families.${id}`);
  return {
    getHeadingName,
    /** "Spruce · 4 lines". */
    getHeadingText: (heading: HeadingEntry): string =>
      joinDetails(
        getHeadingName(heading),
        heading.id !== 'tasks' && t('lineCount', { count: heading.lineCount }),
      ),
  };
}
