import { getRemaining } from '@village-planner/domain';
import { use } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../ui/index.ts';
import { JobShares } from '../jobs/JobShares.tsx';
import { LineAmountsContext } from './LineAmounts.tsx';
import { useListContext } from './list-context.ts';

export function LineJobShares({ itemId }: { itemId: string }) {
  const { world, listId, catalog } = useListContext();
  return (
    <JobShares
      worldId={world.id}
      subject={{ listId, itemId, taskId: null }}
      neededAmount={getRemaining(use(LineAmountsContext))}
      stackSize={catalog.getStackSize(itemId)}
      style={styles.shares}
    />
  );
}

const styles = StyleSheet.create({ shares: { paddingBottom: spacing.sm } });
