import Maximize from 'lucide-react-native/icons/maximize';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import type { FramingState } from '../../hooks/useSurveyImport';
import { parseName } from '../../lib/cave/parseText';
import {
  FULL_CROP,
  INITIAL_FRAMING,
  isCropped,
  rotateFraming,
  type Framing,
} from '../../lib/import/framing';
import { suggestCaveName } from '../../lib/import/suggestCaveName';
import { SPACING } from '../../styles/theme';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Panel, PANEL_OVERLAP } from '../common/Panel';
import { Screen } from '../common/Screen';
import { TextField } from '../common/TextField';
import { ActivityOverlay } from './ActivityOverlay';
import { CropEditor } from './CropEditor';
import { PageNumberSheet } from './PageNumberSheet';
import { PageStepper } from './PageStepper';
import { PROBLEM_TEXTS } from './problemTexts';

interface SurveyFormProps {
  state: FramingState;
  onShowPage: (pageIndex: number) => void;
  onSave: (framing: Framing, caveName: string) => void;
  onDiscard: () => void;
}

/** The step at which the user chooses the page, rotates, crops and names the cave. */
export function SurveyForm({
  state,
  onShowPage,
  onSave,
  onDiscard,
}: SurveyFormProps): ReactElement {
  const { survey, problem, activity } = state;
  const suggestedName = suggestCaveName(survey.file.name);
  const [nameInput, setNameInput] = useState(suggestedName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [framing, setFraming] = useState(INITIAL_FRAMING);
  const [openSheet, setOpenSheet] = useState<'discard' | 'pageNumber' | null>(null);
  const parsedName = parseName(nameInput);

  function requestDiscard(): void {
    const isSaving = activity !== undefined && activity !== 'turningPage';
    if (isSaving) {
      return;
    }
    if (nameInput === suggestedName && !isCropped(framing.crop)) {
      onDiscard();
    } else {
      Keyboard.dismiss();
      setOpenSheet('discard');
    }
  }
  useBackButton(requestDiscard);

  function showPage(pageIndex: number): void {
    setFraming(INITIAL_FRAMING);
    onShowPage(pageIndex);
  }

  function submitForm(): void {
    setHasSubmitted(true);
    if ('text' in parsedName) {
      Keyboard.dismiss();
      onSave(framing, parsedName.text);
    }
  }

  return (
    <Screen
      title="Import survey"
      subtitle="Drag the corners to crop to the plan"
      onBack={requestDiscard}
    >
      <View style={styles.stage}>
        {problem && <Banner tone="warning" {...PROBLEM_TEXTS[problem]} style={styles.banner} />}
        {survey.pageCount > 1 && (
          <PageStepper
            pageIndex={survey.pageIndex}
            pageCount={survey.pageCount}
            onChange={showPage}
            onPressPageNumber={() => setOpenSheet('pageNumber')}
          />
        )}
        <CropEditor
          preview={survey.preview}
          framing={framing}
          onCropChange={crop => setFraming({ ...framing, crop })}
        />
      </View>
      <Panel>
        <ButtonRow>
          <Button
            label="Rotate"
            icon={RotateCw}
            variant="secondary"
            size="regular"
            onPress={() => setFraming(rotateFraming)}
          />
          <Button
            label="Reset"
            accessibilityLabel="Reset crop"
            icon={Maximize}
            variant="secondary"
            size="regular"
            isDisabled={!isCropped(framing.crop)}
            onPress={() => setFraming({ ...framing, crop: FULL_CROP })}
          />
        </ButtonRow>
        <TextField
          label="Cave name"
          value={nameInput}
          error={hasSubmitted && 'error' in parsedName ? parsedName.error : null}
          autoCapitalize="words"
          onChangeText={setNameInput}
        />
        <Button label="Save cave" onPress={submitForm} />
      </Panel>
      {activity && <ActivityOverlay activity={activity} />}
      {openSheet === 'pageNumber' && (
        <PageNumberSheet
          pageCount={survey.pageCount}
          onSubmit={showPage}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'discard' && (
        <ConfirmSheet
          title="Discard this survey?"
          message="The cave isn’t saved yet. Its name and crop will be lost."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={onDiscard}
          onCancel={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, paddingBottom: PANEL_OVERLAP, overflow: 'hidden' },
  banner: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
});
