import type { settings as english } from '../en/settings.ts';
import type { Translation } from './translation.ts';

export const settings: Translation<typeof english> = {
  language: { title: 'Idioma', system: 'Sistema', en: 'English', es: 'Español' },
  lists: {
    title: 'Listas',
    keepAwake: 'Mantener la pantalla encendida',
    keepAwakeHint: 'Mientras haya una lista abierta',
    compactRows: 'Filas compactas',
    compactRowsHint: 'Caben más líneas en la pantalla',
  },
  backup: 'Copia de seguridad',
  backupHint: 'Tus mundos y favoritos en un archivo',
  disclaimer:
    'Village Planner es una app no oficial para Minecraft: Java Edition. No está aprobada por Mojang ni Microsoft, ni asociada con ellos.',
  about: {
    title: 'Acerca de',
    hint: 'Paquetes, versiones y créditos',
    scope: 'No instala mods y nunca lee tus partidas, tu inventario ni tu servidor.',
    packs: 'Los objetos y las recetas proceden de',
    authors: 'De {{author}}, con sus colaboradores y traductores',
    ownTerms: 'con condiciones propias',
    linkFailed: 'No se pudo abrir la página.',
    artAndTranslations: 'Imágenes y traducciones',
    art: 'Los iconos del juego base pertenecen a Mojang y proceden del paquete minecraft-textures. Los iconos de los mods y las imágenes de las guías son dibujos nuestros. Los iconos de la interfaz son de Lucide.',
    translations:
      'Los nombres en español son obra de los traductores de cada paquete. Cuando un paquete no los tiene, los traduce un modelo de IA y debajo aparece el nombre que muestra el juego.',
  },
};
