import { use } from 'react';
import { joinDetails, useLanguage } from '../../i18n/index.ts';
import { CheckboxRow, ItemSlot, type RowPosition } from '../../ui/index.ts';
import { isTask } from '../filter/arrange-lines.ts';
import { useAmountTexts } from '../log/use-amount-texts.ts';
import { SelectionContext, useListContext } from './list-context.ts';
import { useLine } from './use-line.ts';

/** Replaces a line's row while the player selects lines. */
export function SelectableRow({ lineId, position }: { lineId: string; position: RowPosition }) {
  const language = useLanguage();
  const { formatFraction, formatStatus } = useAmountTexts();
  const { catalog, toggleSelection } = useListContext();
  const isSelected = use(SelectionContext)?.has(lineId) ?? false;
  const line = useLine(lineId);
  if (!line) return null;
  const rowProps = { position, isChecked: isSelected, onChange: () => toggleSelection(lineId) };
  if (isTask(line)) return <CheckboxRow {...rowProps} title={line.title} />;
  return (
    <CheckboxRow
      {...rowProps}
      title={catalog.getName(line.itemId, language)}
      subtitle={joinDetails(formatFraction(line), formatStatus(line))}
      leading={<ItemSlot itemId={line.itemId} size={33} />}
    />
  );
}
