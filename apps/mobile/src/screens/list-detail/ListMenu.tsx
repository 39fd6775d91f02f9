import type { List } from '@village-planner/domain';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import Replace from 'lucide-react-native/icons/replace';
import Scaling from 'lucide-react-native/icons/scaling';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useStore } from '../../data/store/hooks/use-query.ts';
import { useSettings } from '../../data/store/hooks/use-rows.ts';
import { updateSettings } from '../../data/store/queries/settings.ts';
import { ListMenuRows } from '../../features/lists/ListMenuRows.tsx';
import { reportWriteFailure } from '../../features/save/use-dispatch.ts';
import { UndoRow } from '../../features/undo/UndoRow.tsx';
import { useTranslation } from '../../i18n/index.ts';
import { Heading, Row, RowGroup, Sheet, SwitchRow } from '../../ui/index.ts';
import type { ListSheetKind } from './ListSheet.tsx';
import type { ListView } from './ViewSwitch.tsx';

const MATERIAL_ACTIONS = [
  { kind: 'export', icon: Share },
  { kind: 'replaceFamily', icon: Replace },
  { kind: 'scale', icon: Scaling },
] as const;

interface ListMenuProps {
  list: List;
  view: ListView;
  onOpenSheet: (kind: ListSheetKind | 'chat') => void;
  onSelectLines: () => void;
  onImport: () => void;
  onClose: () => void;
}

export function ListMenu({
  list,
  view,
  onOpenSheet,
  onSelectLines,
  onImport,
  onClose,
}: ListMenuProps) {
  const { t } = useTranslation(['lists', 'group']);
  const store = useStore();
  const settings = useSettings();
  const acceptsMaterials = list.kind !== 'tasks';
  const hasLines = list.lineCount > 0;

  return (
    <Sheet title={t('menu.title')} subtitle={list.name} onClose={onClose}>
      <UndoRow worldId={list.worldId} onPress={onClose} />
      {(hasLines || acceptsMaterials) && (
        <Heading level={3} variant="label" color="muted">
          {t('menu.linesSection')}
        </Heading>
      )}
      <RowGroup>
        {hasLines && view === 'list' && (
          <Row
            icon={ListChecks}
            title={t('selection.start')}
            onPress={() => {
              onClose();
              onSelectLines();
            }}
          />
        )}
        {hasLines && view === 'list' && (
          <Row
            icon={MessageSquare}
            title={t('group:chat.title')}
            onPress={() => onOpenSheet('chat')}
          />
        )}
        {acceptsMaterials && (
          <Row
            icon={ClipboardPaste}
            title={t(hasLines ? 'menu.update' : 'menu.import')}
            onPress={onImport}
          />
        )}
        {acceptsMaterials &&
          hasLines &&
          MATERIAL_ACTIONS.map(({ kind, icon }) => (
            <Row
              key={kind}
              icon={icon}
              title={t(`menu.${kind}`)}
              onPress={() => onOpenSheet(kind)}
            />
          ))}
      </RowGroup>
      <Heading level={3} variant="label" color="muted">
        {t('menu.listSection')}
      </Heading>
      <RowGroup>
        <Row icon={Copy} title={t('menu.duplicate')} onPress={() => onOpenSheet('duplicate')} />
        <Row icon={Pencil} title={t('menu.rename')} onPress={() => onOpenSheet('rename')} />
        <ListMenuRows list={list} onClose={onClose} />
        <Row
          isDestructive
          icon={Trash2}
          title={t('menu.delete')}
          onPress={() => onOpenSheet('delete')}
        />
        <SwitchRow
          title={t('menu.keepAwake')}
          isChecked={settings.keepAwake}
          onChange={(keepAwake) =>
            void updateSettings(store, { keepAwake }).catch(reportWriteFailure)
          }
        />
      </RowGroup>
    </Sheet>
  );
}
