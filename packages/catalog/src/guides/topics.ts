import { ATTACHMENT_GUIDES } from './content/contraptions/attachment.ts';
import { BEARING_AND_PISTON_GUIDES } from './content/contraptions/bearings-and-pistons.ts';
import { ON_BOARD_GUIDES } from './content/contraptions/on-board.ts';
import { PULLEY_AND_CART_GUIDES } from './content/contraptions/pulleys-and-carts.ts';
import { TOOL_GUIDES } from './content/contraptions/tools.ts';
import { FILLING_AND_DRAINING_GUIDES } from './content/fluids/filling-and-draining.ts';
import { PIPE_GUIDES } from './content/fluids/pipes.ts';
import { DELIVERY_GUIDES } from './content/packages/delivery.ts';
import { FACTORY_GAUGE_GUIDES } from './content/packages/factory-gauges.ts';
import { ORDERING_GUIDES } from './content/packages/ordering.ts';
import { GENERATOR_GUIDES } from './content/power/generators.ts';
import { ASSEMBLY_GUIDES } from './content/processing/assembly.ts';
import { GRINDING_AND_CUTTING_GUIDES } from './content/processing/grinding-and-cutting.ts';
import { PRESS_AND_BASIN_GUIDES } from './content/processing/press-and-basin.ts';
import { CIRCUIT_GUIDES } from './content/redstone/circuits.ts';
import { SENSOR_AND_DISPLAY_GUIDES } from './content/redstone/sensors-and-displays.ts';
import { ROTATION_CONTROL_GUIDES } from './content/rotation/controls.ts';
import { SHAFT_AND_GEAR_GUIDES } from './content/rotation/shafts-and-gears.ts';
import { TRAIN_AUTOMATION_GUIDES } from './content/trains/automation.ts';
import { TRAIN_BUILDING_GUIDES } from './content/trains/building.ts';
import { BELT_AND_FUNNEL_GUIDES } from './content/transport/belts-and-funnels.ts';
import { SORTING_GUIDES } from './content/transport/sorting.ts';
import type { Guide, GuideTopic } from './types.ts';

/** The version of Create whose Ponder scenes the guides cover. */
export const CREATE_VERSION = '6.0.10';

export const GUIDE_TOPICS: readonly GuideTopic[] = [
  { id: 'power', title: { en: 'Making power', es: 'Generar energía' }, guides: GENERATOR_GUIDES },
  {
    id: 'rotation',
    title: { en: 'Shafts and gears', es: 'Ejes y engranajes' },
    guides: [...SHAFT_AND_GEAR_GUIDES, ...ROTATION_CONTROL_GUIDES],
  },
  {
    id: 'processing',
    title: { en: 'Workshop machines', es: 'Máquinas de taller' },
    guides: [...PRESS_AND_BASIN_GUIDES, ...GRINDING_AND_CUTTING_GUIDES, ...ASSEMBLY_GUIDES],
  },
  {
    id: 'transport',
    title: { en: 'Moving and sorting items', es: 'Mover y clasificar objetos' },
    guides: [...BELT_AND_FUNNEL_GUIDES, ...SORTING_GUIDES],
  },
  {
    id: 'fluids',
    title: { en: 'Pipes and tanks', es: 'Tuberías y depósitos' },
    guides: [...PIPE_GUIDES, ...FILLING_AND_DRAINING_GUIDES],
  },
  {
    id: 'contraptions',
    title: { en: 'Builds that move', es: 'Construcciones móviles' },
    guides: [...ATTACHMENT_GUIDES, ...BEARING_AND_PISTON_GUIDES, ...PULLEY_AND_CART_GUIDES],
  },
  {
    id: 'tools',
    title: { en: 'Tools on board', es: 'Herramientas a bordo' },
    guides: [...TOOL_GUIDES, ...ON_BOARD_GUIDES],
  },
  {
    id: 'redstone',
    title: { en: 'Redstone and displays', es: 'Redstone y pantallas' },
    guides: [...CIRCUIT_GUIDES, ...SENSOR_AND_DISPLAY_GUIDES],
  },
  {
    id: 'trains',
    title: { en: 'Trains', es: 'Trenes' },
    guides: [...TRAIN_BUILDING_GUIDES, ...TRAIN_AUTOMATION_GUIDES],
  },
  {
    id: 'packages',
    title: { en: 'Packages and orders', es: 'Paquetes y pedidos' },
    guides: [...DELIVERY_GUIDES, ...ORDERING_GUIDES, ...FACTORY_GAUGE_GUIDES],
  },
];

export const GUIDES: readonly Guide[] = GUIDE_TOPICS.flatMap((topic) => topic.guides);

const BEGINNER_GUIDE_IDS = ['water-wheels', 'shafts', 'cogwheels', 'millstone', 'press'];

/** From a first generator to a first working machine, in reading order. */
export const BEGINNER_GUIDES: readonly Guide[] = BEGINNER_GUIDE_IDS.flatMap(
  (id) => findGuide(id) ?? [],
);

export function findGuide(guideId: string): Guide | undefined {
  return GUIDES.find((guide) => guide.id === guideId);
}

/** The reading order is the beginner path, then the remaining guides by topic. */
export function findNextGuide(guide: Guide): Guide | undefined {
  const readingOrder = [...new Set([...BEGINNER_GUIDES, ...GUIDES])];
  return readingOrder[readingOrder.indexOf(guide) + 1];
}
