import { createContext, type RefObject } from 'react';

/** Holds the close request of a screen's open sheet, which the header's back button calls. */
export const SheetCloseContext = createContext<RefObject<(() => void) | null> | null>(null);
