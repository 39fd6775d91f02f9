import {
  addDecals,
  createBox,
  createCone,
  createCylinder,
  createDisc,
  createFramedBox,
  createGear,
  createPrism,
  createRectangle,
} from '../geometry/solids.ts';
import type { Solid } from '../geometry/solids.ts';
import {
  ANDESITE,
  BLACK,
  BRASS,
  COPPER,
  DARK_IRON,
  DARK_WOOD,
  FLAME,
  IRON,
  REDSTONE_OFF,
  REDSTONE_ON,
} from './colors.ts';
import {
  addShaftSockets,
  createAndesiteCasing,
  createArrowPolygon,
  defineModel,
} from './common-solids.ts';

/** `reach` is where the connector plate ends. */
function createInterface(frameColor: string, plateColor: string, reach: number): Solid[] {
  return [
    createFramedBox(frameColor, DARK_WOOD, [0, 0, 0], [16, 16, 12]),
    createBox(DARK_IRON, [4.5, 4.5, 12], [11.5, 11.5, reach - 2]),
    addDecals(
      createBox(plateColor, [2, 2, reach - 2], [14, 14, reach]),
      ['south'],
      [BLACK, createRectangle(5, 5, 11, 11)],
    ),
  ];
}

function createContact(frameColor: string, lightColor: string): Solid[] {
  const body = addDecals(
    createFramedBox(frameColor, DARK_IRON, [0, 0, 0], [16, 16, 14]),
    ['up'],
    [lightColor, createArrowPolygon([8, 3], [8, 12])],
  );
  return [
    addDecals(body, ['east', 'west'], [lightColor, createArrowPolygon([3, 8], [12, 8])]),
    createBox(lightColor, [3, 3, 14], [13, 13, 16]),
  ];
}

export const TOOL_MODELS = {
  drill: defineModel(['create:mechanical_drill'], () => [
    addShaftSockets(createAndesiteCasing([0, 0, 0], [16, 16, 8]), ['north']),
    createCone(DARK_IRON, 'z', [8, 11], [6, 5], 8),
    createCone(IRON, 'z', [11, 19], [4.4, 0.4], 8),
  ]),
  harvester: defineModel(['create:mechanical_harvester'], () => [
    createAndesiteCasing([0, 2, 0], [16, 14, 4]),
    createGear(IRON, 'x', [1, 15], 6.5, 6, [10, 7]),
  ]),
  plough: defineModel(['create:mechanical_plough'], () => [
    createAndesiteCasing([0, 2, 0], [16, 14, 4]),
    createPrism(
      IRON,
      'x',
      [0, 16],
      [
        [4, 0],
        [15, 0],
        [9, 4],
        [6.5, 9],
        [8, 15],
        [4, 13],
      ],
    ),
  ]),
  roller: defineModel(['create:mechanical_roller'], () => [
    addDecals(
      createGear(DARK_IRON, 'x', [1, 15], 8, 12, [12, -8]),
      ['east', 'west'],
      [BRASS, createDisc(2.5, [12, -8])],
    ),
    createAndesiteCasing([0, 0, 0], [16, 12, 14]),
  ]),
  contraptionControls: defineModel(['create:contraption_controls'], () => [
    addDecals(
      createAndesiteCasing([0, 0, 0], [16, 12, 16]),
      ['up'],
      [BLACK, createRectangle(2, 2, 14, 14)],
    ),
    createCylinder(REDSTONE_ON, 'y', [12, 15], 3.6),
  ]),
  storageInterface: defineModel(['create:portable_storage_interface'], () =>
    createInterface(ANDESITE, BRASS, 16),
  ),
  dockedStorageInterface: defineModel(['create:portable_storage_interface'], () =>
    createInterface(ANDESITE, BRASS, 24),
  ),
  dockedFluidInterface: defineModel(['create:portable_fluid_interface'], () =>
    createInterface(COPPER, COPPER, 24),
  ),
  contact: defineModel(['create:redstone_contact'], () => createContact(ANDESITE, REDSTONE_OFF)),
  contactOn: defineModel(['create:redstone_contact'], () => createContact(ANDESITE, REDSTONE_ON)),
  elevatorContact: defineModel(['create:redstone_contact'], () => createContact(BRASS, FLAME)),
};
