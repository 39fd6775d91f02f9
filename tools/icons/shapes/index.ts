import { GENERIC_SHAPES } from './generic.ts';
import { BUILDING_BLOCK_SHAPES } from './solids/building-blocks.ts';
import { FURNISHING_SHAPES } from './solids/furnishings.ts';
import { KINETIC_SHAPES } from './solids/kinetics.ts';
import { KITCHEN_SHAPES } from './solids/kitchen.ts';
import { MACHINE_SHAPES } from './solids/machines.ts';
import { MONUMENT_SHAPES } from './solids/monuments.ts';
import { NETWORK_SHAPES } from './solids/networks.ts';
import { WHEEL_SHAPES } from './solids/wheels.ts';
import { COMPONENT_SHAPES } from './sprites/components.ts';
import { FIXTURE_SHAPES } from './sprites/fixtures.ts';
import { FOOD_SHAPES } from './sprites/food.ts';
import { MAGIC_SHAPES } from './sprites/magic.ts';
import { MEAL_SHAPES } from './sprites/meals.ts';
import { MINERAL_SHAPES } from './sprites/minerals.ts';
import { PLANT_SHAPES } from './sprites/plants.ts';
import { RESOURCE_SHAPES } from './sprites/resources.ts';
import { TOOL_SHAPES } from './sprites/tools.ts';
import { WEAPON_SHAPES } from './sprites/weapons.ts';
import { WEARABLE_SHAPES } from './sprites/wearables.ts';

export const SHAPES = {
  ...GENERIC_SHAPES,
  ...BUILDING_BLOCK_SHAPES,
  ...FURNISHING_SHAPES,
  ...KINETIC_SHAPES,
  ...KITCHEN_SHAPES,
  ...MACHINE_SHAPES,
  ...MONUMENT_SHAPES,
  ...NETWORK_SHAPES,
  ...WHEEL_SHAPES,
  ...COMPONENT_SHAPES,
  ...FIXTURE_SHAPES,
  ...FOOD_SHAPES,
  ...MAGIC_SHAPES,
  ...MEAL_SHAPES,
  ...MINERAL_SHAPES,
  ...PLANT_SHAPES,
  ...RESOURCE_SHAPES,
  ...TOOL_SHAPES,
  ...WEAPON_SHAPES,
  ...WEARABLE_SHAPES,
};

export type ShapeName = keyof typeof SHAPES;

export const SHAPE_NAMES = Object.keys(SHAPES) as ShapeName[];

export function isGenericShape(shapeName: ShapeName): boolean {
  return shapeName in GENERIC_SHAPES;
}
