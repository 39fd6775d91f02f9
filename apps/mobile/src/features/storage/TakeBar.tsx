import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { take } from 'rxjs';
import { useQuery, useStore } from '../../data/store/hooks/use-query.ts';
import { fetchQueryValue } from '../../data/store/queries/live-query.ts';
import { joinDetails, useTranslation } from '../../i18n/index.ts';
import { Button, createStyles, radii, sizes, spacing, Text } from '../../ui/index.ts';
import { useSaveChange } from '../undo/use-save-change.ts';
import { observeTakeOffer } from './take-offer.ts';

interface TakeBarProps extends Pick<ViewProps, 'style'> {
  worldId: string;
}

function OfferBar({ worldId, listId, style }: TakeBarProps & { listId: string | null }) {
  const styles = useStyles();
  const { t } = useTranslation('storage');
  const store = useStore();
  const saveChange = useSaveChange(worldId);
  const offer = useQuery(observeTakeOffer, worldId, listId);
  // A shorter message must not shrink the bar.
  const [minHeight, setMinHeight] = useState<number>(sizes.touchTarget);
  const count = offer?.ops.length ?? 0;
  const partialCount = offer?.partialCount ?? 0;

  async function createChange() {
    const { ops } = await fetchQueryValue(observeTakeOffer(store, worldId, listId));
    return { ops, description: t('take.saved', { count: ops.length }) };
  }

  const offerText = joinDetails(
    t('take.offer', { count }),
    partialCount > 0 &&
      (partialCount === count
        ? t('take.allPartial')
        : t('take.somePartial', { amount: partialCount })),
  );
  return (
    <View
      testID="take-bar"
      onLayout={({ nativeEvent }) => setMinHeight(Math.max(minHeight, nativeEvent.layout.height))}
      style={[styles.bar, count === 0 && styles.exhaustedBar, { minHeight }, style]}
    >
      <Text variant="cell" color={count > 0 ? 'text' : 'muted'} style={styles.message}>
        {count > 0 ? offerText : t('take.exhausted')}
      </Text>
      {count > 0 && (
        <Button
          variant="tinted"
          size="compact"
          label={t('take.action')}
          onPress={() => void saveChange(createChange, { changeKind: 'take' })}
        />
      )}
    </View>
  );
}

interface ListTakeBarProps extends TakeBarProps {
  listId: string;
  /** Whether a sheet that edits the whole list, such as Quick Request, is open. */
  isListSheetOpen: boolean;
}

/**
 * For the top of a list. So that no entry and no friend's edit moves the rows below it, it appears
 * only when the screen gains focus or a list sheet closes, and stays until the screen loses focus.
 */
export function TakeBar({ worldId, listId, isListSheetOpen, style }: ListTakeBarProps) {
  const store = useStore();
  const isFocused = useIsFocused();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    if (!isFocused || isListSheetOpen) return undefined;
    const subscription = observeTakeOffer(store, worldId, listId)
      .pipe(take(1))
      .subscribe(({ ops }) => ops.length > 0 && setIsVisible(true));
    return () => subscription.unsubscribe();
  }, [store, worldId, listId, isFocused, isListSheetOpen]);

  if (isVisible && !isFocused) setIsVisible(false);
  return isVisible ? <OfferBar worldId={worldId} listId={listId} style={style} /> : null;
}

/** For every list of the world. Render it below the rows, where it moves none of them. */
export function WorldTakeBar({ worldId, style }: TakeBarProps) {
  const offer = useQuery(observeTakeOffer, worldId, null);
  return offer?.ops.length ? <OfferBar worldId={worldId} listId={null} style={style} /> : null;
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.accentTint,
  },
  exhaustedBar: { backgroundColor: colors.sunken },
  message: { flex: 1, paddingVertical: spacing.xxs },
}));
