import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n/index.ts';
import { Chip, ChipRow, spacing, Toolbar } from '../../ui/index.ts';
import { usePlanScreen } from './plan-context.ts';

export function PlanChips({ children }: { children: ReactNode }) {
  const { t } = useTranslation('plan');
  return (
    <Toolbar style={styles.toolbar}>
      <ChipRow label={t('options')}>{children}</ChipRow>
    </Toolbar>
  );
}

export function HabitsChip() {
  const { t } = useTranslation('plan');
  const { openSheet } = usePlanScreen();
  return (
    <Chip
      role="button"
      icon={SlidersHorizontal}
      label={t('habits.title')}
      onPress={() => openSheet({ kind: 'habits' })}
    />
  );
}

const styles = StyleSheet.create({
  toolbar: { marginTop: -spacing.xs, paddingBottom: spacing.xs },
});
