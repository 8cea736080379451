import type { ReactElement } from 'react';

import type { RoutePlanner } from '../../hooks/useRoutePlanner';
import { Banner } from '../common/Banner';

interface PlanNoticeListProps {
  planner: RoutePlanner;
  /** Set while the panel is collapsed: a found route then shows its first warning alone. */
  onExpand?: () => void;
}

export function PlanNoticeList({ planner, onExpand }: PlanNoticeListProps): ReactElement {
  const { plan, notices, draft, setDraft } = planner;

  if (onExpand && plan.status === 'found' && notices.length > 0) {
    const label = notices.length > 1 ? `${notices.length - 1} more` : 'Details';
    const [{ tone, message }] = notices;
    return <Banner tone={tone} message={message} action={{ label, onPress: onExpand }} />;
  }
  return (
    <>
      {(onExpand ? notices.slice(0, 1) : notices).map(({ fix, ...notice }) => (
        <Banner
          key={notice.message}
          {...notice}
          action={fix && { label: 'Turn off', onPress: () => setDraft({ ...draft, ...fix }) }}
        />
      ))}
    </>
  );
}
