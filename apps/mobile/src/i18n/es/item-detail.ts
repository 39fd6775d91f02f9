import type { itemDetail as english } from '../en/item-detail.ts';
import type { Translation } from '../translation.ts';

export const itemDetail: Translation<typeof english> = {};
