import {
  listGameVersions,
  PACKS,
  type ItemCatalog,
  type Pack,
} from '@village-planner/catalog/items';
import type { ListLine } from '@village-planner/catalog/material-lists';
import type { World } from '@village-planner/domain';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from '../../i18n/index.ts';
import { Notice, RowGroup, SwitchRow } from '../../ui/index.ts';
import { getScopeWithPacks } from './added-packs.ts';

interface AvailabilityNoticesProps {
  world: World;
  /** The lines that the import would store. */
  lines: readonly ListLine[];
  /** The lines that the world has now. */
  worldLines: readonly ListLine[];
  catalog: ItemCatalog;
  /** The packs that saving the import turns on. */
  addedPackIds: readonly string[];
  onChangeAddedPacks: (packIds: readonly string[]) => void;
}

function PackOffer({
  world,
  worldLines,
  catalog,
  addedPackIds,
  onChangeAddedPacks,
  pack,
  count,
}: AvailabilityNoticesProps & { pack: Pack; count: number }) {
  const { t } = useTranslation('transfer');
  const otherPackIds = addedPackIds.filter((packId) => packId !== pack.id);
  const scope = getScopeWithPacks(world, [...otherPackIds, pack.id]);
  const { gameVersion } = scope;
  const values = { count, pack: pack.nameEn, gameVersion };
  if (listGameVersions(scope.enabledPacks).length === 0) {
    return <Notice icon={Info} message={t('preview.packUnavailable', values)} />;
  }

  const keepsVersion = gameVersion === world.gameVersion;
  const leavingCount = worldLines.filter(
    ({ itemId }) =>
      catalog.getAvailability(itemId, world) === 'available' &&
      catalog.getAvailability(itemId, scope) !== 'available',
  ).length;
  const sentences = [
    t(keepsVersion ? 'preview.packDisabled' : 'preview.packNeedsVersion', {
      ...values,
      gameVersion: world.gameVersion,
    }),
    leavingCount > 0 && t('preview.linesLeaveVersion', { count: leavingCount, gameVersion }),
    t('preview.packOnSave'),
  ];
  return (
    <RowGroup>
      <SwitchRow
        title={t(keepsVersion ? 'preview.enablePack' : 'preview.enablePackAndSwitch', values)}
        subtitle={sentences.filter(Boolean).join(' ')}
        isChecked={addedPackIds.includes(pack.id)}
        onChange={(isChecked) =>
          onChangeAddedPacks(isChecked ? [...otherPackIds, pack.id] : otherPackIds)
        }
      />
    </RowGroup>
  );
}

/** Says which of `lines` the world does not have, and offers the packs that would supply them. */
export function AvailabilityNotices(props: AvailabilityNoticesProps) {
  const { t } = useTranslation('transfer');
  const { world, lines, catalog, addedPackIds } = props;
  const scope = getScopeWithPacks(world, addedPackIds);

  const packOffers = PACKS.filter(({ id }) => !world.enabledPacks.includes(id)).map((pack) => {
    const count = lines.filter(({ itemId }) => catalog.findItem(itemId)?.packId === pack.id).length;
    return count > 0 && <PackOffer key={pack.id} {...props} pack={pack} count={count} />;
  });

  const itemNotices = (['notInVersion', 'unknown'] as const).map((availability) => {
    const count = lines.filter(
      ({ itemId }) => catalog.getAvailability(itemId, scope) === availability,
    ).length;
    const message = t(`preview.${availability}`, { count, gameVersion: scope.gameVersion });
    return count > 0 && <Notice key={availability} icon={Info} message={message} />;
  });

  return [...packOffers, ...itemNotices];
}
