import type { ItemRules } from '../../items/item-rules.ts';

const HEDGE = { en: 'Hedge', es: 'del cerco' };

const OLD = { en: 'Old', es: 'diseño antiguo' };

const STONES = {
  blackstone: { en: 'Blackstone', es: 'rocanegra' },
  crypt_stone: { en: 'Crypt Stone', es: 'piedra de cripta' },
  deepslate: { en: 'Deepslate', es: 'pizarra profunda' },
  end_stone: { en: 'End Stone', es: 'piedra del End' },
  highrock: { en: 'Highrock', es: 'roca alta' },
  marble: { en: 'Marble', es: 'mármol' },
  nether_brick: { en: 'Nether Brick', es: 'ladrillo del Nether' },
  ominous_stone: { en: 'Ominous Stone', es: 'piedra ominosa' },
  prismarine: { en: 'Prismarine', es: 'prismarina' },
  stone: { en: 'Stone', es: 'piedra' },
};

const CARPET_PIECES = {
  corner: { en: 'Corner', es: 'esquina' },
  edge: { en: 'Edge', es: 'borde' },
  inner_corner: { en: 'Inner Corner', es: 'esquina interior' },
};

/** The qualifiers of each of `paths` with each suffix. */
function qualifyBySuffix(paths: string[], qualifierBySuffix: NonNullable<ItemRules['qualifiers']>) {
  return Object.fromEntries(
    paths.flatMap((path) =>
      Object.entries(qualifierBySuffix).map(
        ([suffix, qualifier]) => [`goety:${path}_${suffix}`, qualifier] as const,
      ),
    ),
  );
}

export const itemRules: ItemRules = {
  technicalItemPattern: /^goety:(.+_wall_(hanging_)?sign|glow_light|soul_light)$/,
  genericNames: {
    'goety:bone_shard': 'Bone Shard',
  },
  qualifiers: {
    ...qualifyBySuffix(['dark_altar', 'pedestal', 'plinth'], STONES),
    ...qualifyBySuffix(['frosty_carpet', 'royal_carpet'], CARPET_PIECES),
    'goety:cursed_knight_boots_old': OLD,
    'goety:cursed_knight_chestplate_old': OLD,
    'goety:cursed_knight_helmet_old': OLD,
    'goety:cursed_knight_leggings_old': OLD,
    'goety:dark_robe_fancy': { en: 'Fancy', es: 'elegante' },
    'goety:unholy_hat_halo': { en: 'Halo', es: 'con halo' },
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
       stormlander blade_of_ender blazing_helm malefic_helm cursed_knight_*_old command_horn
       raiding_horn esoteric_tesseract eternal_cauldron haunted_broom wicked_boline`,
  },
};
