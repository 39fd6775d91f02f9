import {
  createBox,
  createCylinder,
  createLayer,
  createRadialBoxes,
  translatePart,
} from '../../rendering/geometry.ts';
import {
  addBorder,
  addEmblem,
  addGrain,
  drawRings,
  drawStripes,
  overrideFaces,
  repeatDrawing,
} from '../../rendering/material.ts';
import { drawCube, drawSolid } from '../../rendering/solid.ts';
import { EMBLEMS } from './machine-emblems.ts';
import { POLISHED, SMOOTH } from './materials.ts';

const VENTED_SIDE = addEmblem(POLISHED, '111111 444444 111111 444444 111111 444444');

function createMachineBody(emblem: string) {
  const material = overrideFaces(POLISHED, {
    front: addEmblem(POLISHED, emblem),
    side: VENTED_SIDE,
  });
  return createLayer(16, [0, 16], material);
}

function drawMachine(emblem: string) {
  return drawSolid(createMachineBody(emblem));
}

/** A machine with a band in the colour of its tier. */
function drawFactory(emblem: string) {
  const band = overrideFaces('D', { top: addBorder(SMOOTH, 'DC') });
  return drawSolid(createMachineBody(emblem), createLayer(16, [13, 16], band));
}

/** A multiblock component, which looks the same from every side. */
function drawComponent(emblem: string) {
  return drawCube(addEmblem(POLISHED, emblem));
}

const CIRCUIT_TRACES = repeatDrawing(`
  lllVlll
  lVVVlhl
  lVlllhl
  lVlOlhh
  lllOlll
  RRlOOOl
  lRlllll
  lRRlVVl
`);

