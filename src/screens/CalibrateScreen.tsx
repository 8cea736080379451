import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';

export function CalibrateScreen(): ReactElement {
  return <Screen title="Calibrate">{null}</Screen>;
}
