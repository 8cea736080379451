import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { FlatList, View, type ListRenderItemInfo } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { createStyleHook } from '../../hooks/createStyleHook';
import { formatStepText, type Waypoint } from '../../lib/routing';
import type { Session } from '../../lib/session';
import { RADII, SPACING, TOUCH_TARGET } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Divider } from '../common/Divider';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';
import { StepDetails } from './StepDetails';

/** The list starts this many waypoints before the current one. */
const PRECEDING_WAYPOINT_COUNT = 1;

/** Each press of "Show earlier steps" adds this many, so that the nearest stay in view. */
const EARLIER_PAGE_SIZE = 4;

interface StepListSheetProps {
  session: Session;
  onSelectIndex: (index: number) => void;
  onUndoBlockage: () => void;
  onClose: () => void;
}

export function StepListSheet({
  session,
  onSelectIndex,
  onUndoBlockage,
  onClose,
}: StepListSheetProps): ReactElement {
  const styles = useStyles();
  const { lengthUnit } = useSettings().settings;
  const { currentIndex, itinerary, blockedPassageIds } = session;
  const [firstIndex, setFirstIndex] = useState(
    Math.max(0, currentIndex - PRECEDING_WAYPOINT_COUNT),
  );

  function renderRow({ item, index: rowIndex }: ListRenderItemInfo<Waypoint>): ReactElement {
    const index = firstIndex + rowIndex;
    const step = itinerary.steps[index];
    const isCurrent = index === currentIndex;
    return (
      <View style={styles.row}>
        <View style={styles.waypoint}>
          <View style={[styles.badge, isCurrent && styles.currentBadge]}>
            <AppText variant="captionBold" color={isCurrent ? 'onAccent' : 'text'}>
              {index + 1}
            </AppText>
          </View>
          <View style={styles.text}>
            <AppText variant="bodyBold">{item.name}</AppText>
            <AppText variant="caption" color="textSecondary">
              {step ? formatStepText(step, lengthUnit) : 'End of the route'}
            </AppText>
          </View>
          <Touchable
            aria-label={`I am here: waypoint ${index + 1}, ${item.name}`}
            onPress={() => onSelectIndex(index)}
            style={styles.hereButton}
          >
            <AppText variant="captionBold" color="accentText">
              I am here
            </AppText>
          </Touchable>
        </View>
        {step && <StepDetails step={step} />}
      </View>
    );
  }

  return (
    <Sheet
      title="Steps"
      hasOwnList
      onClose={onClose}
      footer={
        blockedPassageIds.length > 0 && (
          <Button
            label="Undo last “Way blocked”"
            variant="secondary"
            icon={Undo2}
            onPress={onUndoBlockage}
          />
        )
      }
    >
      <FlatList
        data={itinerary.waypoints.slice(firstIndex)}
        keyExtractor={(_, rowIndex) => String(firstIndex + rowIndex)}
        renderItem={renderRow}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          firstIndex > 0 ? (
            <Button
              label="Show earlier steps"
              variant="text"
              onPress={() => setFirstIndex(Math.max(0, firstIndex - EARLIER_PAGE_SIZE))}
            />
          ) : null
        }
        style={styles.text}
      />
    </Sheet>
  );
}

const useStyles = createStyleHook(({ colors, borderWidth }) => ({
  row: { gap: SPACING.xs, paddingVertical: SPACING.sm + 2 },
  waypoint: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm + 2 },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 32,
    minHeight: 32,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth,
    borderColor: colors.controlBorder,
  },
  currentBadge: { borderColor: colors.accent, backgroundColor: colors.accent },
  text: { flex: 1 },
  hereButton: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET.large,
    paddingHorizontal: SPACING.md - 2,
    borderRadius: RADII.pill,
    borderWidth,
    borderColor: colors.controlBorder,
  },
}));
