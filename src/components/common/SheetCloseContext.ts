import type { RefObject } from 'react';
import { createRequiredContext } from '../../context/createRequiredContext';

/** Holds the close request of a screen's open sheet, or null. The header's back button calls it. */
export const [SheetCloseContext, useSheetCloseRef] =
  createRequiredContext<RefObject<(() => void) | null>>('SheetCloseContext');
