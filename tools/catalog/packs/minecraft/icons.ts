import type { IconRules } from '../../icons/icon-rules.ts';

/** Only for the items that minecraft-textures lacks. */
export const iconRules: IconRules = {
  shapes: { crystal_block: /brittle_ice/, crystal_cluster: /ice_crystal/ },
};
