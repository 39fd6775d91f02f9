import type { ItemIconSpriteProps } from './ItemIconSprite.tsx';

const styleSheet = new CSSStyleSheet();
document.adoptedStyleSheets.push(styleSheet);
const classNamesByDeclarations = new Map<string, string>();

/** A browser resolves an inline `url()` once for each element, and one in a rule only once. */
function getSpriteClassName(uri: string, atlasSize: number, size: number): string {
  const declarations = `width: ${size}px; height: ${size}px; flex-shrink: 0;
    background: url("${uri}") 0 0 / ${atlasSize}px; image-rendering: pixelated`;
  let className = classNamesByDeclarations.get(declarations);
  if (!className) {
    className = `sprite-${classNamesByDeclarations.size}`;
    styleSheet.insertRule(`.${className} { ${declarations} }`);
    classNamesByDeclarations.set(declarations, className);
  }
  return className;
}

/** One element with a CSS sprite: react-native-web's Image mounts three and renders again on load. */
export function ItemIconSprite({ atlas, atlasSize, x, y, size }: ItemIconSpriteProps) {
  const { uri } = atlas as { uri: string };
  return (
    <div
      className={getSpriteClassName(uri, atlasSize, size)}
      style={{ backgroundPosition: `${-x}px ${-y}px` }}
    />
  );
}
