import { getRemaining, type LineAmounts } from '@village-planner/domain';
import { use, type ComponentProps } from 'react';
import { createScreenContext, ProgressBar, Text } from '../../ui/index.ts';
import { AmountButton } from '../log/AmountButton.tsx';
import { ShortAmount } from '../log/ShortAmount.tsx';
import { useAmountTexts } from '../log/use-amount-texts.ts';

/** Lets an entry render the three components below, and not the row around them. */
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

/** "82 left" and "1 st 18", for the parent to lay out. */
export function LineStatus({ stackSize }: { stackSize: number }) {
  const amounts = use(LineAmountsContext);
  const { formatStatus } = useAmountTexts();
  return (
    <>
      <Text variant="caption">{formatStatus(amounts)}</Text>
      <ShortAmount amount={getRemaining(amounts)} stackSize={stackSize} />
    </>
  );
}
