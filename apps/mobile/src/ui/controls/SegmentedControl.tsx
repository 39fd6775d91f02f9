import { View } from 'react-native';
import { Text } from '../primitives/Text.tsx';
import { Touchable } from '../primitives/Touchable.tsx';
import { createStyles } from '../theme/ThemeScope.tsx';
import { radii, sizes, spacing } from '../theme/tokens.ts';

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text
              variant="label"
              align="center"
              maxFontSizeMultiplier={1.4}
              color={isSelected ? 'text' : 'muted'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radii.md, backgroundColor: colors.sunken },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    padding: spacing.xxs,
    // The border insets the selected segment without shrinking its touch target.
    borderWidth: 3,
    borderColor: colors.sunken,
    borderRadius: radii.md,
  },
  selectedSegment: { backgroundColor: colors.card },
}));
