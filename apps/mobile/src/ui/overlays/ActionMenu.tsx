import { Row, RowGroup } from '../controls/Row.tsx';
import type { IconComponent } from '../primitives/Icon.tsx';
import { Sheet } from './Sheet.tsx';
import type { SheetHeaderProps } from './SheetFrame.tsx';

export interface MenuAction {
  label: string;
  description?: string;
  icon: IconComponent;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

interface ActionMenuProps extends SheetHeaderProps {
  /** `false` entries are skipped, so an action can be conditional. */
  actions: readonly (MenuAction | false)[];
  /** Called after a dismissal, and also just before the chosen action's `onPress`. */
  onClose: () => void;
}

export function ActionMenu({ actions, onClose, ...headerProps }: ActionMenuProps) {
  return (
    <Sheet {...headerProps} onClose={onClose}>
      <RowGroup>
        {actions
          .filter((action) => action !== false)
          .map(({ label, description, onPress, ...rowProps }, index) => (
            <Row
              key={`${index} ${label}`}
              {...rowProps}
              title={label}
              subtitle={description}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
}
