import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { CalibrationMap, type CalibrationStep } from '../components/calibrate/CalibrationMap';
import { NorthStep } from '../components/calibrate/NorthStep';
import { ScaleStep } from '../components/calibrate/ScaleStep';
import { useCalibrationForm } from '../components/calibrate/useCalibrationForm';
import { CaveMapGate } from '../components/cave/CaveMapGate';
import { ConfirmSheet } from '../components/common/ConfirmSheet';
import { EscapeButton } from '../components/common/EscapeButton';
import { Screen } from '../components/common/Screen';
import { useBackButton } from '../hooks/useBackButton';
import type { ReadyCaveMap } from '../hooks/useCaveMap';
import { calibrateCave } from '../lib/editing';
import type { ScreenProps } from '../navigation/types';

const STEP_SUBTITLES: Record<CalibrationStep, string> = {
  scale: 'Scale · 1 of 2',
  north: 'North · 2 of 2',
};

export function CalibrateScreen({ route }: ScreenProps<'Calibrate'>): ReactElement {
  return (
    <CaveMapGate caveId={route.params.caveId} title="Calibrate">
      {readyCaveMap => <CalibrationSteps {...readyCaveMap} />}
    </CaveMapGate>
  );
}

function CalibrationSteps({ caveMap, applyEdit }: ReadyCaveMap): ReactElement {
  const { cave, nodes } = caveMap;
  const navigation = useNavigation<ScreenProps<'Calibrate'>['navigation']>();
  const form = useCalibrationForm(cave);
  const [step, setStep] = useState<CalibrationStep>('scale');
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function goBack(): void {
    if (step === 'north') {
      setStep('scale');
    } else if (form.hasChanges) {
      setIsConfirmingDiscard(true);
    } else {
      navigation.goBack();
    }
  }
  useBackButton(goBack);

  // iOS's back swipe would bypass the question.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !form.hasChanges });
  }, [navigation, form.hasChanges]);

  function saveCalibration(): void {
    const { metresPerPixel, northOffsetDeg, declinationDeg } = form.result;
    const isValid = metresPerPixel !== null && northOffsetDeg !== null && declinationDeg !== null;
    // After a first press the screen has lost focus, so a second one cannot navigate again.
    if (!isValid || !navigation.isFocused()) {
      return;
    }
    if (form.hasChanges) {
      applyEdit(current =>
        calibrateCave(current, { metresPerPixel, northOffsetDeg, declinationDeg }),
      );
    }
    if (cave.metresPerPixel === null) {
      navigation.replace('MapEditor', { caveId: cave.id });
    } else {
      navigation.goBack();
    }
  }

  return (
    <Screen
      title="Calibrate"
      subtitle={STEP_SUBTITLES[step]}
      onBack={goBack}
      actions={nodes.length > 0 && <EscapeButton caveId={cave.id} />}
    >
      <CalibrationMap cave={cave} step={step} form={form} />
      {step === 'scale' ? (
        <ScaleStep form={form} imageWidthPx={cave.imageWidth} onNext={() => setStep('north')} />
      ) : (
        <NorthStep form={form} onSave={saveCalibration} />
      )}
      {isConfirmingDiscard && (
        <ConfirmSheet
          title="Discard this calibration?"
          message="The scale and north that you entered have not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={() => navigation.goBack()}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Screen>
  );
}
