import type { LineChange, ListLine, MatchContext } from '@village-planner/catalog/material-lists';
import { View } from 'react-native';
import { joinDetails, useFormatters, useLanguage, useTranslation } from '../../i18n/index.ts';
import { Button, createStyles, ItemSlot, Row, Text, type RowPosition } from '../../ui/index.ts';
import { getModName } from './mod-name.ts';
import { UnresolvedRow, type PreviewRowProps } from './UnresolvedRow.tsx';

interface LineRowProps {
  line: ListLine & Partial<LineChange>;
  matchContext: MatchContext;
  position: RowPosition;
  /** The name in the file, where an earlier answer chose the item. */
  writtenName?: string | undefined;
  onPress?: () => void;
}

/** A line as it will be stored. */
export function LineRow({
  line,
  matchContext: { catalog, scope },
  position,
  writtenName,
  onPress,
}: LineRowProps) {
  const { t } = useTranslation(['transfer', 'lists']);
  const styles = useStyles();
  const language = useLanguage();
  const { formatNumber, formatStacks } = useFormatters();
  const { itemId, target, have, note, kind, previous, fileHave = 0 } = line;
  const availability = catalog.getAvailability(itemId, scope);
  const details = joinDetails(
    writtenName && t('row.writtenAs', { name: writtenName }),
    getModName(itemId),
    availability !== 'available' && t(`lists:availability.${availability}`),
    formatStacks(target, catalog.getStackSize(itemId)),
    note,
  );
  const progress = joinDetails(
    have > 0 && t('row.collected', { count: have }),
    previous && have > previous.have && t('row.previousAmount', { amount: previous.have }),
    fileHave > have && t('row.inFile', { amount: fileHave }),
  );
  return (
    <Row
      testID="preview-row"
      position={position}
      leading={<ItemSlot itemId={itemId} />}
      title={catalog.getName(itemId, language)}
      subtitle={
        <>
          {details !== '' && (
            <Text variant="caption" color="muted">
              {details}
            </Text>
          )}
          {progress !== '' && (
            <Text variant="caption" color="accent">
              {progress}
            </Text>
          )}
        </>
      }
      trailing={
        <View style={styles.amounts}>
          <Text variant="number">{formatNumber(target)}</Text>
          {kind === 'changed' && previous && (
            <Text variant="caption" color="muted">
              {t('row.previousAmount', { amount: previous.target })}
            </Text>
          )}
        </View>
      }
      onPress={onPress}
    />
  );
}

function SkippedRow({ reviewedRow: { row }, position, onCorrect }: PreviewRowProps) {
  const { t } = useTranslation(['transfer', 'common']);
  return (
    <Row
      testID="preview-row"
      position={position}
      title={row.text}
      subtitle={t('row.skipped')}
      trailing={
        <Button
          size="compact"
          variant="plain"
          label={t('common:undo')}
          aria-label={`${t('common:undo')}: ${row.text}`}
          onPress={() => onCorrect({ index: row.index, isSkipped: false })}
        />
      }
    />
  );
}

export function PreviewRow(props: PreviewRowProps) {
  const { reviewedRow, matchContext, position, onEdit } = props;
  if (reviewedRow.status === 'skipped') return <SkippedRow {...props} />;
  if (reviewedRow.status !== 'ready') return <UnresolvedRow {...props} />;
  return (
    <LineRow
      line={reviewedRow}
      matchContext={matchContext}
      position={position}
      writtenName={reviewedRow.row.isRemembered ? reviewedRow.row.name : undefined}
      onPress={() => onEdit(reviewedRow.row)}
    />
  );
}

const useStyles = createStyles(() => ({
  amounts: { alignItems: 'flex-end' },
}));
