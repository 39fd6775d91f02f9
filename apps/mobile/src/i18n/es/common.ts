import type { common as english } from '../en/common.ts';
import type { Translation } from './translation.ts';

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
  update: { message: 'Hay una versión nueva.', reload: 'Recargar', dismiss: 'Más tarde' },
  openElsewhere: {
    title: 'Village Planner está abierto en otra pestaña',
    message:
      'Funciona en una sola pestaña a la vez, para que no se pierda ninguna cantidad. Cierra la otra o continúa en esta.',
    takeOver: 'Continuar aquí',
  },
  databaseFailed: {
    title: 'No se pudieron abrir tus mundos',
    message:
      'No se ha borrado nada. Comprueba que la app está actualizada, que queda espacio libre y, en un navegador, que la ventana no es privada.',
  },
  amountErrors: {
    empty: 'Escribe una cantidad.',
    negative: 'La cantidad no puede ser negativa.',
    fractional: 'Escribe un número entero.',
    notNumeric: 'Escribe un número, como 64.',
    ambiguousSeparator: 'Pueden ser decimales o miles. Escríbelo como 1,5 o 1500.',
    tooLarge: 'El máximo es {{max, number}}.',
    zero: 'El mínimo es 1.',
  },
  textErrors: {
    emptyName: 'Escribe un nombre.',
    emptyTask: 'Escribe qué hay que hacer.',
    tooLong: 'Usa {{max, number}} caracteres como máximo.',
  },
  amounts: {
    percent: '{{value}}\u00a0%',
    stacks_one: '{{count, number}} stack',
    stacks_other: '{{count, number}} stacks',
    shulkerBoxes_one: '{{count, number}} caja de shulker',
    shulkerBoxes_other: '{{count, number}} cajas de shulker',
  },
  time: {
    justNow: 'ahora',
    minutesAgo: 'hace {{minutes}} min',
    hoursAgo: 'hace {{hours}} h',
    daysAgo_one: 'hace {{count, number}} día',
    daysAgo_other: 'hace {{count, number}} días',
    today: 'Hoy',
    yesterday: 'Ayer',
  },
};
