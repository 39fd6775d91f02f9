import type { ItemCatalog } from '@village-planner/catalog/items';
import type { List, World } from '@village-planner/domain';
import { useAppNavigation } from '../../navigation/index.ts';
import { ExportListSheet } from '../transfer/index.ts';
import { DeleteListDialog, RenameListSheet } from '../worlds/index.ts';
import { AddTaskSheet } from './AddTaskSheet.tsx';
import { QuickRequestSheet } from './QuickRequestSheet.tsx';
import { ReplaceFamilySheet } from './ReplaceFamilySheet.tsx';
import { DuplicateListSheet, ScaleListSheet } from './ScaleSheets.tsx';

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
