import { getDisplayName, PACKS, BASE_PACK_ID } from '@village-planner/catalog/items';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useLanguage, useTranslation } from '../../i18n/index.ts';
import { Chip, ChipRow } from '../../ui/index.ts';
import { togglePack, type WorldDraft } from './world-draft.ts';

interface PackPickerProps {
  draft: WorldDraft;
  onChange: (draft: WorldDraft) => void;
}

export function PackPicker({ draft, onChange }: PackPickerProps) {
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
