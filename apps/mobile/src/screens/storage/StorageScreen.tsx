import type { World } from '@village-planner/domain';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { useAppNavigation, type ScreenProps } from '../../features/navigation/index.ts';
import { createStorageOps, type StorageEntry } from '../../features/storage/storage-ops.ts';
import { WorldTakeBar } from '../../features/storage/TakeBar.tsx';
import { observeLastChange } from '../../features/undo/undo-history.ts';
import { useSaveChange, useUndoLastChange } from '../../features/undo/use-save-change.ts';
import { WorldGate } from '../../features/worlds/WorldGate.tsx';
import { useTranslation } from '../../i18n/index.ts';
import {
  Button,
  EmptyState,
  Header,
  IconButton,
  ItemSlot,
  LoadingState,
  Screen,
  ScreenScrollView,
  SearchField,
  spacing,
  Toolbar,
  useHasTables,
  type TextFieldHandle,
} from '../../ui/index.ts';
import type { StorageRow } from './storage-rows.ts';
import { StorageItemSheet } from './StorageItemSheet.tsx';
import { StorageList } from './StorageList.tsx';
import { StorageTable } from './StorageTable.tsx';
import { useStorageRows, type StorageView } from './use-storage-rows.ts';

const DEFAULT_VIEW: StorageView = { query: '', sort: null, pinnedIds: [] };

function UndoButton({ worldId }: { worldId: string }) {
  const { t } = useTranslation('logging');
  const lastChange = useQuery(observeLastChange, worldId);
  const undoLastChange = useUndoLastChange(worldId);
  return (
    <IconButton
      icon={Undo2}
      label={t('undo.last')}
      disabled={!lastChange}
      onPress={undoLastChange}
    />
  );
}

function Storage({ world }: { world: World }) {
  const { t } = useTranslation('storage');
  const navigation = useAppNavigation();
  const hasTables = useHasTables();
  const saveChange = useSaveChange(world.id);
  const searchRef = useRef<TextFieldHandle>(null);
  const [view, setView] = useState(DEFAULT_VIEW);
  const [openItemId, setOpenItemId] = useState<string>();
  const storage = useStorageRows(world, view);

  function saveEntry(row: StorageRow, entry: StorageEntry): Promise<boolean> {
    const pinnedIds = storage?.rows.map(({ itemId }) => itemId) ?? [];
    setView((current) => ({ ...current, pinnedIds }));
    const { mode, amount } = entry;
    const description =
      amount === undefined
        ? t('saved.note', { item: row.name })
        : t(`saved.${mode}`, { item: row.name, amount });
    return saveChange({ ops: createStorageOps(row, entry), description });
  }

  function openImport(): void {
    setView(DEFAULT_VIEW);
    navigation.navigate('StorageImport', { worldId: world.id });
  }

  const emptyState = (
    <ScreenScrollView>
      <EmptyState
        illustration={<ItemSlot itemId="minecraft:chest" size={72} />}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('paste.title'), icon: ClipboardPaste, onPress: openImport }}
      >
        <Button
          variant="outline"
          icon={Plus}
          label={t('empty.add')}
          onPress={() => searchRef.current?.focus()}
        />
      </EmptyState>
    </ScreenScrollView>
  );
  const isEmpty = storage?.rows.length === 0 && view.query.trim() === '';

  function renderRows(rows: readonly StorageRow[]) {
    const resetKey = JSON.stringify([view.query, view.sort]);
    const listProps = { rows, resetKey, onOpen: setOpenItemId };
    if (!hasTables) return <StorageList {...listProps} />;
    return (
      <StorageTable
        {...listProps}
        sort={view.sort}
        onSort={(sort) => setView({ ...view, sort, pinnedIds: [] })}
        onSave={saveEntry}
      />
    );
  }

  const searchField = (
    <SearchField
      ref={searchRef}
      label={t('search')}
      value={view.query}
      // Also ends the sorting, so that the best match is the first row.
      onChangeText={(query) => setView({ ...DEFAULT_VIEW, query })}
    />
  );
  const customRow = storage?.newCustomItemId && storage.createRow(storage.newCustomItemId);
  return (
    <Screen isFullWidth={hasTables}>
      <Header
        title={t('title')}
        subtitle={storage?.itemCount ? t('itemCount', { count: storage.itemCount }) : world.name}
        searchField={hasTables && searchField}
        actions={
          <>
            <UndoButton worldId={world.id} />
            {storage && !isEmpty && (
              <IconButton icon={ClipboardPaste} label={t('paste.title')} onPress={openImport} />
            )}
          </>
        }
      />
      {!hasTables && <Toolbar>{searchField}</Toolbar>}
      {!storage && <LoadingState />}
      {storage && (isEmpty ? emptyState : renderRows(storage.rows))}
      {customRow ? (
        <Button
          variant="outline"
          size="compact"
          icon={Plus}
          label={t('addCustom', { name: customRow.name })}
          onPress={() => setOpenItemId(customRow.itemId)}
          style={styles.footer}
        />
      ) : (
        <WorldTakeBar worldId={world.id} style={styles.footer} />
      )}
      {storage && openItemId !== undefined && (
        <StorageItemSheet
          worldId={world.id}
          row={storage.createRow(openItemId)}
          onSave={saveEntry}
          onClose={() => setOpenItemId(undefined)}
        />
      )}
    </Screen>
  );
}

export function StorageScreen({ route: { params } }: ScreenProps<'Storage'>) {
  return <WorldGate worldId={params.worldId}>{(world) => <Storage world={world} />}</WorldGate>;
}

const styles = StyleSheet.create({
  footer: { marginVertical: spacing.sm, marginHorizontal: spacing.lg },
});
