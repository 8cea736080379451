import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBlockages } from '../../hooks/useBlockages';
import type { HandsFree } from '../../hooks/useHandsFree';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useSessionCaveMap } from '../../hooks/useSessionCaveMap';
import { useSessionDispatch } from '../../hooks/useSessionDispatch';
import { useSessionNotice } from '../../hooks/useSessionNotice';
import type { RouteStep } from '../../lib/routing';
import type { Session } from '../../lib/session';
import { SPACING } from '../../styles/theme';
import { DoublePressGuard } from '../common/DoublePressGuard';
import { ScreenFooter } from '../common/ScreenFooter';
import { AdvanceButtons } from './AdvanceButtons';
import { DialArea } from './DialArea';
import { SessionControls } from './SessionControls';
import { SessionNotice } from './SessionNotice';
import { StepInstruction, type InstructionLayout } from './StepInstruction';
import { StepListSheet } from './StepListSheet';

function getInstructionLayout(isShortWindow: boolean, hasNotice: boolean): InstructionLayout {
  if (!isShortWindow) {
    return 'tall';
  }
  return hasNotice ? 'compact' : 'short';
}

interface GuidanceViewProps {
  session: Session;
  step: RouteStep;
  handsFree: HandsFree;
}

/** The body of Navigate until the final waypoint. */
export function GuidanceView({ session, step, handsFree }: GuidanceViewProps): ReactElement {
  const dispatch = useSessionDispatch();
  const sessionCaveMap = useSessionCaveMap(session);
  const blockages = useBlockages(sessionCaveMap);
  const notice = useSessionNotice(session, sessionCaveMap, handsFree);
  const layout = getInstructionLayout(useIsShortWindow(), notice !== null);
  const [isStepListOpen, setIsStepListOpen] = useState(false);

  function handleUndoBlockage(): void {
    blockages.undo();
    setIsStepListOpen(false);
  }

  function handleSelectIndex(index: number): void {
    dispatch({ type: 'jump', index });
    setIsStepListOpen(false);
  }

  return (
    <>
      <View style={styles.guidance}>
        <StepInstruction session={session} step={step} layout={layout} />
        {notice && (
          <SessionNotice
            notice={notice}
            isCompact={layout === 'compact'}
            isTouchLocked={session.isTouchLocked}
            onUndoBlockage={handleUndoBlockage}
            onDismissSuspension={handsFree.dismissSuspension}
          />
        )}
        <DialArea
          session={session}
          step={step}
          caveMap={sessionCaveMap.caveMap}
          onShowSteps={() => setIsStepListOpen(true)}
          onReportBlockage={blockages.report}
        />
      </View>
      <ScreenFooter>
        <SessionControls session={session} deadlineMs={handsFree.deadlineMs} />
        <AdvanceButtons session={session} />
      </ScreenFooter>
      {isStepListOpen ? (
        <StepListSheet
          session={session}
          onSelectIndex={handleSelectIndex}
          onUndoBlockage={handleUndoBlockage}
          onClose={() => setIsStepListOpen(false)}
        />
      ) : (
        !session.isTouchLocked && <DoublePressGuard />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  guidance: {
    flex: 1,
    gap: 6,
    overflow: 'hidden',
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
});
