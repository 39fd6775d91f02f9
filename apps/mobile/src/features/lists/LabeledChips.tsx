import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChipRow, Text } from '../../ui/index.ts';

export function LabeledChips({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View>
      <Text aria-hidden variant="label" color="muted">
        {label}
      </Text>
      <ChipRow isWrapping label={label}>
        {children}
      </ChipRow>
    </View>
  );
}
