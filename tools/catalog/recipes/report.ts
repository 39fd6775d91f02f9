import type { PackArchive } from '../sources/index.ts';
import type { CompiledPack } from './compile-pack.ts';

function formatLine(label: string, packs: readonly CompiledPack[]): string {
  const sumCounts = (getCount: (pack: CompiledPack) => number) =>
    packs.reduce((sum, pack) => sum + getCount(pack), 0);
  const supportedCount = sumCounts((pack) => pack.recipes.length);
  const dynamicCount = sumCounts((pack) => pack.dynamicRecipes.length);
  const supportedPercent = (100 * supportedCount) / (supportedCount + dynamicCount);
  return (
    `${label}: ${sumCounts((pack) => pack.fileCount)} files and ` +
    `${sumCounts((pack) => pack.builtInCount)} built-in recipes give ` +
    `${supportedCount} supported (${supportedPercent.toFixed(1)}%) and ${dynamicCount} dynamic; ` +
    `left out: ${sumCounts((pack) => pack.omittedCounts.otherMod)} for other mods, ` +
    `${sumCounts((pack) => pack.omittedCounts.noProduct)} with no product`
  );
}

export function formatReport(
  packs: readonly { archive: PackArchive; pack: CompiledPack }[],
): string[] {
  return [
    ...packs.map(({ archive, pack }) =>
      formatLine(`${archive.gameVersion} ${archive.packId}`, [pack]),
    ),
    formatLine(
      'Total',
      packs.map(({ pack }) => pack),
    ),
  ];
}
