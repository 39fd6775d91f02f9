import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Card,
  createStyles,
  Heading,
  Icon,
  radii,
  spacing,
  Text,
  type IconComponent,
} from '../../ui/index.ts';

interface PromptCardProps {
  icon: IconComponent;
  title: string;
  message: string;
  children: ReactNode;
}

/** The one step that the player must take next, with its controls. */
export function PromptCard({ icon, title, message, children }: PromptCardProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.iconTile}>
        <Icon icon={icon} size={28} color="accent" />
      </View>
      <View style={styles.column}>
        <Heading align="center">{title}</Heading>
        <Text color="muted" align="center">
          {message}
        </Text>
      </View>
      <View style={styles.column}>{children}</View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    alignItems: 'center',
    gap: spacing.lg,
    marginTop: spacing.sm,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
  iconTile: { padding: spacing.lg, borderRadius: radii.lg, backgroundColor: colors.accentTint },
  column: { gap: spacing.sm, width: '100%', maxWidth: 380 },
}));
