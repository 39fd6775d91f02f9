import type { ItemRules } from '../../items/item-rules.ts';

const HEDGE = { en: 'Hedge', es: 'del cerco' };

export const itemRules: ItemRules = {
  technicalItemPattern: /^goety:(.+_wall_(hanging_)?sign|glow_light|soul_light)$/,
  genericNames: {
    'goety:bone_shard': 'Bone Shard',
  },
  qualifiers: {
    'goety:frost_robe_cryo': { en: 'Cryologer', es: 'de criólogo' },
    'goety:illusion_robe_mirror': { en: 'Mirror', es: 'de espejo' },
    'goety:marble_wind_blower': { en: 'Marble', es: 'de mármol' },
    'goety:nether_robe_warped': { en: 'Warped', es: 'distorsionada' },
    'goety:pedestal_dummy': { en: 'Any Material', es: 'cualquier material' },
    'goety:warlock_robe_dark': { en: 'Dark', es: 'oscura' },
    'goety:witch_hat_hedge': HEDGE,
    'goety:witch_robe_hedge': HEDGE,
  },
  itemStackSizes: {
    64: 'empty_focus',
    1: `*_focus *_robe *_robe_* *_hat *_hat_* *_crown *_cape *_turban *_glove *_sash *_charm
       *_necklace *_monocle *_scythe *_blade *_mace *_scroll *_bag *brew grimoire_of_* pendant_of_*
       totem_of_* arca_compass cauldron_ladle focus_pack infernal_tome philosophers_stone
       stormlander`,
  },
};
