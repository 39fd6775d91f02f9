import type { Guide, LocalizedText } from './types.ts';

type FigureUnit =
  | 'blocks'
  | 'blocksPerSecond'
  | 'buckets'
  | 'count'
  | 'millibucketsPerTick'
  | 'rpm'
  | 'seconds'
  | 'stacks'
  | 'stressUnits'
  | 'stressUnitsPerRpm';

/** One value of Create's default configuration. */
interface GuideFigure extends LocalizedText {
  readonly value: number;
  readonly unit: FigureUnit;
}

function createFigure(value: number, unit: FigureUnit, en: string, es: string): GuideFigure {
  return { value, unit, en, es };
}

function createStressImpact(value: number): GuideFigure {
  return createFigure(value, 'stressUnitsPerRpm', 'Stress it takes', 'Estrés que consume');
}

const NO_STRESS_IMPACT = createFigure(0, 'stressUnits', 'Stress it takes', 'Estrés que consume');
const MAX_SPEED = createFigure(
  256,
  'rpm',
  'Top speed of any part',
  'Velocidad máxima de una pieza',
);
const MAX_MOVED_BLOCKS = createFigure(
  2048,
  'blocks',
  'Largest moving build',
  'Mayor construcción móvil',
);
const MAX_CHASSIS_RANGE = createFigure(16, 'blocks', 'Longest range', 'Alcance máximo');

