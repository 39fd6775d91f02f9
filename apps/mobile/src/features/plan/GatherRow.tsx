import { getGatherAmounts } from '@village-planner/catalog/planner';
import type { LineAmounts, LogEntry } from '@village-planner/domain';
import Layers from 'lucide-react-native/icons/layers';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { StyleSheet, View } from 'react-native';
import { joinDetails, useTranslation } from '../../i18n/index.ts';
import { Button, Icon, Row, TableRow, Text, useHasTables } from '../../ui/index.ts';
import { ResourceSlot } from '../items/ResourceSlot.tsx';
import type { RowState } from './amount-row-props.ts';
import { AmountRow } from './AmountRow.tsx';
import { MaterialDetails } from './MaterialDetails.tsx';
import { usePlan, usePlanScreen } from './plan-context.ts';
import type { PlanRow } from './plan-rows.ts';
import { useMaterialHints } from './use-material-hints.ts';
import { useMaterialNames } from './use-plan-rows.ts';

interface GatherRowProps extends RowState {
  row: PlanRow;
  getSourceText: (itemId: string) => string;
  onLog: (itemId: string, itemName: string, entry: LogEntry) => Promise<boolean>;
}

function HintMarks({ itemId }: { itemId: string }) {
  const { t } = useTranslation('plan');
  const { suggestion, otherPlan } = useMaterialHints(itemId);
  return (
    <>
      {otherPlan && (
        <View accessible role="img" aria-label={t('otherLists.mark')}>
          <Icon icon={Layers} size={14} color="muted" />
        </View>
      )}
      {suggestion && (
        <View accessible role="img" aria-label={t('habits.offerMark')}>
          <Icon icon={Lightbulb} size={16} color="warning" fill="warningTint" />
        </View>
      )}
    </>
  );
}

function MaterialRow({
  row,
  name,
  getSourceText,
  onLog,
  ...props
}: GatherRowProps & LineAmounts & { name: string }) {
  const { catalog, labels, openSheet } = usePlanScreen();
  const { resourceId } = row;
  return (
    <AmountRow
      {...props}
      testID={`plan-${row.type}`}
      itemId={resourceId}
      name={name}
      caption={getSourceText(resourceId)}
      stackSize={catalog.getStackSize(resourceId)}
      marks={<HintMarks itemId={resourceId} />}
      details={<MaterialDetails itemId={resourceId} />}
      onLog={(entry) => onLog(resourceId, labels.getResourceName(resourceId), entry)}
      onOpenAmount={() => openSheet({ kind: 'materialAmount', resourceId })}
      onOpenMenu={() => openSheet({ kind: 'material', resourceId })}
    />
  );
}

/** A fluid, a chemical or energy, which Storage cannot hold. */
function SubstanceRow({ row: { resourceId }, position, isActive, isLast }: GatherRowProps) {
  const { t } = useTranslation('plan');
  const { book, labels, openSheet } = usePlanScreen();
  const hasTables = useHasTables();
  const amount = usePlan().substances.find((entry) => entry.resourceId === resourceId)?.amount ?? 0;
  const name = labels.getResourceName(resourceId);
  const amountText = labels.formatAmount(resourceId, amount);
  const openChoices = () => openSheet({ kind: 'choice', resourceId });
  if (hasTables) {
    const item = (
      <>
        <ResourceSlot book={book} resourceId={resourceId} size={26} />
        <Text variant="label" style={styles.name}>
          {joinDetails(name, amountText)}
        </Text>
      </>
    );
    const log = (
      <Button variant="plain" size="compact" label={t('choice.source')} onPress={openChoices} />
    );
    return (
      <TableRow testID="plan-substance" isActive={isActive} isLast={isLast} cells={{ item, log }} />
    );
  }
  return (
    <Row
      testID="plan-substance"
      position={position}
      title={name}
      leading={<ResourceSlot book={book} resourceId={resourceId} size={38} />}
      trailing={
        <Text isTabular variant="headline">
          {amountText}
        </Text>
      }
      onPress={openChoices}
    />
  );
}

export function GatherRow(props: GatherRowProps) {
  const { t } = useTranslation('plan');
  const { resourceId, type, anyKind } = props.row;
  const { have, target } = getGatherAmounts(usePlan(), resourceId);
  const getName = useMaterialNames();
  if (type === 'substance') return <SubstanceRow {...props} />;
  const name = anyKind && target === 0 ? t(`any.${anyKind}`) : getName(resourceId);
  return <MaterialRow {...props} name={name} have={have} target={target} />;
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
