import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from '../../data/store/hooks/use-query.ts';
import { useAppNavigation } from '../../features/navigation/index.ts';
import { createSampleVillage } from '../../features/sample/sample-village.ts';
import { reportWriteFailure } from '../../features/save/use-dispatch.ts';
import { DetachNotices } from '../../features/sync-status/DetachNotices.tsx';
import { Skyline } from '../../features/worlds/skyline/Skyline.tsx';
import { useTranslation } from '../../i18n/index.ts';
import { Button, EmptyState, radii, ScreenScrollView } from '../../ui/index.ts';

export function FirstWorldPrompt({ onCreate }: { onCreate: () => void }) {
  const { t } = useTranslation('worlds');
  const navigation = useAppNavigation();
  const store = useStore();
  const [isCreatingSample, setIsCreatingSample] = useState(false);

  function openSample() {
    setIsCreatingSample(true);
    void createSampleVillage(store, (key) => t(`sample.texts.${key}`))
      .then((worldId) => navigation.navigate('WorldHome', { worldId }), reportWriteFailure)
      .finally(() => setIsCreatingSample(false));
  }

  return (
    <ScreenScrollView>
      <DetachNotices />
      <EmptyState
        illustration={
          <View style={styles.illustration}>
            <Skyline worldId="welcome" cellSize={6} />
          </View>
        }
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ icon: Plus, label: t('newWorld'), onPress: onCreate }}
      >
        <Button
          variant="tinted"
          label={t('sample.open')}
          isLoading={isCreatingSample}
          onPress={openSample}
        />
        <Button
          variant="plain"
          size="compact"
          label={t('empty.restore')}
          onPress={() => navigation.navigate('Backup')}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  illustration: { width: '100%', maxWidth: 480, overflow: 'hidden', borderRadius: radii.xl },
});
