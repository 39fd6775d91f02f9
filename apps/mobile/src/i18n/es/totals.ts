import type { totals as english } from '../en/totals.ts';
import type { Translation } from '../translation.ts';

export const totals: Translation<typeof english> = {};
