import type { store as english } from '../en/store.ts';
import type { Translation } from './translation.ts';

export const store: Translation<typeof english> = {
  writeFailed: 'El cambio no se ha guardado. Libera espacio e inténtalo de nuevo.',
  unnamedMember: 'Jugador',
  formerMember: 'Antiguo miembro',
  refusals: {
    INVALID: 'El cambio no es válido y no se ha guardado.',
    FORBIDDEN: 'Solo el propietario del mundo puede hacer eso.',
    GONE: 'Eso se eliminó o se movió, así que tu cambio no se ha guardado.',
    LIST_LIMIT: 'Un mundo admite hasta {{listsPerWorld, number}} listas.',
    LINE_LIMIT: 'Una lista admite hasta {{linesPerList, number}} líneas.',
    AMOUNT_LIMIT: 'Es demasiado: una meta puede llegar hasta {{amount, number}}.',
    NOT_A_MEMBER: 'Ese jugador ya no está en este mundo.',
    STORAGE_LIMIT: 'El Almacén admite hasta {{storageItemsPerWorld, number}} tipos de objeto.',
    CHOICE_LIMIT: 'Un mundo recuerda hasta {{choicesPerWorld, number}} elecciones.',
    JOB_LIMIT: 'Un mundo admite hasta {{jobsPerWorld, number}} encargos, contando los terminados.',
    HISTORY_LIMIT: 'Desde entonces se ha anotado demasiado en ese objeto. Anótalo de nuevo.',
  },
  notices: {
    LINE_REMOVED_one:
      'Un amigo quitó una línea que cambiaste. Tus cantidades vuelven si la restauras en Actividad o la pides de nuevo.',
    LINE_REMOVED_other:
      '{{count, number}} cambios tuyos fueron a líneas que un amigo quitó. Restáuralas en Actividad o pídelas de nuevo.',
    LIST_DELETED_one:
      'Un amigo eliminó una lista en la que anotaste. Restáurala en Actividad para conservar tu cantidad.',
    LIST_DELETED_other:
      '{{count, number}} registros tuyos fueron a listas que un amigo eliminó. Restáuralas en Actividad.',
    UNSEEN_AMOUNTS_one:
      'Un amigo había anotado más en la línea que quitaste. Puedes restaurarla en Actividad.',
    UNSEEN_AMOUNTS_other:
      'Tus amigos habían anotado más en {{count, number}} líneas que quitaste. Puedes restaurarlas en Actividad.',
    SPARE_SHORT_one: 'Un amigo usó antes esos sobrantes, así que tu línea recibió menos.',
    SPARE_SHORT_other:
      'Un amigo usó antes esos sobrantes, así que {{count, number}} líneas recibieron menos.',
    GAME_CONFLICT:
      'Tu cambio de mods o de versión no encajaba con el de un amigo. Revisa los ajustes del mundo.',
    UNDO_CONFLICT: 'Un amigo lo cambió después, así que no se pudo deshacer todo.',
    gameVersionChanged: '«{{name}}» usa ahora la versión {{gameVersion}} del juego.',
    loggedLineRemoved:
      'Un amigo quitó una línea de «{{name}}» antes de ver tu cantidad. Puedes restaurarla en Actividad.',
    loggedListDeleted:
      'Se eliminó «{{name}}», donde habías anotado. Puedes restaurarla en Actividad.',
    gone_one: 'Se deshizo tu cambio: se eliminó su lista o su línea.',
    gone_other: 'Se deshicieron {{count, number}} cambios: se eliminó su lista o su línea.',
    refused_one: 'Se deshizo tu cambio. {{reason}}',
    refused_other: 'Se deshicieron {{count, number}} cambios. {{reason}}',
  },
};
