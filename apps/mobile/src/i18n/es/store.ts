import type { store as english } from '../en/store.ts';
import type { Translation } from './translation.ts';

export const store: Translation<typeof english> = {
  writeFailed: 'El cambio no se ha guardado. Libera espacio e inténtalo de nuevo.',
  unnamedMember: 'Jugador',
  formerMember: 'Antiguo miembro',
  refusals: {
    INVALID: 'El cambio no es válido y no se ha guardado.',
    FORBIDDEN: 'Solo el propietario del mundo puede hacer eso.',
    GONE: 'Eso se eliminó, así que tu cambio no se ha guardado.',
    LIST_LIMIT: 'Un mundo admite hasta {{listsPerWorld, number}} listas.',
    LINE_LIMIT: 'Una lista admite hasta {{linesPerList, number}} líneas.',
    AMOUNT_LIMIT: 'Es demasiado: una meta puede llegar hasta {{amount, number}}.',
  },
};
