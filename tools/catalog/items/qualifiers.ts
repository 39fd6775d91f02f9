import type { Language } from '@village-planner/catalog/items';

type Qualifier = Readonly<Record<Language, string>>;

const CABLE_PART = { en: 'Cable Part', es: 'pieza de cable' };
const HEDGE = { en: 'Hedge', es: 'del cerco' };

/** What tells an item from its namesakes, where the game gives it no description line. */
const QUALIFIERS: Readonly<Record<string, Qualifier>> = {
  'ae2:cable_energy_acceptor': CABLE_PART,
  'ae2:cable_interface': CABLE_PART,
  'ae2:cable_pattern_provider': CABLE_PART,
  'botania:tiny_planet_block': { en: 'Block', es: 'bloque' },
  'create:mysterious_cuckoo_clock': { en: 'Mysterious', es: 'misterioso' },
  'goety:frost_robe_cryo': { en: 'Cryologer', es: 'de criólogo' },
  'goety:illusion_robe_mirror': { en: 'Mirror', es: 'de espejo' },
  'goety:marble_wind_blower': { en: 'Marble', es: 'de mármol' },
  'goety:nether_robe_warped': { en: 'Warped', es: 'distorsionada' },
  'goety:pedestal_dummy': { en: 'Any Material', es: 'cualquier material' },
  'goety:warlock_robe_dark': { en: 'Dark', es: 'oscura' },
  'goety:witch_hat_hedge': HEDGE,
  'goety:witch_robe_hedge': HEDGE,
  'primalmagick:static_book_rare': { en: 'Rare', es: 'raro' },
  'primalmagick:static_book_uncommon': { en: 'Uncommon', es: 'poco común' },
  'spectrum:fusion_shrine_basalt': { en: 'Basalt', es: 'basalto' },
  'spectrum:fusion_shrine_calcite': { en: 'Calcite', es: 'calcita' },
  'spectrum:pedestal_all_basic': { en: 'CMY', es: 'CMY' },
  'spectrum:pedestal_basic_amethyst': { en: 'Amethyst', es: 'amatista' },
  'spectrum:pedestal_basic_citrine': { en: 'Citrine', es: 'citrino' },
  'spectrum:pedestal_basic_topaz': { en: 'Topaz', es: 'topacio' },
  'spectrum:pedestal_moonstone': { en: 'Moonstone', es: 'piedra lunar' },
  'spectrum:pedestal_onyx': { en: 'Onyx', es: 'ónice' },
};

/** Series in which a number or proper name in the id, the first group, is the qualifier. */
const SERIES_PATTERNS = [
  /^botania:azulejo_(\d+)$/,
  /^create:cardboard_package_(.+)$/,
  /^create:rare_(.+)_package$/,
];

export function findQualifier(itemId: string, language: Language): string | undefined {
  const label = SERIES_PATTERNS.map((pattern) => pattern.exec(itemId)?.[1]).find(Boolean);
  if (label === undefined) return QUALIFIERS[itemId]?.[language];
  return label.charAt(0).toUpperCase() + label.slice(1);
}
