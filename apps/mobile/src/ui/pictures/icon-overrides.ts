import { createContext } from 'react';

export const NO_ICON_OVERRIDES: ReadonlyMap<string, string> = new Map();

/** Maps an item id to the id of the item whose icon is drawn for it. */
export const IconOverridesContext = createContext(NO_ICON_OVERRIDES);
