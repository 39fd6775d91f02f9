import type { World } from '@village-planner/domain';
import { useEffect, useState } from 'react';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeCustomItemIds } from '../../data/store/queries/custom-items.ts';
import { observeStorageItems } from '../../data/store/queries/storage.ts';
import { ImportSource } from '../../features/import/ImportSource.tsx';
import { useImportSteps } from '../../features/import/use-import-steps.tsx';
import { useMatchContext } from '../../features/import/use-match-context.ts';
import { useAppNavigation, type ScreenProps } from '../../features/navigation/index.ts';
import { WorldGate } from '../../features/worlds/WorldGate.tsx';
import { useTranslation } from '../../i18n/index.ts';
import { Header, LoadingState, Screen } from '../../ui/index.ts';
import { StoragePreview } from './StoragePreview.tsx';

function StorageImportFlow({ world }: { world: World }) {
  const navigation = useAppNavigation();
  const worldContext = useMatchContext(world);
  const customItemIds = useQuery(observeCustomItemIds, world.id);
  const storageItems = useQuery(observeStorageItems, world.id);
  const [isSaved, setIsSaved] = useState(false);
  const { text, setText, draft, setDraft, rereadDraft, addCorrections, discardDialog } =
    useImportSteps(isSaved);

  // Runs after the render that lifts the guard of useImportSteps.
  useEffect(() => {
    if (isSaved) navigation.popTo('Storage', { worldId: world.id });
  }, [isSaved, navigation, world.id]);

  if (!worldContext || !customItemIds || !storageItems) return <LoadingState />;
  const matchContext = { ...worldContext, preferredItemIds: new Set(customItemIds) };
  return (
    <>
      {draft ? (
        <StoragePreview
          worldId={world.id}
          storageItems={storageItems}
          matchContext={matchContext}
          draft={draft}
          onAnswer={(answers) => void rereadDraft({ ...draft, answers }, matchContext)}
          onCorrect={addCorrections}
          onSaved={() => setIsSaved(true)}
        />
      ) : (
        <ImportSource
          text={text}
          matchContext={matchContext}
          onChangeText={setText}
          onRead={setDraft}
        />
      )}
      {discardDialog}
    </>
  );
}

export function StorageImportScreen({ route: { params } }: ScreenProps<'StorageImport'>) {
  const { t } = useTranslation('storage');
  return (
    <WorldGate worldId={params.worldId}>
      {(world) => (
        <Screen>
          <Header title={t('paste.title')} subtitle={t('title')} />
          <StorageImportFlow world={world} />
        </Screen>
      )}
    </WorldGate>
  );
}
