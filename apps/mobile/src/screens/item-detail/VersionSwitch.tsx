import { BASE_PACK_ID, PACKS } from '@village-planner/catalog/items';
import { useTranslation } from '../../i18n/index.ts';
import { Chip, ChipRow } from '../../ui/index.ts';

interface VersionSwitchProps {
  /** Oldest first. */
  gameVersions: readonly string[];
  value: string;
  onChange: (gameVersion: string) => void;
}

function countMods(gameVersion: string): number {
  return PACKS.filter(
    ({ id, versions }) =>
      id !== BASE_PACK_ID && versions.some((version) => version.gameVersion === gameVersion),
  ).length;
}

export function VersionSwitch({ gameVersions, value, onChange }: VersionSwitchProps) {
  const { t } = useTranslation('itemDetail');
  if (gameVersions.length < 2) return null;
  return (
    <ChipRow label={t('versions.label')}>
      {[...gameVersions].reverse().map((version) => {
        const count = countMods(version);
        return (
          <Chip
            key={version}
            label={count === 0 ? version : t('versions.withMods', { version, count })}
            isSelected={version === value}
            onPress={() => onChange(version)}
          />
        );
      })}
    </ChipRow>
  );
}
