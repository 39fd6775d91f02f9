import { getDisplayName } from '@village-planner/catalog/items';
import {
  findCustomItemId,
  suggestItem,
  type ImportRow,
  type LineChange,
  type ListLine,
  type MatchContext,
  type ReviewedRow,
} from '@village-planner/catalog/material-lists';
import { View } from 'react-native';
import { joinDetails, useFormatters, useLanguage, useTranslation } from '../../i18n/index.ts';
import {
  Button,
  createStyles,
  ItemSlot,
  Row,
  spacing,
  Text,
  type RowPosition,
} from '../../ui/index.ts';
import { getModName } from './mod-name.ts';
import { useQuantityErrorMessage } from './use-quantity-error.ts';

interface CommonProps {
  matchContext: MatchContext;
  position: RowPosition;
}

interface LineRowProps extends CommonProps {
  line: ListLine & Partial<Pick<LineChange, 'kind' | 'previousTarget'>>;
  onPress?: () => void;
}

/** A line as it will be stored. */
export function LineRow({
  line,
  matchContext: { catalog, scope },
  position,
  onPress,
}: LineRowProps) {
  const { t } = useTranslation(['transfer', 'lists']);
  const styles = useStyles();
  const language = useLanguage();
  const { formatNumber, formatStacks } = useFormatters();
  const { itemId, target, have, kind, previousTarget = 0 } = line;
  const availability = catalog.getAvailability(itemId, scope);
  const details = joinDetails(
    getModName(itemId),
    availability !== 'available' && t(`lists:availability.${availability}`),
    formatStacks(target, catalog.getStackSize(itemId)),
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
          {have > 0 && (
            <Text variant="caption" color="accent">
              {t('row.collected', { count: have })}
            </Text>
          )}
        </>
      }
      trailing={
        <View style={styles.amounts}>
          <Text variant="number">{formatNumber(target)}</Text>
          {kind === 'changed' && (
            <Text variant="caption" color="muted">
              {t('row.previousTarget', { previousTarget })}
            </Text>
          )}
        </View>
      }
      onPress={onPress}
    />
  );
}

interface PreviewRowProps extends CommonProps {
  reviewedRow: ReviewedRow;
  onChange: (row: ImportRow) => void;
  onEdit: (row: ImportRow) => void;
}

function UnresolvedRow({
  reviewedRow: { row, target },
  matchContext,
  position,
  onChange,
  onEdit,
}: PreviewRowProps) {
  const { t } = useTranslation('transfer');
  const styles = useStyles();
  const language = useLanguage();
  const getQuantityErrorMessage = useQuantityErrorMessage();
  const isUnmatched = row.itemId === null;
  const suggestion = isUnmatched ? suggestItem(row.name, language, matchContext) : undefined;
  const customItemId =
    isUnmatched && !suggestion && typeof target === 'number' ? findCustomItemId(row) : undefined;
  const problems = [
    isUnmatched && t('row.noMatch'),
    typeof target === 'string' && getQuantityErrorMessage(target),
  ];

  function renderAction(label: string, variant: 'tinted' | 'outline', onPress: () => void) {
    return (
      <Button
        size="compact"
        variant={variant}
        label={label}
        aria-label={`${label}: ${row.text}`}
        onPress={onPress}
        style={styles.action}
      />
    );
  }

  return (
    <Row
      testID="preview-row"
      position={position}
      title={row.text}
      subtitle={
        <>
          <Text variant="caption" color="warning">
            {problems.filter(Boolean).join(' ')}
          </Text>
          <View style={styles.actions}>
            {suggestion &&
              renderAction(
                t('row.useSuggestion', {
                  name: joinDetails(
                    getDisplayName(suggestion, language),
                    getModName(suggestion.id),
                  ),
                }),
                'tinted',
                () => onChange({ ...row, itemId: suggestion.id }),
              )}
            {customItemId !== undefined &&
              renderAction(t('row.keepAsCustom'), 'tinted', () =>
                onChange({ ...row, itemId: customItemId }),
              )}
            {renderAction(t('row.fix'), 'outline', () => onEdit(row))}
            {renderAction(t('row.skip'), 'outline', () => onChange({ ...row, isSkipped: true }))}
          </View>
        </>
      }
    />
  );
}

function SkippedRow({ reviewedRow: { row }, position, onChange }: PreviewRowProps) {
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
          onPress={() => onChange({ ...row, isSkipped: false })}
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
      onPress={() => onEdit(reviewedRow.row)}
    />
  );
}

const useStyles = createStyles(() => ({
  amounts: { alignItems: 'flex-end' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginVertical: spacing.xs },
  action: { maxWidth: '100%' },
}));
