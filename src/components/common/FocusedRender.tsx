import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';

interface RetainedContentProps {
  isFocused: boolean;
  render: () => ReactNode;
}

const RetainedContent = memo(
  function Content({ render }: RetainedContentProps): ReactElement {
    return <>{render()}</>;
  },
  (_previous, next) => !next.isFocused,
);

/**
 * Calls `children` only while the screen is focused. A covered screen keeps its last output, so it
 * skips the edits made above it, and catches up when it regains focus.
 */
export function FocusedRender({ children }: { children: () => ReactNode }): ReactElement {
  return <RetainedContent isFocused={useIsFocused()} render={children} />;
}
