import type { ItemCatalog } from '@village-planner/catalog/items';
import {
  countProgress,
  type ImportRow,
  type LineChange,
} from '@village-planner/catalog/material-lists';
import { useTranslation } from '../../i18n/index.ts';
import { RowGroup, SwitchRow } from '../../ui/index.ts';
import type { ImportChoices } from './plan-import.ts';

interface ImportOptionsProps {
  rows: readonly ImportRow[];
  changes: readonly LineChange[];
  catalog: ItemCatalog;
  mayBeRemainder: boolean;
  choices: ImportChoices;
  onChange: (choices: Partial<ImportChoices>) => void;
}

/** Shows only the choices that affect some line. */
export function ImportOptions({
  rows,
  changes,
  catalog,
  mayBeRemainder,
  choices,
  onChange,
}: ImportOptionsProps) {
  const { t } = useTranslation('transfer');
  const countChanges = (matches: (change: LineChange) => unknown) => changes.filter(matches).length;
  const itemIdsTakingProgress = new Set(
    changes
      .filter(({ kind }) => kind === 'added' || choices.takesProgress)
      .map(({ itemId }) => itemId),
  );
  const progressByRow = rows
    .filter(({ itemId }) => itemId !== null && itemIdsTakingProgress.has(itemId))
    .map((row) => countProgress(row, catalog));
  const lineCounts: [keyof ImportChoices, number][] = [
    [
      'takesProgress',
      countChanges(({ previous, fileHave }) => previous && fileHave > previous.have),
    ],
    ['countsPlaced', progressByRow.filter(({ placed }) => placed > 0).length],
    ['countsInventory', progressByRow.filter(({ inventory }) => inventory > 0).length],
    ['removesAbsent', countChanges(({ kind }) => kind === 'absent')],
  ];
  const options = lineCounts
    // The two switches after it can bring its count to 0, and it must stay within reach.
    .filter(([key, count]) => count > 0 || (key === 'takesProgress' && choices.takesProgress))
    .map(([key, count]): [keyof ImportChoices, string] => [key, t('lineCount', { count })]);
  if (mayBeRemainder) options.unshift(['isRemainder', t('options.isRemainderHint')]);
  if (options.length === 0) return null;

  return (
    <RowGroup>
      {options.map(([key, subtitle]) => (
        <SwitchRow
          key={key}
          title={t(`options.${key}`)}
          subtitle={subtitle}
          isChecked={choices[key]}
          onChange={(isChecked) => onChange({ [key]: isChecked })}
        />
      ))}
    </RowGroup>
  );
}
