import { useNavigation } from '@react-navigation/native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Ruler from 'lucide-react-native/icons/ruler';
import Search from 'lucide-react-native/icons/search';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { MenuSheet } from '../../common/MenuSheet';
import type { EditorProps } from '../types';

export function EditorMenuSheet({ editor, dispatch }: EditorProps): ReactElement {
  const navigation = useNavigation();
  const closeSheet = (): void => dispatch({ type: 'setSheet', sheet: null });

  function openScreen(name: 'SuggestPassages' | 'Calibrate'): void {
    closeSheet();
    navigation.navigate(name, { caveId: editor.caveMap.cave.id });
  }

  return (
    <MenuSheet
      title="Map tools"
      onClose={closeSheet}
      items={[
        {
          label: 'Suggest passages',
          description: 'Trace the whole cave from one tap',
          icon: WandSparkles,
          onPress: () => openScreen('SuggestPassages'),
        },
        {
          label: 'Calibrate',
          description: 'Change the scale or north',
          icon: Ruler,
          onPress: () => openScreen('Calibrate'),
        },
        {
          label: 'Find a station',
          description: 'Pick it from a list instead of the map',
          icon: Search,
          onPress: () => dispatch({ type: 'setSheet', sheet: { kind: 'search' } }),
        },
        {
          label: 'How to trace a cave',
          icon: CircleQuestionMark,
          onPress: () => dispatch({ type: 'setSheet', sheet: { kind: 'help' } }),
        },
      ]}
    />
  );
}
