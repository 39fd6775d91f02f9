import { loadItemCatalog } from '../../items-node/index.ts';
import { createItemSearch } from '../../search/index.ts';
import { readMaterialList, reviewImport } from '../index.ts';

export const catalog = loadItemCatalog();
export const itemSearch = createItemSearch(catalog.items);

export function readText(text, scope = {}) {
  return readMaterialList(text, { catalog, itemSearch, scope });
}

export function importText(text, { scope = {}, countsPlaced = true, countsInventory = true } = {}) {
  const result = readText(text, scope);
  if (!result.ok) throw new Error(`The list was refused: ${result.reason}.`);
  return reviewImport(result.list.rows, catalog, { countsPlaced, countsInventory });
}

/** Targets by item id, without the base game's namespace. */
export function importTargets(text, options?) {
  const { lines } = importText(text, options);
  return Object.fromEntries(
    lines.map(({ itemId, target }) => [itemId.replace(/^minecraft:/, ''), target]),
  );
}

/** A table laid out as Litematica writes it. */
export function createTable(
  rows,
  { title = "Material List for placement 'Barn'", total = 'Total' } = {},
) {
  const border = '+------------------+-------+---------+-----------+';
  const header = `| Item             | ${total} | Missing | Available |`;
  const body = rows.map((cells) => `| ${cells.join(' | ')} |`);
  return [border, `| ${title} |`, border, header, border, ...body, border, header, border].join(
    '\r\n',
  );
}
