import { useEffect, type ReactElement, type ReactNode } from 'react';
import { LoadingState } from '../components/common/LoadingState';
import { Screen } from '../components/common/Screen';
import { PermissionDenied } from '../components/import/PermissionDenied';
import { SourceChooser } from '../components/import/SourceChooser';
import { SurveyForm } from '../components/import/SurveyForm';
import { Viewfinder } from '../components/import/Viewfinder';
import { useBackButton } from '../hooks/useBackButton';
import { useSurveyImport } from '../hooks/useSurveyImport';
import type { ScreenProps } from '../navigation/types';

const TITLE = 'Import survey';

/** A step from which Back returns to the choice of source. */
function InnerStep({
  onBack,
  children,
}: {
  onBack: () => void;
  children: ReactNode;
}): ReactElement {
  useBackButton(onBack);
  return (
    <Screen title={TITLE} onBack={onBack}>
      {children}
    </Screen>
  );
}

export function ImportSurveyScreen({ navigation }: ScreenProps<'ImportSurvey'>): ReactElement {
  const surveyImport = useSurveyImport(cave =>
    navigation.replace('Calibrate', { caveId: cave.id }),
  );
  const { state, restartImport } = surveyImport;
  const returnToSources = (): void => restartImport();

  useEffect(() => {
    // iOS's back swipe would leave without asking, and competes with the crop's left corners.
    navigation.setOptions({ gestureEnabled: state.step === 'choosing' });
  }, [navigation, state.step]);

  switch (state.step) {
    case 'choosing':
      return state.problem === 'libraryDenied' || state.problem === 'cameraDenied' ? (
        <InnerStep onBack={returnToSources}>
          <PermissionDenied problem={state.problem} onDismiss={returnToSources} />
        </InnerStep>
      ) : (
        <Screen title={TITLE}>
          <SourceChooser
            problem={state.problem}
            onPickFromLibrary={surveyImport.pickFromLibrary}
            onPickFromFiles={surveyImport.pickFromFiles}
            onStartCamera={surveyImport.startCamera}
          />
        </Screen>
      );
    case 'photographing':
      return (
        <InnerStep onBack={returnToSources}>
          <Viewfinder
            onShutter={surveyImport.takePhoto}
            onError={() => restartImport('cameraFailed')}
          />
        </InnerStep>
      );
    case 'opening':
      return (
        <InnerStep onBack={returnToSources}>
          <LoadingState message="Opening the survey…" />
        </InnerStep>
      );
    case 'framing':
      return (
        <SurveyForm
          state={state}
          onShowPage={pageIndex => surveyImport.showPage(state.survey, pageIndex)}
          onSave={(framing, caveName) => surveyImport.saveCave(state.survey, framing, caveName)}
          onDiscard={returnToSources}
        />
      );
  }
}
