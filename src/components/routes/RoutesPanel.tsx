import RouteIcon from 'lucide-react-native/icons/route';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import type { Route } from '../../lib/cave/types';
import { checkRoutes, type CaveGraph } from '../../lib/routing';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ExpandablePanel } from './ExpandablePanel';
import { RouteListItem, type RouteActions } from './RouteListItem';

interface RoutesPanelProps extends RouteActions {
  routes: readonly Route[];
  graph: CaveGraph;
  selectedRouteId: string | null;
  onPlanRoute: () => void;
}

/** The saved routes. Collapsed, the list scrolls in the height of about two routes. */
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
  const planButton = (
    <Button
      label="Plan Route"
      icon={RouteIcon}
      size={isShortScreen ? 'regular' : 'large'}
      onPress={onPlanRoute}
    />
  );

  function selectRoute(route: Route): void {
    setIsExpanded(false);
    onSelect(route);
  }

  return (
    <ExpandablePanel
      title="Routes"
      subtitle={
        <AppText variant="caption" color="textSecondary">
          {checkedRoutes.length} saved{brokenCount > 0 && ` · ${brokenCount} broken`}
        </AppText>
      }
      contentName="all routes"
      isExpanded={isExpanded}
      onExpandedChange={setIsExpanded}
      action={isShortScreen && planButton}
    >
      <FlatList
        data={checkedRoutes}
        keyExtractor={({ route }) => route.id}
        renderItem={({ item }) => (
          <RouteListItem
            {...item}
            {...actions}
            isSelected={item.route.id === selectedRouteId}
            onSelect={selectRoute}
          />
        )}
        style={!isExpanded && (isShortScreen ? styles.shortList : styles.collapsedList)}
        contentContainerStyle={styles.listContent}
      />
      {!isShortScreen && planButton}
    </ExpandablePanel>
  );
}

const styles = StyleSheet.create({
  shortList: { flexGrow: 0, maxHeight: 146 },
  collapsedList: { flexGrow: 0, maxHeight: 176 },
  listContent: { gap: SPACING.sm },
});
