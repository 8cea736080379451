import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Droplet from 'lucide-react-native/icons/droplet';
import FoldHorizontal from 'lucide-react-native/icons/fold-horizontal';
import MoveRight from 'lucide-react-native/icons/move-right';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { formatHazardLengths, formatHazardName } from '../../lib/planning/routeTexts';
import type { HazardSummary, HazardType } from '../../lib/routing';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon, type IconComponent } from '../common/Icon';

const HAZARD_ICONS: Record<HazardType, IconComponent> = {
  highFloodRisk: CloudRain,
  pitch: ArrowDownToLine,
  squeeze: FoldHorizontal,
  water: Waves,
  oneWay: MoveRight,
  lowFloodRisk: Droplet,
};

export function HazardList({ hazards }: { hazards: readonly HazardSummary[] }): ReactElement {
  const { lengthUnit } = useSettings().settings;
  return (
    <Card isOnSurface style={styles.card}>
      {hazards.length === 0 && (
        <AppText color="textSecondary">
          No pitches, squeezes, water, flood risk or one-way passages are marked on this route.
        </AppText>
      )}
      {hazards.map(hazard => (
        <View key={hazard.type} accessible style={styles.row}>
          <Icon icon={HAZARD_ICONS[hazard.type]} color="warningText" size={20} />
          <AppText style={styles.name}>{formatHazardName(hazard)}</AppText>
          <AppText variant="bodyBold" align="right" style={styles.lengths}>
            {formatHazardLengths(hazard, lengthUnit)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  name: { flexShrink: 1 },
  lengths: { flex: 1, minWidth: 64 },
});
