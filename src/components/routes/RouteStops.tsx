import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RoutePlanner } from '../../hooks/useRoutePlanner';
import {
  getNewViaSlot,
  listStopSlots,
  removeVia,
  type StopSlot,
} from '../../lib/routing/routeDraft';
import { SPACING, TOUCH_TARGET } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { STOP_BADGE_SIZE_DP } from './StopBadge';
import { StopButton } from './StopButton';

const START: StopSlot = { role: 'start' };
const END: StopSlot = { role: 'end' };

interface RouteStopsProps {
  planner: RoutePlanner;
  onChooseStop: (slot: StopSlot) => void;
}

/** Every stop in order of travel, one to a row. */
export function StopList({ planner, onChooseStop }: RouteStopsProps): ReactElement {
  const { draft, setDraft, getStopNode } = planner;
  return (
    <Card isOnSurface style={styles.card}>
      {listStopSlots(draft).map((slot, position) => (
        <Fragment key={position}>
          <View style={styles.row}>
            <StopButton slot={slot} node={getStopNode(slot)} onPress={onChooseStop} />
            {slot.role === 'via' && (
              <View style={styles.removeButton}>
                <IconButton
                  icon={X}
                  label={`Remove via point ${slot.index + 1}`}
                  variant="plain"
                  onPress={() => setDraft(removeVia(draft, slot.index))}
                />
              </View>
            )}
          </View>
          <Divider />
        </Fragment>
      ))}
      <Touchable
        aria-label="Add a via point"
        onPress={() => onChooseStop(getNewViaSlot(draft))}
        style={[styles.row, styles.addButton]}
      >
        <View style={styles.addIcon}>
          <Icon icon={Plus} color="accentText" size={20} />
        </View>
        <AppText color="accentText" style={styles.addLabel}>
          Add a via point
        </AppText>
      </Touchable>
    </Card>
  );
}

/** The start, the via button and the end on one row, for a short screen. */
export function StopBar({ planner, onChooseStop }: RouteStopsProps): ReactElement {
  const { draft, getStopNode } = planner;
  const viaCount = draft.viaNodeIds.length;
  return (
    <Card isOnSurface style={[styles.card, styles.row, styles.bar]}>
      <StopButton slot={START} node={getStopNode(START)} isCompact onPress={onChooseStop} />
      <Touchable
        aria-label="Add a via point"
        onPress={() => onChooseStop(getNewViaSlot(draft))}
        style={styles.viaButton}
      >
        <Icon icon={Plus} color="accentText" size={18} />
        <AppText variant="captionBold" color="accentText">
          {viaCount === 0 ? 'Via' : `Via (${viaCount})`}
        </AppText>
      </Touchable>
      <StopButton slot={END} node={getStopNode(END)} isCompact onPress={onChooseStop} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, paddingHorizontal: 12 },
  bar: { paddingHorizontal: 10 },
  row: { flexDirection: 'row', alignItems: 'center' },
  removeButton: { marginRight: -12 },
  addButton: { gap: 12, minHeight: TOUCH_TARGET.regular },
  viaButton: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET.large,
    minHeight: TOUCH_TARGET.regular,
    paddingHorizontal: SPACING.xs,
  },
  addLabel: { flexShrink: 1 },
  addIcon: { alignItems: 'center', width: STOP_BADGE_SIZE_DP },
});
