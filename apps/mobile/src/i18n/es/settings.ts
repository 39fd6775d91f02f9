import type { settings as english } from '../en/settings.ts';
import type { Translation } from './translation.ts';

export const settings: Translation<typeof english> = {
  language: { title: 'Idioma', system: 'Sistema', en: 'English', es: 'Español' },
  lists: {
    title: 'Listas',
    keepAwake: 'Mantener la pantalla encendida',
    keepAwakeHint: 'Mientras haya una lista abierta',
  },
  backup: 'Copia de seguridad',
  backupHint: 'Tus mundos y favoritos en un archivo',
  disclaimer:
    'Village Planner es una app no oficial para Minecraft: Java Edition. No está aprobada por Mojang ni Microsoft, ni asociada con ellos.',
  linkFailed: 'No se pudo abrir la página.',
  credentialRevoked:
    'Se cerró tu sesión porque esta app ya no está vinculada a tu cuenta de Apple.',
  legal: {
    title: 'Ayuda y privacidad',
    support: 'Contacto',
    privacy: 'Política de privacidad',
    terms: 'Condiciones de uso',
    'delete-account': 'Cómo eliminar tus datos',
    signInTerms:
      'Los demás miembros ven tu nombre y lo que escribes. Al continuar aceptas las condiciones, que prohíben el acoso y el contenido ofensivo.',
  },
  report: {
    action: 'Denunciar a un miembro o este mundo',
    title: '¿Qué quieres denunciar?',
    hint: 'No se avisa a los demás miembros.',
    world: 'Este mundo',
  },
  monitoring: {
    title: 'Enviar informes de fallos',
    hint: 'El cambio se aplica del todo la próxima vez que se inicie la app',
    question: '¿Enviar informes de fallos?',
    explanation:
      'Nos ayudan a corregir problemas. Nuestro proveedor, Embrace, recibe errores, tiempos, cuándo usas la app, el modelo de tu dispositivo, tu región aproximada y un identificador aleatorio. No adjuntamos nombres, notas ni listas. Puedes cambiarlo en Ajustes.',
    allow: 'Enviar informes',
    decline: 'No enviar',
  },
  eviction: {
    badge: 'En riesgo',
    notice: 'Tu navegador puede borrar este mundo',
    title: 'Protege este mundo',
    reason: {
      safari:
        'Solo existe en este navegador, que lo borra tras siete días sin visitas. Basta con una de estas opciones.',
      other:
        'Solo existe en este navegador, que puede borrarlo si falta espacio. Basta con una de estas opciones.',
    },
    share: 'Guárdalo en el servidor',
    shareHint: 'Inicia sesión y compártelo. No hace falta invitar a nadie.',
    backUp: 'Haz una copia de seguridad',
    backUpHint: 'Te lo recordaremos en dos semanas.',
    install: 'Instala la app',
    installHint: {
      safari:
        'Haz antes una copia, porque la app instalada empieza vacía. Elige Añadir a pantalla de inicio (Añadir al Dock en un Mac) en el menú Compartir del navegador y restaura allí el archivo.',
      other:
        'Elige Instalar o Añadir a pantalla de inicio en el menú del navegador y abre la app desde su icono.',
    },
  },
  about: {
    title: 'Acerca de',
    hint: 'Paquetes, versiones y créditos',
    scope: 'No instala mods y nunca lee tus partidas, tu inventario ni tu servidor.',
    packs: 'Los objetos y las recetas proceden de',
    authors: 'De {{author}}, con sus colaboradores y traductores',
    ownTerms: 'con condiciones propias',
    software: 'Software',
    licenses: 'Licencias de código abierto',
    artAndTranslations: 'Imágenes y traducciones',
    art: 'Los iconos del juego base pertenecen a Mojang y proceden del paquete minecraft-textures. Los iconos de los mods y las imágenes de las guías son dibujos nuestros. Los iconos de la interfaz son de Lucide.',
    translations:
      'Los nombres en español son obra de los traductores de cada paquete. Cuando un paquete no los tiene, los traduce un modelo de IA y debajo aparece el nombre que muestra el juego.',
  },
};
