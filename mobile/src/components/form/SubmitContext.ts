import { createContext } from 'react';

/** Submits the enclosing form, for the keyboard's Go key. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);
