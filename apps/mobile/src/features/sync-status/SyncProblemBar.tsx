import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../i18n/index.ts';
import { announceMessage, createStyles, Icon, radii, spacing, Text } from '../../ui/index.ts';
import { useSyncProblem, useSyncStatusText } from './SyncStatusText.tsx';

function SyncStatusBar({ worldId }: { worldId: string }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const statusText = useSyncStatusText(worldId);
  return (
    <View testID="sync-problem" style={[styles.bar, { paddingTop: insets.top }]}>
      <Icon icon={CloudOff} size={12} color="warning" />
      <Text variant="micro" color="warning" maxFontSizeMultiplier={1.2} style={styles.text}>
        {statusText}
      </Text>
    </View>
  );
}

/** Says why a shared world cannot sync. It overlays the header's top padding, so no row moves. */
export function SyncProblemBar({ worldId }: { worldId: string }) {
  const { t } = useTranslation('sharing');
  const problem = useSyncProblem(worldId);
  useEffect(() => {
    if (problem) announceMessage(t(`status.${problem}`));
  }, [problem, t]);
  return problem && <SyncStatusBar worldId={worldId} />;
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderBottomLeftRadius: radii.sm,
    borderBottomRightRadius: radii.sm,
    backgroundColor: colors.warningTint,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1, paddingVertical: 1 },
}));
