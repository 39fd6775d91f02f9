import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../i18n/index.ts';
import { createStyles, spacing } from '../../ui/index.ts';
import { LiveActivity } from '../activity/LiveActivity.tsx';
import { YourJobs } from '../member-jobs/YourJobs.tsx';

/** The player's jobs and the world's latest activity, beside a screen in a wide window. */
export function GroupPane({ worldId }: { worldId: string }) {
  const styles = useStyles();
  const { t } = useTranslation('worlds');
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      key={worldId}
      role="complementary"
      aria-label={t('groupPane')}
      keyboardShouldPersistTaps="handled"
      style={[styles.pane, { marginTop: insets.top }]}
      contentContainerStyle={styles.content}
    >
      <YourJobs isInPane worldId={worldId} />
      <LiveActivity worldId={worldId} />
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pane: { borderLeftWidth: 1, borderColor: colors.line },
  content: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xl },
}));
