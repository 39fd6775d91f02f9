export { getGuideFigures } from './figures.ts';
export { getGuideParts } from './guide-parts.ts';
export type { GuidePart } from './guide-parts.ts';
export { drawStepPicture, drawThumbnail } from './picture/draw-picture.ts';
export type { Appearance, PathShape, Picture, TextShape } from './picture/types.ts';
export { PICTURE_HEIGHT, PICTURE_WIDTH } from './picture/types.ts';
export {
  BEGINNER_GUIDES,
  CREATE_VERSION,
  GUIDES,
  GUIDE_TOPICS,
  findGuide,
  findNextGuide,
} from './topics.ts';
export type { Guide, GuideStep } from './types.ts';
export { createGuideSearch } from './guide-search.ts';
export { getImageRef, isMistakeStep, resolveStepIndex } from './steps.ts';
