import { isCustomItemId } from '@village-planner/catalog/items';
import type { MatchContext } from '@village-planner/catalog/material-lists';
import type { List, MaterialLine, World } from '@village-planner/domain';
import { useEffect, useState } from 'react';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeWorldLines } from '../../data/store/queries/lines.ts';
import { observeLists } from '../../data/store/queries/lists.ts';
import { ImportPreview } from '../../features/import/ImportPreview.tsx';
import { ImportSource } from '../../features/import/ImportSource.tsx';
import { useImportSteps } from '../../features/import/use-import-steps.tsx';
import { useMatchContext } from '../../features/import/use-match-context.ts';
import { useAppNavigation, type ScreenProps } from '../../features/navigation/index.ts';
import { WorldGate } from '../../features/worlds/WorldGate.tsx';
import { useTranslation } from '../../i18n/index.ts';
import { Header, LoadingState, Screen } from '../../ui/index.ts';

interface ImportFlowProps {
  world: World;
  /** The world's lists that can hold materials. */
  lists: readonly List[];
  worldLines: readonly MaterialLine[];
  existingList: List | undefined;
  matchContext: MatchContext;
}

function ImportFlow({ world, lists, worldLines, existingList, matchContext }: ImportFlowProps) {
  const navigation = useAppNavigation();
  const [savedListId, setSavedListId] = useState<string>();
  const { text, setText, draft, setDraft, rereadDraft, addCorrections, discardDialog } =
    useImportSteps(savedListId !== undefined);

  /** Names match the items of the list being updated, and the custom items of the whole world. */
  function createListContext(listId: string | undefined): MatchContext {
    const preferredLines = worldLines.filter(
      (line) => line.listId === listId || isCustomItemId(line.itemId),
    );
    return {
      ...matchContext,
      preferredItemIds: new Set(preferredLines.map(({ itemId }) => itemId)),
    };
  }

  // Runs after the render that lifts the guard of useImportSteps.
  const isUpdate = existingList !== undefined;
  useEffect(() => {
    if (savedListId === undefined) return;
    const params = { worldId: world.id, listId: savedListId };
    if (isUpdate) navigation.popTo('ListDetail', params);
    else navigation.replace('ListDetail', params);
  }, [savedListId, isUpdate, navigation, world.id]);

  const listContext = createListContext(existingList?.id);
  return (
    <>
      {draft ? (
        <ImportPreview
          world={world}
          lists={lists}
          existingList={existingList}
          worldLines={worldLines}
          matchContext={listContext}
          draft={draft}
          onAnswer={(answers) => void rereadDraft({ ...draft, answers }, listContext)}
          onCorrect={addCorrections}
          onChooseList={(listId) => {
            navigation.setParams({ listId });
            void rereadDraft(draft, createListContext(listId));
          }}
          onSaved={setSavedListId}
        />
      ) : (
        <ImportSource
          text={text}
          matchContext={listContext}
          onChangeText={setText}
          onRead={setDraft}
        />
      )}
      {discardDialog}
    </>
  );
}

function ImportList({ world, listId }: { world: World; listId: string | undefined }) {
  const { t } = useTranslation('transfer');
  const lists = useQuery(observeLists, world.id)?.filter(({ kind }) => kind !== 'tasks');
  const worldLines = useQuery(observeWorldLines, world.id);
  const matchContext = useMatchContext(world);
  // If a friend deletes the list meanwhile, the import goes on as a new list.
  const existingList = lists?.find(({ id }) => id === listId);

  return (
    <Screen>
      <Header
        title={t(existingList?.lineCount ? 'updateTitle' : 'importTitle')}
        subtitle={(existingList ?? world).name}
      />
      {lists && worldLines && matchContext ? (
        <ImportFlow
          world={world}
          lists={lists}
          existingList={existingList}
          worldLines={worldLines}
          matchContext={matchContext}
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
