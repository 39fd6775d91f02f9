import { drawThumbnail, type Guide } from '@village-planner/catalog/guides';
import { radii, useTheme } from '../../ui/index.ts';
import { PictureView } from './PictureView.tsx';

export function GuideThumbnail({ guide, size }: { guide: Guide; size: number }) {
  const { appearance } = useTheme();
  return (
    <PictureView
      aria-hidden
      picture={drawThumbnail(guide, appearance)}
      style={{ width: size, borderRadius: radii.md }}
    />
  );
}
