import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { RoutePlanner } from '../../hooks/useRoutePlanner';
import { SPACING } from '../../styles/theme';
import { Chip } from '../common/Chip';

export function RouteOptionChips({ planner }: { planner: RoutePlanner }): ReactElement {
  const { draft, setDraft } = planner;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label="Avoid high flood risk"
        isSelected={draft.avoidHighFlood}
        onPress={() => setDraft({ ...draft, avoidHighFlood: !draft.avoidHighFlood })}
      />
      <Chip
        label="Avoid squeezes"
        isSelected={draft.avoidSqueeze}
        onPress={() => setDraft({ ...draft, avoidSqueeze: !draft.avoidSqueeze })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.md },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
