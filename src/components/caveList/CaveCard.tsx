import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { CaveSummary } from '../../context/CavesContext';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { getSetupStep } from '../../lib/cave/setupStep';
import { formatEditDate } from '../../lib/formatEditDate';
import { formatCount, formatLength } from '../../lib/units';
import { AppText } from '../common/AppText';
import { CaveCardFrame } from './CaveCardFrame';

const SETUP_STEP_TEXTS = { calibrate: 'Needs scale', trace: 'Needs tracing' };

interface CaveCardProps {
  summary: CaveSummary;
  onPress: () => void;
  onOpenMenu: () => void;
}

export function CaveCard({ summary, onPress, onOpenMenu }: CaveCardProps): ReactElement {
  const { cave, nodeCount, routeCount, tracedLengthM } = summary;
  const { fileStore } = useServices();
  const { lengthUnit } = useSettings().settings;
  const setupStep = getSetupStep(cave, nodeCount);

  return (
    <CaveCardFrame
      title={cave.name}
      thumbnail={
        <Image source={{ uri: fileStore.resolveUri(cave.thumbnailUri) }} style={styles.thumbnail} />
      }
      onPress={onPress}
      onOpenMenu={onOpenMenu}
    >
      <AppText variant="caption" color="textSecondary">
        {formatCount(routeCount, 'route')} ·{' '}
        {setupStep === 'complete' ? (
          `${formatLength(tracedLengthM, lengthUnit)} traced`
        ) : (
          <AppText variant="captionBold" color="warningText">
            {SETUP_STEP_TEXTS[setupStep]}
          </AppText>
        )}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        Edited {formatEditDate(new Date(cave.updatedAt), new Date())}
      </AppText>
    </CaveCardFrame>
  );
}

const styles = StyleSheet.create({
  // A transparent survey is drawn on white in every theme.
  thumbnail: { width: '100%', height: '100%', backgroundColor: 'white' },
});
