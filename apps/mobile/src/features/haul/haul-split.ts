import { distributeAmount, getRemaining, type ItemLine, type Share } from '@village-planner/domain';
import { parseAmount, type AmountError } from '@village-planner/domain/validation';

/** What the player typed into the shares of one item, by list id. Null is Storage. */
export type ShareTexts = ReadonlyMap<string | null, string>;

export interface SplitShare extends Share {
  /** Undefined while the share is automatic. */
  text: string | undefined;
  error: AmountError | undefined;
  completesLine: boolean;
}

export interface Split {
  /** One for each line, and then Storage's. */
  shares: SplitShare[];
  sum: number;
  isValid: boolean;
}

/** Typed shares are fixed. The rest of `amount` fills the other `lines` in order, then Storage. */
export function createSplit(
  amount: number,
  lines: readonly ItemLine[],
  stackSize: number,
  texts: ShareTexts = new Map(),
): Split {
  const sumAmounts = (shares: readonly Share[]) =>
    shares.reduce((sum, share) => sum + share.amount, 0);

  const typedShares = [...lines, undefined].map((line) => {
    const listId = line?.listId ?? null;
    const text = texts.get(listId);
    const parsed = parseAmount(text?.trim() || '0', stackSize);
    const error = parsed.ok ? undefined : parsed.reason;
    return { line, listId, text, error, amount: parsed.ok ? parsed.value : 0 };
  });
  const automaticShares = distributeAmount(
    Math.max(amount - sumAmounts(typedShares), 0),
    lines.filter(({ listId }) => !texts.has(listId)),
  ).filter(({ listId }) => !texts.has(listId));

  const shares = typedShares.map(({ line, ...typedShare }) => {
    const automaticShare = automaticShares.find(({ listId }) => listId === typedShare.listId);
    const share = { ...typedShare, ...automaticShare };
    return { ...share, completesLine: line !== undefined && share.amount >= getRemaining(line) };
  });
  const sum = sumAmounts(shares);
  return { shares, sum, isValid: sum === amount && shares.every(({ error }) => !error) };
}
