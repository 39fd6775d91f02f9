import type { World } from '@village-planner/domain';
import Backpack from 'lucide-react-native/icons/backpack';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EvictionNotice } from '../../features/eviction/EvictionNotice.tsx';
import { HaulSheet } from '../../features/haul/HaulSheet.tsx';
import { YourJobs } from '../../features/member-jobs/YourJobs.tsx';
import { ListSections } from '../../features/lists/ListSections.tsx';
import { useAppNavigation, type ScreenProps } from '../../features/navigation/index.ts';
import { SinceYouWereHere } from '../../features/news/SinceYouWereHere.tsx';
import { QuickRequestSheet } from '../../features/request/QuickRequestSheet.tsx';
import { Skyline } from '../../features/worlds/skyline/Skyline.tsx';
import { WorldGate } from '../../features/worlds/WorldGate.tsx';
import { useTranslation } from '../../i18n/index.ts';
import { Button, MainAction, Screen, spacing, useIsWide } from '../../ui/index.ts';
import { EmptyWorldPrompt } from './EmptyWorldPrompt.tsx';
import { SkyHeader } from './SkyHeader.tsx';
import { WorldLinks } from './WorldLinks.tsx';
import { WorldStatus } from './WorldStatus.tsx';

function WorldHome({ world }: { world: World }) {
  const { t } = useTranslation(['worlds', 'storage']);
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const [sheet, setSheet] = useState<'request' | 'haul'>();
  const worldId = world.id;
  const isEmpty = world.listCount === 0;
  const closeSheet = () => setSheet(undefined);
  const openRequest = () => setSheet('request');
  const openImport = () => navigation.navigate('ImportList', { worldId });

  const header = (
    <View>
      <View style={styles.skyline}>
        <Skyline worldId={worldId} cellSize={isWide ? 5 : 3} />
      </View>
      <WorldStatus world={world} />
      <View style={styles.cards}>
        {isEmpty && <EmptyWorldPrompt onImport={openImport} onQuickRequest={openRequest} />}
        <WorldLinks worldId={worldId} onQuickRequest={isEmpty ? undefined : openRequest} />
        <EvictionNotice world={world} />
      </View>
      <SinceYouWereHere worldId={worldId} />
      {/* A wide window has the jobs in its pane. */}
      {!isWide && <YourJobs worldId={worldId} />}
    </View>
  );
  const importButton = (
    <Button
      variant="plain"
      size="compact"
      label={t('home.import')}
      aria-label={t('home.importList')}
      onPress={openImport}
    />
  );

  return (
    <Screen isFullWidth>
      <SkyHeader world={world} />
      <ListSections worldId={worldId} header={header} materialsAction={!isEmpty && importButton} />
      {!isEmpty && (
        <MainAction
          icon={Backpack}
          label={t('storage:haul.title')}
          onPress={() => setSheet('haul')}
        />
      )}
      {sheet === 'haul' && <HaulSheet worldId={worldId} onClose={closeSheet} />}
      {sheet === 'request' && <QuickRequestSheet world={world} onClose={closeSheet} />}
    </Screen>
  );
}

export function WorldHomeScreen({ route }: ScreenProps<'WorldHome'>) {
  return (
    <WorldGate worldId={route.params.worldId}>{(world) => <WorldHome world={world} />}</WorldGate>
  );
}

const styles = StyleSheet.create({
  skyline: { marginHorizontal: -spacing.lg },
  cards: { gap: spacing.sm },
});
