import {
  countTarget,
  findCustomItemId,
  suggestItems,
  type ImportRow,
  type MatchContext,
  type ReviewedRow,
} from '@village-planner/catalog/material-lists';
import { View } from 'react-native';
import { joinDetails, useFormatters, useLanguage, useTranslation } from '../../i18n/index.ts';
import { Button, createStyles, Row, spacing, Text, type RowPosition } from '../../ui/index.ts';
import type { RowCorrection } from './import-draft.ts';
import { getModName } from './mod-name.ts';
import { useQuantityErrorMessage } from './use-quantity-error.ts';

export interface PreviewRowProps {
  reviewedRow: ReviewedRow;
  matchContext: MatchContext;
  position: RowPosition;
  onCorrect: (correction: RowCorrection) => void;
  onEdit: (row: ImportRow) => void;
}

/** A row with its question, and the most likely answer one tap away. */
export function UnresolvedRow({
  reviewedRow: { row, target },
  matchContext,
  position,
  onCorrect,
  onEdit,
}: PreviewRowProps) {
  const { t } = useTranslation('transfer');
  const styles = useStyles();
  const language = useLanguage();
  const { formatNumber } = useFormatters();
  const getQuantityErrorMessage = useQuantityErrorMessage();
  const { catalog } = matchContext;
  const { index, itemId } = row;
  const [suggestedId, secondId] = itemId === null ? suggestItems(row, language, matchContext) : [];
  const customItemId =
    itemId === null && !suggestedId && typeof target === 'number'
      ? findCustomItemId(row)
      : undefined;
  const likelyTarget =
    itemId !== null && countTarget({ ...row, isAmbiguous: false }, catalog.getStackSize(itemId));
  const problems = [
    itemId === null && t(secondId ? 'row.severalMatches' : 'row.noMatch'),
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

  const renderSuggestion = (name: string, correction: RowCorrection) =>
    renderAction(t('row.useSuggestion', { name }), 'tinted', () => onCorrect(correction));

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
            {suggestedId !== undefined &&
              renderSuggestion(
                joinDetails(catalog.getName(suggestedId, language), getModName(suggestedId)),
                { index, itemId: suggestedId },
              )}
            {customItemId !== undefined &&
              renderAction(t('row.keepAsCustom'), 'tinted', () =>
                onCorrect({ index, itemId: customItemId }),
              )}
            {target === 'ambiguous' &&
              typeof likelyTarget === 'number' &&
              renderSuggestion(formatNumber(likelyTarget), { index, isAmbiguous: false })}
            {renderAction(t('row.fix'), 'outline', () => onEdit(row))}
            {renderAction(t('row.skip'), 'outline', () => onCorrect({ index, isSkipped: true }))}
          </View>
        </>
      }
    />
  );
}

const useStyles = createStyles(() => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginVertical: spacing.xs },
  action: { maxWidth: '100%' },
}));
