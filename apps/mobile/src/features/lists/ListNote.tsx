import type { List } from '@village-planner/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { View } from 'react-native';
import { joinDetails, useTranslation } from '../../i18n/index.ts';
import { Button, createStyles, Icon, radii, spacing, Text } from '../../ui/index.ts';
import { useListActions } from './use-list-actions.ts';

function ArchivedBar({ list }: { list: List }) {
  const styles = useStyles();
  const { t } = useTranslation('worlds');
  const { unarchiveList } = useListActions(list);
  return (
    <View style={styles.archivedBar}>
      <Text variant="label" style={styles.text}>
        {t('list.archivedNotice')}
      </Text>
      <Button
        variant="plain"
        size="compact"
        label={t('list.unarchive')}
        onPress={() => void unarchiveList()}
      />
    </View>
  );
}

/** A list's coordinates and note, and whether it is archived. Renders nothing if none applies. */
export function ListNote({ list }: { list: List }) {
  const styles = useStyles();
  const details = joinDetails(list.coordinates, list.note);
  return (
    <>
      {list.archived && <ArchivedBar list={list} />}
      {details !== '' && (
        <View style={styles.details}>
          <Icon icon={list.coordinates === '' ? StickyNote : MapPin} size={14} color="muted" />
          <Text selectable variant="caption" color="muted" style={styles.text}>
            {details}
          </Text>
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  archivedBar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  text: { flex: 1 },
}));
