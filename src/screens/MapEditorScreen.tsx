import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';

export function MapEditorScreen(): ReactElement {
  return <Screen title="MapEditor">{null}</Screen>;
}
