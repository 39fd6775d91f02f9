import type { PlannerRules } from '../../planner/rules.ts';

export const plannerRules: PlannerRules = {
  gathered: [/^create:(scorchia|scoria)$/],
  everydayMembers: [
    // A stone type's tag lists the cut forms before the natural stone.
    /^minecraft:(andesite|calcite|deepslate|diorite|dripstone_block|granite|tuff)$/,
    /^create:(asurine|crimsite|limestone|ochrum|scorchia|scoria|veridium)$/,
    /^create:brown_toolbox$/,
  ],
  preferredSources: [[/^fluid\/create:honey$/, /:honey_bottle$/]],
  excludedProcessIds: ['create:deploying'],
  stationCounts: { 'create:crushing_wheel': 2, 'create:mechanical_crafter': 'perInput' },
};