const FIGURES_BY_GUIDE_ID: Readonly<Record<string, readonly GuideFigure[]>> = {
  'water-wheels': [
    createFigure(256, 'stressUnits', 'Small wheel gives', 'La rueda pequeña da'),
    createFigure(8, 'rpm', 'Small wheel turns at', 'La rueda pequeña gira a'),
    createFigure(512, 'stressUnits', 'Large wheel gives', 'La rueda grande da'),
    createFigure(4, 'rpm', 'Large wheel turns at', 'La rueda grande gira a'),
  ],
  windmills: [
    createFigure(512, 'stressUnits', 'Every 8 sails give', 'Cada 8 velas dan'),
    createFigure(1, 'rpm', 'Every 8 sails add', 'Cada 8 velas suman'),
    createFigure(8192, 'stressUnits', 'Most power, at 128 sails', 'Potencia máxima, con 128 velas'),
    createFigure(16, 'rpm', 'Top speed, at 128 sails', 'Velocidad máxima, con 128 velas'),
  ],
  'hand-power': [
    createFigure(256, 'stressUnits', 'Hand Crank gives', 'La manivela da'),
    createFigure(32, 'rpm', 'Hand Crank turns at', 'La manivela gira a'),
  ],
  'steam-engine': [
    createFigure(2048, 'stressUnits', 'Campfires give, in all', 'Las hogueras dan, en total'),
    createFigure(16_384, 'stressUnits', 'Each level gives', 'Cada nivel da'),
    createFigure(4, 'count', 'Tanks per level', 'Depósitos por nivel'),
    createFigure(1, 'count', 'Engines per level', 'Motores por nivel'),
    createFigure(10, 'millibucketsPerTick', 'Water per level', 'Agua por nivel'),
    createFigure(20, 'rpm', 'Pump speed per level', 'Velocidad de bomba por nivel'),
    createFigure(1, 'count', 'Levels per fed burner', 'Niveles por quemador alimentado'),
    createFigure(
      2,
      'count',
      'Levels per superheated burner',
      'Niveles por quemador supercalentado',
    ),
    createFigure(18, 'count', 'Highest level', 'Nivel máximo'),
    createFigure(294_912, 'stressUnits', 'The highest level gives', 'El nivel máximo da'),
    createFigure(64, 'rpm', 'Engine at full strength', 'Motor a pleno rendimiento'),
  ],
  'creative-motor': [
    createFigure(16_384, 'stressUnitsPerRpm', 'The motor gives', 'El motor da'),
    MAX_SPEED,
  ],
  shafts: [NO_STRESS_IMPACT, MAX_SPEED],
  'gear-ratios': [MAX_SPEED],
  gearbox: [NO_STRESS_IMPACT],
  belts: [NO_STRESS_IMPACT, createFigure(20, 'blocks', 'Longest belt', 'Cinta más larga')],
  gauges: [
    createFigure(30, 'rpm', 'Moderate speed starts at', 'Velocidad moderada, desde'),
    createFigure(100, 'rpm', 'Fast speed starts at', 'Velocidad rápida, desde'),
    MAX_SPEED,
  ],
  'clutch-and-gearshift': [NO_STRESS_IMPACT],
  'chain-drives': [NO_STRESS_IMPACT],
  'speed-controller': [MAX_SPEED],
  press: [createStressImpact(8)],
  mixer: [createStressImpact(4), createFigure(30, 'rpm', 'Lowest speed', 'Velocidad mínima')],
  millstone: [createStressImpact(4)],
  'crushing-wheels': [
    createFigure(8, 'stressUnitsPerRpm', 'Each wheel takes', 'Cada rueda consume'),
  ],
  fan: [
    createStressImpact(2),
    createFigure(20, 'blocks', 'Reach at 256 RPM', 'Alcance a 256 RPM'),
    createFigure(7.5, 'seconds', 'Shortest treatment', 'Tratamiento más corto'),
  ],
  sawmill: [createStressImpact(4)],
  deployer: [createStressImpact(4)],
  'deployer-line': [createStressImpact(4)],
  crafters: [createFigure(2, 'stressUnitsPerRpm', 'Each one takes', 'Cada uno consume')],
  funnels: [createFigure(0.4, 'seconds', 'Pause between items', 'Pausa entre objetos')],
  vault: [createFigure(20, 'stacks', 'Each block holds', 'Cada bloque guarda')],
  arm: [createStressImpact(2), createFigure(5, 'blocks', 'Reach', 'Alcance')],
  ejector: [
    createStressImpact(2),
    createFigure(32, 'blocks', 'Longest throw', 'Lanzamiento más largo'),
  ],
  pump: [
    createStressImpact(4),
    createFigure(0.5, 'millibucketsPerTick', 'Flow per RPM', 'Caudal por RPM'),
    createFigure(16, 'blocks', 'Reach on each side', 'Alcance a cada lado'),
  ],
  tanks: [
    createFigure(8, 'buckets', 'Each block holds', 'Cada bloque guarda'),
    createFigure(32, 'blocks', 'Greatest height', 'Altura máxima'),
  ],
  'hose-pulley': [
    createStressImpact(4),
    createFigure(10_000, 'blocks', 'A lake is bottomless from', 'Un lago es inagotable desde'),
  ],
  'linear-chassis': [MAX_CHASSIS_RANGE],
  'radial-chassis': [MAX_CHASSIS_RANGE],
  bearing: [createStressImpact(4), MAX_MOVED_BLOCKS],
  'clock-tower': [createStressImpact(4)],
  piston: [
    createStressImpact(4),
    createFigure(64, 'count', 'Most extension poles', 'Máximo de extensiones'),
    MAX_MOVED_BLOCKS,
  ],
  gantry: [MAX_MOVED_BLOCKS],
  'rope-pulley': [createStressImpact(4), MAX_MOVED_BLOCKS],
  elevator: [createStressImpact(4)],
  'cart-assembler': [
    MAX_MOVED_BLOCKS,
    createFigure(32, 'blocks', 'Longest coupling', 'Enganche más largo'),
  ],
  drill: [createStressImpact(4)],
  'tree-felling': [createStressImpact(4)],
  roller: [createFigure(12, 'blocks', 'Deepest fill', 'Relleno más profundo')],
  'redstone-link': [createFigure(256, 'blocks', 'Range', 'Alcance')],
  'display-link': [createFigure(64, 'blocks', 'Range', 'Alcance')],
  tracks: [createFigure(32, 'blocks', 'Longest piece laid at once', 'Tramo más largo de una vez')],
  'train-assembly': [
    createFigure(128, 'blocks', 'Longest train', 'Tren más largo'),
    createFigure(20, 'count', 'Most bogeys', 'Máximo de bogies'),
  ],
  'train-driving': [
    createFigure(21, 'blocksPerSecond', 'Top speed when you drive', 'Velocidad máxima si conduces'),
    createFigure(30, 'blocksPerSecond', 'With fuel on board', 'Con combustible a bordo'),
  ],
  schedules: [
    createFigure(28, 'blocksPerSecond', 'Top speed on a schedule', 'Velocidad máxima con horario'),
    createFigure(40, 'blocksPerSecond', 'With fuel on board', 'Con combustible a bordo'),
  ],
  'chain-conveyor': [
    createStressImpact(1),
    createFigure(32, 'blocks', 'Longest chain', 'Cadena más larga'),
    createFigure(4, 'count', 'Most chains on one', 'Máximo de cadenas en uno'),
  ],
  frogport: [createFigure(5, 'blocks', 'Reach to its chain', 'Alcance hasta su cadena')],
  postbox: [createFigure(5, 'blocks', 'Reach to its station', 'Alcance hasta su estación')],
  restocking: [createFigure(5, 'seconds', 'Pause between requests', 'Pausa entre pedidos')],
};

export const FIGURE_GUIDE_IDS = Object.keys(FIGURES_BY_GUIDE_ID);

export function getGuideFigures({ id }: Pick<Guide, 'id'>): readonly GuideFigure[] {
  return FIGURES_BY_GUIDE_ID[id] ?? [];
}
