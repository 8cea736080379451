import type { ReactElement, ReactNode } from 'react';

import { ThemeProvider } from '../../context/ThemeContext';
import type { Session } from '../../lib/session';

interface SessionThemeProps {
  session: Session;
  children: ReactNode;
}

/** Dark whatever the theme setting, to preserve night vision; red during an escape. */
export function SessionTheme({ session, children }: SessionThemeProps): ReactElement {
  return (
    <ThemeProvider paletteName={session.mode === 'escape' ? 'escape' : 'dark'}>
      {children}
    </ThemeProvider>
  );
}
