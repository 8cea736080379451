import { useState } from 'react';

import { useSettings } from '../../context/SettingsContext';
import type { Cave } from '../../lib/cave/types';
import {
  createCalibrationDraft,
  evaluateCalibrationDraft,
  type CalibrationDraft,
  type CalibrationResult,
} from '../../lib/map/calibrationDraft';

export interface CalibrationForm {
  draft: CalibrationDraft;
  result: CalibrationResult;
  hasChanges: boolean;
  updateDraft(changes: Partial<CalibrationDraft>): void;
}

export function useCalibrationForm(cave: Cave): CalibrationForm {
  const { lengthUnit } = useSettings().settings;
  const [initialDraft] = useState(() => createCalibrationDraft(cave, lengthUnit));
  const [draft, setDraft] = useState(initialDraft);
  return {
    draft,
    result: evaluateCalibrationDraft(draft, cave.metresPerPixel),
    hasChanges:
      JSON.stringify({ ...draft, unit: initialDraft.unit }) !== JSON.stringify(initialDraft),
    updateDraft: changes => setDraft(current => ({ ...current, ...changes })),
  };
}
