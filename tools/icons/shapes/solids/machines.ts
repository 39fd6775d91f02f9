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
  type Material,
} from '../../rendering/material.ts';
import { drawCube, drawSolid } from '../../rendering/solid.ts';
import { EMBLEMS } from './machine-emblems.ts';
import { SMOOTH } from './materials.ts';

const HOUSING = addBorder(SMOOTH, '24');
const VENTED_SIDE = addEmblem(HOUSING, '111111 444444 111111 444444 111111 444444');

function createMachineBody(emblem: string) {
  const material = overrideFaces(HOUSING, { front: addEmblem(HOUSING, emblem), side: VENTED_SIDE });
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
  return drawCube(addEmblem(HOUSING, emblem));
}

function drawCable(width: number, material: Material) {
  const [start, end] = [8 - width / 2, 8 + width / 2];
  return drawSolid(createBox([start, start, -3], [end, end, 19], material));
}

function drawTerminal(screen: string) {
  const front = addBorder(addEmblem('B', screen), 'o');
  return drawSolid(
    createBox([4, 4, 4], [12, 12, 7], 'm'),
    createBox([-1, -1, 7], [17, 17, 10], 'n'),
    createBox([0, 0, 7], [16, 16, 10], front),
  );
}

const PIPE_PARTS = [
  createCylinder('z', 4, [-2, 18], 'C'),
  createCylinder('z', 5.5, [-2, 0], 'B'),
  createCylinder('z', 5.5, [16, 18], 'D'),
  createCylinder('z', 3, [18, 18.1], 'k'),
];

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
    createLayer(16, [0, 4], HOUSING),
    createBox([0, 4, 0], [16, 12, 5], '2'),
    createBox([0, 4, 5], [2, 12, 16], '3'),
    createBox([4, 4, 8], [14, 6, 15], 'D'),
    createBox([4, 10, 8], [14, 13, 15], 'm'),
    createLayer(16, [13, 16], HOUSING),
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
    createBox([2, 2, -1], [14, 14, 5], HOUSING),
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
  terminal: drawTerminal(`
    *******...
    ..........
    EE.EE.EE.*
    EE.EE.EE.*
    .........A
    EE.EE.EE.A
    EE.EE.EE.A
    .........A
    EE.EE.EE.A
    EE.EE.EE.A
  `),
  panel: drawSolid(
    createBox(
      [0, 0, 6],
      [16, 16, 9],
      overrideFaces('n', { front: addBorder(drawRings('555443'), 'om') }),
    ),
  ),
  bus: drawSolid(
    createBox([6, 6, -2], [10, 10, 4], 'm'),
    createBox([4, 4, 4], [12, 12, 9], 'n'),
    createBox([1, 1, 9], [15, 15, 12], overrideFaces('3', { front: addEmblem('4', EMBLEMS.port) })),
  ),
  tunnel_bus: drawSolid(
    createBox([5, 5, 0], [11, 11, 7], 'm'),
    createBox([1, 1, 7], [15, 15, 12], overrideFaces('c', { front: addEmblem('4', EMBLEMS.core) })),
  ),
  glass_cable: drawCable(4, repeatDrawing('3453 4532 5323 3234')),
  covered_cable: drawCable(5, repeatDrawing('3332')),
  smart_cable: drawCable(
    6,
    overrideFaces(drawStripes('3333323*53233333'), { top: repeatDrawing('333323*5323333') }),
  ),
  dense_cable: drawCable(10, repeatDrawing('3332')),
  dense_smart_cable: drawCable(
    10,
    overrideFaces(drawStripes('33323*3223*32333'), { top: repeatDrawing('3333*3223*3333') }),
  ),
  transmitter: drawSolid(
    createBox(
      [5, 5, -2],
      [11, 11, 18],
      overrideFaces(drawStripes('mmmmmmDCCBmmmmmm'), { top: repeatDrawing('nnnnnDCCBnnnnn') }),
    ),
    createBox([4, 4, -3], [12, 12, -1], 'n'),
    createBox([4, 4, 17], [12, 12, 19], overrideFaces('n', { front: drawRings('EDCn') })),
  ),
  tube: drawSolid(
    createCylinder('z', 3, [-3, 19], overrideFaces('i', { top: 'j' })),
    createCylinder('z', 4, [-3, 0], 'C'),
    createCylinder('z', 4, [7, 9], 'C'),
    createCylinder('z', 4, [16, 19], 'C'),
    createCylinder('z', 2, [19, 19.1], 'k'),
  ),
  duct: drawSolid(
    createBox(
      [4, 4, -2],
      [12, 12, 18],
      overrideFaces(drawStripes('nnnnnmllllmnnnnn'), { top: 'n' }),
    ),
    createBox([3, 3, -2], [13, 13, 1], 'C'),
    createBox([3, 3, 15], [13, 13, 18], overrideFaces('C', { front: addBorder('k', 'CCCCB') })),
  ),
  pipe: drawSolid(...PIPE_PARTS),
  antenna: drawSolid(
    createLayer(10, [-1, 2], '3'),
    createLayer(3, [2, 13], 'n'),
    createLayer(6, [6, 7], '3'),
    createLayer(5, [13, 18], 'D'),
  ),
  conductor: drawSolid(
    createCylinder('z', 2.5, [-3, 19], 'O'),
    ...[-1, 3, 7, 11, 15].map((start) => createBox([4, 4, start], [12, 12, start + 1.2], 'C')),
  ),
  banded_pipe: drawSolid(
    createCylinder('z', 4.2, [-2, 18], 'n'),
    createCylinder('z', 5.5, [-2, 1], 'C'),
    createCylinder('z', 5.5, [15, 18], 'C'),
    createCylinder('z', 3, [18, 18.1], 'k'),
  ),
  valve: drawSolid(
    ...PIPE_PARTS,
    createLayer(2, [12, 16], 'n'),
    createCylinder('y', 4.5, [16, 17.5], 'R'),
  ),
  filter_pipe: drawSolid(...PIPE_PARTS, createBox([3, 3, 4], [13, 15, 11], 'y')),
  crafting_terminal: drawTerminal(`
    **.**.**
    **.**.**
    ........
    **.zz.**
    **.zz.**
    ........
    **.**.**
    **.**.**
  `),
  pattern_terminal: drawTerminal(`
    VVVVVVVV
    V......V
    V.*..*.V
    V......V
    V......V
    V.*..*.V
    V......V
    VVVVVVVV
  `),
  item_monitor: drawTerminal('..**.. .*EED. *EEEDD .EEDD. ..DD.. ...... ******'),
  export_bus: drawSolid(
    createBox([1, 1, 1], [15, 15, 5], '3'),
    createBox([3.5, 3.5, 5], [12.5, 12.5, 10], 'n'),
    createBox([6, 6, 10], [10, 10, 15], 'O'),
  ),
  import_bus: drawSolid(
    createBox([6, 6, -3], [10, 10, 4], 'U'),
    createBox([3.5, 3.5, 4], [12.5, 12.5, 10], 'n'),
    createBox([1, 1, 10], [15, 15, 13], overrideFaces('3', { front: addBorder('k', '444VU') })),
  ),
  electric_pump: drawSolid(
    createLayer(13, [-1, 2], '2'),
    createCylinder('y', 5.5, [2, 14], overrideFaces(drawStripes('3333VVUU33333333'), { top: '4' })),
    createCylinder('y', 3, [14, 18], 'o'),
    createCylinder('z', 2.5, [12, 17], 'o'),
  ),
  separator: drawSolid(
    createLayer(16, [0, 6], HOUSING),
    createBox([0, 6, 0], [16, 16, 6], HOUSING),
    createBox([1, 6, 8], [7, 15, 15], overrideFaces('V', { top: 'o' })),
    createBox([9, 6, 8], [15, 15, 15], overrideFaces('*', { top: 'o' })),
  ),
  miner: drawSolid(
    createBox([0, -1, 12], [3, 5, 16], 'm'),
    createBox([13, -1, 12], [16, 5, 16], 'm'),
    createBox([13, -1, 0], [16, 5, 4], 'm'),
    createLayer(16, [4, 16], overrideFaces(HOUSING, { side: VENTED_SIDE })),
    createBox([2, 7, 16], [14, 14, 17], overrideFaces('k', { front: addGrain('V', 0.15) })),
  ),
};
