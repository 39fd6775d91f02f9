import type { List } from '@village-planner/domain';
import { parseText } from '@village-planner/domain/validation';
import { useState } from 'react';
import { useInputErrors, useTranslation } from '../../i18n/index.ts';
import { Button, Sheet, TextField, useSubmit } from '../../ui/index.ts';
import { useListActions } from './use-list-actions.ts';

const FIELDS = ['note', 'coordinates'] as const;
type Field = (typeof FIELDS)[number];

export function ListDetailsSheet({ list, onClose }: { list: List; onClose: () => void }) {
  const { t } = useTranslation(['worlds', 'common']);
  const { getTextErrorMessage } = useInputErrors();
  const { saveDetails } = useListActions(list);
  /** Only the fields that the player edited, so that a friend's edit of the other one is kept. */
  const [texts, setTexts] = useState<Partial<Record<Field, string>>>({});
  const getText = (field: Field) => texts[field] ?? list[field];
  const editedFields = FIELDS.filter((field) => getText(field) !== list[field]);

  const { submit } = useSubmit(() => {
    const details: Partial<Record<Field, string>> = {};
    for (const field of editedFields) {
      const parsed = parseText(field, getText(field));
      if (!parsed.ok) return false;
      details[field] = parsed.value;
    }
    return editedFields.length > 0 ? saveDetails(details) : Promise.resolve(true);
  }, onClose);

  function renderField(field: Field) {
    const parsed = parseText(field, getText(field));
    return (
      <TextField
        key={field}
        autoFocus={field === 'note'}
        autoCorrect={field === 'note'}
        autoComplete="off"
        enterKeyHint="done"
        label={t(`list.${field}`)}
        placeholder={t(`list.${field}Placeholder`)}
        value={getText(field)}
        error={parsed.ok ? null : getTextErrorMessage(field, parsed.reason)}
        onChangeText={(text) => setTexts({ ...texts, [field]: text })}
        onSubmitEditing={submit}
      />
    );
  }

  return (
    <Sheet
      title={t('list.details')}
      subtitle={list.name}
      hasUnsavedChanges={editedFields.length > 0}
      onClose={onClose}
      footer={<Button label={t('common:save')} onPress={submit} />}
    >
      {FIELDS.map(renderField)}
    </Sheet>
  );
}
