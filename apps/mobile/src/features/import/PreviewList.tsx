import type { ImportRow, MatchContext } from '@village-planner/catalog/material-lists';
import { useState, type ReactElement } from 'react';
import { joinDetails, useFormatters, useTranslation } from '../../i18n/index.ts';
import { ScreenList, SectionLabel } from '../../ui/index.ts';
import type { RowCorrection } from './import-draft.ts';
import type { PreviewEntry } from './preview-entries.ts';
import { LineRow, PreviewRow } from './PreviewRows.tsx';
import { RowEditorSheet } from './RowEditorSheet.tsx';

interface PreviewListProps {
  header: ReactElement;
  entries: readonly PreviewEntry[];
  matchContext: MatchContext;
  onCorrect: (correction: RowCorrection) => void;
}

/** The rows of a draft, which the player can correct one by one. */
export function PreviewList({ header, entries, matchContext, onCorrect }: PreviewListProps) {
  const { t } = useTranslation('transfer');
  const { formatNumber } = useFormatters();
  const [editedRow, setEditedRow] = useState<ImportRow>();

  function renderEntry({ item: entry }: { item: PreviewEntry }) {
    switch (entry.type) {
      case 'section':
        return (
          <SectionLabel>
            {joinDetails(t(`sections.${entry.key}`), formatNumber(entry.rowCount))}
          </SectionLabel>
        );
      case 'change':
        return (
          <LineRow line={entry.change} position={entry.position} matchContext={matchContext} />
        );
      case 'row':
        return (
          <PreviewRow
            reviewedRow={entry.reviewedRow}
            position={entry.position}
            matchContext={matchContext}
            onCorrect={onCorrect}
            onEdit={setEditedRow}
          />
        );
    }
  }

  return (
    <>
      <ScreenList
        data={entries}
        extraData={matchContext}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.type}
        estimatedItemSize={60}
        ListHeaderComponent={header}
        renderItem={renderEntry}
      />
      {editedRow && (
        <RowEditorSheet
          row={editedRow}
          matchContext={matchContext}
          onCorrect={onCorrect}
          onClose={() => setEditedRow(undefined)}
        />
      )}
    </>
  );
}
