import type { favorites as english } from '../en/favorites.ts';
import type { Translation } from '../translation.ts';

export const favorites: Translation<typeof english> = {};
