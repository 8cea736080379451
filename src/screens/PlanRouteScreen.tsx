import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState, type ReactElement } from 'react';

import { CaveMapGate } from '../components/cave/CaveMapGate';
import { EscapeButton } from '../components/common/EscapeButton';
import { NameSheet } from '../components/common/NameSheet';
import { PANEL_OVERLAP } from '../components/common/Panel';
import { Screen } from '../components/common/Screen';
import { CaveMapView } from '../components/map/CaveMapView';
import { CompassButton } from '../components/map/CompassButton';
import type { CaveMapViewHandle } from '../components/map/types';
import { PlanPanel } from '../components/routes/PlanPanel';
import { StopSheets } from '../components/routes/StopSheets';
import { useSettings } from '../context/SettingsContext';
import type { ReadyCaveMap } from '../hooks/useCaveMap';
import { useRoutePlanner } from '../hooks/useRoutePlanner';
import { useStartRoute } from '../hooks/useStartRoute';
import { useStopPicker } from '../hooks/useStopPicker';
import { createId } from '../lib/createId';
import { buildRouteLayers } from '../lib/planning/routeLayers';
import { suggestRouteName } from '../lib/planning/routeTexts';
import { createRoute, type FoundPlan } from '../lib/routing/routeDraft';
import { saveRoute } from '../lib/routing/routeEdits';
import type { ScreenProps } from '../navigation/types';

const TITLE = 'Plan Route';

export function PlanRouteScreen({ route: { params } }: ScreenProps<'PlanRoute'>): ReactElement {
  return (
    <CaveMapGate caveId={params.caveId} title={TITLE}>
      {readyMap => <RoutePlannerView readyMap={readyMap} routeId={params.routeId} />}
    </CaveMapGate>
  );
}

interface RoutePlannerViewProps {
  readyMap: ReadyCaveMap;
  routeId: string | undefined;
}

function RoutePlannerView({ readyMap, routeId }: RoutePlannerViewProps): ReactElement {
  const { caveMap, applyEdit, getCaveMap } = readyMap;
  const { cave } = caveMap;
  const navigation = useNavigation();
  const startRoute = useStartRoute();
  const { paceMPerMin } = useSettings().settings;
  const mapRef = useRef<CaveMapViewHandle>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const [isNaming, setIsNaming] = useState(false);
  // The view stays still while stations are tapped, but one from the list may be anywhere.
  const [isFittedToRoute, setIsFittedToRoute] = useState(routeId !== undefined);

  const savedRoute = caveMap.routes.find(route => route.id === routeId);
  const planner = useRoutePlanner(caveMap, savedRoute);
  const stopPicker = useStopPicker(caveMap.nodes, planner);
  const { draft, plan } = planner;
  const path = plan.status === 'found' ? plan.path : null;
  const layers = useMemo(() => buildRouteLayers(caveMap, draft, path), [caveMap, draft, path]);

  function fitToRoute(): void {
    setIsFittedToRoute(true);
    mapRef.current?.zoomToPoints([]);
  }

  function saveAndNavigate(foundPlan: FoundPlan, name: string): void {
    // The first of two quick presses has already left this screen.
    if (!navigation.isFocused()) {
      return;
    }
    const identity = {
      id: savedRoute?.id ?? createId(),
      caveId: cave.id,
      name,
      createdAt: savedRoute?.createdAt ?? new Date().toISOString(),
    };
    const route = createRoute(foundPlan, identity, paceMPerMin);
    applyEdit(current => saveRoute(current, route));
    // Leaving Navigate then returns to the overview instead of this screen.
    navigation.goBack();
    startRoute(getCaveMap(), route);
  }

  return (
    <Screen title={TITLE} subtitle={cave.name} actions={<EscapeButton caveId={cave.id} />}>
      <CaveMapView
        ref={mapRef}
        caveMap={caveMap}
        fitPoints={isFittedToRoute || isExpanded ? layers.lines[0]?.points : undefined}
        {...layers}
        isMuted={path !== null}
        insets={{ bottom: PANEL_OVERLAP }}
        onTap={tap => stopPicker.selectNodes(tap.nodeIds)}
        rightControls={<CompassButton />}
      />
      <PlanPanel
        planner={planner}
        isExpanded={isExpanded}
        onExpandedChange={setIsExpanded}
        onChooseStop={stopPicker.openList}
        onSave={() => setIsNaming(true)}
      />
      <StopSheets caveMap={caveMap} draft={draft} picker={stopPicker} onListSelect={fitToRoute} />
      {isNaming && plan.status === 'found' && (
        <NameSheet
          title="Name this route"
          fieldLabel="Route name"
          initialName={savedRoute?.name ?? suggestRouteName(plan)}
          submitLabel="Save and navigate"
          onSubmit={name => saveAndNavigate(plan, name)}
          onClose={() => setIsNaming(false)}
        />
      )}
    </Screen>
  );
}
