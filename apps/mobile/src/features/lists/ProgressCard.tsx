import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/index.ts';
import { createStyles, PressableCard, ProgressBar, spacing, Text } from '../../ui/index.ts';

interface ProgressCardProps {
  title: string;
  /** Drawn at the end of the title's line. */
  icons?: ReactNode;
  percent: number;
  /** The share of the raw materials that is gathered, from 0 to 1. */
  gatheredFraction: number | undefined;
  isSelected: boolean;
  /** Leaves room for a button that the caller lays over the card's right edge. */
  hasMenuButton?: boolean;
  testID?: string;
  onPress: () => void;
  onLongPress?: () => void;
  /** Captions. */
  children: ReactNode;
}

export function ProgressCard({
  title,
  icons,
  percent,
  gatheredFraction,
  isSelected,
  hasMenuButton = false,
  children,
  ...cardProps
}: ProgressCardProps) {
  const styles = useStyles();
  const { formatPercent } = useFormatters();
  return (
    <PressableCard
      {...cardProps}
      aria-current={isSelected ? 'page' : undefined}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <View style={[styles.summary, hasMenuButton && styles.summaryBesideMenu]}>
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <Text variant="headline" style={styles.title}>
              {title}
            </Text>
            {icons}
          </View>
          {children}
        </View>
        <Text variant="number" color="accent">
          {formatPercent(percent)}
        </Text>
      </View>
      <ProgressBar fraction={percent / 100} secondaryFraction={gatheredFraction} />
    </PressableCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexGrow: 1, gap: 6, paddingTop: 10 },
  selectedCard: { boxShadow: `inset 0 0 0 2px ${colors.accent}` },
  summary: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summaryBesideMenu: { paddingRight: spacing.xl + spacing.xs },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1, minWidth: 0 },
}));
