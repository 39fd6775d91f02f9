import Check from 'lucide-react-native/icons/check';
import { useTranslation } from '../../i18n/index.ts';
import { getRowPosition, Icon, RowGroup, Sheet, SheetList } from '../../ui/index.ts';
import type { RecipeView } from './recipe-view.ts';
import { ResourceRow } from './ResourceRow.tsx';

const MAX_UNVIRTUALIZED_COUNT = 8;

interface AlternativesSheetProps {
  view: RecipeView;
  memberIds: readonly string[];
  /** Given: the player picks a member. Omitted: each member is a link. */
  selectedId?: string;
  onSelect: (resourceId: string) => void;
  /** Called after a dismissal, and also just before `onSelect`. */
  onClose: () => void;
}

export function AlternativesSheet({
  view,
  memberIds,
  selectedId,
  onSelect,
  onClose,
}: AlternativesSheetProps) {
  const { t } = useTranslation('itemDetail');
  const isPicker = selectedId !== undefined;
  const isVirtualized = memberIds.length > MAX_UNVIRTUALIZED_COUNT;

  const renderMember = (resourceId: string, index: number) => (
    <ResourceRow
      key={resourceId}
      view={view}
      resourceId={resourceId}
      position={getRowPosition(index, memberIds.length)}
      role={isPicker ? 'radio' : 'button'}
      aria-checked={isPicker ? resourceId === selectedId : undefined}
      hasChevron={!isPicker}
      trailing={resourceId === selectedId && <Icon icon={Check} color="accent" />}
      onPress={() => {
        onClose();
        onSelect(resourceId);
      }}
    />
  );

  return (
    <Sheet
      title={t(isPicker ? 'alternatives.pick' : 'alternatives.browse')}
      variant={isVirtualized ? 'tall' : 'fit'}
      onClose={onClose}
    >
      {isVirtualized ? (
        <SheetList
          data={memberIds}
          keyExtractor={(resourceId) => resourceId}
          estimatedItemSize={61}
          renderItem={({ item, index }) => renderMember(item, index)}
        />
      ) : (
        <RowGroup>{memberIds.map(renderMember)}</RowGroup>
      )}
    </Sheet>
  );
}
