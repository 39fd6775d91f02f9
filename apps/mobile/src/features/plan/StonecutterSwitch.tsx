import { useTranslation } from '../../i18n/index.ts';
import { useDispatch } from '../../store/use-dispatch.ts';
import { ItemSlot, SwitchRow } from '../../ui/index.ts';
import { SectionHeading } from './Headings.tsx';
import { usePlanScreen } from './plan-context.ts';

export function StonecutterSwitch() {
  const { t } = useTranslation('plan');
  const dispatch = useDispatch();
  const { worldId, preferStonecutter } = usePlanScreen();
  return (
    <>
      <SectionHeading section="setting" />
      <SwitchRow
        position="only"
        title={t('stonecutter.title')}
        subtitle={t('stonecutter.subtitle')}
        leading={<ItemSlot itemId="minecraft:stonecutter" />}
        isChecked={preferStonecutter}
        onChange={(isChecked) =>
          void dispatch(worldId, [{ kind: 'world.update', args: { preferStonecutter: isChecked } }])
        }
      />
    </>
  );
}
