import { findNextGuide, type Guide } from '@village-planner/catalog/guides';
import { View } from 'react-native';
import { useTranslation } from '../../i18n/index.ts';
import { Button, createStyles, spacing } from '../../ui/index.ts';
import { useAppNavigation } from '../navigation/index.ts';

interface StepControlsProps {
  guide: Guide;
  stepIndex: number;
  worldId?: string;
  onChangeStep: (stepIndex: number) => void;
}

/** Step progress with Back and Next. After the last step, Next leads to the following guide. */
export function StepControls({ guide, stepIndex, worldId, onChangeStep }: StepControlsProps) {
  const { t } = useTranslation('guides');
  const navigation = useAppNavigation();
  const styles = useStyles();

  function getForwardAction() {
    if (stepIndex < guide.steps.length - 1)
      return { label: t('next'), onPress: () => onChangeStep(stepIndex + 1) };
    const nextGuide = findNextGuide(guide);
    if (!nextGuide) return { label: t('finish'), onPress: () => navigation.goBack() };
    return {
      label: t('nextGuide'),
      onPress: () => navigation.replace('GuideReader', { guideId: nextGuide.id, worldId }),
    };
  }

  return (
    <View style={styles.controls}>
      <View aria-hidden style={styles.progress}>
        {guide.steps.map((_, index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.filledSegment]} />
        ))}
      </View>
      <View style={styles.buttons}>
        <Button
          variant="outline"
          label={t('back')}
          aria-label={t('backLabel')}
          disabled={stepIndex === 0}
          onPress={() => onChangeStep(stepIndex - 1)}
          style={styles.backButton}
        />
        <Button {...getForwardAction()} style={styles.forwardButton} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  progress: { flexDirection: 'row', gap: spacing.xxs },
  segment: { flex: 1, height: spacing.xs, backgroundColor: colors.line },
  filledSegment: { backgroundColor: colors.accent },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  backButton: { flexGrow: 1, minWidth: '36%' },
  forwardButton: { flexGrow: 1, minWidth: '58%' },
}));
