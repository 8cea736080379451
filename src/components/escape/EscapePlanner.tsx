import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useEscapePlanner } from '../../hooks/useEscapePlanner';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import type { CaveMap, CaveNode } from '../../lib/cave/types';
import type { MapTap } from '../../lib/map/types';
import { buildEscapeLayers, getEscapeNotice, type Trip } from '../../lib/session';
import { formatCount } from '../../lib/units';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { DoublePressGuard } from '../common/DoublePressGuard';
import { Panel, PANEL_OVERLAP } from '../common/Panel';
import { SwitchRow } from '../common/SwitchRow';
import { CaveMapView } from '../map/CaveMapView';
import { StationPickerSheet } from '../map/StationPickerSheet';
import type { CaveMapViewHandle } from '../map/types';
import { EscapeOfferButton } from './EscapeOfferButton';
import { PositionChoices } from './PositionChoices';

interface EscapePlannerProps {
  caveMap: CaveMap;
  trip: Trip | null;
  /** Set if the cave is unreadable, in which case `caveMap` holds only the session's route. */
  onRetryLoad?: () => void;
}

/** Asks where the caver is, shows the way out from there, and starts it. */
export function EscapePlanner({ caveMap, trip, onRetryLoad }: EscapePlannerProps): ReactElement {
  const planner = useEscapePlanner(caveMap, trip);
  const { startNode, options, blockedPassageIds, reportedBlockageCount } = planner;
  const isShortWindow = useIsShortWindow();
  const [pickerNodes, setPickerNodes] = useState<CaveNode[] | null>(null);
  const { lines, markers } = useMemo(
    () => buildEscapeLayers(caveMap, startNode, options.offers[0], blockedPassageIds),
    [caveMap, startNode, options, blockedPassageIds],
  );
  const routePoints = lines.find(line => line.kind === 'escapeRoute')?.points;
  const notice = getEscapeNotice(options, onRetryLoad !== undefined);

  const mapRef = useRef<CaveMapViewHandle>(null);
  useEffect(() => {
    if (startNode) {
      mapRef.current?.revealPoint(startNode);
    }
  }, [startNode]);

  function selectNode(nodeId: string): void {
    planner.selectNode(nodeId);
    setPickerNodes(null);
  }

  function handleMapTap({ nodeIds }: MapTap): void {
    if (nodeIds.length === 1) {
      selectNode(nodeIds[0]);
    } else if (nodeIds.length > 1) {
      setPickerNodes(caveMap.nodes.filter(node => nodeIds.includes(node.id)));
    }
  }

  return (
    <>
      <CaveMapView
        ref={mapRef}
        caveMap={caveMap}
        lines={lines}
        markers={markers}
        fitPoints={routePoints}
        // High flood risk is drawn in red too, and must not be mistaken for the way out.
        isMuted={routePoints !== undefined}
        insets={{ bottom: PANEL_OVERLAP }}
        controlSize="large"
        onTap={handleMapTap}
        style={styles.map}
      />
      <Panel>
        <ScrollView style={styles.scroll} contentContainerStyle={styles.content}>
          <AppText variant="title" role="heading">
            Where are you?
          </AppText>
          <PositionChoices
            choices={planner.choices}
            selectedNode={startNode}
            onSelect={selectNode}
            onOpenList={() => setPickerNodes(caveMap.nodes)}
          />
          {reportedBlockageCount > 0 && (
            <SwitchRow
              label={`Avoid ${formatCount(reportedBlockageCount, 'blocked passage')}`}
              value={blockedPassageIds.length > 0}
              onChange={planner.setAvoidsBlockages}
            />
          )}
          {onRetryLoad && (
            <Banner
              tone="info"
              message="Map unreadable: only your route is known"
              action={{ label: 'Retry', size: 'large', onPress: onRetryLoad }}
            />
          )}
        </ScrollView>
        {notice && (
          <Banner
            tone={notice.tone}
            message={notice.message}
            detail={notice.detail}
            isCompact={isShortWindow}
          />
        )}
        {options.offers.map((offer, index) => (
          <EscapeOfferButton
            key={offer.goalType}
            offer={offer}
            isPrimary={index === 0}
            onPress={() => planner.startEscape(offer)}
          />
        ))}
      </Panel>
      {pickerNodes ? (
        <StationPickerSheet
          title="Where are you?"
          nodes={pickerNodes}
          selectedNodeId={startNode?.id}
          onSelect={selectNode}
          onClose={() => setPickerNodes(null)}
        />
      ) : (
        <DoublePressGuard />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { minHeight: 110 },
  scroll: { flexGrow: 0 },
  content: { gap: SPACING.sm },
});
