import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { use, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Icon, type IconComponent } from '../primitives/Icon.tsx';
import { IsInsideSheetContext } from '../primitives/sheet-context.ts';
import { Text } from '../primitives/Text.tsx';
import { Touchable, type TouchableProps } from '../primitives/Touchable.tsx';
import { createStyles } from '../theme/ThemeScope.tsx';
import { radii, spacing } from '../theme/tokens.ts';

export type RowPosition = 'only' | 'first' | 'middle' | 'last';

export function getRowPosition(index: number, rowCount: number): RowPosition {
  if (rowCount === 1) return 'only';
  if (index === 0) return 'first';
  return index === rowCount - 1 ? 'last' : 'middle';
}

interface RowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  /** A string is drawn as a muted caption. */
  subtitle?: ReactNode;
  icon?: IconComponent;
  leading?: ReactNode;
  /** Inside the pressable area: a number, a badge. */
  trailing?: ReactNode;
  /** Beside the pressable area: a control of its own, such as a star. */
  action?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  /** Rounds a virtualized row as part of a group. Omit it inside `RowGroup`. */
  position?: RowPosition;
}

export function Row({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  action,
  hasChevron = false,
  isDestructive = false,
  position = 'middle',
  style,
  testID,
  ...touchableProps
}: RowProps) {
  const styles = useStyles();
  const isInsideSheet = use(IsInsideSheetContext);
  const color = isDestructive ? 'danger' : 'text';

  const bodyStyle = [styles.body, isInsideSheet && styles.sheetBody];
  const content = (
    <>
      {icon && <Icon icon={icon} color={color} />}
      {leading}
      <View style={styles.texts}>
        <Text variant="headline" color={color}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="muted" />}
    </>
  );

  const Body = touchableProps.onPress ? Touchable : View;
  const frameStyle = [styles.frame, styles[position], style];
  if (!action) {
    return (
      <Body testID={testID} {...touchableProps} style={[bodyStyle, frameStyle]}>
        {content}
      </Body>
    );
  }
  return (
    <View testID={testID} style={frameStyle}>
      <Body {...touchableProps} style={[bodyStyle, styles.bodyBesideAction]}>
        {content}
      </Body>
      {action}
    </View>
  );
}

/** A card of `Row`s with separators between them. */
export function RowGroup({ style, children, ...props }: ViewProps) {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.group, style]}>
      <View style={styles.groupContent}>{children}</View>
    </View>
  );
}

const SEPARATOR_WIDTH = 1;

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderColor: colors.sunken,
    backgroundColor: colors.card,
  },
  only: { borderRadius: radii.lg },
  first: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  middle: { borderTopWidth: SEPARATOR_WIDTH },
  last: {
    borderTopWidth: SEPARATOR_WIDTH,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  bodyBesideAction: { flex: 1, borderRadius: radii.lg },
  sheetBody: { paddingHorizontal: spacing.xs },
  texts: { flex: 1 },
  group: { overflow: 'hidden', borderRadius: radii.lg, backgroundColor: colors.card },
  // Clips the first row's separator, whichever child renders first.
  groupContent: { marginTop: -SEPARATOR_WIDTH },
}));
