import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../primitives/Text.tsx';
import { Touchable, type TouchableProps } from '../primitives/Touchable.tsx';
import { createStyles } from '../theme/ThemeScope.tsx';
import { ItemIcon } from './ItemIcon.tsx';

const DEFAULT_SIZE = 44;
const ICON_TO_SLOT_RATIO = 8 / 11;

export interface ItemSlotProps {
  /** Omitted: an empty slot, or one that shows `children`. */
  itemId?: string | null;
  size?: number;
  /** Drawn in the corner, as in an inventory. */
  count?: number | string;
  /** Makes the slot a control. */
  buttonProps?: Omit<TouchableProps, 'style'> & { 'aria-label': string };
  children?: ReactNode;
}

function getSizeStyle(size: number) {
  return { width: size, height: size, borderRadius: size / 5 };
}

/** Without `buttonProps` it is hidden from screen readers: name the item in text beside it. */
export function ItemSlot({
  itemId,
  size = DEFAULT_SIZE,
  count,
  buttonProps,
  children,
}: ItemSlotProps) {
  const styles = useStyles();
  const Frame = buttonProps ? Touchable : View;
  return (
    <Frame
      {...(buttonProps ?? { 'aria-hidden': true })}
      style={size === DEFAULT_SIZE ? styles.slot : [styles.slot, getSizeStyle(size)]}
    >
      {itemId ? (
        <ItemIcon itemId={itemId} size={Math.round(size * ICON_TO_SLOT_RATIO)} />
      ) : (
        children
      )}
      {count !== undefined && (
        <Text aria-hidden variant="micro" allowFontScaling={false} style={styles.count}>
          {count}
        </Text>
      )}
    </Frame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  slot: {
    ...getSizeStyle(DEFAULT_SIZE),
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.slot,
    boxShadow: 'inset 1.5px 1.5px 0 rgba(0, 0, 0, 0.1)',
  },
  count: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: 3,
    borderRadius: 6,
    backgroundColor: colors.slot,
    fontSize: 12,
    fontWeight: '800',
  },
}));
