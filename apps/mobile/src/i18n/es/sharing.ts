import type { sharing as english } from '../en/sharing.ts';
import type { Translation } from './translation.ts';

export const sharing: Translation<typeof english> = {
  share: {
    title: 'Compartir',
    signInTitle: 'Inicia sesión para compartir',
    signInMessage: 'Este mundo se queda en este dispositivo hasta que decidas compartirlo.',
    promptTitle: 'Construye con amigos',
    promptMessage:
      'Hasta {{max}} jugadores ven las mismas listas y el progreso de los demás al instante. Todos pueden seguir anotando sin conexión.',
    start: 'Compartir este mundo',
    uploading: 'Subiendo este mundo. Puedes seguir usándolo.',
  },
  join: {
    title: 'Unirse con código',
    signInTitle: 'Inicia sesión para unirte',
    signInMessage: 'Así tus amigos ven quién recogió cada cosa.',
    promptTitle: 'Únete al mundo de un amigo',
    promptMessage: 'Sus miembros verán tu nombre y lo que anotes.',
    hint: 'Escribe los {{length}} caracteres o pega el enlace de invitación.',
    malformed: 'Un código tiene {{length}} letras y cifras. Revísalo e inténtalo de nuevo.',
    submit: 'Unirse',
    downloading: 'Descargando el mundo…',
  },
  invite: {
    title: 'Código de invitación',
    none: 'No hay ningún código activo. Uno nuevo sirve 7 días a cualquiera que lo tenga.',
    create: 'Crear código de invitación',
    loadFailed: 'No se pudo cargar el código de invitación.',
    ownerOnly: 'Solo el propietario puede invitar a jugadores. Pídele un código.',
    expires: 'Válido hasta el {{date}}, {{time}}',
    share: 'Compartir invitación',
    message: 'Únete a «{{name}}» en Village Planner con el código {{code}}\n{{link}}',
    copyCode: 'Copiar código',
    copyLink: 'Copiar enlace',
    codeCopied: 'Código copiado',
    linkCopied: 'Enlace copiado',
    messageCopied: 'Invitación copiada. Pégala en tu chat.',
    copyFailed: 'No se pudo copiar. Selecciona el código.',
    revoke: 'Revocar',
    revokeTitle: '¿Revocar {{code}}?',
    revokeMessage:
      'Nadie más podrá unirse con este código ni con su enlace. Los miembros actuales se quedan.',
    revoked: 'Invitación revocada',
  },
  members: {
    title: 'Miembros',
    capacity: '{{current}} de {{max}}',
    roles: { owner: 'Propietario', collaborator: 'Colaborador' },
    remove: 'Quitar',
    removeLabel: 'Quitar a {{name}}',
    removeTitle: '¿Quitar a {{name}}?',
    removeMessage:
      'Lo que anotó se conserva, y se queda con una copia que ya no se sincroniza. Los códigos de invitación activos se revocan.',
    removed: 'Quitaste a {{name}}',
  },
  leave: {
    action: 'Salir del mundo',
    title: '¿Salir de «{{name}}»?',
    message:
      'Lo que anotaste se conserva, y te quedas con una copia que ya no se sincroniza. Para volver necesitas una invitación.',
    ownerMessage:
      'El mundo pasa a ser de {{name}}. Te quedas con una copia que ya no se sincroniza. Para volver necesitas una invitación.',
  },
  stopSharing: {
    action: 'Dejar de compartir',
    title: '¿Dejar de compartir «{{name}}»?',
    message:
      'El mundo se queda en este dispositivo y ya no se sincroniza. Sus códigos de invitación dejan de funcionar.',
  },
  signIn: {
    button: 'Iniciar sesión con Apple',
    cancelled: 'Se canceló el inicio de sesión',
    nothingChanged: 'Tus mundos siguen en este dispositivo.',
    failed: 'No se pudo iniciar sesión',
    endedTitle: 'Vuelve a iniciar sesión',
    endedMessage:
      'Tu sesión terminó. Tus cambios están a salvo y se sincronizarán cuando inicies sesión.',
  },
  name: {
    label: 'Tu nombre',
    promptTitle: '¿Cómo te llaman tus amigos?',
    sheetTitle: 'Cambia tu nombre',
    hint: 'Los miembros de tus mundos compartidos ven este nombre.',
    continue: 'Continuar',
  },
  account: {
    title: 'Cuenta',
    signedOut: 'No has iniciado sesión',
    signedOutMessage: 'Solo necesitas una cuenta para compartir un mundo o unirte a uno.',
    signedIn: 'Sesión iniciada con Apple · Cambiar nombre',
    signOut: 'Cerrar sesión',
    sendingChanges: 'Enviando tus últimos cambios…',
    unsentTitle_one: 'Hay {{count, number}} cambio sin enviar',
    unsentTitle_other: 'Hay {{count, number}} cambios sin enviar',
    unsentMessage_one:
      'Se queda en este dispositivo. Tus amigos no lo verán hasta que vuelvas a iniciar sesión aquí.',
    unsentMessage_other:
      'Se quedan en este dispositivo. Tus amigos no los verán hasta que vuelvas a iniciar sesión aquí.',
    signOutAnyway: 'Cerrar sesión igualmente',
    staySignedIn: 'Mantener la sesión',
    delete: 'Eliminar cuenta',
    deleting: 'Eliminando tu cuenta…',
    deleteTitle: '¿Eliminar tu cuenta?',
    deleteMessage:
      'Sales de todos los mundos compartidos, y los tuyos pasan a su miembro más antiguo. Conservas una copia de cada uno en este dispositivo. No se puede deshacer.',
    deleted: 'Se eliminó tu cuenta',
  },
  status: {
    synced: 'Sincronizado',
    syncing: 'Sincronizando…',
    waiting_one: '{{count, number}} cambio en espera',
    waiting_other: '{{count, number}} cambios en espera',
    offline: 'Sin conexión',
    unreachable: 'Sin conexión, reintentando',
    sessionEnded: 'Inicia sesión para sincronizar',
    appOutdated: 'Actualiza la app para sincronizar',
    serverOutdated: 'En pausa: el servidor es más antiguo que la app',
  },
  detached: {
    title: '«{{name}}» ya no se comparte',
    toast: 'Un mundo ya no se comparte. Míralo en Mundos.',
    reasons: {
      membershipEnded: 'Ya no eres miembro.',
      worldDeleted: 'Su propietario lo eliminó.',
      worldUnknown: 'El servidor ya no lo tiene, o ya no te tiene en él.',
      accountUnknown: 'Tu cuenta ya no existe en el servidor.',
      uploadRefused: 'El servidor no lo aceptó.',
    },
    copyKept: 'Tienes una copia completa en este dispositivo, con todos tus cambios.',
    keep: 'Conservar copia',
    delete: 'Eliminar copia',
    deleteTitle: '¿Eliminar «{{name}}»?',
    deleteMessage: 'Sus listas y su actividad se borran de este dispositivo. No se puede deshacer.',
  },
  offline: {
    title: 'Para compartir necesitas conexión',
    message:
      'Puedes seguir editando. Los cambios en mundos compartidos se envían al volver la conexión.',
  },
  unavailable: {
    title: 'No se puede compartir',
    message: 'Esta versión de la app guarda todos los mundos en este dispositivo.',
  },
  errors: {
    offline: 'Para compartir necesitas conexión. Revísala e inténtalo de nuevo.',
    inviteInvalid: 'La invitación ya no es válida',
    worldFull: 'Este mundo está lleno: tiene {{max}} miembros.',
    worldLimit: 'Ya estás en el máximo de mundos compartidos por cuenta. Sal de uno primero.',
    appOutdated: 'Actualiza la app para hacer esto.',
    serverOutdated:
      'El servidor es más antiguo que esta app. Inténtalo cuando se haya actualizado.',
    rateLimited: 'Demasiados intentos. Espera unos minutos e inténtalo de nuevo.',
    sessionEnded: 'Tu sesión terminó. Vuelve a iniciar sesión.',
    ownerOnly: 'Solo el propietario del mundo puede hacer eso.',
    notMember: 'Ya no eres miembro de este mundo.',
    serverUnavailable: 'El servidor no está disponible ahora. Inténtalo de nuevo en un momento.',
    unknown: 'No funcionó. Inténtalo de nuevo.',
  },
};
