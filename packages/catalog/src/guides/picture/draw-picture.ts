import type { Language } from '../../items/types.ts';
import type { Bounds, Point } from '../geometry/vector.ts';
import { resolveScenes } from '../scene/resolve-scenes.ts';
import type { Part, Scene } from '../scene/types.ts';
import type { Guide } from '../types.ts';
import { applyCamera, fitCamera, projectCellCenter, projectCellCorner } from './camera.ts';
import type { Camera, Viewport } from './camera.ts';
import { drawArrow, projectArrow } from './draw-arrows.ts';
import { drawFloor, getFloorBounds } from './draw-floor.ts';
import { drawRegion } from './draw-region.ts';
import { drawLabelPaths, drawLabelText } from './draw-labels.ts';
import { drawParts } from './draw-parts.ts';
import { layoutLabels } from './layout-labels.ts';
import { PALETTES } from './palette.ts';
import { projectModel } from './project-model.ts';
import { PICTURE_HEIGHT, PICTURE_WIDTH } from './types.ts';
import type { Appearance, PathShape, Picture } from './types.ts';

/** Leaves room for a row of labels above and below. */
const BUILD_VIEWPORT: Viewport = {
  center: [PICTURE_WIDTH / 2, PICTURE_HEIGHT / 2],
  width: PICTURE_WIDTH - 44,
  height: PICTURE_HEIGHT - 70,
};
const THUMBNAIL_SIZE = 64;
const THUMBNAIL_VIEWPORT: Viewport = { center: [32, 32], width: 50, height: 50 };

function projectPartExtent({ kind, facing, cell }: Part): Point[] {
  const [originX, originY] = projectCellCorner(cell);
  return projectModel(kind, facing).extent.map(([x, y]) => [originX + x, originY + y]);
}

function getLabels(scene: Scene) {
  return scene.annotations.filter((annotation) => annotation.type === 'label');
}

function getArrows(scene: Scene) {
  return scene.annotations.filter(
    (annotation) => annotation.type === 'rotation' || annotation.type === 'flow',
  );
}

/**
 * Frames a build's scenes so far, so that the camera moves only when the build outgrows the picture.
 * The floor's corners may fall outside it.
 */
function frameBuild(scenes: readonly Scene[]): { floor: Bounds; camera: Camera } {
  const parts = [...new Set(scenes.flatMap((scene) => scene.parts))];
  const floor = getFloorBounds(parts);
  const points = [
    ...parts.flatMap(projectPartExtent),
    ...parts.map(({ cell: [x, , z] }) => projectCellCenter([x, -0.5, z])),
    ...scenes.flatMap(getArrows).flatMap(projectArrow),
    ...scenes.flatMap(getLabels).map((label) => projectCellCenter(label.cell)),
  ];
  return { floor, camera: fitCamera(points, BUILD_VIEWPORT) };
}

function hasPathData(path: PathShape): boolean {
  return path.d !== '';
}

export function drawStepPicture(
  guide: Pick<Guide, 'steps'>,
  stepIndex: number,
  appearance: Appearance,
  language: Language,
): Picture {
  const scenes = resolveScenes(guide.steps);
  const scene = scenes[stepIndex];
  if (!scene) throw new RangeError(`stepIndex ${stepIndex} is outside 0 to ${scenes.length - 1}.`);

  const palette = PALETTES[appearance];
  const { floor, camera } = frameBuild(
    scenes.slice(0, stepIndex + 1).filter((other) => other.buildIndex === scene.buildIndex),
  );
  const regions = scene.annotations.filter((annotation) => annotation.type === 'region');
  const labels = layoutLabels(
    getLabels(scene).map(({ text, icon, cell }) => ({
      text: text[language],
      icon,
      anchor: applyCamera(camera, projectCellCenter(cell)),
    })),
  );
  return {
    width: PICTURE_WIDTH,
    height: PICTURE_HEIGHT,
    background: palette.background,
    paths: [
      ...drawFloor(floor, scene.parts, camera, palette),
      ...drawParts(scene.parts, scene.highlightedParts, camera, palette),
      ...regions.map((region) => drawRegion(region, camera, palette)),
      ...getArrows(scene).flatMap((arrow) => drawArrow(arrow, camera, palette)),
      ...labels.flatMap((label) => drawLabelPaths(label, palette)),
    ].filter(hasPathData),
    texts: labels.map((label) => drawLabelText(label, palette)),
  };
}

export function drawThumbnail(guide: Pick<Guide, 'thumbnail'>, appearance: Appearance): Picture {
  const palette = PALETTES[appearance];
  const part: Part = { kind: guide.thumbnail, cell: [0, 0, 0], facing: 'south' };
  const camera = fitCamera(projectPartExtent(part), THUMBNAIL_VIEWPORT);
  return {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    background: palette.background,
    paths: drawParts([part], new Set(), camera, palette).filter(hasPathData),
    texts: [],
  };
}
