import {
  createFileName,
  writeListCsv,
  writeListText,
  writeLitematicaJson,
  type ListExport,
} from '@village-planner/catalog/material-lists';
import type { ItemSearch } from '@village-planner/catalog/search';
import { getRemaining, isComplete } from '@village-planner/domain';
import Braces from 'lucide-react-native/icons/braces';
import Copy from 'lucide-react-native/icons/copy';
import MessageSquareShare from 'lucide-react-native/icons/message-square-share';
import Table from 'lucide-react-native/icons/table';
import { useState } from 'react';
import { Platform, Share } from 'react-native';
import { useItemCatalog } from '../../data/catalog/items.ts';
import { useItemSearchIndex } from '../../data/catalog/search.ts';
import { useLiveMaterialLines } from '../../data/store/hooks/use-live-lines.ts';
import { useList, useWorld } from '../../data/store/hooks/use-rows.ts';
import { joinDetails, useFormatters, useLanguage, useTranslation } from '../../i18n/index.ts';
import { exportFile } from '../../platform/files';
import { LoadingState, Notice, Row, RowGroup, Sheet } from '../../ui/index.ts';
import { CopyForChatSheet } from './CopyForChatSheet.tsx';

interface ExportActionsProps {
  listExport: ListExport;
  itemSearch: ItemSearch;
  onExported: () => void;
}

function ExportActions({ listExport, itemSearch, onExported }: ExportActionsProps) {
  const { t } = useTranslation(['transfer', 'group']);
  const { formatStacks } = useFormatters();
  const [hasFailed, setHasFailed] = useState(false);
  const [isCopying, setIsCopying] = useState(false);
  const writeText = () => writeListText(listExport, { itemSearch, formatStacks });

  function runExport(action: () => Promise<unknown>): void {
    action().then(onExported, () => setHasFailed(true));
  }

  const shareText = () => Share.share({ message: writeText() });
  const exportCsv = () =>
    exportFile({
      name: createFileName(listExport.name, 'csv'),
      mimeType: 'text/csv',
      text: writeListCsv(listExport),
    });
  const exportJson = () =>
    exportFile({
      name: createFileName(listExport.name, 'json'),
      mimeType: 'application/json',
      text: writeLitematicaJson(listExport),
    });

  const actions = [
    { key: 'share', icon: MessageSquareShare, run: shareText },
    { key: 'csv', icon: Table, run: exportCsv },
    { key: 'json', icon: Braces, run: exportJson },
  ] as const;

  return (
    <>
      {hasFailed && <Notice tone="danger" message={t('export.failed')} />}
      <RowGroup>
        <Row
          icon={Copy}
          title={t('group:chat.title')}
          subtitle={t('group:chat.description')}
          onPress={() => setIsCopying(true)}
        />
        {actions
          // Most desktop browsers have no share sheet.
          .filter(({ key }) => key !== 'share' || Platform.OS !== 'web')
          .map(({ key, icon, run }) => (
            <Row
              key={key}
              icon={icon}
              title={t(`export.${key}.title`)}
              subtitle={t(`export.${key}.description`)}
              onPress={() => runExport(run)}
            />
          ))}
      </RowGroup>
      {isCopying && (
        <CopyForChatSheet
          title={listExport.name}
          rows={listExport.lines.map((line) => ({ ...line, amount: getRemaining(line) }))}
          onClose={onExported}
        />
      )}
    </>
  );
}

interface ExportListSheetProps {
  worldId: string;
  listId: string;
  onClose: () => void;
}

export function ExportListSheet({ worldId, listId, onClose }: ExportListSheetProps) {
  const { t } = useTranslation('transfer');
  const language = useLanguage();
  const world = useWorld(worldId);
  const list = useList(listId);
  const lines = useLiveMaterialLines(listId)?.filter((line) => !isComplete(line));
  const catalog = useItemCatalog();
  const itemSearch = useItemSearchIndex();

  function renderContent() {
    if (!world || !list || !lines || !catalog || !itemSearch) return <LoadingState />;
    if (lines.length === 0) return <Notice message={t('export.nothingMissing')} />;
    const listExport = {
      name: list.name,
      lines,
      gameVersion: world.gameVersion,
      language,
      catalog,
    };
    return <ExportActions listExport={listExport} itemSearch={itemSearch} onExported={onClose} />;
  }

  return (
    <Sheet
      title={t('export.title')}
      subtitle={joinDetails(list?.name, lines && t('lineCount', { count: lines.length }))}
      onClose={onClose}
    >
      {renderContent()}
    </Sheet>
  );
}
