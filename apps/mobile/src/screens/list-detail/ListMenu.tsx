import type { List } from '@village-planner/domain';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Replace from 'lucide-react-native/icons/replace';
import Scaling from 'lucide-react-native/icons/scaling';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useQuery, useStore } from '../../data/store/hooks/use-query.ts';
import { observeSettings, updateSettings } from '../../data/store/queries/settings.ts';
import { reportWriteFailure } from '../../features/save/use-dispatch.ts';
import { UndoRow } from '../../features/undo/UndoRow.tsx';
import { useTranslation } from '../../i18n/index.ts';
import { Row, RowGroup, Sheet, SwitchRow } from '../../ui/index.ts';
import type { ListSheetKind } from './ListSheet.tsx';

const MATERIAL_ACTIONS = [
  { kind: 'export', icon: Share },
  { kind: 'replaceFamily', icon: Replace },
  { kind: 'scale', icon: Scaling },
] as const;

interface ListMenuProps {
  list: List;
  onOpenSheet: (kind: ListSheetKind) => void;
  onImport: () => void;
  onClose: () => void;
}

export function ListMenu({ list, onOpenSheet, onImport, onClose }: ListMenuProps) {
  const { t } = useTranslation('lists');
  const store = useStore();
  const settings = useQuery(observeSettings);
  const acceptsMaterials = list.kind !== 'tasks';
  const hasLines = list.lineCount > 0;

  const renderSwitch = (setting: 'compactRows' | 'keepAwake') => (
    <SwitchRow
      title={t(`menu.${setting}`)}
      isChecked={settings?.[setting] ?? false}
      onChange={(isOn) => void updateSettings(store, { [setting]: isOn }).catch(reportWriteFailure)}
    />
  );

  return (
    <Sheet title={t('menu.title')} subtitle={list.name} onClose={onClose}>
      <UndoRow worldId={list.worldId} onPress={onClose} />
      <RowGroup>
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
        <Row icon={Copy} title={t('menu.duplicate')} onPress={() => onOpenSheet('duplicate')} />
        <Row icon={Pencil} title={t('menu.rename')} onPress={() => onOpenSheet('rename')} />
        <Row
          isDestructive
          icon={Trash2}
          title={t('menu.delete')}
          onPress={() => onOpenSheet('delete')}
        />
        {acceptsMaterials && renderSwitch('compactRows')}
        {renderSwitch('keepAwake')}
      </RowGroup>
    </Sheet>
  );
}
