import {
  findFileRefusal,
  IMPORT_LIMITS,
  type ListRefusal,
  type MatchContext,
} from '@village-planner/catalog/material-lists';
import FileUp from 'lucide-react-native/icons/file-up';
import Languages from 'lucide-react-native/icons/languages';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { useTranslation } from '../../i18n/index.ts';
import type { PickedFile } from '../../platform/file-types.ts';
import { pickFile } from '../../platform/files';
import { useFileDrop } from '../../platform/use-file-drop';
import {
  Button,
  createStyles,
  Icon,
  ItemSlot,
  Notice,
  playHaptic,
  PressableCard,
  Row,
  RowGroup,
  ScreenScrollView,
  SectionLabel,
  spacing,
  Text,
  TextField,
} from '../../ui/index.ts';
import { readDraft, type ImportDraft } from './import-draft.ts';

const SOURCE_TIPS = [
  { key: 'litematica', itemId: 'minecraft:map' },
  { key: 'spreadsheet', itemId: 'minecraft:paper' },
  { key: 'typed', itemId: 'minecraft:writable_book' },
] as const;

interface Problem {
  readonly origin: 'file' | 'text';
  readonly reason: ListRefusal | 'unreadable' | 'otherLanguage';
  /** What the player may still choose to preview. */
  readonly draft?: ImportDraft;
}

interface ImportSourceProps {
  text: string;
  matchContext: MatchContext;
  onChangeText: (text: string) => void;
  onRead: (draft: ImportDraft) => void;
}

function ProblemNotice({
  problem: { reason, draft },
  onRead,
}: { problem: Problem } & Pick<ImportSourceProps, 'onRead'>) {
  const { t } = useTranslation('transfer');
  return (
    <Notice
      tone="danger"
      icon={draft ? Languages : TriangleAlert}
      title={t(`refusals.${reason}.title`)}
      message={t(`refusals.${reason}.message`, { maxRows: IMPORT_LIMITS.rows })}
    >
      {draft && (
        <Button
          variant="outline"
          size="compact"
          label={t('source.previewAnyway')}
          onPress={() => onRead(draft)}
        />
      )}
    </Notice>
  );
}

export function ImportSource({ text, matchContext, onChangeText, onRead }: ImportSourceProps) {
  const { t } = useTranslation('transfer');
  const styles = useStyles();
  const [problem, setProblem] = useState<Problem>();

  function reportProblem(newProblem: Problem): void {
    playHaptic('error');
    setProblem(newProblem);
  }

  async function readText(content: string, file?: PickedFile): Promise<void> {
    Keyboard.dismiss();
    const origin = file ? 'file' : 'text';
    const draft = await readDraft({ text: content, fileName: file?.name }, matchContext);
    if (typeof draft === 'string') reportProblem({ origin, reason: draft });
    else if (draft.list.isOtherLanguage) reportProblem({ origin, reason: 'otherLanguage', draft });
    else onRead(draft);
  }

  async function readFile(file: PickedFile | null): Promise<void> {
    if (!file) return;
    const reason = findFileRefusal(file);
    if (reason) reportProblem({ origin: 'file', reason });
    else await readText(await file.text(), file);
  }

  const reportUnreadableFile = () => reportProblem({ origin: 'file', reason: 'unreadable' });
  const isDragging = useFileDrop((file) => void readFile(file).catch(reportUnreadableFile));

  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <PressableCard
        onPress={() => void pickFile().then(readFile).catch(reportUnreadableFile)}
        style={[styles.fileTarget, isDragging && styles.activeFileTarget]}
      >
        <Icon icon={FileUp} size={28} color="accent" />
        <Text variant="headline" color="accent" align="center">
          {t(isDragging ? 'source.dropFile' : 'source.chooseFile')}
        </Text>
        <Text variant="caption" color="muted" align="center">
          {t(Platform.OS === 'web' ? 'source.fileHintWithDrop' : 'source.fileHint')}
        </Text>
      </PressableCard>
      {problem?.origin === 'file' && <ProblemNotice problem={problem} onRead={onRead} />}

      <TextField
        multiline
        label={t('source.textLabel')}
        placeholder={t('source.textPlaceholder')}
        value={text}
        onChangeText={(newText) => {
          setProblem(undefined);
          onChangeText(newText);
        }}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        inputStyle={styles.textInput}
      />
      {problem?.origin === 'text' && <ProblemNotice problem={problem} onRead={onRead} />}
      <Button label={t('source.preview')} onPress={() => void readText(text)} />

      <View>
        <SectionLabel>{t('source.tipsTitle')}</SectionLabel>
        <RowGroup>
          {SOURCE_TIPS.map(({ key, itemId }) => (
            <Row
              key={key}
              leading={<ItemSlot itemId={itemId} />}
              title={t(`source.${key}.title`)}
              subtitle={t(`source.${key}.description`)}
            />
          ))}
        </RowGroup>
      </View>
    </ScreenScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { gap: spacing.md },
  fileTarget: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.lg,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  activeFileTarget: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  // Fixed, so that a long paste scrolls inside the field and Preview stays in reach.
  textInput: { height: 148 },
}));
