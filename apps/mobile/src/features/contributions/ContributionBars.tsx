import { View } from 'react-native';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeContributions, type Contribution } from '../../data/store/queries/contributions.ts';
import { useTranslation } from '../../i18n/index.ts';
import {
  Card,
  createStyles,
  getMemberColor,
  LoadingState,
  radii,
  Row,
  RowGroup,
  SectionLabel,
  spacing,
  Text,
} from '../../ui/index.ts';
import { MemberBadge } from '../members/MemberBadge.tsx';
import { useCurrentMembers } from '../members/use-current-members.ts';
import { useIsGroup } from '../members/use-is-group.ts';
import { useMemberAvatars } from '../members/use-member-avatars.ts';
import { useMemberNames } from '../members/use-member-names.ts';
import { useAppNavigation } from '../navigation/index.ts';
import { createEmptyContribution, describeContribution } from './describe-contribution.ts';

interface ContributionRowProps {
  worldId: string;
  contribution: Contribution;
  /** The amount that fills the bar. */
  maxAmount: number;
}

function ContributionRow({ worldId, contribution, maxAmount }: ContributionRowProps) {
  const styles = useStyles();
  const { t } = useTranslation('group');
  const navigation = useAppNavigation();
  const isGroup = useIsGroup(worldId);
  const { memberId, gathered, crafted } = contribution;
  const name = useMemberNames(worldId)(memberId);
  const backgroundColor = getMemberColor(useMemberAvatars(worldId)(memberId).colorIndex);
  const getBarStyle = (amount: number) =>
    ({ width: `${(100 * amount) / maxAmount}%`, backgroundColor }) as const;
  return (
    <Row
      testID="contribution"
      hasChevron={isGroup}
      leading={<MemberBadge worldId={worldId} memberId={memberId} size={36} />}
      title={name}
      subtitle={
        <>
          <Text variant="caption" color="muted">
            {describeContribution(contribution, t)}
          </Text>
          <View style={styles.track}>
            <View style={getBarStyle(gathered)} />
            <View style={[getBarStyle(crafted), styles.craftedBar]} />
          </View>
        </>
      }
      onPress={isGroup ? () => navigation.navigate('Member', { worldId, memberId }) : undefined}
    />
  );
}

interface ContributionBarsProps {
  worldId: string;
  title: string;
  /** The timestamp at which the period starts. */
  since: number;
}

/** Every present member has a row, and so has a former one who contributed. */
export function ContributionBars({ worldId, title, since }: ContributionBarsProps) {
  const { t } = useTranslation('group');
  const members = useCurrentMembers(worldId);
  const contributions = useQuery(observeContributions, worldId, since);
  const rows = contributions?.concat(
    members
      .filter(({ userId }) => !contributions.some(({ memberId }) => memberId === userId))
      .map(({ userId }) => createEmptyContribution(userId)),
  );
  const maxAmount = Math.max(1, ...(rows ?? []).map(({ gathered, crafted }) => gathered + crafted));
  return (
    <View role="group" aria-label={title}>
      <SectionLabel>{title}</SectionLabel>
      {!rows && <LoadingState />}
      {rows?.length === 0 && (
        <Card>
          <Text color="muted">{t('contributions.none')}</Text>
        </Card>
      )}
      <RowGroup>
        {rows?.map((row) => (
          <ContributionRow
            key={row.memberId}
            worldId={worldId}
            contribution={row}
            maxAmount={maxAmount}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    overflow: 'hidden',
    height: 8,
    marginVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.sunken,
  },
  craftedBar: { opacity: 0.5 },
}));
