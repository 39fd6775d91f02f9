import type { ItemCatalog } from '@village-planner/catalog/items';
import type { List, World } from '@village-planner/domain';
import { ExportListSheet } from '../../features/export/ExportListSheet.tsx';
import { AddTaskSheet } from '../../features/lines/AddTaskSheet.tsx';
import { DeleteListDialog, RenameListSheet } from '../../features/lists/ListSheets.tsx';
import { useAppNavigation } from '../../features/navigation/index.ts';
import { ReplaceFamilySheet } from '../../features/replace/ReplaceFamilySheet.tsx';
import { QuickRequestSheet } from '../../features/request/QuickRequestSheet.tsx';
import { DuplicateListSheet, ScaleListSheet } from '../../features/scale/ScaleSheets.tsx';

export type ListSheetKind =
  'request' | 'addTask' | 'export' | 'replaceFamily' | 'scale' | 'duplicate' | 'rename' | 'delete';

interface ListSheetProps {
  kind: ListSheetKind;
  world: World;
  list: List;
  catalog: ItemCatalog;
  onClose: () => void;
}

/** The open sheet that acts on the whole list. */
export function ListSheet({ kind, world, list, catalog, onClose }: ListSheetProps) {
  const navigation = useAppNavigation();

  switch (kind) {
    case 'request':
      return <QuickRequestSheet world={world} listId={list.id} onClose={onClose} />;
    case 'addTask':
      return <AddTaskSheet list={list} onClose={onClose} />;
    case 'export':
      return <ExportListSheet worldId={world.id} listId={list.id} onClose={onClose} />;
    case 'replaceFamily':
      return (
        <ReplaceFamilySheet world={world} listId={list.id} catalog={catalog} onClose={onClose} />
      );
    case 'scale':
      return <ScaleListSheet list={list} onClose={onClose} />;
    case 'duplicate':
      return <DuplicateListSheet list={list} onClose={onClose} />;
    case 'rename':
      return <RenameListSheet list={list} onClose={onClose} />;
    case 'delete':
      return (
        <DeleteListDialog list={list} onClose={onClose} onDeleted={() => navigation.goBack()} />
      );
  }
}
