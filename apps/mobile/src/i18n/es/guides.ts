import type { guides as english } from '../en/guides.ts';
import type { Translation } from '../translation.ts';

export const guides: Translation<typeof english> = {};
