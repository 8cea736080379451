import { useNavigation } from '@react-navigation/native';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/theme';
import { Button } from '../common/Button';
import type { EditorProps } from './types';

/** The alternatives to placing a station by hand. */
export function GettingStarted({ editor, dispatch }: EditorProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <Button
        label="Suggest passages"
        variant="soft"
        size="regular"
        icon={WandSparkles}
        onPress={() => navigation.navigate('SuggestPassages', { caveId: editor.caveMap.cave.id })}
        style={styles.suggest}
      />
      <Button
        label="Help"
        variant="secondary"
        size="regular"
        onPress={() => dispatch({ type: 'setSheet', sheet: { kind: 'help' } })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  suggest: { flex: 1 },
});
