import { getRemaining, STACKS_PER_SHULKER_BOX, type LineAmounts } from '@village-planner/domain';
import { use, type ComponentProps } from 'react';
import { joinDetails, useFormatters } from '../../i18n/index.ts';
import { createScreenContext, ProgressBar, Text, useIsWide } from '../../ui/index.ts';
import { AmountButton } from '../log/AmountButton.tsx';
import { useAmountTexts } from '../log/use-amount-texts.ts';

/** Lets an entry render the three components below, and not the card around them. */
export const LineAmountsContext = createScreenContext<LineAmounts>({ have: 0, target: 0 });

export function LineAmountButton(
  props: Omit<ComponentProps<typeof AmountButton>, keyof LineAmounts>,
) {
  const { have, target } = use(LineAmountsContext);
  return <AmountButton have={have} target={target} {...props} />;
}

export function LineProgressBar() {
  const { have, target } = use(LineAmountsContext);
  return <ProgressBar fraction={have / target} />;
}

export function LineStatus({ stackSize, isBrief }: { stackSize: number; isBrief: boolean }) {
  const amounts = use(LineAmountsContext);
  const isWide = useIsWide();
  const { formatStacks } = useFormatters();
  const { formatStatus } = useAmountTexts();
  const status = formatStatus(amounts);
  const stacks = isBrief ? null : formatStacks(getRemaining(amounts), stackSize);
  // The line count depends on the target alone, so that logging never changes the row's height.
  const hasTwoLines = !isBrief && !isWide && amounts.target > stackSize * STACKS_PER_SHULKER_BOX;
  return (
    <Text variant="caption" color="muted">
      {hasTwoLines ? `${status}\n${stacks ?? '\u00a0'}` : joinDetails(status, stacks)}
    </Text>
  );
}
