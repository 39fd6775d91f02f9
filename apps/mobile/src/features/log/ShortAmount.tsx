import type { ComponentProps } from 'react';
import { Platform } from 'react-native';
import { useFormatters } from '../../i18n/index.ts';
import { Text } from '../../ui/index.ts';

/** A browser ignores `aria-label` on text that has no role. */
export const LABELED_TEXT_ROLE = Platform.select({ web: 'img' } as const);

interface ShortAmountProps extends Omit<ComponentProps<typeof Text>, 'children'> {
  amount: number;
  stackSize: number;
}

/** "2 sb 22 st 57", spelled out for screen readers. Renders nothing below one stack. */
export function ShortAmount({ amount, stackSize, ...textProps }: ShortAmountProps) {
  const { formatShortStacks, formatStacks } = useFormatters();
  const label = formatStacks(amount, stackSize);
  if (label === null) return null;
  return (
    <Text
      variant="caption"
      color="muted"
      role={LABELED_TEXT_ROLE}
      aria-label={label}
      {...textProps}
    >
      {formatShortStacks(amount, stackSize)}
    </Text>
  );
}
