import type { List } from '@village-planner/domain';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from '../../i18n/index.ts';
import { Row } from '../../ui/index.ts';
import { ListDetailsSheet } from './ListDetailsSheet.tsx';
import { useListActions } from './use-list-actions.ts';

/** The rows that a list's own menu and its card's menu share. `onClose` closes that menu. */
export function ListMenuRows({ list, onClose }: { list: List; onClose: () => void }) {
  const { t } = useTranslation('worlds');
  const { convertToProject, archiveList, unarchiveList } = useListActions(list);
  const [isEditingDetails, setIsEditingDetails] = useState(false);

  function runAction(action: () => Promise<boolean>) {
    onClose();
    void action();
  }

  return (
    <>
      <Row icon={MapPin} title={t('list.details')} onPress={() => setIsEditingDetails(true)} />
      {list.kind === 'materials' && (
        <Row
          icon={ListChecks}
          title={t('list.convert')}
          onPress={() => runAction(convertToProject)}
        />
      )}
      {list.archived ? (
        <Row
          icon={ArchiveRestore}
          title={t('list.unarchive')}
          onPress={() => runAction(unarchiveList)}
        />
      ) : (
        <Row icon={Archive} title={t('list.archive')} onPress={() => runAction(archiveList)} />
      )}
      {isEditingDetails && <ListDetailsSheet list={list} onClose={onClose} />}
    </>
  );
}
