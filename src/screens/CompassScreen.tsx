import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';

export function CompassScreen(): ReactElement {
  return <Screen title="Compass">{null}</Screen>;
}
