import type { catalog as english } from '../en/catalog.ts';
import type { Translation } from './translation.ts';

export const catalog: Translation<typeof english> = {
  search: 'Buscar objetos',
  packFilter: 'Filtrar por paquete',
  allPacks: 'Todos',
  guides: 'Guías Ponder',
  unknownItem: 'No está en el catálogo',
  addFavorite: 'Añadir {{name}} a favoritos',
  removeFavorite: 'Quitar {{name}} de favoritos',
  noMatch: {
    title: 'Ningún objeto coincide',
    message:
      'Prueba con menos palabras o con otro paquete. Valen los nombres en español y en inglés.',
    worldMessage:
      'Solo se busca en los paquetes y la versión de este mundo. En la pestaña Catálogo está todo.',
    clear: 'Quitar filtros',
  },
};
