import { describe, expect, it } from 'vitest';
import { BIOME_IDS, getTheme, MEMBER_COLORS } from './palettes.ts';

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES = ['background', 'card', 'sunken'];
const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [...SURFACES, 'slot', 'accentTint', 'warningTint', 'dangerTint'],
  muted: [...SURFACES, 'accentTint'],
  accent: [...SURFACES, 'accentTint'],
  danger: [...SURFACES, 'dangerTint'],
  warning: [...SURFACES, 'warningTint'],
  onAccent: ['accent'],
};

describe.each(['light', 'dark'])('the %s appearance', (appearance) => {
  it.each(BIOME_IDS)('gives all text in %s a contrast of at least 4.5', (biomeId) => {
    const { colors } = getTheme(biomeId, appearance);
    const failures = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
      backgrounds
        .filter((background) => getContrastRatio(colors[text], colors[background]) < 4.5)
        .map((background) => `${text} on ${background}`),
    );
    expect(failures).toEqual([]);
  });

  it.each(BIOME_IDS)('gives the toast action in %s a contrast of at least 4.5', (biomeId) => {
    const toastColor = getTheme(biomeId, appearance).colors.text;
    const actionColor = getTheme(biomeId, appearance === 'dark' ? 'light' : 'dark').colors.accent;
    expect(getContrastRatio(actionColor, toastColor)).toBeGreaterThanOrEqual(4.5);
  });

  it.each(SURFACES)('gives control outlines on %s a contrast of at least 3', (surface) => {
    const { colors } = getTheme('plains', appearance);
    expect(getContrastRatio(colors.outline, colors[surface])).toBeGreaterThanOrEqual(3);
  });
});

it.each(MEMBER_COLORS)('gives a white initial on %s a contrast of at least 4.5', (color) => {
  expect(getContrastRatio('#ffffff', color)).toBeGreaterThanOrEqual(4.5);
});

it('resolves an unknown theme id to Plains', () => {
  expect(getTheme('pale_garden', 'light')).toBe(getTheme('plains', 'light'));
});
