import FileInput from 'lucide-react-native/icons/file-input';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n/index.ts';
import { Button, Card, Heading, spacing, Text } from '../../ui/index.ts';

interface EmptyWorldPromptProps {
  onImport: () => void;
  onQuickRequest: () => void;
}

export function EmptyWorldPrompt({ onImport, onQuickRequest }: EmptyWorldPromptProps) {
  const { t } = useTranslation('worlds');
  return (
    <Card style={styles.card}>
      <Heading>{t('home.emptyTitle')}</Heading>
      <Text color="muted">{t('home.emptyMessage')}</Text>
      <View style={styles.buttons}>
        <Button
          icon={FileInput}
          label={t('home.importList')}
          onPress={onImport}
          style={styles.button}
        />
        <Button
          variant="tinted"
          icon={ListPlus}
          label={t('home.quickRequest')}
          onPress={onQuickRequest}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    maxWidth: 480,
    marginTop: spacing.xs,
  },
  button: { flexGrow: 1, flexBasis: 220 },
});
