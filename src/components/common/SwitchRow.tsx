import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/createStyleHook';
import { RADII } from '../../styles/theme';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the touch target, because the platform's switch is too small for a glove. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={label}
      subtitle={description}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const useStyles = createStyleHook(({ colors, isHighContrast }) => ({
  track: {
    width: 52,
    padding: 3,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  trackOn: {
    alignItems: 'flex-end',
    backgroundColor: colors.accent,
    borderColor: isHighContrast ? colors.border : colors.accent,
  },
  thumb: { width: 22, height: 22, borderRadius: RADII.pill, backgroundColor: colors.controlBorder },
  thumbOn: { backgroundColor: colors.onAccent },
}));
