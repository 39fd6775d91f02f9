import Plus from 'lucide-react-native/icons/plus';
import { useInputErrors, useTranslation } from '../../i18n/index.ts';
import { Chip, Notice, TextField } from '../../ui/index.ts';
import { LabeledChips } from './LabeledChips.tsx';
import { NEW_LIST, type ListPickerState } from './use-list-picker.ts';

/** Lets the player pick the list that items go to, or name a new one. */
export function ListPicker({ picker }: { picker: ListPickerState }) {
  const { t } = useTranslation('lists');
  const { getTextErrorMessage } = useInputErrors();
  const { worlds, world, lists, list, parsedName } = picker;
  if (!world)
    return <Notice title={t('picker.noWorldTitle')} message={t('picker.noWorldMessage')} />;

  return (
    <>
      {worlds.length > 1 && (
        <LabeledChips label={t('picker.world')}>
          {worlds.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              isSelected={id === world.id}
              onPress={() => picker.pickWorld(id)}
            />
          ))}
        </LabeledChips>
      )}
      <LabeledChips label={t('picker.list', { world: world.name })}>
        {lists.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={id === list?.id}
            onPress={() => picker.pickList(id)}
          />
        ))}
        <Chip
          icon={Plus}
          label={t('picker.newList')}
          isSelected={!list}
          onPress={() => picker.pickList(NEW_LIST)}
        />
      </LabeledChips>
      {!list && (
        <TextField
          selectTextOnFocus
          label={t('listName')}
          value={picker.newListName}
          error={parsedName.ok ? null : getTextErrorMessage('name', parsedName.reason)}
          onChangeText={picker.setNewListName}
        />
      )}
    </>
  );
}
