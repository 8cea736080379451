import { useMemo, type ReactElement, type ReactNode } from 'react';
import { SurveyCache } from '../services/SurveyCache';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

const [SurveyCacheContext, useSurveyCache] =
  createRequiredContext<SurveyCache>('SurveyCacheContext');

export { useSurveyCache };

export function SurveyCacheProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const cache = useMemo(() => new SurveyCache(services), [services]);
  return <SurveyCacheContext value={cache}>{children}</SurveyCacheContext>;
}
