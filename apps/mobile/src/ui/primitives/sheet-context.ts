import { createContext } from 'react';

export const IsInsideSheetContext = createContext(false);

/** False while an Android sheet opens: until its window has focus, an input gets no keyboard. */
export const CanAutoFocusContext = createContext(true);
