import { createContext } from 'react';

/** Submits the enclosing form, for the keyboard's Go key or a second submit button. */
export const SubmitContext = createContext<(() => Promise<void>) | undefined>(undefined);
