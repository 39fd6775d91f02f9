import {
  getHaveAfterEntry,
  type LineAmounts,
  type LogEntry,
  type LogMode,
} from '@village-planner/domain';
import { parseAmount } from '@village-planner/domain/validation';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails, useInputErrors, useTranslation } from '../../i18n/index.ts';
import {
  Button,
  ItemSlot,
  ProgressBar,
  SegmentedControl,
  Sheet,
  spacing,
  Text,
  useSubmit,
} from '../../ui/index.ts';
import { AmountField } from './AmountField.tsx';
import { useAmountTexts } from './use-amount-texts.ts';

const LOG_MODES: LogMode[] = ['collected', 'total', 'missing'];

interface AmountSheetProps extends LineAmounts {
  itemId: string;
  itemName: string;
  stackSize: number;
  /** Resolves with whether the entry was saved. The sheet stays open if it was not. */
  onLog: (entry: LogEntry) => Promise<boolean>;
  onClose: () => void;
  /** Shown below the preview. */
  children?: ReactNode;
}

export function AmountSheet({
  itemId,
  itemName,
  stackSize,
  have,
  target,
  onLog,
  onClose,
  children,
}: AmountSheetProps) {
  const { t } = useTranslation(['logging', 'common']);
  const { formatFraction, formatStatus } = useAmountTexts();
  const { getAmountErrorMessage } = useInputErrors();
  const [mode, setMode] = useState<LogMode>('collected');
  const [text, setText] = useState('');
  const parsed = parseAmount(text, stackSize);
  const { submit, hasSubmitted } = useSubmit(
    () => parsed.ok && onLog({ mode, amount: parsed.value }),
    onClose,
  );

  const before = { have, target };
  const after = {
    target,
    have: parsed.ok ? getHaveAfterEntry(before, { mode, amount: parsed.value }) : have,
  };
  const isErrorVisible = !parsed.ok && (hasSubmitted || parsed.reason === 'negative');
  return (
    <Sheet
      title={itemName}
      subtitle={joinDetails(formatFraction(before), formatStatus(before))}
      leading={<ItemSlot itemId={itemId} />}
      footer={<Button label={t('common:save')} onPress={submit} />}
      onClose={onClose}
    >
      <SegmentedControl
        label={t('sheet.mode')}
        options={LOG_MODES.map((value) => ({ value, label: t(`sheet.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      <AmountField
        label={t('sheet.amount')}
        hint={t(`sheet.hints.${mode}`)}
        error={isErrorVisible ? getAmountErrorMessage(parsed.reason) : undefined}
        text={text}
        stackSize={stackSize}
        onChangeText={setText}
        onSubmit={submit}
      />
      <View style={styles.preview}>
        <Text variant="label" color="muted">
          {t('sheet.after')}
        </Text>
        <Text isTabular variant="headline">
          {joinDetails(formatFraction(after), formatStatus(after))}
        </Text>
      </View>
      <ProgressBar fraction={after.have / target} />
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
