import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CaveMapGate } from '../components/cave/CaveMapGate';
import { EscapeButton } from '../components/common/EscapeButton';
import { PANEL_OVERLAP } from '../components/common/Panel';
import { Screen } from '../components/common/Screen';
import { CaveMapView } from '../components/map/CaveMapView';
import { CompassButton } from '../components/map/CompassButton';
import { MapButton } from '../components/map/MapButton';
import type { CaveMapViewHandle } from '../components/map/types';
import { buildEscapeView } from '../components/mapCheck/escapeView';
import { EscapeViewPanel } from '../components/mapCheck/EscapeViewPanel';
import { MapCheckBanner } from '../components/mapCheck/MapCheckBanner';
import { MapToolsSheet } from '../components/mapCheck/MapToolsSheet';
import { NoRoutesPanel } from '../components/routes/NoRoutesPanel';
import { RouteActionSheet } from '../components/routes/RouteActionSheet';
import { RoutesPanel } from '../components/routes/RoutesPanel';
import { useSettings } from '../context/SettingsContext';
import { useCaveGraph } from '../hooks/useCaveGraph';
import type { ReadyCaveMap } from '../hooks/useCaveMap';
import { useFocusedValue } from '../hooks/useFocusedValue';
import { useMapHighlight } from '../hooks/useMapHighlight';
import { useStartRoute } from '../hooks/useStartRoute';
import type { Route } from '../lib/cave/types';
import { formatCount } from '../lib/units';
import type { ScreenProps } from '../navigation/types';
import { SPACING } from '../styles/theme';

export function CaveOverviewScreen({ route }: ScreenProps<'CaveOverview'>): ReactElement {
  return (
    <CaveMapGate caveId={route.params.caveId} title="Cave">
      {readyMap => <CaveOverview readyMap={readyMap} />}
    </CaveMapGate>
  );
}

function CaveOverview({ readyMap }: { readyMap: ReadyCaveMap }): ReactElement {
  // This screen stays mounted beneath the editor, and must not redraw for each edit there.
  const caveMap = useFocusedValue(readyMap.caveMap);
  const { cave, nodes, passages, routes } = caveMap;
  const caveId = cave.id;
  const navigation = useNavigation();
  const startRoute = useStartRoute();
  const { paceMPerMin } = useSettings().settings;
  const graph = useCaveGraph(caveMap);
  const mapRef = useRef<CaveMapViewHandle>(null);
  const highlight = useMapHighlight(caveMap, graph, points => mapRef.current?.zoomToPoints(points));
  const [menuRoute, setMenuRoute] = useState<Route | null>(null);
  const [isToolMenuOpen, setIsToolMenuOpen] = useState(false);
  const [isEscapeViewOpen, setIsEscapeViewOpen] = useState(false);
  const escapeView = useMemo(
    () => (isEscapeViewOpen ? buildEscapeView(graph, paceMPerMin) : null),
    [isEscapeViewOpen, graph, paceMPerMin],
  );

  function openEditor(): void {
    navigation.navigate('MapEditor', { caveId });
  }

  function openPlanner(route?: Route): void {
    navigation.navigate('PlanRoute', { caveId, routeId: route?.id });
  }

  function openEscapeView(): void {
    highlight.clearHighlight();
    setIsEscapeViewOpen(true);
  }

  function renderPanel(): ReactElement {
    if (escapeView) {
      return <EscapeViewPanel escapeView={escapeView} onClose={() => setIsEscapeViewOpen(false)} />;
    }
    if (routes.length === 0) {
      return (
        <NoRoutesPanel
          hasPassages={passages.length > 0}
          onPlanRoute={() => openPlanner()}
          onEditMap={openEditor}
        />
      );
    }
    return (
      <RoutesPanel
        routes={routes}
        graph={graph}
        selectedRouteId={highlight.routeId}
        onSelect={highlight.toggleRoute}
        onNavigate={route => startRoute(caveMap, route)}
        onReplan={openPlanner}
        onOpenMenu={setMenuRoute}
        onPlanRoute={() => openPlanner()}
      />
    );
  }

  return (
    <Screen
      title={cave.name}
      subtitle={`${formatCount(nodes.length, 'station')} · ${formatCount(graph.exitIndices.length, 'exit')}`}
      actions={<EscapeButton caveId={caveId} />}
    >
      {nodes.length > 0 && !escapeView && (
        <MapCheckBanner
          caveMap={caveMap}
          onFocusNodes={highlight.showNodes}
          onMarkExit={openEditor}
          style={styles.banner}
        />
      )}
      <CaveMapView
        ref={mapRef}
        caveMap={caveMap}
        {...highlight.layers}
        isMuted={highlight.routeId !== null}
        passageAppearances={escapeView?.passageAppearances}
        insets={{ bottom: PANEL_OVERLAP }}
        rightControls={
          <>
            <CompassButton />
            <MapButton icon={Pencil} label="Edit map" onPress={openEditor} />
            <MapButton icon={Layers} label="Map tools" onPress={() => setIsToolMenuOpen(true)} />
          </>
        }
      />
      {renderPanel()}
      {isToolMenuOpen && (
        <MapToolsSheet
          onOpenEscapeView={passages.length > 0 ? openEscapeView : undefined}
          onCalibrate={() => navigation.navigate('Calibrate', { caveId })}
          onClose={() => setIsToolMenuOpen(false)}
        />
      )}
      {menuRoute && (
        <RouteActionSheet
          route={menuRoute}
          onEdit={readyMap.applyEdit}
          onReplan={openPlanner}
          onClose={() => setMenuRoute(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.sm, marginBottom: SPACING.sm },
});
