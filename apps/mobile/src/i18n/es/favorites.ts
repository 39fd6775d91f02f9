import type { favorites as english } from '../en/favorites.ts';
import type { Translation } from './translation.ts';

export const favorites: Translation<typeof english> = {
  removed: 'Quitado de favoritos',
  empty: {
    title: 'Aún no hay favoritos',
    message:
      'Marca con una estrella los objetos que más consultas. Se guardan en este dispositivo.',
    action: 'Explorar el catálogo',
  },
};
