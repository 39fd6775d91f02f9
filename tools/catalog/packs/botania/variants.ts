import { createLabel, getPath } from '../../recipes/draft-builders.ts';
import type { VariantRules } from '../../recipes/variant-rules.ts';
import { BREWS } from './recipes/mana-costs.ts';

const CONTAINER_NAMES = {
  vial: createLabel('Vial', 'Vial'),
  flask: createLabel('Flask', 'Matraz'),
};

export const variantRules: VariantRules = {
  listVariants: ({ names }) =>
    Object.entries(BREWS).flatMap(([brewId, { color }]) => {
      const brew = names.getName(`botania.brew.${getPath(brewId)}`);
      return Object.entries(CONTAINER_NAMES).map(([container, { nameEn, nameEs }]) => ({
        id: `botania:brew_${container}/${getPath(brewId)}`,
        baseItemId: `botania:brew_${container}`,
        name: {
          ...brew,
          nameEn: `${nameEn} of ${brew.nameEn}`,
          nameEs: `${nameEs} de ${brew.nameEs.toLowerCase()}`,
        },
        color,
      }));
    }),
  dataLabels: [[/^\{variant:(\d+)/, ([style]) => createLabel(`Style ${style}`, `Estilo ${style}`)]],
};
