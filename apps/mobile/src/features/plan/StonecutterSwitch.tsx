import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n/index.ts';
import { ItemSlot, spacing, SwitchRow } from '../../ui/index.ts';
import { useDispatch } from '../save/use-dispatch.ts';
import { usePlanScreen } from './plan-context.ts';

export function StonecutterSwitch() {
  const { t } = useTranslation('plan');
  const dispatch = useDispatch();
  const { worldId, preferStonecutter } = usePlanScreen();
  return (
    <SwitchRow
      position="only"
      style={styles.row}
      title={t('stonecutter.title')}
      subtitle={t('stonecutter.subtitle')}
      leading={<ItemSlot itemId="minecraft:stonecutter" />}
      isChecked={preferStonecutter}
      onChange={(isChecked) =>
        void dispatch(worldId, [{ kind: 'world.update', args: { preferStonecutter: isChecked } }])
      }
    />
  );
}

const styles = StyleSheet.create({ row: { marginVertical: spacing.sm } });
