import {
  BASE_PACK_ID,
  findModVersion,
  GAME_RELEASES,
  getCatalogVersion,
  PACKS,
} from '@village-planner/catalog/items';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState } from 'react';
import { useTranslation } from '../../i18n/index.ts';
import { Chip, ChipRow, RadioRow, RowGroup, Sheet } from '../../ui/index.ts';

interface VersionSwitchProps {
  /** Oldest first. */
  gameVersions: readonly string[];
  value: string;
  onChange: (gameVersion: string) => void;
}

function listModNames(gameVersion: string): string[] {
  return PACKS.filter((pack) => pack.id !== BASE_PACK_ID && findModVersion(pack, gameVersion)).map(
    (pack) => pack.nameEn,
  );
}

/** "1.21.6 – 1.21.8" for a version whose data serves several releases. */
function formatReleaseRange(gameVersion: string): string {
  const releases = GAME_RELEASES.filter((release) => getCatalogVersion(release) === gameVersion);
  return releases.length > 1 ? `${releases[0]} – ${releases.at(-1)}` : gameVersion;
}

export function VersionSwitch({ gameVersions, value, onChange }: VersionSwitchProps) {
  const { t } = useTranslation('itemDetail');
  const [isOpen, setIsOpen] = useState(false);
  if (gameVersions.length < 2) return null;

  function selectVersion(gameVersion: string) {
    setIsOpen(false);
    onChange(gameVersion);
  }

  const count = listModNames(value).length;
  const version = t('versions.current', { version: value });
  return (
    <ChipRow isWrapping label={t('versions.label')}>
      <Chip
        role="button"
        icon={ChevronsUpDown}
        label={count === 0 ? version : t('versions.withMods', { version, count })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('versions.label')} onClose={() => setIsOpen(false)}>
          <RowGroup role="radiogroup" aria-label={t('versions.label')}>
            {[...gameVersions].reverse().map((gameVersion) => (
              <RadioRow
                key={gameVersion}
                title={formatReleaseRange(gameVersion)}
                subtitle={listModNames(gameVersion).join(', ') || undefined}
                isSelected={gameVersion === value}
                onPress={() => selectVersion(gameVersion)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </ChipRow>
  );
}
