import { View } from 'react-native';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeContributions } from '../../data/store/queries/contributions.ts';
import { joinDetails, useTranslation } from '../../i18n/index.ts';
import {
  Card,
  createStyles,
  getMemberColor,
  LoadingState,
  MemberAvatar,
  radii,
  SectionLabel,
  spacing,
  Text,
} from '../../ui/index.ts';
import { useMemberAvatars } from '../members/use-member-avatars.ts';
import { useMemberNames } from '../members/use-member-names.ts';

interface ContributionBarsProps {
  worldId: string;
  title: string;
  /** The timestamp at which the period starts. */
  since: number;
}

export function ContributionBars({ worldId, title, since }: ContributionBarsProps) {
  const styles = useStyles();
  const { t } = useTranslation('totals');
  const getMemberName = useMemberNames(worldId);
  const getAvatar = useMemberAvatars(worldId);
  const contributions = useQuery(observeContributions, worldId, since)?.map((contribution) => ({
    ...contribution,
    itemCount: contribution.gathered + contribution.crafted,
  }));
  const maxItemCount = Math.max(contributions?.[0]?.itemCount ?? 0, 1);
  return (
    <View role="group" aria-label={title}>
      <SectionLabel>{title}</SectionLabel>
      <Card style={styles.card}>
        {!contributions && <LoadingState />}
        {contributions?.length === 0 && <Text color="muted">{t('noContributions')}</Text>}
        {contributions?.map(({ memberId, itemCount, taskCount }) => (
          <View key={memberId} testID="contribution" style={styles.row}>
            <MemberAvatar {...getAvatar(memberId)} size={36} />
            <View style={styles.details}>
              <View style={styles.texts}>
                <Text variant="headline" style={styles.name}>
                  {getMemberName(memberId)}
                </Text>
                <Text variant="caption" color="muted">
                  {joinDetails(
                    t('itemCount', { count: itemCount }),
                    taskCount > 0 && t('taskCount', { count: taskCount }),
                  )}
                </Text>
              </View>
              <View style={styles.track}>
                <View
                  style={[
                    styles.bar,
                    {
                      width: `${(100 * itemCount) / maxItemCount}%`,
                      backgroundColor: getMemberColor(getAvatar(memberId).colorIndex),
                    },
                  ]}
                />
              </View>
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1, gap: spacing.xs },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
  track: { borderRadius: radii.sm, backgroundColor: colors.sunken },
  bar: { height: 10, borderRadius: radii.sm },
}));
