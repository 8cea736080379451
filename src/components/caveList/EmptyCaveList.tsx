import ImagePlus from 'lucide-react-native/icons/image-plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { MessageState } from '../common/MessageState';
import { CaveIllustration } from './CaveIllustration';

export function EmptyCaveList({ onImport }: { onImport: () => void }): ReactElement {
  return (
    <MessageState
      illustration={<CaveIllustration />}
      title="No caves yet"
      message="Add a photo or PDF of a cave survey, trace it, and plan your way in and out."
    >
      <Button label="Import survey" icon={ImagePlus} onPress={onImport} />
      <View style={styles.privacyNote}>
        <Icon icon={ShieldCheck} color="textSecondary" size={16} />
        <AppText variant="caption" color="textSecondary" style={styles.privacyText}>
          Everything stays on this phone
        </AppText>
      </View>
    </MessageState>
  );
}

const styles = StyleSheet.create({
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: SPACING.sm,
  },
  privacyText: { flexShrink: 1 },
});