export const MACHINE_SHAPES = {
  furnace: drawMachine(EMBLEMS.fire),
  crusher: drawMachine(EMBLEMS.jaws),
  enricher: drawMachine(EMBLEMS.sparkle),
  compressor: drawMachine(EMBLEMS.piston),
  sawmill: drawMachine(EMBLEMS.blade),
  infuser: drawMachine(EMBLEMS.infusion),
  combiner: drawMachine(EMBLEMS.merge),
  purifier: drawMachine(EMBLEMS.droplet),
  chemical_machine: drawMachine(EMBLEMS.tubes),
  generator: drawMachine(EMBLEMS.bolt),
  console: drawMachine(EMBLEMS.screen),
  drive: drawMachine(EMBLEMS.driveBays),
  crafter: drawMachine(EMBLEMS.grid),
  blower: drawMachine(EMBLEMS.fan),
  sensor: drawMachine(EMBLEMS.eye),
  gauge: drawMachine(EMBLEMS.dial),
  teleporter: drawMachine(EMBLEMS.portal),
  smelting_factory: drawFactory(EMBLEMS.fire),
  crushing_factory: drawFactory(EMBLEMS.jaws),
  enriching_factory: drawFactory(EMBLEMS.sparkle),
  compressing_factory: drawFactory(EMBLEMS.piston),
  sawing_factory: drawFactory(EMBLEMS.blade),
  infusing_factory: drawFactory(EMBLEMS.infusion),
  combining_factory: drawFactory(EMBLEMS.merge),
  purifying_factory: drawFactory(EMBLEMS.droplet),
  injecting_factory: drawFactory(EMBLEMS.tubes),
  bin: drawFactory(`
    kkkkkkkk
    klllllln
    klllllln
    klloolln
    klllllln
    knnnnnnn
  `),
  machine_casing: drawCube(addBorder(SMOOTH, '24314')),
  machine_port: drawComponent(EMBLEMS.port),
  machine_vent: drawComponent(EMBLEMS.vent),
  machine_coil: drawComponent(EMBLEMS.coil),
  machine_core: drawComponent(EMBLEMS.core),
  network_controller: drawCube(addBorder(CIRCUIT_TRACES, '3')),
  network_interface: drawCube(addBorder('k', '43bc5c')),
  assembler: drawSolid(
    createLayer(8, [4, 12], addGrain('D', 0.12)),
    createLayer(16, [0, 2], '2'),
    createLayer(16, [0, 16], addBorder(undefined, '42')),
  ),
  energy_cube: drawSolid(
    createLayer(13, [1.5, 14.5], drawRings('*EEDDCB')),
    createLayer(16, [0, 16], addBorder(undefined, 'nml')),
  ),
  inscriber: drawSolid(
    createLayer(16, [0, 4], POLISHED),
    createBox([0, 4, 0], [16, 12, 5], '2'),
    createBox([0, 4, 5], [2, 12, 16], '3'),
    createBox([4, 4, 8], [14, 6, 15], 'D'),
    createBox([4, 10, 8], [14, 13, 15], 'm'),
    createLayer(16, [13, 16], POLISHED),
  ),
  fluid_tank: drawSolid(
    createLayer(13, [0, 3], '3'),
    createLayer(12, [3, 14], repeatDrawing('333jijiiiii333')),
    createLayer(13, [14, 17], overrideFaces('3', { top: drawRings('11433') })),
  ),
  gas_tank: drawSolid(
    createCylinder('y', 6, [-2, 13], overrideFaces(drawStripes('33333DCC33333333'), { top: '3' })),
    createCylinder('y', [6, 3], [13, 16], '3'),
    createCylinder('y', 1.5, [16, 19], 'm'),
    createCylinder('y', 3, [19, 20], 'C'),
  ),
  solar_generator: drawSolid(
    createLayer(8, [0, 2], 'm'),
    createLayer(3, [2, 10], 'n'),
    createLayer(
      17,
      [10, 12],
      overrideFaces('n', { top: addBorder(repeatDrawing('VUl UUl lll'), 'o') }),
    ),
  ),
  wind_generator: drawSolid(
    createLayer(7, [-4, -2], 'm'),
    createCylinder('y', [2.5, 1.5], [-2, 13], 'o'),
    createBox([6, 12, 4], [10, 16, 11], 'n'),
    ...createRadialBoxes('z', { count: 3, radii: [0, 10], width: 2.4 }, [11, 12], 'p').map((part) =>
      translatePart(part, [0, 6, 0]),
    ),
  ),
  laser: drawSolid(
    createBox([2, 2, -1], [14, 14, 5], POLISHED),
    createCylinder('z', 4, [5, 14], '3'),
    createCylinder('z', 5, [8, 10], 'm'),
    createCylinder('z', 2, [14, 20], 'R'),
  ),
  explosive: drawCube(
    overrideFaces(
      addEmblem(
        repeatDrawing('432'),
        `
    pppppppppppppp
    ppkkppkkppkkpp
    pkkppkkppkkppp
    oooooooooooooo
  `,
      ),
      { top: drawRings('kk433') },
    ),
  ),
  electric_pump: drawSolid(
    createLayer(13, [-1, 2], '2'),
    createCylinder('y', 5.5, [2, 14], overrideFaces(drawStripes('3333VVUU33333333'), { top: '4' })),
    createCylinder('y', 3, [14, 18], 'o'),
    createCylinder('z', 2.5, [12, 17], 'o'),
  ),
  separator: drawSolid(
    createLayer(16, [0, 6], POLISHED),
    createBox([0, 6, 0], [16, 16, 6], POLISHED),
    createBox([1, 6, 8], [7, 15, 15], overrideFaces('V', { top: 'o' })),
    createBox([9, 6, 8], [15, 15, 15], overrideFaces('*', { top: 'o' })),
  ),
  miner: drawSolid(
    createBox([0, -1, 12], [3, 5, 16], 'm'),
    createBox([13, -1, 12], [16, 5, 16], 'm'),
    createBox([13, -1, 0], [16, 5, 4], 'm'),
    createLayer(16, [4, 16], overrideFaces(POLISHED, { side: VENTED_SIDE })),
    createBox([2, 7, 16], [14, 14, 17], overrideFaces('k', { front: addGrain('V', 0.15) })),
  ),
};
