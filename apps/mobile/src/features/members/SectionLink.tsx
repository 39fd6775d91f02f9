import { StyleSheet } from 'react-native';
import { Button, spacing } from '../../ui/index.ts';

/** A button for a `SectionLabel`'s trailing edge, which leaves the label's height as it is. */
export function SectionLink(props: { label: string; onPress: () => void }) {
  return <Button variant="plain" size="compact" {...props} style={styles.link} />;
}

const styles = StyleSheet.create({
  link: { maxWidth: '50%', marginVertical: -spacing.md, marginRight: -spacing.sm },
});
