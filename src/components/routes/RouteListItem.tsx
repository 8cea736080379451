import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { createStyleHook } from '../../hooks/createStyleHook';
import type { Route } from '../../lib/cave/types';
import { BROKEN_REASON_TEXTS, formatCostDuration } from '../../lib/planning/routeTexts';
import type { CheckedRoute } from '../../lib/routing';
import { formatLength } from '../../lib/units';
import { SPACING, TOUCH_TARGET } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

const NO_WAY_OUT_TEXT = 'No way out';

export interface RouteActions {
  onSelect: (route: Route) => void;
  onNavigate: (route: Route) => void;
  onReplan: (route: Route) => void;
  onOpenMenu: (route: Route) => void;
}

interface RouteListItemProps extends CheckedRoute, RouteActions {
  isSelected: boolean;
}

export function RouteListItem({
  route,
  routeStatus,
  hasWayOut,
  isSelected,
  onSelect,
  onNavigate,
  onReplan,
  onOpenMenu,
}: RouteListItemProps): ReactElement {
  const styles = useStyles();
  const { paceMPerMin, lengthUnit } = useSettings().settings;
  const isBroken = routeStatus.status === 'broken';
  const showsNoWayOut = !isBroken && !hasWayOut;
  const description = isBroken
    ? `Broken. ${BROKEN_REASON_TEXTS[routeStatus.reason]}`
    : [
        formatLength(routeStatus.path.totalLengthM, lengthUnit),
        formatCostDuration(routeStatus.path.totalCost, paceMPerMin),
      ].join(' · ');

  return (
    <Card isOnSurface style={[styles.card, isSelected && styles.selected]}>
      <Touchable
        aria-label={isBroken ? `Replan ${route.name}` : `Show ${route.name} on the map`}
        aria-selected={isSelected}
        accessibilityHint={showsNoWayOut ? `${description}. ${NO_WAY_OUT_TEXT}` : description}
        onPress={() => (isBroken ? onReplan(route) : onSelect(route))}
        onLongPress={() => onOpenMenu(route)}
        style={styles.summary}
      >
        <AppText variant="button" numberOfLines={2}>
          {route.name}
        </AppText>
        {isBroken ? (
          <View style={styles.brokenRow}>
            <AppText variant="captionBold" color="warningText">
              Broken
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {' · '}
            </AppText>
            <AppText variant="caption" color="textSecondary" style={styles.link}>
              Replan
            </AppText>
          </View>
        ) : (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
        {showsNoWayOut && (
          <AppText variant="captionBold" color="dangerText">
            {NO_WAY_OUT_TEXT}
          </AppText>
        )}
      </Touchable>
      <Button
        label="Navigate"
        accessibilityLabel={`Navigate ${route.name}`}
        variant="soft"
        size="regular"
        isDisabled={isBroken}
        onPress={() => onNavigate(route)}
      />
      <IconButton
        icon={EllipsisVertical}
        label={`Options for ${route.name}`}
        variant="plain"
        onPress={() => onOpenMenu(route)}
      />
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  selected: { borderColor: colors.accentText },
  summary: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET.regular + SPACING.md,
    paddingVertical: SPACING.sm,
    paddingLeft: 14,
    paddingRight: SPACING.sm,
  },
  brokenRow: { flexDirection: 'row' },
  link: { textDecorationLine: 'underline' },
}));
