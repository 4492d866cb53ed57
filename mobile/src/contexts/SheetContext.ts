import { createContext } from 'react';

/** True inside a bottom sheet. */
export const SheetContext = createContext(false);
