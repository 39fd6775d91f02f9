import { writeChatParts, type ChatView } from '@village-planner/catalog/material-lists';
import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { Fragment, useState } from 'react';
import { View } from 'react-native';
import { useItemCatalog } from '../../data/catalog/items.ts';
import { useItemSearchIndex } from '../../data/catalog/search.ts';
import { joinDetails, useFormatters, useLanguage, useTranslation } from '../../i18n/index.ts';
import {
  Button,
  Chip,
  ChipRow,
  createStyles,
  LoadingState,
  Notice,
  radii,
  Sheet,
  SheetScrollView,
  showToast,
  spacing,
  Text,
} from '../../ui/index.ts';

/** More rows take a tall sheet, in which the Copy button stays in view. */
const MAX_FITTED_ROW_COUNT = 8;

/** Written once, so that a friend's entry cannot move a row into a part that is already copied. */
function useChatParts(view: ChatView): string[] | undefined {
  const language = useLanguage();
  const { formatShortStacks: formatStacks } = useFormatters();
  const catalog = useItemCatalog();
  const itemSearch = useItemSearchIndex();
  const [parts, setParts] = useState<string[]>();
  if (!parts && catalog && itemSearch) {
    setParts(writeChatParts(view, { catalog, itemSearch, language, formatStacks }));
  }
  return parts;
}

export function CopyForChatSheet({ onClose, ...view }: ChatView & { onClose: () => void }) {
  const styles = useStyles();
  const { t } = useTranslation('group');
  const parts = useChatParts(view);
  const [partIndex, setPartIndex] = useState(0);
  const [copiedIndexes, setCopiedIndexes] = useState<number[]>([]);
  const [hasFailed, setHasFailed] = useState(false);
  const [isTall] = useState(view.rows.length > MAX_FITTED_ROW_COUNT);
  const Body = isTall ? SheetScrollView : Fragment;
  const part = parts?.[partIndex];
  const partCount = parts?.length ?? 0;
  const lastCopiedIndex = copiedIndexes.at(-1);

  async function copyPart(text: string): Promise<void> {
    const isCopied = await setStringAsync(text).catch(() => false);
    setHasFailed(!isCopied);
    if (!isCopied) return;
    if (partIndex + 1 < partCount) {
      setCopiedIndexes([...copiedIndexes, partIndex]);
      setPartIndex(partIndex + 1);
    } else {
      onClose();
      showToast({ message: t('chat.copied') });
    }
  }

  return (
    <Sheet
      variant={isTall ? 'tall' : 'fit'}
      title={t('chat.title')}
      subtitle={joinDetails(view.title, view.details)}
      footer={
        part !== undefined && (
          <Button
            icon={Copy}
            label={
              partCount > 1
                ? t('chat.copyPart', { part: partIndex + 1, partCount })
                : t('chat.copy')
            }
            onPress={() => void copyPart(part)}
          />
        )
      }
      onClose={onClose}
    >
      {!parts && <LoadingState />}
      {parts?.length === 0 && <Notice message={t('chat.empty')} />}
      {hasFailed && <Notice tone="danger" message={t('chat.failed')} />}
      {part !== undefined && (
        <Body>
          {partCount > 1 && (
            <>
              <Text aria-live="polite" variant="caption" color="muted">
                {lastCopiedIndex === undefined
                  ? t('chat.hint')
                  : t('chat.copiedPart', { part: lastCopiedIndex + 1 })}
              </Text>
              <ChipRow label={t('chat.parts')}>
                {parts?.map((_, index) => (
                  <Chip
                    key={index}
                    label={String(index + 1)}
                    icon={copiedIndexes.includes(index) ? Check : undefined}
                    isSelected={index === partIndex}
                    onPress={() => setPartIndex(index)}
                  />
                ))}
              </ChipRow>
            </>
          )}
          <View tabIndex={0} style={styles.preview}>
            <Text selectable variant="caption">
              {part}
            </Text>
          </View>
        </Body>
      )}
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  preview: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.sunken },
}));
