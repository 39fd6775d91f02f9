import {
  drawStepPicture,
  isMistakeStep,
  PICTURE_HEIGHT,
  PICTURE_WIDTH,
  type Guide,
  type GuideStep,
} from '@village-planner/catalog/guides';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { joinDetails, useLanguage, useTranslation } from '../../i18n/index.ts';
import { Badge, createStyles, Heading, radii, spacing, Text, useTheme } from '../../ui/index.ts';
import { PictureView } from './PictureView.tsx';

interface StepPictureProps {
  guide: Guide;
  stepIndex: number;
}

function StepPicture({ guide, stepIndex }: StepPictureProps) {
  const { t } = useTranslation('guides');
  const language = useLanguage();
  const { appearance } = useTheme();
  const picture = drawStepPicture(guide, stepIndex, appearance, language);
  const label = joinDetails(
    t('picture', { step: stepIndex + 1 }),
    ...picture.texts.map(({ text }) => text),
  );
  return <PictureView accessible role="img" aria-label={label} picture={picture} />;
}

interface StepPageProps extends StepPictureProps {
  step: GuideStep;
  /** False reserves the picture's space without drawing it. */
  hasPicture: boolean;
}

export function StepPage({ guide, step, stepIndex, hasPicture }: StepPageProps) {
  const { t } = useTranslation('guides');
  const language = useLanguage();
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <View style={styles.picture}>
        {hasPicture && <StepPicture guide={guide} stepIndex={stepIndex} />}
      </View>
      <View style={styles.caption}>
        <Heading variant="label" color="accent">
          {t('stepPosition', { step: stepIndex + 1, total: guide.steps.length })}
        </Heading>
        {isMistakeStep(step) && (
          <Badge tone="warning" icon={TriangleAlert} label={t('commonMistake')} />
        )}
      </View>
      <Text>{step[language]}</Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  picture: {
    aspectRatio: PICTURE_WIDTH / PICTURE_HEIGHT,
    marginBottom: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.sunken,
  },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.sm,
    minHeight: spacing.xl,
  },
}));
