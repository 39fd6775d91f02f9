import { findAnyKind, listMemberSelections, type Plan } from '@village-planner/catalog/planner';

/** The items that every recipe behind an "Any log" row accepts, `itemId` first. */
export function listSubstituteIds(plan: Plan, itemId: string): string[] {
  const anyKind = findAnyKind(plan, itemId);
  if (!anyKind) return [itemId];
  const { defaults } = plan.graph.settings.book;
  const getRawId = (memberId: string) =>
    anyKind === 'log' ? defaults.findWood(memberId) : memberId;
  const [firstIds = [], ...otherIds] = listMemberSelections(plan, itemId)
    .filter(({ memberId }) => getRawId(memberId) === itemId)
    .map(({ ingredient }) => ingredient.members.flatMap((memberId) => getRawId(memberId) ?? []))
    // A tag of a single wood, such as the input of oak planks, follows the wood that is brought.
    .filter((rawIds) => rawIds.some((rawId) => rawId !== itemId));
  const commonIds = firstIds.filter((rawId) => otherIds.every((rawIds) => rawIds.includes(rawId)));
  return [...new Set([itemId, ...commonIds])];
}
