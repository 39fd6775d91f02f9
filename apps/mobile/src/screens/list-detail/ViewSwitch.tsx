import { useTranslation } from '../../i18n/index.ts';
import { SegmentedControl } from '../../ui/index.ts';

export const LIST_VIEWS = ['list', 'gather', 'craft'] as const;
export type ListView = (typeof LIST_VIEWS)[number];

export function ViewSwitch({
  view,
  onChange,
}: {
  view: ListView;
  onChange: (view: ListView) => void;
}) {
  const { t } = useTranslation('lists');
  return (
    <SegmentedControl
      label={t('views.label')}
      options={LIST_VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
      value={view}
      onChange={onChange}
    />
  );
}
