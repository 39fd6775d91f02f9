import { ATLAS_LOADERS } from '@village-planner/catalog/generated/icons/web-atlas-loaders.ts';
import {
  getAtlasSize,
  getIconLocation,
  ICON_SIZE,
  WEB_ATLAS_LAYOUT,
} from '@village-planner/catalog/icons';
import type { ItemIconProps } from './ItemIcon.tsx';

const styleSheet = new CSSStyleSheet();
document.adoptedStyleSheets.push(styleSheet);
const definedClassNames = new Set<string>();

/** A browser resolves an inline `url()` once for each element, and one in a rule only once. */
function defineSpriteClass(atlasIndex: number, size: number): string {
  const className = `sprite-${atlasIndex}-${size}`;
  if (!definedClassNames.has(className)) {
    const { uri } = ATLAS_LOADERS[atlasIndex]?.() as { uri: string };
    const atlasSize = (getAtlasSize(WEB_ATLAS_LAYOUT) * size) / ICON_SIZE;
    styleSheet.insertRule(`.${CSS.escape(className)} {
      width: ${size}px; height: ${size}px; flex-shrink: 0;
      background: url("${uri}") 0 0 / ${atlasSize}px; image-rendering: pixelated;
    }`);
    definedClassNames.add(className);
  }
  return className;
}

/** One element with a CSS sprite: react-native-web's Image mounts three and renders again on load. */
export function ItemIcon({ itemId, size }: ItemIconProps) {
  const { atlasIndex, x, y } = getIconLocation(WEB_ATLAS_LAYOUT, itemId);
  const scale = size / ICON_SIZE;
  return (
    <div
      className={defineSpriteClass(atlasIndex, size)}
      style={{ backgroundPosition: `${-x * scale}px ${-y * scale}px` }}
    />
  );
}
