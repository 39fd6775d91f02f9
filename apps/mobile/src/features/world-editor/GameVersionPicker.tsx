import { listGameVersions } from '@village-planner/catalog/items';
import { useState } from 'react';
import { useTranslation } from '../../i18n/index.ts';
import { Chip, ChipRow, SegmentedControl, Text } from '../../ui/index.ts';
import {
  getSeries,
  listModdedReleases,
  listModLabels,
  listSeriesReleases,
  RELEASE_SERIES,
} from './releases.ts';
import type { WorldDraft } from './world-draft.ts';

function ReleaseMods({ release }: { release: string }) {
  const { t } = useTranslation('worlds');
  const mods = listModLabels(release).join(', ');
  return (
    <Text variant="caption" color="muted">
      {mods === ''
        ? t('editor.noMods', { release, releases: listModdedReleases().join(', ') })
        : t('editor.mods', { release, mods })}
    </Text>
  );
}

interface GameVersionPickerProps {
  draft: WorldDraft;
  onChange: (draft: WorldDraft) => void;
}

export function GameVersionPicker({ draft, onChange }: GameVersionPickerProps) {
  const { t } = useTranslation('worlds');
  const { gameVersion } = draft;
  // Browsing another series lasts until the version changes, as it does when a pack is ticked.
  const [browsed, setBrowsed] = useState({ gameVersion, series: getSeries(gameVersion) });
  if (browsed.gameVersion !== gameVersion)
    setBrowsed({ gameVersion, series: getSeries(gameVersion) });
  const releases = listSeriesReleases(browsed.series);
  const availableReleases = listGameVersions(draft.enabledPacks);

  return (
    <>
      <SegmentedControl
        label={t('editor.series')}
        options={RELEASE_SERIES.map((series) => ({ value: series, label: `${series}.x` }))}
        value={browsed.series}
        onChange={(series) => setBrowsed({ gameVersion, series })}
      />
      <ChipRow isWrapping label={t('editor.gameVersion')}>
        {releases.map((release) => (
          <Chip
            key={release}
            label={release}
            isSelected={release === gameVersion}
            disabled={!availableReleases.includes(release)}
            onPress={() => onChange({ ...draft, gameVersion: release, preferredVersion: release })}
          />
        ))}
      </ChipRow>
      <ReleaseMods release={gameVersion} />
      {releases.some((release) => !availableReleases.includes(release)) && (
        <Text variant="caption" color="muted">
          {t('editor.versionsLimited')}
        </Text>
      )}
    </>
  );
}
