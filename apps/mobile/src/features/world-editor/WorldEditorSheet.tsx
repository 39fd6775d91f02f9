import { isWorldOwner, type World } from '@village-planner/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from '../../data/store/hooks/use-query.ts';
import { useSelfMemberId } from '../../data/store/hooks/use-rows.ts';
import { useTranslation } from '../../i18n/index.ts';
import {
  Button,
  Notice,
  Sheet,
  SheetScrollView,
  spacing,
  Text,
  TextField,
  ThemeScope,
  useIsWide,
} from '../../ui/index.ts';
import { useDispatch } from '../save/use-dispatch.ts';
import { useNameForm } from '../save/use-name-form.ts';
import { useSaveChange } from '../undo/use-save-change.ts';
import { AppearanceToggle, IconPicker, ThemePicker } from './AppearancePickers.tsx';
import { GameVersionPicker } from './GameVersionPicker.tsx';
import { PackPicker } from './PackPicker.tsx';
import { changeTheme, createDraft, getChangedSettings, type WorldSettings } from './world-draft.ts';

function Field({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.field}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      {children}
    </View>
  );
}

interface WorldEditorSheetProps {
  /** Omitted: the sheet creates a world. */
  world?: World;
  /** The settings with which a new world starts. */
  presets?: Partial<WorldSettings>;
  onClose: () => void;
  onSaved: (worldId: string) => void;
}

export function WorldEditorSheet({ world, presets, onClose, onSaved }: WorldEditorSheetProps) {
  const { t } = useTranslation(['worlds', 'common']);
  const isWide = useIsWide();
  const store = useStore();
  const dispatch = useDispatch();
  const [worldId] = useState(() => world?.id ?? store.createId());
  const [initialDraft] = useState(() => createDraft(world ?? presets));
  const [draft, setDraft] = useState(initialDraft);
  const [isAppearanceOpen, setIsAppearanceOpen] = useState(world !== undefined);
  const saveChange = useSaveChange(worldId);
  const selfMemberId = useSelfMemberId(worldId);
  const canRename = !world || isWorldOwner(world, selfMemberId);

  function saveWorld(name: string): Promise<unknown> {
    const { preferredVersion, ...settings } = { ...draft, name };
    if (!world) return dispatch(worldId, [{ kind: 'world.create', args: settings }]);
    const args = getChangedSettings(initialDraft, settings);
    const ops = Object.keys(args).length > 0 ? [{ kind: 'world.update', args } as const] : [];
    return saveChange({ ops, description: t('editor.edited', { name }) }, { isQuiet: true });
  }

  const { fieldProps, isEdited, submit } = useNameForm(initialDraft.name, saveWorld, () => {
    onClose();
    onSaved(worldId);
  });

  return (
    <ThemeScope themeId={draft.theme}>
      <Sheet
        variant="tall"
        title={world ? t('editWorld') : t('newWorld')}
        hasUnsavedChanges={
          isEdited || Object.keys(getChangedSettings(initialDraft, draft)).length > 0
        }
        onClose={onClose}
        footer={<Button label={t('common:save')} onPress={submit} />}
      >
        <TextField
          {...fieldProps}
          // A phone's keyboard would cover the packs.
          autoFocus={!world && isWide}
          placeholder={t('editor.namePlaceholder')}
          readOnly={!canRename}
          hint={canRename ? undefined : t('editor.ownerRenames')}
        />
        <SheetScrollView>
          <Field label={t('editor.packs')}>
            <PackPicker draft={draft} onChange={setDraft} />
          </Field>
          <Field label={t('editor.gameVersion')}>
            <GameVersionPicker draft={draft} onChange={setDraft} />
          </Field>
          {world && draft.gameVersion !== initialDraft.gameVersion && (
            <Notice
              tone="warning"
              message={t('editor.versionChange', {
                from: initialDraft.gameVersion,
                to: draft.gameVersion,
              })}
            />
          )}
          {!world &&
            draft.preferredVersion !== undefined &&
            draft.preferredVersion !== draft.gameVersion && (
              <Notice
                tone="warning"
                message={t('editor.versionReplaced', {
                  from: draft.preferredVersion,
                  to: draft.gameVersion,
                })}
              />
            )}
          {!world && (
            <AppearanceToggle
              draft={draft}
              isOpen={isAppearanceOpen}
              onPress={() => setIsAppearanceOpen(!isAppearanceOpen)}
            />
          )}
          {isAppearanceOpen && (
            <>
              <Field label={t('editor.theme')}>
                <ThemePicker
                  worldId={worldId}
                  value={draft.theme}
                  onChange={(theme) => setDraft(changeTheme(draft, theme))}
                />
              </Field>
              <Field label={t('editor.icon')}>
                <IconPicker value={draft.icon} onChange={(icon) => setDraft({ ...draft, icon })} />
              </Field>
            </>
          )}
        </SheetScrollView>
      </Sheet>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xxs } });
