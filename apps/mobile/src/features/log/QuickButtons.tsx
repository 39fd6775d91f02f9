import type { LogEntry } from '@village-planner/domain';
import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n/index.ts';
import { Button, spacing } from '../../ui/index.ts';
import { CompletionMark } from './CompletionMark.tsx';

const QUICK_AMOUNTS = [1, 16, 64];

interface QuickButtonsProps {
  itemName: string;
  /** Replaces Mark done with a check mark of the same size, so that no button moves. */
  isComplete: boolean;
  onLog: (entry: LogEntry) => void;
  /** A trailing control. */
  children?: ReactNode;
}

export function QuickButtons({ itemName, isComplete, onLog, children }: QuickButtonsProps) {
  const { t } = useTranslation('logging');
  return (
    <View style={styles.row}>
      {QUICK_AMOUNTS.map((amount) => (
        <Button
          key={amount}
          isRepeatable
          variant="tinted"
          size="compact"
          label={`+${amount}`}
          aria-label={`+${amount}, ${itemName}`}
          onPress={() => onLog({ mode: 'collected', amount })}
          style={styles.quickButton}
        />
      ))}
      <View style={styles.completionArea}>
        <CompletionMark itemName={itemName} isComplete={isComplete} />
        {!isComplete && (
          <Button
            variant="outline"
            size="compact"
            label={t('markDone')}
            aria-label={`${t('markDone')}, ${itemName}`}
            onPress={() => onLog({ mode: 'done' })}
            style={styles.doneButton}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  quickButton: { flexGrow: 1, paddingHorizontal: spacing.xs },
  completionArea: {
    flexGrow: 3,
    flexBasis: 64 * PixelRatio.getFontScale(),
    justifyContent: 'center',
  },
  doneButton: { paddingVertical: 0, paddingHorizontal: spacing.xxs },
});
