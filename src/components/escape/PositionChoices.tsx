import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../hooks/createStyleHook';
import { getNodeName } from '../../lib/cave/names';
import type { CaveNode } from '../../lib/cave/types';
import type { PositionChoice } from '../../lib/session';
import { RADII, SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const ROLE_CAPTIONS: Record<PositionChoice['role'], string> = {
  current: 'Current waypoint',
  estimated: 'Timer’s estimate',
  next: 'Next waypoint',
  confirmed: 'Last confirmed',
  lastKnown: 'Last known',
};

interface ChoiceTextProps {
  caption: string;
  name: string;
  isSelected: boolean;
}

function ChoiceText({ caption, name, isSelected }: ChoiceTextProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.text}>
      <AppText variant="caption" color={isSelected ? 'onEscapeButton' : 'textSecondary'}>
        {caption}
      </AppText>
      <AppText variant="bodyBold" color={isSelected ? 'onEscapeButton' : 'text'} numberOfLines={3}>
        {name}
      </AppText>
    </View>
  );
}

interface PositionChoicesProps {
  choices: PositionChoice[];
  selectedNode: CaveNode | undefined;
  onSelect: (nodeId: string) => void;
  onOpenList: () => void;
}

export function PositionChoices({
  choices,
  selectedNode,
  onSelect,
  onOpenList,
}: PositionChoicesProps): ReactElement {
  const styles = useStyles();
  const isWaypointSelected = choices.some(({ waypoint }) => waypoint.nodeId === selectedNode?.id);
  const otherName = selectedNode && !isWaypointSelected ? getNodeName(selectedNode) : undefined;

  return (
    <View style={styles.grid}>
      {choices.map(({ role, waypoint }) => {
        const isSelected = waypoint.nodeId === selectedNode?.id;
        return (
          <Touchable
            key={role}
            role="radio"
            aria-label={`${ROLE_CAPTIONS[role]}: ${waypoint.name}`}
            aria-checked={isSelected}
            onPress={() => onSelect(waypoint.nodeId)}
            style={[styles.choice, isSelected && styles.selected]}
          >
            <ChoiceText
              caption={ROLE_CAPTIONS[role]}
              name={waypoint.name}
              isSelected={isSelected}
            />
          </Touchable>
        );
      })}
      <Touchable
        aria-label="Choose a station"
        accessibilityHint={otherName}
        onPress={onOpenList}
        style={[styles.choice, otherName !== undefined && styles.selected]}
      >
        {otherName === undefined ? (
          <ChoiceText caption="Tap the map, or" name="Choose a station" isSelected={false} />
        ) : (
          <ChoiceText caption="Chosen station" name={otherName} isSelected />
        )}
        {choices.length % 2 === 0 && (
          <Icon icon={Search} color={otherName === undefined ? 'text' : 'onEscapeButton'} />
        )}
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, borderWidth }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  choice: {
    flexBasis: '40%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingHorizontal: 12,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    borderWidth,
    borderColor: colors.controlBorder,
    backgroundColor: colors.background,
  },
  selected: { borderColor: colors.escapeButton, backgroundColor: colors.escapeButton },
  text: { flex: 1 },
}));
