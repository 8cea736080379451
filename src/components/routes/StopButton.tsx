import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getNodeName } from '../../lib/cave/names';
import type { CaveNode } from '../../lib/cave/types';
import { getStopName } from '../../lib/planning/routeTexts';
import type { StopSlot } from '../../lib/routing/routeDraft';
import { SPACING, TOUCH_TARGET } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { StopBadge } from './StopBadge';

interface StopButtonProps {
  slot: StopSlot;
  node: CaveNode | undefined;
  isCompact?: boolean;
  onPress: (slot: StopSlot) => void;
}

/** Shows one stop of the route, and opens the station list to change it. */
export function StopButton({ slot, node, isCompact, onPress }: StopButtonProps): ReactElement {
  const text = node ? getNodeName(node) : `Choose ${slot.role}`;
  return (
    <Touchable
      aria-label={node ? `${getStopName(slot)}: ${text}` : text}
      onPress={() => onPress(slot)}
      style={[styles.button, isCompact && styles.compact]}
    >
      <StopBadge slot={slot} />
      <AppText
        variant={isCompact ? 'caption' : 'body'}
        color={node ? 'text' : 'textSecondary'}
        numberOfLines={2}
        style={styles.text}
      >
        {text}
      </AppText>
      {!isCompact && slot.role !== 'via' && (
        <Icon icon={ChevronRight} color="textSecondary" size={18} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH_TARGET.regular,
  },
  compact: { gap: SPACING.sm },
  text: { flex: 1 },
});
