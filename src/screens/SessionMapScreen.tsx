import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';

export function SessionMapScreen(): ReactElement {
  return <Screen title="SessionMap">{null}</Screen>;
}
