import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';

export function EscapeScreen(): ReactElement {
  return <Screen title="Escape">{null}</Screen>;
}
