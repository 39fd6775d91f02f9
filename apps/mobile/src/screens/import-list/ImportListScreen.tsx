import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import type { ImportedList, MatchContext } from '@village-planner/catalog/material-lists';
import type { List, World } from '@village-planner/domain';
import { useEffect, useState } from 'react';
import { useItemCatalog } from '../../data/catalog/items.ts';
import { useItemSearchIndex } from '../../data/catalog/search.ts';
import { useQuery, useStore } from '../../data/store/hooks/use-query.ts';
import { observeLists } from '../../data/store/queries/worlds.ts';
import { ImportPreview } from '../../features/import/ImportPreview.tsx';
import { ImportSource } from '../../features/import/ImportSource.tsx';
import { useAppNavigation, type ScreenProps } from '../../features/navigation/index.ts';
import { WorldGate } from '../../features/worlds/WorldGate.tsx';
import { useTranslation } from '../../i18n/index.ts';
import { ConfirmDialog, Header, LoadingState, Screen } from '../../ui/index.ts';

interface ImportFlowProps {
  world: World;
  /** The world's lists that can hold materials. */
  lists: readonly List[];
  existingList: List | undefined;
  matchContext: MatchContext;
}

function ImportFlow({ world, lists, existingList, matchContext }: ImportFlowProps) {
  const { t } = useTranslation('common');
  const navigation = useAppNavigation();
  const [text, setText] = useState('');
  const [preview, setPreview] = useState<{ original: ImportedList; rows: ImportedList['rows'] }>();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const [savedListId, setSavedListId] = useState<string>();

  /** Back leads from the preview to the text, and from there out of the screen. */
  function leaveStep(action: NavigationAction): void {
    if (preview) setPreview(undefined);
    else navigation.dispatch(action);
  }

  const hasUnsavedInput = preview ? preview.rows !== preview.original.rows : text.trim() !== '';
  usePreventRemove(!savedListId && (hasUnsavedInput || preview !== undefined), ({ data }) => {
    if (hasUnsavedInput) setBlockedAction(data.action);
    else leaveStep(data.action);
  });

  // Runs after the render that lifts the guard above.
  const isUpdate = existingList !== undefined;
  useEffect(() => {
    if (savedListId === undefined) return;
    const params = { worldId: world.id, listId: savedListId };
    if (isUpdate) navigation.popTo('ListDetail', params);
    else navigation.replace('ListDetail', params);
  }, [savedListId, isUpdate, navigation, world.id]);

  return (
    <>
      {preview ? (
        <ImportPreview
          world={world}
          lists={lists}
          existingList={existingList}
          matchContext={matchContext}
          {...preview}
          onChangeRows={(rows) => setPreview({ ...preview, rows })}
          onSaved={setSavedListId}
        />
      ) : (
        <ImportSource
          text={text}
          matchContext={matchContext}
          onChangeText={setText}
          onRead={(original) => setPreview({ original, rows: original.rows })}
        />
      )}
      {blockedAction && (
        <ConfirmDialog
          isDestructive
          title={t('discard.title')}
          message={t('discard.message')}
          confirmLabel={t('discard.confirm')}
          cancelLabel={t('discard.cancel')}
          onConfirm={() => leaveStep(blockedAction)}
          onClose={() => setBlockedAction(undefined)}
        />
      )}
    </>
  );
}

function ImportList({ world, listId }: { world: World; listId: string | undefined }) {
  const { t } = useTranslation('transfer');
  const lists = useQuery(observeLists(useStore(), world.id))?.filter(
    ({ kind }) => kind !== 'tasks',
  );
  const catalog = useItemCatalog();
  const itemSearch = useItemSearchIndex();
  // If a friend deletes the list meanwhile, the import goes on as a new list.
  const existingList = lists?.find(({ id }) => id === listId);

  return (
    <Screen>
      <Header
        title={t(existingList?.lineCount ? 'updateTitle' : 'importTitle')}
        subtitle={(existingList ?? world).name}
      />
      {lists && catalog && itemSearch ? (
        <ImportFlow
          world={world}
          lists={lists}
          existingList={existingList}
          matchContext={{ catalog, itemSearch, scope: world }}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

export function ImportListScreen({ route: { params } }: ScreenProps<'ImportList'>) {
  return (
    <WorldGate worldId={params.worldId}>
      {(world) => <ImportList world={world} listId={params.listId} />}
    </WorldGate>
  );
}
