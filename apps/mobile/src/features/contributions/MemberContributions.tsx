import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeContributions } from '../../data/store/queries/contributions.ts';
import { useTranslation } from '../../i18n/index.ts';
import { Row, RowGroup, SectionLabel } from '../../ui/index.ts';
import { useAppNavigation } from '../navigation/index.ts';
import { createEmptyContribution, describeContribution } from './describe-contribution.ts';
import { usePeriods } from './use-periods.ts';

interface MemberContributionsProps {
  worldId: string;
  memberId: string;
}

function PeriodRow({
  worldId,
  memberId,
  title,
  since,
}: MemberContributionsProps & { title: string; since: number }) {
  const { t } = useTranslation('group');
  const navigation = useAppNavigation();
  const contributions = useQuery(observeContributions, worldId, since);
  const contribution = contributions?.find((candidate) => candidate.memberId === memberId);
  return (
    <Row
      hasChevron
      title={title}
      subtitle={
        contributions
          ? describeContribution(contribution ?? createEmptyContribution(memberId), t)
          : '…'
      }
      onPress={() => navigation.navigate('Contributions', { worldId })}
    />
  );
}

export function MemberContributions(props: MemberContributionsProps) {
  const { t } = useTranslation('group');
  const periods = usePeriods();
  return (
    <>
      <SectionLabel>{t('contributions.title')}</SectionLabel>
      <RowGroup>
        {periods.map((period) => (
          <PeriodRow key={period.title} {...props} {...period} />
        ))}
      </RowGroup>
    </>
  );
}
