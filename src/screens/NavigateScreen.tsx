import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';

export function NavigateScreen(): ReactElement {
  return <Screen title="Navigate">{null}</Screen>;
}
