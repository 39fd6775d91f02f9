import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { Notice, spacing } from '../../ui/index.ts';

export function ActionError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return <Notice tone="danger" icon={TriangleAlert} message={message} style={styles.notice} />;
}

const styles = StyleSheet.create({ notice: { marginTop: spacing.sm } });
