import type { logging as english } from '../en/logging.ts';
import type { Translation } from './translation.ts';

export const logging: Translation<typeof english> = {
  markDone: 'Listo',
  complete: 'Completo',
  enterAmount: '{{fraction}}, anotar una cantidad de {{item}}',
  collectedAmount: 'Cantidad recogida de {{item}}',
  left_one: 'Falta {{count, number}}',
  left_other: 'Faltan {{count, number}}',
  extra_one: 'Sobra {{count, number}}',
  extra_other: 'Sobran {{count, number}}',
  sheet: {
    mode: 'Qué significa la cantidad',
    modes: { collected: 'Recogido', total: 'Total actual', missing: 'Falta' },
    hints: {
      collected: 'Se suma a lo que ya hay.',
      total: 'Sustituye la cantidad que hay.',
      missing: 'Indica cuánto falta todavía.',
    },
    amount: 'Cantidad',
    addStack: '+ stack',
    addShulkerBox: '+ caja de shulker',
    after: 'Tras anotarlo',
  },
  logged: {
    collected: '+{{amount, number}} {{item}}',
    total: '{{item}}: hay {{amount, number}}',
    missing: '{{item}}: {{amount, number}} por reunir',
    done: '{{item}}: meta cumplida',
    doneWithAmount: '{{item}}: meta cumplida, +{{amount, number}}',
    takenPart: '{{amount, number}} del almacén',
    taken: '{{item}}: {{amount, number}} del almacén',
  },
  inputs: {
    used: 'Gastó {{inputs}}',
    more: '{{inputs}} y {{amount, number}} más',
    keep: 'No gastar',
    kept: 'sin gastar nada',
  },
  undo: {
    last: 'Deshacer el último cambio',
    done: 'Deshecho: {{change}}',
    nothing: 'No hay nada que deshacer',
  },
};
