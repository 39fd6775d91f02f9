import {
  GAME_VERSIONS,
  getDisplayName,
  listGameVersions,
  PACKS,
  BASE_PACK_ID,
} from '@village-planner/catalog/items';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useLanguage, useTranslation } from '../../i18n/index.ts';
import { Chip, ChipRow, Text } from '../../ui/index.ts';
import { togglePack, type WorldDraft } from './world-draft.ts';

interface PickerProps {
  draft: WorldDraft;
  onChange: (draft: WorldDraft) => void;
}

export function PackPicker({ draft, onChange }: PickerProps) {
  const { t } = useTranslation('worlds');
  const language = useLanguage();
  return (
    <ChipRow isWrapping label={t('editor.packs')}>
      {PACKS.map((pack) => {
        const isBasePack = pack.id === BASE_PACK_ID;
        const isEnabled = draft.enabledPacks.includes(pack.id);
        const toggleIcon = isEnabled ? Check : Plus;
        return (
          <Chip
            key={pack.id}
            role="checkbox"
            icon={isBasePack ? Lock : toggleIcon}
            label={getDisplayName(pack, language)}
            isSelected={isEnabled}
            disabled={isBasePack}
            onPress={() => onChange(togglePack(draft, pack.id))}
          />
        );
      })}
    </ChipRow>
  );
}

export function GameVersionPicker({ draft, onChange }: PickerProps) {
  const { t } = useTranslation('worlds');
  const availableVersions = listGameVersions(draft.enabledPacks);
  return (
    <>
      <ChipRow isWrapping label={t('editor.gameVersion')}>
        {GAME_VERSIONS.map((gameVersion) => (
          <Chip
            key={gameVersion}
            label={gameVersion}
            isSelected={gameVersion === draft.gameVersion}
            disabled={!availableVersions.includes(gameVersion)}
            onPress={() => onChange({ ...draft, gameVersion, preferredVersion: gameVersion })}
          />
        ))}
      </ChipRow>
      {availableVersions.length < GAME_VERSIONS.length && (
        <Text variant="caption" color="muted">
          {t('editor.versionsLimited')}
        </Text>
      )}
    </>
  );
}
