import type { transfer as english } from '../en/transfer.ts';
import type { Translation } from './translation.ts';

export const transfer: Translation<typeof english> = {
  importTitle: 'Importar una lista',
  updateTitle: 'Actualizar lista',
  backupTitle: 'Copia de seguridad',
  lineCount_one: '{{count, number}} línea',
  lineCount_other: '{{count, number}} líneas',
  source: {
    chooseFile: 'Elegir un archivo',
    dropFile: 'Suéltalo aquí',
    fileHint: 'Texto, CSV o JSON, de hasta 5 MB',
    fileHintWithDrop: 'O suéltalo aquí. Texto, CSV o JSON, de hasta 5 MB.',
    textLabel: 'O pega una lista',
    textPlaceholder: '64 piedra\ncristal x200\n3 stacks + 12 tablones de roble\nRoca: 1.200',
    preview: 'Vista previa',
    previewAnyway: 'Verla de todos modos',
    tipsTitle: 'Qué puedes importar',
    litematica: {
      title: 'Litematica y otras herramientas',
      description:
        'Abre la lista de materiales y guárdala en un archivo («Write to file»). Sirven la tabla, el CSV y el JSON, y también //distr de WorldEdit y las listas de map art.',
    },
    spreadsheet: {
      title: 'Una hoja de cálculo',
      description: 'Copia las columnas de objeto y cantidad, o guarda la hoja como CSV.',
    },
    typed: {
      title: 'Una nota o un mensaje',
      description:
        'Una lista o una frase, en español o inglés. Los stacks y las cajas de shulker (sb) se calculan solos.',
    },
  },
  refusals: {
    tooLarge: {
      title: 'Ocupa más de 5 MB',
      message:
        'Hasta la lista de una construcción enorme ocupa mucho menos. Comprueba que sea la lista de materiales o divídela.',
    },
    tooManyRows: {
      title: 'La lista es demasiado larga',
      message: 'Tiene más de {{maxRows, number}} filas. Divídela e importa cada parte.',
    },
    schematic: {
      title: 'Es un esquema, no su lista de materiales',
      message:
        'Cárgalo en Litematica, abre la lista de materiales y guárdala en un archivo («Write to file»). Luego importa ese archivo.',
    },
    workbook: {
      title: 'Es un libro de hoja de cálculo',
      message: 'Copia sus filas y pégalas abajo, o guárdalo como CSV UTF-8.',
    },
    notText: {
      title: 'No es texto sin formato',
      message: 'Pega la lista, o guárdala como texto UTF-8 o CSV UTF-8.',
    },
    invalidJson: {
      title: 'El JSON está dañado',
      message:
        'Está incompleto, o tiene un comentario o una coma de más. Expórtalo de nuevo o pégalo entero.',
    },
    unknownJson: {
      title: 'El JSON no es una lista de materiales',
      message:
        'Exporta la lista desde Litematica. Si es una copia de seguridad, restáurala desde Ajustes.',
    },
    noRows: {
      title: 'Aquí no hay materiales',
      message: 'Cada fila necesita un objeto y una cantidad, como «64 piedra».',
    },
    otherLanguage: {
      title: 'La lista parece estar en otro idioma',
      message:
        'Sus nombres no están en ninguno de los 14 idiomas del juego que lee la app. Pon el juego en español y exporta de nuevo, o exporta en JSON, que sirve en cualquier idioma.',
    },
    unreadable: {
      title: 'No se pudo abrir el archivo',
      message: 'Comprueba que esté en este dispositivo y vuelve a intentarlo, o pega su texto.',
    },
  },
  preview: {
    name: 'Nombre de la lista',
    defaultName: 'Lista importada',
    create: 'Crear lista',
    add: 'Añadir a la lista',
    update: 'Actualizar lista',
    updated: 'Lista actualizada',
    imported: 'Se importó {{name}}',
    nothingToImport: 'Has omitido todas las filas: no hay nada que importar.',
    namesakeList: 'Este mundo ya tiene una lista con este nombre.',
    updateNamesake: 'Actualizar esa lista',
    keepsProgress: 'Las metas se toman del archivo. Lo ya recogido se conserva.',
    removesProgress:
      'Las metas se toman del archivo. Las líneas eliminadas se llevan su progreso, notas y encargos. Deshacer las recupera.',
    ingredientList: 'Esta exportación contiene materias primas, no los bloques de la construcción.',
    packDisabled_one:
      '{{count, number}} objeto es de {{pack}}, que está desactivado en este mundo.',
    packDisabled_other:
      '{{count, number}} objetos son de {{pack}}, que está desactivado en este mundo.',
    enablePack: 'Activar {{pack}}',
    packNeedsVersion_one:
      '{{count, number}} objeto es de {{pack}}, que no tiene catálogo para la {{gameVersion}}.',
    packNeedsVersion_other:
      '{{count, number}} objetos son de {{pack}}, que no tiene catálogo para la {{gameVersion}}.',
    enablePackAndSwitch: 'Activar {{pack}} y usar la {{gameVersion}}',
    linesLeaveVersion_one:
      '{{count, number}} línea de las listas de este mundo no existe en la {{gameVersion}}. Se conserva con un aviso.',
    linesLeaveVersion_other:
      '{{count, number}} líneas de las listas de este mundo no existen en la {{gameVersion}}. Se conservan con un aviso.',
    packOnSave: 'El mundo solo cambia al guardar.',
    packUnavailable_one:
      '{{count, number}} objeto es de {{pack}}, que no comparte versión con los mods de este mundo.',
    packUnavailable_other:
      '{{count, number}} objetos son de {{pack}}, que no comparte versión con los mods de este mundo.',
    notInVersion_one:
      '{{count, number}} objeto no existe en la {{gameVersion}}. Se añade con un aviso.',
    notInVersion_other:
      '{{count, number}} objetos no existen en la {{gameVersion}}. Se añaden con un aviso.',
    unknown_one: '{{count, number}} objeto no está en el catálogo. Se conserva con su id.',
    unknown_other: '{{count, number}} objetos no están en el catálogo. Se conservan con su id.',
  },
  questions: {
    amountColumns: '¿Cuál es la cantidad necesaria?',
    progressColumns: '¿Cuál es el progreso?',
    meaning: '¿Qué cuenta «{{column}}»?',
    unit: '¿En qué se cuenta «{{column}}»?',
    separator: '¿El punto o la coma marca decimales?',
    example: 'Por ejemplo: {{row}}',
    inThatRow: '{{cells}} en esa fila',
    column: 'Columna {{number}}',
    answerFirst: 'Responde primero a la pregunta.',
    options: {
      held: 'Lo que tenemos',
      missing: 'Lo que falta',
      ignored: 'Otra cosa: no usarla',
      items: 'Unidades',
      stack: 'Stacks',
      sb: 'Cajas de shulker',
      dc: 'Cofres dobles',
      decimals: 'Sí: 1.500 es uno y medio',
      thousands: 'No: 1.500 es mil quinientos',
    },
  },
  options: {
    isRemainder: 'Estas cantidades son lo que falta',
    isRemainderHint: 'Las metas no cambian',
    takesProgress: 'Tomar el progreso del archivo',
    countsPlaced: 'Contar lo colocado como recogido',
    countsInventory: 'Contar el inventario como recogido',
    removesAbsent: 'Quitar las líneas que no están en el archivo',
  },
  sections: {
    toCheck: 'Por revisar',
    remembered: 'Como se decidió antes',
    matched: 'Reconocidas',
    changed: 'Meta nueva',
    ahead: 'Más avanzadas en el archivo',
    added: 'Líneas nuevas',
    absent: 'No están en el archivo',
    unchanged: 'Sin cambios',
  },
  row: {
    collected_one: '{{count, number}} recogido',
    collected_other: '{{count, number}} recogidos',
    previousAmount: 'antes {{amount, number}}',
    inFile: '{{amount, number}} en el archivo',
    writtenAs: 'Por «{{name}}»',
    noMatch: 'Sin coincidencia exacta.',
    ambiguousAmount: 'La cantidad se puede leer de más de una forma.',
    severalMatches: 'Podrían ser varios objetos.',
    useSuggestion: 'Usar {{name}}',
    keepAsCustom: 'Dejar como personalizado',
    fix: 'Corregir',
    skip: 'Omitir',
    skipped: 'Omitida',
  },
  editor: {
    title: 'Editar fila',
    amount: 'Cantidad',
    amountPlaceholder: '200, o 3 stacks + 8',
    search: 'Buscar objetos',
    chooseItem: 'Elige un objeto de abajo.',
    noResults: 'Ningún objeto coincide. Prueba con menos palabras.',
  },
  unresolved: {
    title_one: 'Queda {{count, number}} fila por revisar',
    title_other: 'Quedan {{count, number}} filas por revisar',
    subtitle: 'Decide aquí, o cierra para ir fila por fila.',
    keep_one: 'Dejar {{count, number}} como objeto personalizado',
    keep_other: 'Dejar {{count, number}} como objetos personalizados',
    keepDescription: 'Con el nombre tal cual y sin recetas',
    skip_one: 'Omitir {{count, number}} fila',
    skip_other: 'Omitir {{count, number}} filas',
  },
  export: {
    title: 'Compartir lo que falta',
    share: {
      title: 'Enviar como texto',
      description: 'A un chat o a otra app',
    },
    csv: {
      title: 'Archivo CSV',
      description: 'Para una hoja de cálculo',
    },
    json: {
      title: 'Archivo JSON de Litematica',
      description: 'Una lista de materiales personalizada para el mod',
    },
    failed: 'No ha funcionado. Vuelve a intentarlo o elige otro formato.',
    nothingMissing: 'A esta lista no le falta ningún material.',
  },
  backup: {
    title: 'Hacer una copia',
    worldCount_one: '{{count, number}} mundo',
    worldCount_other: '{{count, number}} mundos',
    favoriteCount_one: '{{count, number}} favorito',
    favoriteCount_other: '{{count, number}} favoritos',
    description:
      'Un solo archivo con todas las listas, su progreso y actividad, y tus favoritos. Guárdalo o ábrelo en otro dispositivo. No hace falta cuenta.',
    empty: 'Aún no hay nada que guardar. Crea un mundo o marca un objeto como favorito.',
    save: 'Guardar una copia',
    failed: 'No se pudo guardar la copia. Comprueba que haya espacio libre y vuelve a intentarlo.',
  },
  restore: {
    title: 'Restaurar',
    caption: 'Nunca sobrescribe nada',
    description: 'Los mundos que elijas de una copia se añaden junto a los que ya tienes.',
    chooseFile: 'Elegir una copia',
    sheetTitle: 'Copia del {{date}}',
    listCount_one: '{{count, number}} lista',
    listCount_other: '{{count, number}} listas',
    alreadyHere: 'ya está aquí: se añadiría otra vez',
    explanation:
      'Los favoritos se suman a los tuyos. Un mundo compartido vuelve como copia propia, que no se sincroniza.',
    confirm: 'Restaurar',
    copyName: '{{name}} (restaurado)',
    restoredWorlds_one: '{{count, number}} mundo restaurado',
    restoredWorlds_other: '{{count, number}} mundos restaurados',
    restoredFavorites: 'Favoritos restaurados',
    refusals: {
      tooLarge:
        'El archivo ocupa más de {{maxMegabytes}} MB, más de lo que la app puede restaurar. Comprueba que sea la copia.',
      notBackup:
        'No es una copia de Village Planner. Si es una lista de materiales, abre un mundo e impórtala allí.',
      newerVersion:
        'Esta copia es de una versión más reciente de la app. Actualízala y vuelve a intentarlo.',
      damaged:
        'La copia está dañada y no se ha restaurado nada. Cópiala de nuevo desde el otro dispositivo.',
      unreadable:
        'No se pudo abrir el archivo. Comprueba que esté en este dispositivo y vuelve a intentarlo.',
    },
  },
};
