import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';

export function ImportSurveyScreen(): ReactElement {
  return <Screen title="ImportSurvey">{null}</Screen>;
}
