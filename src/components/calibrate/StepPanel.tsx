import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';

import { SPACING } from '../../styles/theme';
import { Panel } from '../common/Panel';

/** With large text the panel scrolls, so that the map keeps room for the north arrow. */
const MAX_WINDOW_FRACTION = 0.55;
const MIN_HEIGHT_LIMIT_DP = 350;

interface StepPanelProps {
  prompt: ReactNode;
  /** Always visible. */
  footer: ReactNode;
  children: ReactNode;
}

/** When the keyboard leaves too little room, the prompt scrolls away in favour of the fields. */
export function StepPanel({ prompt, footer, children }: StepPanelProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const fieldsOffset = useRef(0);
  const previousHeight = useRef(0);
  const maxHeight = Math.max(
    MIN_HEIGHT_LIMIT_DP,
    useWindowDimensions().height * MAX_WINDOW_FRACTION,
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height < previousHeight.current) {
      scrollViewRef.current?.scrollTo({ y: fieldsOffset.current, animated: false });
    }
    previousHeight.current = layout.height;
  }

  return (
    <Panel style={{ maxHeight }}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onLayout={handleLayout}
        persistentScrollbar
        style={styles.scrollView}
      >
        {prompt}
        <View
          style={styles.fields}
          onLayout={({ nativeEvent }) => {
            fieldsOffset.current = nativeEvent.layout.y;
          }}
        >
          {children}
        </View>
      </ScrollView>
      {footer}
    </Panel>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.sm, paddingVertical: SPACING.xs },
  fields: { gap: SPACING.sm },
});
