import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';

export function CaveOverviewScreen(): ReactElement {
  return <Screen title="CaveOverview">{null}</Screen>;
}
