import type { World } from '@village-planner/domain';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeWorldPercent } from '../../data/store/queries/lists.ts';
import { MemberStrip } from '../../features/members/MemberStrip.tsx';
import { SyncStatusText } from '../../features/sync-status/SyncStatusText.tsx';
import { observeLastChange } from '../../features/undo/undo-history.ts';
import { useUndoLastChange } from '../../features/undo/use-save-change.ts';
import { describeWorld } from '../../features/worlds/describe-world.ts';
import { joinDetails, useFormatters, useLanguage, useTranslation } from '../../i18n/index.ts';
import { ConfirmDialog, IconButton, sizes, spacing, Text } from '../../ui/index.ts';

/** Names the change before it undoes it, because the change may not be in view. */
function UndoButton({ worldId }: { worldId: string }) {
  const { t } = useTranslation(['logging', 'common']);
  const lastChange = useQuery(observeLastChange, worldId);
  const undoLastChange = useUndoLastChange(worldId);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!lastChange) return null;
  return (
    <>
      <IconButton
        icon={Undo2}
        color="muted"
        label={t('undo.last')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('undo.last')}
          message={lastChange.description}
          confirmLabel={t('common:undo')}
          onConfirm={undoLastChange}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function WorldStatus({ world }: { world: World }) {
  const language = useLanguage();
  const { formatPercent } = useFormatters();
  const percent = useQuery(observeWorldPercent, world.id) ?? 0;
  return (
    <View style={styles.status}>
      <View style={styles.texts}>
        <Text variant="caption" color="muted">
          {joinDetails(formatPercent(percent), describeWorld(world, language))}
        </Text>
        <SyncStatusText worldId={world.id} />
      </View>
      <MemberStrip worldId={world.id} />
      <UndoButton worldId={world.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.xs,
  },
  texts: { flex: 1, paddingVertical: spacing.xs },
});
