import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { useBackButton } from '../../hooks/useBackButton';
import { formatDuration, formatLength } from '../../lib/units';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Panel } from '../common/Panel';
import { paintLine } from '../map/layers';
import { getAppearancePaints } from '../map/paints';
import { LINE_SWATCH_DATA, LINE_SWATCH_SIZE, Swatch } from '../map/Swatch';
import { useMapStyle } from '../map/useMapStyle';
import type { EscapeView } from './escapeView';

interface EscapeViewPanelProps {
  escapeView: EscapeView;
  onClose: () => void;
}

/** The escape view's legend and its headline figures. */
export function EscapeViewPanel({ escapeView, onClose }: EscapeViewPanelProps): ReactElement {
  const { lengthUnit } = useSettings().settings;
  const mapStyle = useMapStyle();
  const { legendEntries, longestMinutes, cutOffLengthM } = escapeView;
  useBackButton(onClose);

  return (
    <Panel style={styles.panel}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="title" role="heading">
            Escape view
          </AppText>
          <AppText variant="caption" color="textSecondary">
            Time to the nearest exit
          </AppText>
        </View>
        <Button label="Done" variant="soft" size="regular" onPress={onClose} />
      </View>
      <ScrollView style={styles.scroller} contentContainerStyle={styles.content}>
        <View style={styles.legend}>
          {legendEntries.map(entry => (
            <View key={entry.label} style={styles.entry}>
              <Swatch
                size={LINE_SWATCH_SIZE}
                paths={paintLine('swatch', LINE_SWATCH_DATA, getAppearancePaints(entry, mapStyle))}
              />
              <AppText variant="caption" style={styles.label}>
                {entry.label}
              </AppText>
            </View>
          ))}
        </View>
        <AppText variant="captionBold">
          {longestMinutes === null
            ? 'No way out avoids high flood risk.'
            : `Up to ${formatDuration(longestMinutes)} out, avoiding high flood risk.`}
          {cutOffLengthM > 0 && ` A flood cuts off ${formatLength(cutOffLengthM, lengthUnit)}.`}
        </AppText>
      </ScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '55%' },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1 },
  scroller: { flexGrow: 0 },
  content: { gap: SPACING.sm },
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, width: '50%' },
  label: { flexShrink: 1 },
});
