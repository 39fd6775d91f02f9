import type { ImportRow, ProgressOptions } from '@village-planner/catalog/material-lists';
import { useTranslation } from '../../i18n/index.ts';
import { RowGroup, SwitchRow } from '../../ui/index.ts';

export interface ImportChoices extends ProgressOptions {
  readonly removesAbsent: boolean;
}

export const DEFAULT_CHOICES: ImportChoices = {
  countsPlaced: true,
  countsInventory: true,
  removesAbsent: false,
};

interface ImportOptionsProps {
  /** The rows that make new lines. An existing line keeps its own progress. */
  newRows: readonly ImportRow[];
  absentLineCount: number;
  choices: ImportChoices;
  onChange: (choices: ImportChoices) => void;
}

/** Shows only the choices that affect some line. */
export function ImportOptions({ newRows, absentLineCount, choices, onChange }: ImportOptionsProps) {
  const { t } = useTranslation('transfer');
  const options = (
    [
      { key: 'countsPlaced', count: newRows.filter((row) => row.placed > 0).length },
      { key: 'countsInventory', count: newRows.filter((row) => row.inventory > 0).length },
      { key: 'removesAbsent', count: absentLineCount },
    ] as const
  ).filter(({ count }) => count > 0);
  if (options.length === 0) return null;

  return (
    <RowGroup>
      {options.map(({ key, count }) => (
        <SwitchRow
          key={key}
          title={t(`options.${key}`)}
          subtitle={t('lineCount', { count })}
          isChecked={choices[key]}
          onChange={(isChecked) => onChange({ ...choices, [key]: isChecked })}
        />
      ))}
    </RowGroup>
  );
}
