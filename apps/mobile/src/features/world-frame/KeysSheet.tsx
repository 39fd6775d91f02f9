import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n/index.ts';
import { Badge, Row, RowGroup, Sheet } from '../../ui/index.ts';

const SHORTCUTS = [
  ['search', '/'],
  ['move', '↑ ↓'],
  ['edit', 'Enter'],
  ['cancel', 'Esc'],
  ['haul', 'H'],
  ['undo', 'Ctrl+Z'],
  ['help', '?'],
] as const;

export function KeysSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('worlds');
  return (
    <Sheet title={t('keys.title')} subtitle={t('keys.example')} onClose={onClose}>
      <RowGroup>
        {SHORTCUTS.map(([action, key]) => (
          <Row
            key={action}
            title={t(`keys.${action}`)}
            trailing={<Badge label={key} style={styles.key} />}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  key: { alignSelf: 'center', justifyContent: 'center', minWidth: 28 },
});
