import type { ListKind } from '@village-planner/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n/index.ts';
import {
  Heading,
  Icon,
  IconButton,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
} from '../../ui/index.ts';

interface KindHeadingProps {
  kind: ListKind;
  listCount: number;
  /** A control before the button that adds a list. */
  action?: ReactNode;
  onCreateList: () => void;
}

export function KindHeading({ kind, listCount, action, onCreateList }: KindHeadingProps) {
  const { t } = useTranslation('worlds');
  return (
    <View style={styles.heading}>
      <View style={styles.texts}>
        <Heading variant="label" color="muted">
          {t(`kinds.${kind}.section`)}
        </Heading>
        {listCount === 0 && (
          <Text variant="caption" color="muted">
            {t('home.noLists')}
          </Text>
        )}
      </View>
      <View style={styles.actions}>
        {action}
        <IconButton
          icon={Plus}
          color="accent"
          label={t(`kinds.${kind}.add`)}
          onPress={onCreateList}
        />
      </View>
    </View>
  );
}

interface ArchiveHeadingProps {
  listCount: number;
  isOpen: boolean;
  onPress: () => void;
}

export function ArchiveHeading({ listCount, isOpen, onPress }: ArchiveHeadingProps) {
  const { t } = useTranslation('worlds');
  return (
    <Touchable
      aria-expanded={isOpen}
      onPress={onPress}
      style={[styles.heading, styles.archiveHeading]}
    >
      <View style={styles.texts}>
        <Text variant="label" color="muted">
          {t('list.archivedSection', { count: listCount })}
        </Text>
      </View>
      <Icon icon={isOpen ? ChevronUp : ChevronDown} size={20} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.xs,
  },
  actions: { flexDirection: 'row', alignItems: 'center' },
  archiveHeading: { paddingRight: spacing.md, borderRadius: radii.md },
  texts: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
