import { createContext } from 'react';
import { createObservableValue } from '../../platform/observable-value.ts';

export const IsInsideSheetContext = createContext(false);

/** In stacking order: the last is on top. */
export const openSheetIds = createObservableValue<readonly string[]>([]);
