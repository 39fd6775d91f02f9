import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ItemIcon } from './ItemIcon.tsx';
import { Text } from './Text.tsx';
import { createStyles } from './theme/ThemeScope.tsx';

const ICON_TO_SLOT_RATIO = 8 / 11;

interface ItemSlotProps {
  /** Omitted: an empty slot, or one that shows `children`. */
  itemId?: string | null;
  size?: number;
  /** Drawn in the corner, as in an inventory. */
  count?: number | string;
  children?: ReactNode;
}

/** Hidden from screen readers: name the item in text or on the enclosing control. */
export function ItemSlot({ itemId, size = 44, count, children }: ItemSlotProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.slot, { width: size, height: size, borderRadius: size / 5 }]}>
      {itemId ? (
        <ItemIcon itemId={itemId} size={Math.round(size * ICON_TO_SLOT_RATIO)} />
      ) : (
        children
      )}
      {count !== undefined && (
        <Text variant="micro" allowFontScaling={false} style={styles.count}>
          {count}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  slot: {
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
