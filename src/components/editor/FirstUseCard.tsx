import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FLOATING_SHADOW, SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';

interface FirstUseCardProps {
  onSuggest: () => void;
  onHelp: () => void;
}

export function FirstUseCard({ onSuggest, onHelp }: FirstUseCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText variant="caption">
        <AppText variant="captionBold">Start at an entrance.</AppText> Place a station there and
        draw on with Add passage, or let Karstway suggest the cave.
      </AppText>
      <View style={styles.actions}>
        <Button
          label="Suggest passages"
          variant="soft"
          size="regular"
          icon={WandSparkles}
          onPress={onSuggest}
          style={styles.suggest}
        />
        <Button label="Help" variant="secondary" size="regular" onPress={onHelp} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: 12, boxShadow: FLOATING_SHADOW },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  suggest: { flex: 1 },
});
