import type { common as english } from '../en/common.ts';
import type { Translation } from '../translation.ts';

export const common: Translation<typeof english> = {
  appName: 'Village Planner',
  documentTitle: '{{title}} · Village Planner',
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  delete: 'Eliminar',
  done: 'Listo',
  save: 'Guardar',
  undo: 'Deshacer',
  retry: 'Reintentar',
  loading: 'Cargando',
  moreOptions: 'Más opciones',
  clearSearch: 'Borrar búsqueda',
  you: 'Tú',
  tabs: {
    label: 'Navegación principal',
    worlds: 'Mundos',
    catalog: 'Catálogo',
    favorites: 'Favoritos',
    settings: 'Ajustes',
  },
  discard: {
    title: '¿Descartar los cambios?',
    message: 'Lo que has introducido no se ha guardado.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
  loadFailed: {
    title: 'No se pudo cargar',
    message: 'Tus mundos están a salvo. Revisa la conexión y vuelve a intentarlo.',
  },
  screenFailed: {
    title: 'Esta pantalla tuvo un problema',
    message: 'Todo lo que guardaste sigue ahí.',
    goBack: 'Volver',
  },
  amounts: {
    percent: '{{value}}\u00a0%',
    stacks_one: '{{count, number}} stack',
    stacks_other: '{{count, number}} stacks',
    shulkerBoxes_one: '{{count, number}} caja de shulker',
    shulkerBoxes_other: '{{count, number}} cajas de shulker',
  },
  time: {
    justNow: 'ahora mismo',
    minutesAgo: 'hace {{minutes}} min',
    hoursAgo: 'hace {{hours}} h',
    daysAgo_one: 'hace {{count, number}} día',
    daysAgo_other: 'hace {{count, number}} días',
    today: 'Hoy',
    yesterday: 'Ayer',
  },
};
