import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

export function Divider(): ReactElement {
  const { colors, borderWidth } = useTheme();
  return <View style={{ height: borderWidth, backgroundColor: colors.border }} />;
}
