import { loadItemCatalog } from '../../items-node/index.ts';
import { createItemSearch } from '../../search/index.ts';
import { readMaterialList, reviewImport } from '../index.ts';

export const catalog = loadItemCatalog();
export const itemSearch = createItemSearch(catalog.items);

export function readText(text, { answers, ...context } = {}) {
  return readMaterialList(text, { catalog, itemSearch, scope: {}, ...context }, answers);
}

export async function importText(
  text,
  { countsPlaced = true, countsInventory = true, ...options } = {},
) {
  const result = await readText(text, options);
  if (!result.ok) throw new Error(`The list was refused: ${result.reason}.`);
  return reviewImport(result.list.rows, catalog, { countsPlaced, countsInventory });
}

/** `targets` is by item id, without the base game's namespace. */
export async function importOutcome(text, options?) {
  const { rows, lines } = await importText(text, options);
  return {
    targets: Object.fromEntries(
      lines.map(({ itemId, target }) => [itemId.replace(/^minecraft:/, ''), target]),
    ),
    unresolvedTexts: rows.filter(({ status }) => status !== 'ready').map(({ row }) => row.text),
  };
}

export async function importTargets(text, options?) {
  return (await importOutcome(text, options)).targets;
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
