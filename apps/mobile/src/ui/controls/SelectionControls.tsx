import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Platform, Switch, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../primitives/Icon.tsx';
import { Touchable } from '../primitives/Touchable.tsx';
import { createStyles, useTheme } from '../theme/ThemeScope.tsx';
import { radii, sizes } from '../theme/tokens.ts';
import { Row, type RowPosition } from './Row.tsx';

function CheckMark({ isChecked, isRound = false }: { isChecked: boolean; isRound?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isRound && styles.roundMark, isChecked && styles.checkedMark]}>
      {isChecked && <Icon icon={Check} size={17} color="onAccent" />}
    </View>
  );
}

interface ToggleProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  disabled?: boolean;
}

/** A checkbox without visible text; `label` is for screen readers. */
export function Checkbox({
  label,
  isChecked,
  onChange,
  disabled,
}: ToggleProps & { label: string }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
      style={styles.touchTarget}
    >
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
}

interface SelectionRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  position?: RowPosition;
  style?: StyleProp<ViewStyle>;
}

export function CheckboxRow({ isChecked, onChange, ...props }: SelectionRowProps & ToggleProps) {
  return (
    <Row
      {...props}
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={<CheckMark isChecked={isChecked} />}
    />
  );
}

interface RadioRowProps extends SelectionRowProps {
  isSelected: boolean;
  onPress: () => void;
  disabled?: boolean;
}

export function RadioRow({ isSelected, ...props }: RadioRowProps) {
  return (
    <Row
      {...props}
      role="radio"
      aria-checked={isSelected}
      trailing={<CheckMark isRound isChecked={isSelected} />}
    />
  );
}

const THUMB_COLOR = '#ffffff';
const PLATFORM_SWITCH_PROPS = Platform.select({ web: { activeThumbColor: THUMB_COLOR } });

export function SwitchRow({
  isChecked,
  onChange,
  disabled,
  ...props
}: SelectionRowProps & ToggleProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row
      {...props}
      trailing={
        <Switch
          {...PLATFORM_SWITCH_PROPS}
          aria-label={props.title}
          value={isChecked}
          disabled={disabled}
          onValueChange={onChange}
          thumbColor={THUMB_COLOR}
          trackColor={{ true: colors.accent, false: colors.outline }}
          style={Platform.OS === 'web' && styles.webSwitch}
        />
      }
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  touchTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radii.sm,
  },
  roundMark: { borderRadius: radii.pill },
  checkedMark: { borderColor: colors.accent, backgroundColor: colors.accent },
  webSwitch: { height: 26 },
}));
