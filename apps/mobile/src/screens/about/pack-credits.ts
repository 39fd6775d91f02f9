interface PackCredit {
  author: string;
  /** Omitted for a pack that is under terms of its own. */
  license?: string;
  url: string;
}

export const PACK_CREDITS: Readonly<Record<string, PackCredit>> = {
  minecraft: { author: 'Mojang Studios', url: 'https://www.minecraft.net' },
  create: {
    author: 'Creators of Create',
    license: 'MIT',
    url: 'https://github.com/Creators-of-Create/Create',
  },
  mekanism: { author: 'Mekanism', license: 'MIT', url: 'https://github.com/mekanism/Mekanism' },
  ae2: {
    author: 'Applied Energistics',
    license: 'LGPL-3.0',
    url: 'https://github.com/AppliedEnergistics/Applied-Energistics-2',
  },
  botania: { author: 'Vazkii', url: 'https://github.com/VazkiiMods/Botania' },
  spectrum: { author: 'DaFuqs', url: 'https://github.com/DaFuqs/Spectrum' },
  goety: { author: 'Polarice3', license: 'MIT', url: 'https://github.com/Polarice3/Goety-2' },
  primalmagick: {
    author: 'Daedalus4096',
    license: 'MIT',
    url: 'https://github.com/daedalus4096/PrimalMagick',
  },
};
