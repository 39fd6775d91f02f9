import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useInputErrors, useTranslation } from '../../i18n/index.ts';
import { Button, Chip, LabeledChips, Notice, TextField } from '../../ui/index.ts';
import type { WorldSettings } from '../world-editor/world-draft.ts';
import { WorldEditorSheet } from '../world-editor/WorldEditorSheet.tsx';
import { NEW_LIST, type ListPickerState } from './use-list-picker.ts';

interface ListPickerProps {
  picker: ListPickerState;
  /** The settings with which a world that is created from the picker starts. */
  newWorldPresets?: Partial<WorldSettings>;
}

function FirstWorldPrompt({ picker, newWorldPresets }: ListPickerProps) {
  const { t } = useTranslation(['lists', 'worlds']);
  const [isCreating, setIsCreating] = useState(false);
  return (
    <Notice title={t('picker.noWorldTitle')} message={t('picker.noWorldMessage')}>
      <Button
        size="compact"
        icon={Plus}
        label={t('worlds:newWorld')}
        onPress={() => setIsCreating(true)}
      />
      {isCreating && (
        <WorldEditorSheet
          presets={newWorldPresets}
          onClose={() => setIsCreating(false)}
          onSaved={picker.pickWorld}
        />
      )}
    </Notice>
  );
}

/** Lets the player pick the list that items go to, or name a new one. */
export function ListPicker({ picker, newWorldPresets }: ListPickerProps) {
  const { t } = useTranslation('lists');
  const { getTextErrorMessage } = useInputErrors();
  const { worlds, world, lists, list, parsedName } = picker;
  if (!world) return <FirstWorldPrompt picker={picker} newWorldPresets={newWorldPresets} />;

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
