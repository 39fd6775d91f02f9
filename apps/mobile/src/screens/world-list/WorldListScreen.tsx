import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeWorlds } from '../../data/store/queries/worlds.ts';
import { useIsSharingAvailable } from '../../features/account/sharing-context.ts';
import { useAppNavigation } from '../../features/navigation/index.ts';
import { DetachNotices } from '../../features/sync-status/DetachNotices.tsx';
import { WorldEditorSheet } from '../../features/world-editor/WorldEditorSheet.tsx';
import { useTranslation } from '../../i18n/index.ts';
import {
  Button,
  GridRow,
  Header,
  LoadingState,
  MainAction,
  Screen,
  ScreenList,
  splitIntoRows,
  ThemeScope,
  useColumnCount,
} from '../../ui/index.ts';
import { FirstWorldPrompt } from './FirstWorldPrompt.tsx';
import { WorldCard } from './WorldCard.tsx';

const ESTIMATED_CARD_HEIGHT = 184;

export function WorldListScreen() {
  const { t } = useTranslation(['worlds', 'common']);
  const navigation = useAppNavigation();
  const worlds = useQuery(observeWorlds);
  const isSharingAvailable = useIsSharingAvailable();
  const columnCount = useColumnCount();
  const [isCreating, setIsCreating] = useState(false);
  const openEditor = () => setIsCreating(true);

  return (
    <Screen isFullWidth>
      <Header
        variant="large"
        title={t('common:tabs.worlds')}
        actions={
          isSharingAvailable && (
            <Button
              variant="plain"
              size="compact"
              label={t('joinWithCode')}
              onPress={() => navigation.navigate('Join')}
            />
          )
        }
      />
      {!worlds && <LoadingState />}
      {worlds?.length === 0 && <FirstWorldPrompt onCreate={openEditor} />}
      {worlds && worlds.length > 0 && (
        <>
          <ScreenList
            data={splitIntoRows(worlds, columnCount)}
            keyExtractor={(row) => row.map(({ id }) => id).join()}
            extraData={columnCount}
            ListHeaderComponent={DetachNotices}
            estimatedItemSize={ESTIMATED_CARD_HEIGHT}
            renderItem={({ item: row }) => (
              <GridRow columnCount={columnCount}>
                {row.map((world) => (
                  <ThemeScope key={world.id} themeId={world.theme}>
                    <WorldCard world={world} />
                  </ThemeScope>
                ))}
              </GridRow>
            )}
          />
          <MainAction icon={Plus} label={t('newWorld')} onPress={openEditor} />
        </>
      )}
      {isCreating && (
        <WorldEditorSheet
          onClose={() => setIsCreating(false)}
          onSaved={(worldId) => navigation.navigate('WorldHome', { worldId })}
        />
      )}
    </Screen>
  );
}
