import type { logging as english } from '../en/logging.ts';
import type { Translation } from '../translation.ts';

export const logging: Translation<typeof english> = {};
