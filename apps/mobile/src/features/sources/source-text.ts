import type { Language } from '@village-planner/catalog/items';
import type { ItemSource, SourceBook } from '@village-planner/catalog/sources';
import type { TFunction } from 'i18next';
import { joinDetails } from '../../i18n/formatters.ts';

const LEVEL_KEYS = ['novice', 'apprentice', 'journeyman', 'expert', 'master'] as const;
/** Tools without which the item does not drop. */
const REQUIRED_TOOLS: readonly ItemSource['tool'][] = ['silk_touch', 'shears', 'knife', 'brush'];
const MAX_LINE_NAME_COUNT = 2;
const MAX_BIOME_NAME_COUNT = 5;

/** One row of a page. The chests of all structures are one group, and so is archaeology. */
export type SourceGroup = readonly [ItemSource, ...ItemSource[]];

function isStructureLoot({ kind }: ItemSource): boolean {
  return kind === 'chest' || kind === 'archaeology';
}

export function requiresTool({ tool }: ItemSource): boolean {
  return REQUIRED_TOOLS.includes(tool);
}

export function groupSources(sources: readonly ItemSource[]): SourceGroup[] {
  const groups: [ItemSource, ...ItemSource[]][] = [];
  for (const source of sources) {
    const group = groups.find(([first]) => isStructureLoot(first) && first.kind === source.kind);
    if (group) group.push(source);
    else groups.push([source]);
  }
  return groups;
}

function getBlockVerb({ tool, harvestTool }: ItemSource) {
  const handTool = harvestTool ?? tool;
  if (handTool?.endsWith('pickaxe')) return 'mine';
  if (handTool === 'shovel') return 'dig';
  return handTool === 'axe' ? 'chop' : 'break';
}

/** The wording of sources in `language`. */
export function createSourceText(book: SourceBook, t: TFunction<'sources'>, language: Language) {
  function formatNames(ids: readonly string[], maxCount = Infinity): string {
    const names = [...new Set(ids.map((id) => book.getName(id, language)))];
    if (names.length <= maxCount) return names.join(', ');
    return t('moreNames', {
      names: names.slice(0, maxCount).join(', '),
      total: names.length - maxCount,
    });
  }

  function getTitle(source: ItemSource): string {
    const { kind, from, note } = source;
    if (kind === 'chest' || kind === 'archaeology' || kind === 'unobtainable')
      return t(`titles.${kind}`);
    if (from === undefined) return note?.[language] ?? '';
    const name = book.getName(from, language);
    if (kind === 'block') return t(`titles.${getBlockVerb(source)}`, { name });
    if (kind === 'crop') return t('titles.harvest', { name });
    return kind === 'trade' || kind === 'barter' ? t(`titles.${kind}`, { name }) : name;
  }

  function formatTool({ tool, acceptsSilkTouch }: ItemSource): string | undefined {
    if (!tool) return undefined;
    const name = t(`tools.${tool}`);
    return acceptsSilkTouch ? t('toolOrSilkTouch', { tool: name }) : name;
  }

  function formatBestHeight({ bestY, bestRange }: ItemSource): string | undefined {
    if (bestY !== undefined) return t('heights.best', { y: bestY });
    return bestRange && t('heights.range', { min: bestRange[0], max: bestRange[1] });
  }

  function formatLevel({ level = 0 }: ItemSource): string | undefined {
    const key = LEVEL_KEYS[level - 1];
    return key && t(`levels.${key}`);
  }

  /** The lines under a row's title. */
  function listDetails(group: SourceGroup, getItemName: (itemId: string) => string): string[] {
    const [source] = group;
    const { kind, from, dimension, biomes = [], otherBlocks, note, price, count } = source;
    if (isStructureLoot(source)) return [formatNames(group.flatMap((member) => member.from ?? []))];
    if (kind === 'trade') {
      const priceText = price
        ?.map((cost) => `${cost.count} × ${getItemName(cost.itemId)}`)
        .join(' + ');
      return [
        joinDetails(
          formatLevel(source),
          priceText && t('price', { price: priceText, total: count }),
        ),
      ];
    }
    return [
      joinDetails(
        dimension && book.getName(dimension, language),
        formatNames(biomes, MAX_BIOME_NAME_COUNT),
      ),
      from && note?.[language],
      otherBlocks && t('otherBlocks', { names: formatNames(otherBlocks) }),
    ].filter((line): line is string => Boolean(line));
  }

  /** The usual source in one line, for a row that already names the item. */
  function getLine(itemId: string): string | undefined {
    const [group] = groupSources(book.getSources(itemId));
    if (!group) return undefined;
    const [source] = group;
    const { kind, from, biomes = [], note } = source;
    const locationIds = isStructureLoot(source)
      ? group.flatMap((member) => member.from ?? [])
      : biomes;
    const location =
      formatBestHeight(source) ??
      formatLevel(source) ??
      note?.[language] ??
      formatNames(locationIds.slice(0, MAX_LINE_NAME_COUNT));
    const title = getTitle(source);
    const isOwnBlock = from === itemId && kind !== 'mob';
    const isTitleRedundant =
      title === location || (location !== '' && (isOwnBlock || kind === 'crop'));
    return joinDetails(
      !isTitleRedundant && title,
      requiresTool(source) && formatTool(source),
      location,
    );
  }

  return { getTitle, listDetails, formatTool, formatBestHeight, getLine };
}

export type SourceText = ReturnType<typeof createSourceText>;
