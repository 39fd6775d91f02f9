import type { worlds as english } from '../en/worlds.ts';
import type { Translation } from '../translation.ts';

export const worlds: Translation<typeof english> = {};
