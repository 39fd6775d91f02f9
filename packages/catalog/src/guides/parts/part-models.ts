import { CONTRAPTION_MODELS } from './contraption-models.ts';
import { FLUID_MODELS } from './fluid-models.ts';
import { PACKAGE_MODELS } from './package-models.ts';
import { POWER_MODELS } from './power-models.ts';
import { PROCESSING_MODELS } from './processing-models.ts';
import { REDSTONE_MODELS } from './redstone-models.ts';
import { ROTATION_MODELS } from './rotation-models.ts';
import { SCENERY_MODELS } from './scenery-models.ts';
import { TOOL_MODELS } from './tool-models.ts';
import { TRAIN_MODELS } from './train-models.ts';
import { TRANSPORT_MODELS } from './transport-models.ts';

export const PART_MODELS = {
  ...CONTRAPTION_MODELS,
  ...FLUID_MODELS,
  ...PACKAGE_MODELS,
  ...POWER_MODELS,
  ...PROCESSING_MODELS,
  ...REDSTONE_MODELS,
  ...ROTATION_MODELS,
  ...SCENERY_MODELS,
  ...TOOL_MODELS,
  ...TRAIN_MODELS,
  ...TRANSPORT_MODELS,
};

export type PartKind = keyof typeof PART_MODELS;
