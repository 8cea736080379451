import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';

export function SuggestPassagesScreen(): ReactElement {
  return <Screen title="SuggestPassages">{null}</Screen>;
}
