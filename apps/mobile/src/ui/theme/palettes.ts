export type Appearance = 'light' | 'dark';

const NEUTRAL_COLORS = {
  light: {
    background: '#f5f4ef',
    card: '#ffffff',
    text: '#1b1e1a',
    muted: '#62675f',
    line: '#dcdbd3',
    /** Boundary of an input or an unchecked control; 3:1 against every surface. */
    outline: '#82867e',
    sunken: '#ecebe4',
    slot: '#ecebe4',
    danger: '#b3261e',
    dangerTint: '#fbe7e4',
    warning: '#845400',
    warningTint: '#fbefd2',
    star: '#f5c242',
    onAccent: '#ffffff',
  },
  dark: {
    background: '#121412',
    card: '#1e211e',
    text: '#eef0ea',
    muted: '#a2a89e',
    line: '#363b35',
    outline: '#7b8178',
    sunken: '#2b2f2a',
    slot: '#565c54',
    danger: '#ff9a8f',
    dangerTint: '#42221f',
    warning: '#f0c25e',
    warningTint: '#3a3018',
    star: '#f0c25e',
    onAccent: '#121412',
  },
};

const ACCENT_COLORS = {
  plains: {
    light: { accent: '#2b752e', accentTint: '#e3f1e1' },
    dark: { accent: '#7fd17a', accentTint: '#233723' },
  },
  cherry: {
    light: { accent: '#b02e68', accentTint: '#fce6ef' },
    dark: { accent: '#f7a1c4', accentTint: '#402632' },
  },
  nether: {
    light: { accent: '#b52d1c', accentTint: '#fce6e1' },
    dark: { accent: '#ff9473', accentTint: '#42261e' },
  },
  ocean: {
    light: { accent: '#1763b3', accentTint: '#e0edfa' },
    dark: { accent: '#7dbcf7', accentTint: '#1e3245' },
  },
  desert: {
    light: { accent: '#8c5a08', accentTint: '#f9edd2' },
    dark: { accent: '#edc36a', accentTint: '#3b311a' },
  },
  taiga: {
    light: { accent: '#106e6a', accentTint: '#dcf1ee' },
    dark: { accent: '#72d3c8', accentTint: '#1b3734' },
  },
  swamp: {
    light: { accent: '#5a6a16', accentTint: '#ecf0d7' },
    dark: { accent: '#bccd6b', accentTint: '#30361c' },
  },
  end: {
    light: { accent: '#7140b8', accentTint: '#eee6fa' },
    dark: { accent: '#c6a5f7', accentTint: '#332948' },
  },
};

export type BiomeId = keyof typeof ACCENT_COLORS;
export const BIOME_IDS = Object.keys(ACCENT_COLORS) as BiomeId[];

type Colors = (typeof NEUTRAL_COLORS)[Appearance] & (typeof ACCENT_COLORS)[BiomeId][Appearance];
export type ColorName = keyof Colors;

export interface Theme {
  readonly biomeId: BiomeId;
  readonly appearance: Appearance;
  readonly colors: Colors;
}

/** A theme id from a newer app version resolves to Plains. */
export function resolveBiomeId(themeId: string | undefined): BiomeId {
  return BIOME_IDS.find((biomeId) => biomeId === themeId) ?? 'plains';
}

const themeCache = new Map<string, Theme>();

/** Returns the same object for the same arguments, so styles can be cached by identity. */
export function getTheme(themeId: string | undefined, appearance: Appearance): Theme {
  const biomeId = resolveBiomeId(themeId);
  const cacheKey = `${biomeId}/${appearance}`;
  const theme = themeCache.get(cacheKey) ?? {
    biomeId,
    appearance,
    colors: { ...NEUTRAL_COLORS[appearance], ...ACCENT_COLORS[biomeId][appearance] },
  };
  themeCache.set(cacheKey, theme);
  return theme;
}

/** Avatar backgrounds; each carries white text in both appearances. */
export const MEMBER_COLORS = [
  '#b4531f',
  '#3563c9',
  '#8a3fb5',
  '#15756f',
  '#b5326a',
  '#5c6f14',
  '#4f55a8',
  '#87600f',
] as const;
