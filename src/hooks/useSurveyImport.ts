import { useCallback, useEffect, useRef, useState } from 'react';
import { useCaves } from '../context/CavesContext';
import { useServices } from '../context/ServicesContext';
import type { Cave } from '../lib/cave/types';
import type { Framing } from '../lib/import/framing';
import { getImportProblem, ImportError, type ImportProblem } from '../lib/import/ImportError';
import type { PickedFile } from '../services/images';
import { runImportStep } from '../services/surveyImport/importErrors';
import { openPdfPage, openSurvey, type Survey } from '../services/surveyImport/openSurvey';
import { saveSurvey, type SaveStep } from '../services/surveyImport/saveSurvey';

export interface FramingState {
  step: 'framing';
  survey: Survey;
  problem?: ImportProblem;
  activity?: 'turningPage' | SaveStep;
}

export type ImportState =
  | { step: 'choosing'; problem?: ImportProblem }
  | { step: 'photographing' }
  | { step: 'opening' }
  | FramingState;

interface SurveyImport {
  state: ImportState;
  pickFromLibrary(): void;
  pickFromFiles(): void;
  startCamera(): void;
  /** The viewfinder stays on screen until `capturePhoto` resolves. */
  takePhoto(capturePhoto: () => Promise<PickedFile>): void;
  showPage(survey: Survey, pageIndex: number): void;
  saveCave(survey: Survey, framing: Framing, caveName: string): void;
  /** Returns to the choice of source, and deletes the temporary files. */
  restartImport(problem?: ImportProblem): void;
}

function reportCleanupFailure(error: unknown): void {
  console.warn('Temporary files remain until the next import', error);
}

export function useSurveyImport(onSaved: (cave: Cave) => void): SurveyImport {
  const services = useServices();
  const { images, camera, fileStore } = services;
  const { createCave } = useCaves();
  const [state, setState] = useState<ImportState>({ step: 'choosing' });
  /** Native work cannot be cancelled, so an abandoned task's result is discarded instead. */
  const currentTask = useRef<object | null>(null);

  const abandonImport = useCallback(() => {
    currentTask.current = null;
    images.deleteTemporaryFiles().catch(reportCleanupFailure);
  }, [images]);
  useEffect(() => abandonImport, [abandonImport]);

  function restartImport(problem?: ImportProblem): void {
    abandonImport();
    setState({ step: 'choosing', problem });
  }

  function deleteFiles(...files: { uri: string }[]): void {
    files.forEach(({ uri }) => fileStore.deleteTemporaryFile(uri).catch(reportCleanupFailure));
  }

  /** Runs one task at a time, so a double press starts nothing twice. */
  async function runTask(
    work: (isCurrent: () => boolean) => Promise<void>,
    onError: (error: unknown) => void,
  ): Promise<void> {
    if (currentTask.current !== null) {
      return;
    }
    const task = {};
    const isCurrent = (): boolean => currentTask.current === task;
    currentTask.current = task;
    try {
      await work(isCurrent);
    } catch (error) {
      if (isCurrent()) {
        onError(error);
      }
    }
    if (isCurrent()) {
      currentTask.current = null;
    }
  }

  function openFile(
    getFile: () => Promise<PickedFile | null>,
    defaultProblem: ImportProblem,
  ): void {
    runTask(
      async isCurrent => {
        const file = await runImportStep(fileStore, defaultProblem, getFile);
        if (!isCurrent()) {
          return file ? deleteFiles(file) : undefined;
        }
        if (file === null) {
          return restartImport();
        }
        setState({ step: 'opening' });
        const survey = await openSurvey(services, file);
        return isCurrent() ? setState({ step: 'framing', survey }) : deleteFiles(survey.preview);
      },
      error => restartImport(getImportProblem(error, defaultProblem)),
    );
  }

  function pickFile(showPicker: () => Promise<PickedFile | null>): void {
    openFile(() => {
      // A picker resolves only once it has downloaded and copied the file.
      setState({ step: 'opening' });
      return showPicker();
    }, 'readFailed');
  }

  function startCamera(): void {
    runTask(
      async () => {
        if ((await camera.requestPermission()) === 'denied') {
          throw new ImportError('cameraDenied', 'The camera permission is denied');
        }
        setState({ step: 'photographing' });
      },
      error => restartImport(getImportProblem(error, 'cameraFailed')),
    );
  }

  function showPage(survey: Survey, pageIndex: number): void {
    runTask(
      async isCurrent => {
        setState({ step: 'framing', survey, activity: 'turningPage' });
        const page = await openPdfPage(services, survey, pageIndex);
        if (!isCurrent()) {
          return deleteFiles(page.preview);
        }
        setState({ step: 'framing', survey: page });
        deleteFiles(survey.preview);
      },
      error =>
        setState({ step: 'framing', survey, problem: getImportProblem(error, 'readFailed') }),
    );
  }

  function saveCave(survey: Survey, framing: Framing, caveName: string): void {
    const onStep = (activity: SaveStep): void => setState({ step: 'framing', survey, activity });
    runTask(
      async () =>
        onSaved(await saveSurvey(services, { survey, framing, caveName, createCave, onStep })),
      error =>
        setState({ step: 'framing', survey, problem: getImportProblem(error, 'saveFailed') }),
    );
  }

  return {
    state,
    pickFromLibrary: () => pickFile(() => images.pickFromLibrary()),
    pickFromFiles: () => pickFile(() => images.pickFromFiles()),
    startCamera,
    takePhoto: capturePhoto => openFile(capturePhoto, 'cameraFailed'),
    showPage,
    saveCave,
    restartImport,
  };
}
