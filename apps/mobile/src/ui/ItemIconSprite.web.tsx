import type { ItemIconSpriteProps } from './ItemIconSprite.tsx';

/** One element with a CSS sprite: react-native-web's Image mounts three and renders again on load. */
export function ItemIconSprite({ atlas, atlasSize, x, y, size }: ItemIconSpriteProps) {
  const { uri } = atlas as { uri: string };
  return (
    <div
      className="sprite"
      style={{
        width: size,
        height: size,
        background: `url("${uri}") ${-x}px ${-y}px / ${atlasSize}px`,
      }}
    />
  );
}
