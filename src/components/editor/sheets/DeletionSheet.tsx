import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../lib/units';
import { SPACING } from '../../../styles/theme';
import { AppText } from '../../common/AppText';
import { ConfirmSheet } from '../../common/ConfirmSheet';
import { Icon } from '../../common/Icon';

interface DeletionSheetProps {
  subject: string;
  routeNames: string[];
  onConfirm: () => void;
  onClose: () => void;
}

export function DeletionSheet({
  subject,
  routeNames,
  onConfirm,
  onClose,
}: DeletionSheetProps): ReactElement {
  return (
    <ConfirmSheet
      title={`Delete ${subject}?`}
      message={
        `This breaks ${formatCount(routeNames.length, 'route')}. ` +
        'A broken route cannot be navigated until you replan it or undo the deletion.'
      }
      confirmLabel="Delete anyway"
      isDestructive
      onConfirm={onConfirm}
      onCancel={onClose}
    >
      {routeNames.map((name, index) => (
        <View key={index} style={styles.route}>
          <Icon icon={RouteOff} color="warningText" size={20} />
          <AppText variant="bodyBold" style={styles.name}>
            {name}
          </AppText>
        </View>
      ))}
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  route: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
});
