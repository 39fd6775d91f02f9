import { getAtlasSize, getIconLocation, ICON_SIZE } from '@village-planner/catalog/icons';
import { use } from 'react';
import { Image, Platform, StyleSheet, View, type ImageRequireSource } from 'react-native';
import { IconOverridesContext } from './icon-overrides.ts';
import { ATLAS_LAYOUT, ATLAS_LOADERS } from './item-atlases';

interface ItemIconProps {
  readonly itemId: string;
  /** Side in points. Multiples of 16 keep the art's pixels even. */
  readonly size: number;
}

/** Decorative: the enclosing row or control carries the item's name for screen readers. */
export function ItemIcon({ itemId, size }: ItemIconProps) {
  const iconItemId = use(IconOverridesContext).get(itemId) ?? itemId;
  const { atlasIndex, x, y } = getIconLocation(ATLAS_LAYOUT, iconItemId);
  const scale = size / ICON_SIZE;
  const atlasSize = getAtlasSize(ATLAS_LAYOUT) * scale;
  return (
    <View
      aria-hidden
      accessibilityIgnoresInvertColors
      style={[styles.viewport, { width: size, height: size }]}
    >
      <Image
        // iOS keeps the previous source on screen until the next has loaded: the wrong icon here.
        key={atlasIndex}
        source={ATLAS_LOADERS[atlasIndex]?.() as ImageRequireSource}
        // Android: decode each atlas once at full resolution, and show it without a fade.
        resizeMethod="none"
        fadeDuration={0}
        style={[
          styles.atlas,
          { left: -x * scale, top: -y * scale, width: atlasSize, height: atlasSize },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden', pointerEvents: 'none' },
  atlas: { position: 'absolute', ...Platform.select({ web: { imageRendering: 'pixelated' } }) },
});
