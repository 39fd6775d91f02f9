import type { guides as english } from '../en/guides.ts';
import type { Translation } from './translation.ts';

export const guides: Translation<typeof english> = {
  title: 'Guías Ponder',
  subtitle_one: '{{count, number}} guía de Create {{version}}',
  subtitle_other: '{{count, number}} guías de Create {{version}}',
  search: 'Buscar guías',
  startHere: '¿Primera vez con Create? Empieza aquí',
  resultCount_one: '{{count, number}} guía',
  resultCount_other: '{{count, number}} guías',
  stepCount_one: '{{count, number}} paso',
  stepCount_other: '{{count, number}} pasos',
  noMatches: {
    title: 'Ninguna guía coincide',
    message: 'Prueba con el nombre de una máquina o con una palabra como «harina» o «tren».',
  },
  showAll: 'Ver todas las guías',
  notFound: {
    title: 'No se encontró la guía',
    message: 'Puede que el enlace esté mal escrito o sea antiguo.',
  },
  stepPosition: 'Paso {{step, number}} de {{total, number}}',
  picture: 'Imagen del paso {{step, number}}',
  commonMistake: 'Error habitual',
  back: 'Anterior',
  backLabel: 'Paso anterior',
  next: 'Siguiente',
  nextGuide: 'Siguiente guía',
  finish: 'Terminar',
  figures: {
    title: 'Cifras',
    note: 'Son los valores de serie de Create; un modpack puede cambiarlos.',
    stressNote:
      'SU son unidades de estrés. Son los valores de serie de Create; un modpack puede cambiarlos.',
    units: {
      blocks: '{{value, number}} bloques',
      blocksPerSecond: '{{value, number}} bloques/s',
      buckets: '{{value, number}} cubos',
      count: '{{value, number}}',
      millibucketsPerTick: '{{value, number}} mB/tick',
      rpm: '{{value, number}} RPM',
      seconds: '{{value, number}} s',
      stacks: '{{value, number}} stacks',
      stressUnits: '{{value, number}} SU',
      stressUnitsPerRpm: '{{value, number}} SU por RPM',
    },
  },
  parts: 'Piezas de esta guía',
  partCount: '×{{amount, number}}',
  addParts: 'Añadir piezas a una lista',
};
