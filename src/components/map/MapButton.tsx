import { createContext, use, type ComponentProps, type ReactElement } from 'react';

import type { ControlSize } from '../../styles/theme';
import { IconButton } from '../common/IconButton';

export const MapControlSizeContext = createContext<ControlSize>('regular');

/** A round control that floats over the map. */
export function MapButton(props: Omit<ComponentProps<typeof IconButton>, 'variant'>): ReactElement {
  return <IconButton variant="floating" size={use(MapControlSizeContext)} {...props} />;
}
