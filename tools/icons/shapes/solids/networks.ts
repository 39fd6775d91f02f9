import { createBox, createCylinder, createLayer } from '../../rendering/geometry.ts';
import {
  addBorder,
  addEmblem,
  drawRings,
  drawStripes,
  overrideFaces,
  repeatDrawing,
  type Material,
} from '../../rendering/material.ts';
import { drawSolid } from '../../rendering/solid.ts';
import { EMBLEMS } from './machine-emblems.ts';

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

export const NETWORK_SHAPES = {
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
  conductor: drawSolid(
    createCylinder('z', 2.5, [-3, 19], 'O'),
    ...[-1, 3, 7, 11, 15].map((start) => createBox([4, 4, start], [12, 12, start + 1.2], 'C')),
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
  banded_pipe: drawSolid(
    createCylinder('z', 4.2, [-2, 18], 'n'),
    createCylinder('z', 5.5, [-2, 1], 'C'),
    createCylinder('z', 5.5, [15, 18], 'C'),
    createCylinder('z', 3, [18, 18.1], 'k'),
  ),
  filter_pipe: drawSolid(...PIPE_PARTS, createBox([3, 3, 4], [13, 15, 11], 'y')),
  valve: drawSolid(
    ...PIPE_PARTS,
    createLayer(2, [12, 16], 'n'),
    createCylinder('y', 4.5, [16, 17.5], 'R'),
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
  import_bus: drawSolid(
    createBox([6, 6, -3], [10, 10, 4], 'U'),
    createBox([3.5, 3.5, 4], [12.5, 12.5, 10], 'n'),
    createBox([1, 1, 10], [15, 15, 13], overrideFaces('3', { front: addBorder('k', '444VU') })),
  ),
  export_bus: drawSolid(
    createBox([1, 1, 1], [15, 15, 5], '3'),
    createBox([3.5, 3.5, 5], [12.5, 12.5, 10], 'n'),
    createBox([6, 6, 10], [10, 10, 15], 'O'),
  ),
  tunnel_bus: drawSolid(
    createBox([5, 5, 0], [11, 11, 7], 'm'),
    createBox([1, 1, 7], [15, 15, 12], overrideFaces('c', { front: addEmblem('4', EMBLEMS.core) })),
  ),
  antenna: drawSolid(
    createLayer(10, [-1, 2], '3'),
    createLayer(3, [2, 13], 'n'),
    createLayer(6, [6, 7], '3'),
    createLayer(5, [13, 18], 'D'),
  ),
};
