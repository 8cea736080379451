import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/theme';
import { Panel } from '../common/Panel';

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
  return (
    <Panel>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onLayout={() =>
          scrollViewRef.current?.scrollTo({ y: fieldsOffset.current, animated: false })
        }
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
  content: { gap: SPACING.sm, paddingVertical: SPACING.xs },
  fields: { gap: SPACING.sm },
});
