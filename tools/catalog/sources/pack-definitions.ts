export interface PackDefinition {
  readonly id: string;
  readonly nameEn: string;
  readonly nameEs: string;
  /** The id namespaces whose items belong to the pack. The first is the pack's own. */
  readonly namespaces: readonly string[];
}

function defineMod(id: string, name: string, addOnNamespaces: string[] = []): PackDefinition {
  return { id, nameEn: name, nameEs: name, namespaces: [id, ...addOnNamespaces] };
}

/** In display order, which is also the order in which packs add members to a tag. */
export const PACK_DEFINITIONS: readonly PackDefinition[] = [
  { id: 'minecraft', nameEn: 'Base game', nameEs: 'Juego base', namespaces: ['minecraft'] },
  defineMod('create', 'Create'),
  defineMod('mekanism', 'Mekanism', ['mekanismgenerators', 'mekanismtools', 'mekanismadditions']),
  defineMod('ae2', 'Applied Energistics 2'),
  defineMod('botania', 'Botania'),
  defineMod('spectrum', 'Spectrum'),
  defineMod('goety', 'Goety'),
  defineMod('primalmagick', 'Primal Magick'),
];
