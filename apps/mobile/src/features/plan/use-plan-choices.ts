import { parseChoices, type PlanChoiceEntry } from '@village-planner/catalog/planner';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observePlanChoices } from '../../data/store/queries/worlds.ts';
import { useDispatch } from '../save/use-dispatch.ts';
import { usePlanScreen } from './plan-context.ts';

/** The world's choices, and a function that saves one and then calls `onSaved`. */
export function usePlanChoices(onSaved: () => void) {
  const dispatch = useDispatch();
  const { worldId } = usePlanScreen();
  const rows = useQuery(observePlanChoices, worldId);

  async function saveChoice(choice: PlanChoiceEntry): Promise<void> {
    if (await dispatch(worldId, [{ kind: 'plan.choose', args: choice }])) onSaved();
  }

  return { choices: parseChoices(rows ?? []), saveChoice };
}
