import { useTranslation } from '../../i18n/index.ts';
import { Sheet } from '../../ui/index.ts';
import { HowWePlay } from '../habits/HowWePlay.tsx';
import { ChoiceSheet } from './ChoiceSheet.tsx';
import { ItemAmountSheet, ItemSheet } from './ItemSheets.tsx';
import { LeftoverSheet } from './LeftoverSheet.tsx';
import { MaterialAmountSheet, MaterialJobSheet, MaterialSheet } from './MaterialSheets.tsx';
import { usePlanScreen, type PlanSheetState } from './plan-context.ts';
import { RunSheet } from './RunSheet.tsx';
import { StationSheet } from './StationSheet.tsx';
import { SubstituteSheet } from './SubstituteSheet.tsx';

export function PlanSheet({ sheet, onClose }: { sheet: PlanSheetState; onClose: () => void }) {
  const { t } = useTranslation('plan');
  const { world } = usePlanScreen();
  switch (sheet.kind) {
    case 'material':
      return <MaterialSheet itemId={sheet.resourceId} onClose={onClose} />;
    case 'materialAmount':
      return <MaterialAmountSheet itemId={sheet.resourceId} onClose={onClose} />;
    case 'substitute':
      return <SubstituteSheet itemId={sheet.resourceId} onClose={onClose} />;
    case 'job':
      return <MaterialJobSheet itemIds={sheet.itemIds} onClose={onClose} />;
    case 'item':
      return <ItemSheet itemId={sheet.resourceId} onClose={onClose} />;
    case 'itemAmount':
      return <ItemAmountSheet itemId={sheet.resourceId} onClose={onClose} />;
    case 'choice':
      return <ChoiceSheet resourceId={sheet.resourceId} onClose={onClose} />;
    case 'runs':
      return (
        <RunSheet stepKey={sheet.stepKey} initialRunCount={sheet.runCount} onClose={onClose} />
      );
    case 'stations':
      return <StationSheet onClose={onClose} />;
    case 'leftovers':
      return <LeftoverSheet onClose={onClose} />;
    case 'habits':
      return (
        <Sheet title={t('habits.title')} subtitle={t('choice.scope')} onClose={onClose}>
          <HowWePlay world={world} />
        </Sheet>
      );
  }
}
