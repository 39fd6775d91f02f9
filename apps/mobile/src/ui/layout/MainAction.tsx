import { View } from 'react-native';
import { Button } from '../controls/Button.tsx';
import type { IconComponent } from '../primitives/Icon.tsx';
import { createStyles } from '../theme/ThemeScope.tsx';
import { spacing } from '../theme/tokens.ts';

interface MainActionProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

/** A screen's main button. Render it after the scrolling content, of which it covers nothing. */
export function MainAction(props: MainActionProps) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Button {...props} size="compact" style={styles.button} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.sunken,
  },
  button: { width: '100%', maxWidth: 420, gap: spacing.sm },
}));
