import { Image, StyleSheet, View, type ImageRequireSource } from 'react-native';

/** A square region of an atlas. All lengths are in points. */
export interface ItemIconSpriteProps {
  /** The bundler's asset module, whose type depends on the platform. */
  readonly atlas: unknown;
  readonly atlasSize: number;
  readonly x: number;
  readonly y: number;
  readonly size: number;
}

export function ItemIconSprite({ atlas, atlasSize, x, y, size }: ItemIconSpriteProps) {
  return (
    <View
      aria-hidden
      accessibilityIgnoresInvertColors
      style={[styles.viewport, { width: size, height: size }]}
    >
      <Image
        source={atlas as ImageRequireSource}
        // Android: decode each atlas once at full resolution, and show it without a fade.
        resizeMethod="none"
        fadeDuration={0}
        style={[styles.atlas, { left: -x, top: -y, width: atlasSize, height: atlasSize }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden', pointerEvents: 'none' },
  atlas: { position: 'absolute' },
});
