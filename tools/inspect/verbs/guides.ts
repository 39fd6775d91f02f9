import { GUIDES, getGuideFigures, getImageRef } from '@village-planner/catalog/guides';
import { loadItemCatalog } from '@village-planner/catalog/items-node';
import type { Verb } from '../verb.ts';

export const verb: Verb = {
  usage: 'guides',
  run({ scope }) {
    const hasCreate = loadItemCatalog()
      .listItems(scope)
      .some((item) => item.packId === 'create');
    if (!hasCreate) return [];
    return GUIDES.map((guide) => ({
      id: guide.id,
      title: guide.title.en,
      scenes: guide.scenes,
      steps: guide.steps.map((step, stepIndex) => ({
        textEn: step.en,
        textEs: step.es,
        imageRef: getImageRef(guide, stepIndex),
      })),
      figures: getGuideFigures(guide).map(({ en, value, unit }) => ({ label: en, value, unit })),
    }));
  },
};
