import { createContext, memo, use, type ComponentProps, type ReactElement } from 'react';

import { useLatestCallback } from '../../hooks/useLatestCallback';
import type { ControlSize } from '../../styles/theme';
import { IconButton } from '../common/IconButton';

export const MapControlSizeContext = createContext<ControlSize>('regular');

const MemoizedIconButton = memo(IconButton);

/** A round control that floats over the map. An edit re-renders the map, but not its buttons. */
export function MapButton({
  onPress,
  ...props
}: Omit<ComponentProps<typeof IconButton>, 'variant'>): ReactElement {
  const size = use(MapControlSizeContext);
  const handlePress = useLatestCallback(onPress);
  return <MemoizedIconButton variant="floating" size={size} onPress={handlePress} {...props} />;
}
