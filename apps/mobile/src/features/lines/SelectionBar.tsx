import Check from 'lucide-react-native/icons/check';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Hand from 'lucide-react-native/icons/hand';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { createRemovalOps, loadDoneOps } from '../../data/commands/selection-ops.ts';
import { useLiveMaterialLines, useLiveTasks } from '../../data/store/hooks/use-live-lines.ts';
import { useStore } from '../../data/store/hooks/use-query.ts';
import { useLanguage, useTranslation } from '../../i18n/index.ts';
import {
  Button,
  createStyles,
  Icon,
  IconButton,
  radii,
  spacing,
  Text,
  Touchable,
  useCancelKey,
  type IconComponent,
} from '../../ui/index.ts';
import { getLineRemaining } from '../filter/arrange-lines.ts';
import { JobSheet } from '../jobs/JobSheet.tsx';
import { useEntryChange } from '../log/use-entry-change.ts';
import { useIsGroup } from '../members/use-is-group.ts';
import { useSaveChange } from '../undo/use-save-change.ts';
import { createJobTarget } from './job-target.ts';
import { useListContext } from './list-context.ts';
import { MoveLinesSheet } from './MoveLinesSheet.tsx';

interface BarActionProps {
  icon: IconComponent;
  label: string;
  color?: 'accent' | 'danger';
  disabled: boolean;
  onPress: () => void;
}

function BarAction({ icon, label, color = 'accent', ...props }: BarActionProps) {
  const styles = useStyles();
  return (
    <Touchable {...props} style={styles.action}>
      <Icon icon={icon} size={20} color={color} />
      <Text variant="label" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

interface SelectionBarProps {
  selectedIds: ReadonlySet<string>;
  onSelectAll: () => void;
  onClose: () => void;
}

/** The actions on the selected lines, below the list. */
export function SelectionBar({ selectedIds, onSelectAll, onClose }: SelectionBarProps) {
  const styles = useStyles();
  const { t } = useTranslation(['lists', 'logging', 'common']);
  const language = useLanguage();
  const store = useStore();
  const { world, listId, catalog } = useListContext();
  const isGroup = useIsGroup(world.id);
  const saveChange = useSaveChange(world.id);
  const createEntryChange = useEntryChange(world.id);
  const [sheet, setSheet] = useState<'job' | 'move' | null>(null);
  const materials = useLiveMaterialLines(listId)?.filter(({ id }) => selectedIds.has(id)) ?? [];
  const tasks = useLiveTasks(listId)?.filter(({ id }) => selectedIds.has(id)) ?? [];
  const selected = { materials, tasks };
  const lineCount = materials.length + tasks.length;
  const openLines = [...tasks, ...materials].filter((line) => getLineRemaining(line) > 0);
  useCancelKey(onClose);

  async function markLinesDone() {
    const description = t('selection.markedDone', { count: openLines.length });
    const createChange = async () =>
      createEntryChange(await loadDoneOps(store, selected), description);
    if (await saveChange(createChange, { changeKind: 'done' })) onClose();
  }

  async function removeLines() {
    const description = t('selection.deleted', { count: lineCount });
    if (
      await saveChange({ ops: createRemovalOps(selected), description }, { changeKind: 'remove' })
    )
      onClose();
  }

  return (
    <View role="toolbar" aria-label={t('selection.start')} style={styles.bar}>
      <View style={styles.summary}>
        <IconButton icon={X} label={t('selection.stop')} onPress={onClose} />
        <Text
          aria-live="polite"
          variant="headline"
          maxFontSizeMultiplier={1.3}
          style={styles.count}
        >
          {t('selection.count', { count: lineCount })}
        </Text>
        <Button variant="plain" size="compact" label={t('selection.all')} onPress={onSelectAll} />
      </View>
      <View style={styles.actions}>
        {isGroup && (
          <BarAction
            icon={Hand}
            label={t('selection.assign')}
            disabled={openLines.length === 0}
            onPress={() => setSheet('job')}
          />
        )}
        <BarAction
          icon={FolderInput}
          label={t('selection.move')}
          disabled={lineCount === 0}
          onPress={() => setSheet('move')}
        />
        <BarAction
          icon={Check}
          label={t('logging:markDone')}
          disabled={openLines.length === 0}
          onPress={() => void markLinesDone()}
        />
        <BarAction
          icon={Trash2}
          color="danger"
          label={t('common:delete')}
          disabled={lineCount === 0}
          onPress={() => void removeLines()}
        />
      </View>
      {sheet === 'job' && (
        <JobSheet
          worldId={world.id}
          targets={openLines.map((line) => createJobTarget(line, catalog, language))}
          onSaved={onClose}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'move' && (
        <MoveLinesSheet selected={selected} onMoved={onClose} onClose={() => setSheet(null)} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  summary: { flexGrow: 1, flexBasis: 280, flexDirection: 'row', alignItems: 'center' },
  count: { flex: 1 },
  actions: { flexGrow: 1, flexBasis: 280, flexDirection: 'row' },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 54,
    borderRadius: radii.md,
  },
}));
