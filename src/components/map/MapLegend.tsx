import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyleHook } from '../../hooks/createStyleHook';
import { useBackButton } from '../../hooks/useBackButton';
import { NODE_TYPE_NAMES, PASSAGE_TYPE_NAMES } from '../../lib/cave/names';
import { NODE_TYPES, PASSAGE_TYPES } from '../../lib/cave/types';
import { FLOATING_SHADOW, RADII, SPACING, type ControlSize } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { NodeSymbol } from './NodeSymbol';
import { PassageSwatch } from './PassageSwatch';
import { LINE_SWATCH_SIZE } from './Swatch';

const ENTRIES: { label: string; symbol: ReactNode }[] = [
  ...PASSAGE_TYPES.map(type => ({
    label: PASSAGE_TYPE_NAMES[type],
    symbol: <PassageSwatch type={type} />,
  })),
  { label: 'One-way', symbol: <PassageSwatch type="walk" isOneWay /> },
  { label: 'Low flood risk', symbol: <PassageSwatch type="walk" floodRisk="low" /> },
  { label: 'High flood risk', symbol: <PassageSwatch type="walk" floodRisk="high" /> },
  { label: 'Impassable', symbol: <PassageSwatch type="walk" isImpassable /> },
  ...NODE_TYPES.map(type => ({ label: NODE_TYPE_NAMES[type], symbol: <NodeSymbol type={type} /> })),
  { label: 'Refuge', symbol: <NodeSymbol type="junction" isRefuge /> },
];

interface MapLegendProps {
  controlSize: ControlSize;
  onClose: () => void;
}

export function MapLegend({ controlSize, onClose }: MapLegendProps): ReactElement {
  const styles = useStyles();
  useBackButton(onClose);
  return (
    <View style={styles.card}>
      <View style={styles.titleRow}>
        <AppText variant="heading" role="heading">
          Legend
        </AppText>
        <IconButton
          icon={X}
          label="Close legend"
          variant="plain"
          size={controlSize}
          onPress={onClose}
        />
      </View>
      <ScrollView persistentScrollbar style={styles.scrollView} contentContainerStyle={styles.grid}>
        {ENTRIES.map(({ label, symbol }) => (
          <View key={label} style={styles.entry}>
            <View style={styles.symbol}>{symbol}</View>
            <AppText variant="caption" style={styles.label}>
              {label}
            </AppText>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, borderWidth }) => ({
  card: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: '100%',
    borderRadius: RADII.card,
    borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 12,
  },
  scrollView: { flexGrow: 0 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingLeft: 12, paddingBottom: SPACING.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6, width: '50%', minHeight: 26 },
  symbol: { width: LINE_SWATCH_SIZE.width, alignItems: 'center' },
  label: { flexShrink: 1 },
}));
