import {
  listGameVersions,
  PACKS,
  type ItemCatalog,
  type Pack,
} from '@village-planner/catalog/items';
import type { ListLine } from '@village-planner/catalog/material-lists';
import type { World } from '@village-planner/domain';
import Info from 'lucide-react-native/icons/info';
import Package from 'lucide-react-native/icons/package';
import { useTranslation } from '../../i18n/index.ts';
import { Button, Notice } from '../../ui/index.ts';
import { useDispatch } from '../save/use-dispatch.ts';

function DisabledPackNotice({ world, pack, count }: { world: World; pack: Pack; count: number }) {
  const { t } = useTranslation('transfer');
  const dispatch = useDispatch();
  const enabledPacks = [...world.enabledPacks, pack.id];
  const gameVersions = listGameVersions(enabledPacks);
  const keepsVersion = gameVersions.includes(world.gameVersion);
  const newestVersion = gameVersions.at(-1);
  const args = keepsVersion ? { enabledPacks } : { enabledPacks, gameVersion: newestVersion };
  const values = { count, pack: pack.nameEn, gameVersion: world.gameVersion };
  return (
    <Notice
      icon={Package}
      message={t(keepsVersion ? 'preview.packDisabled' : 'preview.packNeedsVersion', values)}
    >
      {newestVersion !== undefined && (
        <Button
          size="compact"
          variant="outline"
          label={t(keepsVersion ? 'preview.enablePack' : 'preview.enablePackAndSwitch', {
            pack: pack.nameEn,
            gameVersion: newestVersion,
          })}
          onPress={() => void dispatch(world.id, [{ kind: 'world.update', args }])}
        />
      )}
    </Notice>
  );
}

interface AvailabilityNoticesProps {
  world: World;
  lines: readonly ListLine[];
  catalog: ItemCatalog;
}

/** Says which of `lines` the world does not have, and offers the packs that would supply them. */
export function AvailabilityNotices({ world, lines, catalog }: AvailabilityNoticesProps) {
  const { t } = useTranslation('transfer');
  const { gameVersion } = world;
  const itemStates = lines.map(({ itemId }) => ({
    availability: catalog.getAvailability(itemId, world),
    packId: catalog.findItem(itemId)?.packId,
  }));

  const packNotices = PACKS.map((pack) => {
    const count = itemStates.filter(
      (state) => state.availability === 'packDisabled' && state.packId === pack.id,
    ).length;
    return (
      count > 0 && <DisabledPackNotice key={pack.id} world={world} pack={pack} count={count} />
    );
  });

  const itemNotices = (['notInVersion', 'unknown'] as const).map((availability) => {
    const count = itemStates.filter((state) => state.availability === availability).length;
    return (
      count > 0 && (
        <Notice
          key={availability}
          icon={Info}
          message={t(`preview.${availability}`, { count, gameVersion })}
        />
      )
    );
  });

  return [...packNotices, ...itemNotices];
}
