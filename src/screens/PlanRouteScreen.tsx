import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';

export function PlanRouteScreen(): ReactElement {
  return <Screen title="PlanRoute">{null}</Screen>;
}
