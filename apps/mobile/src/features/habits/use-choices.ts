import {
  createFarmChoice,
  createStationChoice,
  parseChoices,
  type PlanChoiceEntry,
} from '@village-planner/catalog/planner';
import type { OpInput } from '@village-planner/domain';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observePlanChoices } from '../../data/store/queries/worlds.ts';
import { useTranslation } from '../../i18n/index.ts';
import { useSaveChange } from '../undo/use-save-change.ts';

export function createChoiceOp(args: PlanChoiceEntry): OpInput {
  return { kind: 'plan.choose', args };
}

/** The world's choices. Each function resolves with whether its change was saved. */
export function useChoices(worldId: string) {
  const { t } = useTranslation('plan');
  const saveChange = useSaveChange(worldId);
  const entries = useQuery(observePlanChoices, worldId);

  function saveSwitch(op: OpInput, setting: string, isOn: boolean): Promise<boolean> {
    const description = t(isOn ? 'habits.turnedOn' : 'habits.turnedOff', { setting });
    return saveChange({ ops: [op], description }, { isQuiet: true });
  }

  return {
    choices: parseChoices(entries ?? []),
    saveSwitch,
    saveChoice: (entry: PlanChoiceEntry, names: { subject: string; choice: string }) =>
      saveChange({ ops: [createChoiceOp(entry)], description: t('habits.chosen', names) }),
    saveFarm: (itemId: string, item: string, hasFarm: boolean) =>
      saveSwitch(
        createChoiceOp(createFarmChoice(itemId, hasFarm)),
        t('habits.farm', { item }),
        hasFarm,
      ),
    saveStation: (itemId: string, item: string, isOwned: boolean) =>
      saveSwitch(
        createChoiceOp(createStationChoice(itemId, isOwned)),
        t('stations.have', { item }),
        isOwned,
      ),
  };
}
