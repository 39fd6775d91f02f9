import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../primitives/Text.tsx';
import { ChipRow } from './Chip.tsx';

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
