import { CREATE_VERSION, findGuide, type Guide } from '@village-planner/catalog/guides';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useRef, type ComponentRef, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useItemName } from '../../data/catalog/items.ts';
import { GuideFigures } from '../../features/guides/GuideFigures.tsx';
import { GuideParts } from '../../features/guides/GuideParts.tsx';
import { StepControls } from '../../features/guides/StepControls.tsx';
import { StepPager } from '../../features/guides/StepPager.tsx';
import { useStepIndex } from '../../features/guides/use-step-index.ts';
import { useAppNavigation, type ScreenProps } from '../../features/navigation/index.ts';
import { joinDetails, useLanguage, useTranslation } from '../../i18n/index.ts';
import {
  announceMessage,
  EmptyState,
  Header,
  Screen,
  ScreenScrollView,
  useIsWide,
  useShortcut,
} from '../../ui/index.ts';

export function GuideReaderScreen({ route }: ScreenProps<'GuideReader'>) {
  const { guideId, worldId, step } = route.params;
  const guide = findGuide(guideId);
  if (!guide) return <GuideNotFound worldId={worldId} />;
  return <GuideReader key={guideId} guide={guide} stepParam={step} worldId={worldId} />;
}

function GuideNotFound({ worldId }: { worldId?: string }) {
  const { t } = useTranslation('guides');
  const navigation = useAppNavigation();
  return (
    <Screen>
      <Header title={t('title')} />
      <ScreenScrollView>
        <EmptyState
          icon={BookOpen}
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{
            label: t('showAll'),
            onPress: () => navigation.replace('GuideList', { worldId }),
          }}
        />
      </ScreenScrollView>
    </Screen>
  );
}

interface GuideReaderProps {
  guide: Guide;
  stepParam?: number;
  worldId?: string;
}

/** Holds the step, so that a turn does not render the rest of the screen. */
function StepColumn({ guide, stepParam, worldId, children }: PropsWithChildren<GuideReaderProps>) {
  const { t } = useTranslation('guides');
  const language = useLanguage();
  const [stepIndex, setStepIndex] = useStepIndex(guide, stepParam);
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);

  function announceStep(index: number, text: string) {
    const position = t('stepPosition', { step: index + 1, total: guide.steps.length });
    announceMessage(joinDetails(position, text));
  }

  function changeStep(index: number) {
    const step = guide.steps[index];
    if (!step) return;
    setStepIndex(index);
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    // The new step is painted first.
    requestAnimationFrame(() => setTimeout(() => announceStep(index, step[language])));
  }

  useShortcut('ArrowLeft', () => changeStep(stepIndex - 1));
  useShortcut('ArrowRight', () => changeStep(stepIndex + 1));

  return (
    <View style={styles.stepColumn}>
      <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
        <StepPager guide={guide} stepIndex={stepIndex} onChangeStep={changeStep} />
        {children}
      </ScrollView>
      <StepControls
        guide={guide}
        stepIndex={stepIndex}
        worldId={worldId}
        onChangeStep={changeStep}
      />
    </View>
  );
}

function GuideReader(props: GuideReaderProps) {
  const { guide, worldId } = props;
  const language = useLanguage();
  const isWide = useIsWide();
  const itemName = useItemName(guide.itemIds[0]);
  const details = (
    <>
      <GuideFigures guide={guide} />
      <GuideParts guide={guide} worldId={worldId} />
    </>
  );
  return (
    <Screen isFullWidth>
      <View style={[styles.reader, isWide && styles.wideReader]}>
        <Header
          title={guide.title[language]}
          subtitle={joinDetails(itemName, `Create ${CREATE_VERSION}`)}
        />
        <View style={styles.columns}>
          <StepColumn {...props}>{!isWide && details}</StepColumn>
          {isWide && (
            <ScrollView keyboardShouldPersistTaps="handled" style={styles.partsColumn}>
              {details}
            </ScrollView>
          )}
        </View>
      </View>
    </Screen>
  );
}

/** Keeps a picture and its text within an 800-point window. */
const STEP_COLUMN_MAX_WIDTH = 620;
const PARTS_COLUMN_WIDTH = 350;

const styles = StyleSheet.create({
  reader: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: STEP_COLUMN_MAX_WIDTH },
  wideReader: { maxWidth: STEP_COLUMN_MAX_WIDTH + PARTS_COLUMN_WIDTH },
  columns: { flex: 1, flexDirection: 'row' },
  stepColumn: { flex: 1 },
  partsColumn: { flexGrow: 0, width: PARTS_COLUMN_WIDTH },
});
