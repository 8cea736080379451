import RouteIcon from 'lucide-react-native/icons/route';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import type { Route } from '../../lib/cave/types';
import { checkRoutes, type CaveGraph } from '../../lib/routing';
import { SPACING } from '../../styles/theme';
import { Button } from '../common/Button';
import { ExpandablePanel } from './ExpandablePanel';
import { RouteListItem, type RouteActions } from './RouteListItem';

const COLLAPSED_ROUTE_COUNT = 2;
/** A card's height until it is measured. A long name, a warning or large text makes it taller. */
const DEFAULT_CARD_HEIGHT_DP = 66;
/** The top of the next card stays visible, which shows that the list scrolls. */
const NEXT_CARD_HEIGHT_DP = 8;
/** Leaves room for the map when large text makes both cards tall. */
const MAX_COLLAPSED_HEIGHT_DP = 200;

interface RoutesPanelProps extends RouteActions {
  routes: readonly Route[];
  graph: CaveGraph;
  selectedRouteId: string | null;
  onPlanRoute: () => void;
}

/** The saved routes. Collapsed, the list scrolls in the height of its first routes. */
export function RoutesPanel({
  routes,
  graph,
  selectedRouteId,
  onPlanRoute,
  onSelect,
  ...actions
}: RoutesPanelProps): ReactElement {
  const isShortScreen = useIsShortScreen();
  const [isExpanded, setIsExpanded] = useState(false);
  const checkedRoutes = useMemo(() => checkRoutes(graph, routes), [routes, graph]);
  const brokenCount = checkedRoutes.filter(item => item.routeStatus.status === 'broken').length;
  const [heightsById, setHeightsById] = useState<Record<string, number>>({});
  const collapsedHeight = routes
    .slice(0, COLLAPSED_ROUTE_COUNT)
    .reduce(
      (sum, { id }) => sum + (heightsById[id] ?? DEFAULT_CARD_HEIGHT_DP) + SPACING.sm,
      NEXT_CARD_HEIGHT_DP,
    );
  const planButton = (
    <Button
      label="Plan Route"
      icon={RouteIcon}
      size={isShortScreen ? 'regular' : 'large'}
      onPress={onPlanRoute}
    />
  );

  function recordHeight({ id }: Route, height: number): void {
    // A hidden screen can report an empty layout.
    if (height > 0) {
      setHeightsById(current => ({ ...current, [id]: height }));
    }
  }

  function selectRoute(route: Route): void {
    setIsExpanded(false);
    onSelect(route);
  }

  return (
    <ExpandablePanel
      title="Routes"
      subtitle={`${routes.length} saved${brokenCount > 0 ? ` · ${brokenCount} broken` : ''}`}
      contentName="all routes"
      isExpanded={isExpanded}
      onExpandedChange={setIsExpanded}
      action={isShortScreen && planButton}
    >
      <FlatList
        data={checkedRoutes}
        keyExtractor={({ route }) => route.id}
        renderItem={({ item }) => (
          <View onLayout={event => recordHeight(item.route, event.nativeEvent.layout.height)}>
            <RouteListItem
              {...item}
              {...actions}
              isSelected={item.route.id === selectedRouteId}
              onSelect={selectRoute}
            />
          </View>
        )}
        style={
          !isExpanded && [
            styles.collapsedList,
            { maxHeight: Math.min(collapsedHeight, MAX_COLLAPSED_HEIGHT_DP) },
          ]
        }
        contentContainerStyle={styles.listContent}
      />
      {!isShortScreen && planButton}
    </ExpandablePanel>
  );
}

const styles = StyleSheet.create({
  collapsedList: { flexGrow: 0 },
  listContent: { gap: SPACING.sm },
});
